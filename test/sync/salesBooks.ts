import { getLedgerBalances } from '../../src/services/financial/ledgerBalances';
import { buildBooks } from '../builders/buildBooks';

/** One sale in each of three partitions. */
export const THREE_SALES = [
  { id: 'april', date: '2026-04-10', amount: 100 },
  { id: 'may', date: '2026-05-10', amount: 200 },
  { id: 'june', date: '2026-06-10', amount: 400 },
];

/** `THREE_SALES` with May's raised by 50. */
export const EDITED_SALES = THREE_SALES.with(1, {
  ...THREE_SALES[1],
  amount: 250,
});

/** Returns books with a credit sale to Sharma for each of `sales`. `journal` adds to or replaces their other parts. */
export function buildSalesBooks(sales, journal = {}) {
  return buildBooks({
    ledgers: { Sharma: 'Sundry Debtors', Sales: 'Sales Accounts' },
    vouchers: sales.map(({ amount, ...voucher }) => ({
      type: 'sales',
      number: voucher.id,
      entries: { Sharma: amount, Sales: -amount },
      ...voucher,
    })),
    ...journal,
  });
}

/** Raises May's sale to 250 in `sheets`, as a person would: no digest changes. */
export function editMaySaleByHand(sheets) {
  const [header, partyRow, salesRow] = sheets['Entries 2026-05'];
  partyRow[header.indexOf('amount')] = 250;
  salesRow[header.indexOf('amount')] = -250;
  return sheets;
}

/** Returns what Sharma owes today, in rupees. */
export async function getPartyBalance(company) {
  const today = company.account.runtime.getToday();
  const [party] = await getLedgerBalances(
    company,
    { from: today, to: today },
    { ledgerId: 'Sharma' },
  );
  return party.closingBalance / 100;
}
