import {
  type PartyVoucherFilter,
  selectPartyVouchers,
} from '../../database/books/partyVoucherQueries';
import type { CompanyContext } from '../companyContext';
import type { PartyDocumentRequest } from '../documents/documentRequest';

/** Selects a party's bills for the bot's `bill` and `all bills`, and for the bubble's last bill. */
export async function getPartyBillsRequest(
  company: CompanyContext,
  filter: PartyVoucherFilter,
): Promise<PartyDocumentRequest> {
  const vouchers = await company.books.read(reader =>
    selectPartyVouchers(reader, 'sales', filter),
  );
  return {
    kind: 'partyVouchers',
    ledgerId: filter.ledgerId,
    voucherIds: vouchers.map(voucher => voucher.voucherId),
  };
}
