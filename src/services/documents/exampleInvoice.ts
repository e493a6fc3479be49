import { selectExampleInvoiceId } from '../../database/books/voucherDetailQueries';
import type { PrintConfig } from '../../documents/printConfig';
import { convertToPrintable } from '../../documents/voucher/printableVoucher';
import type { CompanyContext } from '../companyContext';
import { getVoucherDetail } from '../vouchers/voucherDetail';
import { getDocumentContext } from './documentContext';
import { prepareVoucherDocument } from './voucherDocuments';

/** Renders a recent invoice with a `config` that is not saved yet. Returns null if there is no invoice. */
export async function renderExampleInvoice(
  company: CompanyContext,
  config: PrintConfig,
): Promise<string | null> {
  const voucherId = await company.books.read(selectExampleInvoiceId);
  const voucher = voucherId && (await getVoucherDetail(company, voucherId));
  if (!voucher) {
    return null;
  }
  const context = { ...(await getDocumentContext(company)), config };
  return prepareVoucherDocument(context, [
    convertToPrintable(voucher),
  ]).renderHtml('configured');
}
