import {
  type PartyBill,
  selectPartyBills,
} from '../../database/account/posVoucherQueries';
import {
  type PartyVoucherFilter,
  selectPartyVouchers,
} from '../../database/books/partyVoucherQueries';
import { selectCashSaleTotals } from '../../database/books/posQueries';
import type { CompanyContext } from '../companyContext';
import type { PartyDocumentRequest } from '../documents/documentRequest';

/** A voucher replaces its POS bill, unless it is a cash sale of the same total, which no party's ledger shows. */
async function listPartyPosBills(
  { account, books, companyId }: CompanyContext,
  filter: PartyVoucherFilter,
): Promise<PartyBill[]> {
  const savedBills = await account.database.read(reader =>
    selectPartyBills(reader, companyId, filter),
  );
  const cashSaleTotals = await books.read(reader =>
    selectCashSaleTotals(
      reader,
      savedBills.flatMap(bill => bill.tallyVoucherId ?? []),
    ),
  );
  const bills = savedBills.filter(
    ({ tallyVoucherId, totalAmount }) =>
      tallyVoucherId === null ||
      cashSaleTotals.get(tallyVoucherId) === totalAmount,
  );
  return filter.isLatestOnly ? bills.slice(-1) : bills;
}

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
  const bills = await listPartyPosBills(company, filter);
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
