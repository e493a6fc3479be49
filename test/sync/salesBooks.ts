import { buildBooks } from '../builders/buildBooks';

/** One sale in each of three partitions. */
export const THREE_SALES = [
  { id: 'april', date: '2026-04-10', amount: 100 },
  { id: 'may', date: '2026-05-10', amount: 200 },
  { id: 'june', date: '2026-06-10', amount: 400 },
];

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
