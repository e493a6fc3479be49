import type { VoucherDetail } from '../../accounting/voucherDetail';
import { selectVoucherDetail } from '../../database/books/voucherDetailQueries';
import type { CompanyContext } from '../companyContext';

/** Returns null if the company has no such voucher. */
export function getVoucherDetail(
  company: CompanyContext,
  voucherId: string,
): Promise<VoucherDetail | null> {
  return company.books.read(reader => selectVoucherDetail(reader, voucherId));
}
