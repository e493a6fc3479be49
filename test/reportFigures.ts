import { parseIsoDate } from '../src/accounting/dates';
import { renderReportCsv } from '../src/documents/reportCsv';
import { buildBooks } from './builders/buildBooks';
import { openTestCompany } from './openTestCompany';

export function parsePeriod(from, to) {
  return { from: parseIsoDate(from), to: parseIsoDate(to) };
}

export const LAST_FINANCIAL_YEAR = parsePeriod('2025-04-01', '2026-03-31');
export const THIS_YEAR = parsePeriod('2026-04-01', '2027-03-31');
export const BOTH_YEARS = parsePeriod('2025-04-01', '2027-03-31');
export const MAY = parsePeriod('2026-05-01', '2026-05-31');

export function openJournal(journal) {
  return openTestCompany(buildBooks(journal));
}

export function createCashSale(date, rupees, fields = {}) {
  return {
    date,
    type: 'sales',
    entries: { Cash: rupees, Sales: -rupees },
    ...fields,
  };
}

export function listCsvLines(table) {
  return renderReportCsv(table).trim().split('\r\n');
}

export function indentName(row) {
  return '  '.repeat(row.depth) + row.name;
}

/** Returns `[name, debit, credit]` in rupees for each row. */
export function listSides(rows) {
  return rows.map(row => [
    indentName(row),
    row.closingDebit / 100,
    row.closingCredit / 100,
  ]);
}

/** Returns `[name, balance]` in rupees for each row, debit positive. */
export function listBalances(rows) {
  return rows.map(row => [
    indentName(row),
    (row.closingDebit - row.closingCredit) / 100,
  ]);
}

/**
 * Last year: 10 bolts at 10, 10 more at 20, and 5 sold for 300. Stock is 225 and profit 225.
 * This year: 5 sold for 400 in April and 5 for 500 in May. Stock is 75.
 */
export const TRADER_JOURNAL = {
  ledgers: {
    Capital: { group: 'Capital Account', openingBalance: -1100 },
    Cash: { group: 'Cash-in-Hand', openingBalance: 1000 },
    Sharma: { group: 'Sundry Debtors', mobile: '5550000001' },
    Gupta: 'Sundry Creditors',
  },
  items: { Bolt: { openingQuantity: 10, openingValue: 100 } },
  vouchers: [
    {
      date: '2025-06-01',
      type: 'purchase',
      entries: { Purchases: 200, Gupta: -200 },
      items: [{ item: 'Bolt', quantity: 10, rate: 20 }],
    },
    createCashSale('2025-07-01', 300, {
      items: [{ item: 'Bolt', quantity: 5, rate: 60 }],
    }),
    createCashSale('2026-04-10', 400, {
      items: [{ item: 'Bolt', quantity: 5, rate: 80 }],
    }),
    {
      date: '2026-05-10',
      type: 'sales',
      entries: { Sharma: 500, Sales: -500 },
      items: [{ item: 'Bolt', quantity: 5, rate: 100 }],
    },
    {
      date: '2026-05-20',
      type: 'payment',
      entries: { Rent: 60, Freight: 30, Cash: -90 },
    },
    {
      date: '2026-05-25',
      type: 'receipt',
      entries: { Cash: 10, Interest: -10 },
    },
  ],
};
