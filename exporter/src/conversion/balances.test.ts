import { createMasterRecords } from '../records/masters';
import { convertBooks } from './convertBooks';

const DATE = 20_600;

/** Converts one ledger that has one entry and a closing balance from a running Tally. */
function convertClosingBalance({ ledger = {}, entry = {}, balance = {} }) {
  const voucher = {
    id: 'v',
    typeName: 'Journal',
    number: '1',
    date: DATE,
    status: 'posted',
    entries: [{ ledgerName: 'A', amount: 0, ...entry }],
    itemLines: [],
  };
  const records = {
    company: { name: 'Test Traders' },
    booksFrom: DATE,
    masters: {
      ...createMasterRecords(),
      ledgers: [{ name: 'A', parentName: 'Sundry Debtors', ...ledger }],
    },
    voucherMonths: [() => [voucher]],
    balances: {
      ledgers: [{ name: 'A', date: DATE, amount: 500, ...balance }],
      stockItems: [],
    },
  };
  return convertBooks(records, DATE, () => {}).balances.ledgerBalances;
}

it("keeps Tally's closing balance of an ordinary ledger", () => {
  expect(convertClosingBalance({})).toEqual([
    { ledgerId: 'A', date: DATE, amount: 500 },
  ]);
});

it.each([
  ['a foreign opening balance', { ledger: { isForeign: true } }],
  ['a foreign entry', { entry: { isForeign: true } }],
  ['a foreign closing balance', { balance: { isForeign: true } }],
  ['the group Stock-in-Hand', { ledger: { parentName: 'Stock-in-Hand' } }],
])('omits the closing balance of a ledger with %s', (_, overrides) => {
  expect(convertClosingBalance(overrides)).toEqual([]);
});
