import { selectPartyBills } from '../../database/account/posVoucherQueries';
import {
  type PartyVoucherFilter,
  selectPartyVouchers,
} from '../../database/books/partyVoucherQueries';
import type { CompanyContext } from '../companyContext';
import type { PartyDocumentRequest } from '../documents/documentRequest';

/**
 * Selects a party's sales vouchers and POS bills for the bot's `bill` and `all bills`, and for the
 * bubble's last bill. A POS bill counts as later than a voucher of the same date.
 */
export async function getPartyBillsRequest(
  company: CompanyContext,
  filter: PartyVoucherFilter,
): Promise<PartyDocumentRequest> {
  const vouchers = await company.books.read(reader =>
    selectPartyVouchers(reader, 'sales', filter),
  );
  const bills = await company.account.database.read(reader =>
    selectPartyBills(reader, company.companyId, filter),
  );
  const request = {
    kind: 'partyVouchers' as const,
    ledgerId: filter.ledgerId,
    voucherIds: vouchers.map(voucher => voucher.voucherId),
    posBillIds: bills.map(bill => bill.billId),
  };
  if (filter.isLatestOnly && vouchers.length > 0 && bills.length > 0) {
    return vouchers[0].date > bills[0].date
      ? { ...request, posBillIds: [] }
      : { ...request, voucherIds: [] };
  }
  return request;
}
