import { toQuantity } from '../../../test/builders/buildBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { buildSalesBooks, THREE_SALES } from '../../../test/sync/salesBooks';
import { parseIsoDate } from '../../accounting/dates';
import { generateBooks } from '../../demo/generateBooks';
import { compareWithTally } from './tallyComparison';

async function compareSales(sales, journal) {
  return compareWithTally(
    await openTestCompany(buildSalesBooks(sales, journal)),
  );
}

it('counts the ledgers with and without a balance from Tally', async () => {
  const ledgerBalances = [
    { ledger: 'Sharma', date: '2026-05-10', amount: 300 },
    { ledger: 'Sharma', date: '2026-09-15', amount: 700 },
  ];

  expect(await compareSales(THREE_SALES, { ledgerBalances })).toEqual({
    checkedCount: 1,
    uncheckedCount: 2,
    differences: [],
  });
});

it('lists a ledger that differs by one paisa', async () => {
  const ledgerBalances = [
    { ledger: 'Sharma', date: '2026-09-15', amount: 700.01 },
  ];

  const { differences } = await compareSales(THREE_SALES, { ledgerBalances });

  expect(differences).toEqual([
    {
      kind: 'ledger',
      name: 'Sharma',
      date: parseIsoDate('2026-09-15'),
      balance: 700_00,
      tallyBalance: 700_01,
    },
  ]);
});

it('starts an income ledger from zero in each financial year, as Tally does', async () => {
  const sales = [
    { id: 'march', date: '2026-03-10', amount: 50 },
    ...THREE_SALES,
  ];
  const ledgerBalances = [
    { ledger: 'Sales', date: '2026-03-31', amount: -50 },
    { ledger: 'Sales', date: '2026-09-15', amount: -700 },
  ];

  expect(await compareSales(sales, { ledgerBalances })).toMatchObject({
    checkedCount: 1,
    differences: [],
  });
});

it('skips Profit & Loss A/c and Stock-in-Hand ledgers', async () => {
  const comparison = await compareSales([], {
    ledgers: { Stock: 'Stock-in-Hand' },
    ledgerBalances: [
      { ledger: 'Stock', date: '2026-09-15', amount: 1 },
      { ledger: 'Profit & Loss A/c', date: '2026-09-15', amount: 1 },
    ],
  });

  expect(comparison).toEqual({
    checkedCount: 0,
    uncheckedCount: 2,
    differences: [],
  });
});

it('lists an item only on the dates on which its quantity differs', async () => {
  const sales = [
    { ...THREE_SALES[1], items: [{ item: 'Bolt', quantity: 2, rate: 100 }] },
  ];

  const { differences } = await compareSales(sales, {
    items: { Bolt: { unit: 'Nos', openingQuantity: 10, openingValue: 800 } },
    stockBalances: [
      { item: 'Bolt', date: '2026-04-30', quantity: 10, value: 800 },
      { item: 'Bolt', date: '2026-05-31', quantity: 7, value: 560 },
    ],
    ledgerBalances: [{ ledger: 'Sharma', date: '2026-09-15', amount: 200 }],
  });

  expect(differences).toEqual([
    {
      kind: 'item',
      name: 'Bolt',
      unit: 'Nos',
      date: parseIsoDate('2026-05-31'),
      quantity: toQuantity(8),
      tallyQuantity: toQuantity(7),
    },
  ]);
});

it('finds no difference in the sample company', async () => {
  const books = generateBooks({ seed: 1, today: parseIsoDate('2026-09-15') });

  const comparison = await compareWithTally(await openTestCompany(books));

  expect(comparison.differences).toEqual([]);
  expect(comparison.checkedCount).toBeGreaterThan(books.stockItems.length);
});
