import { buildBooks } from '../builders/buildBooks';

const LEDGERS = {
  Sharma: { group: 'Sundry Debtors', openingBalance: 1000 },
  Gupta: 'Sundry Creditors',
  Capital: { group: 'Capital Account', openingBalance: -1800 },
};

function defineSale(id, date, rupees) {
  return {
    id,
    date,
    type: 'sales',
    entries: { Sharma: rupees, Sales: -rupees },
    items: [{ item: 'Bolt', quantity: rupees / 100, rate: 100 }],
  };
}

/** A sale to Sharma of bolts at 100 each. */
export function buildSale(id, date, rupees, fields = {}) {
  return buildBooks({
    ledgers: LEDGERS,
    vouchers: [{ ...defineSale(id, date, rupees), ...fields }],
  }).vouchers[0];
}

/** Two financial years. Sharma closes at 1,400 Dr, and 23 bolts are in stock. */
export function buildTradingBooks(company = {}) {
  return buildBooks({
    company,
    ledgers: LEDGERS,
    items: { Bolt: { unit: 'Nos', openingQuantity: 10, openingValue: 800 } },
    openingBills: [
      { ledger: 'Sharma', billRef: 'OLD', date: '2025-03-01', amount: 1000 },
    ],
    vouchers: [
      defineSale('march-sale', '2026-03-10', 500),
      {
        id: 'transfer',
        date: '2026-03-31',
        entries: { 'Profit & Loss A/c': 50, Capital: -50 },
      },
      {
        id: 'purchase',
        date: '2026-04-05',
        type: 'purchase',
        entries: { Gupta: -1600, Purchases: 1600 },
        items: [{ item: 'Bolt', quantity: 20, rate: 80 }],
      },
      defineSale('june-sale', '2026-06-15', 200),
      {
        id: 'receipt',
        date: '2026-08-01',
        type: 'receipt',
        entries: { Cash: 300, Sharma: -300 },
      },
    ],
  });
}

/** The March sale lacks its credit entry. */
export function buildUnbalancedBooks() {
  const books = buildTradingBooks();
  books.vouchers[0].entries.pop();
  return books;
}
