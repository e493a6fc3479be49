import { catchIssues } from '../../../test/parseWorkbook';
import { parseBalances } from './balances';

const KNOWN_IDS = {
  ledgerIds: new Set(['sharma']),
  itemIds: new Set(['bolt']),
};
const STOCK_HEADER = ['itemId', 'date', 'qty', 'value'];

it('parses a balances sheet without the master sheets', () => {
  const sheets = {
    StockBalances: [STOCK_HEADER, ['bolt', '1970-01-11', -2, 12.5]],
  };

  expect(parseBalances(sheets, KNOWN_IDS)).toEqual({
    ledgerBalances: [],
    stockBalances: [
      { itemId: 'bolt', date: 10, quantity: -20_000, value: 1250 },
    ],
  });
});

it('refuses the balance of an unknown item', () => {
  const sheets = { StockBalances: [STOCK_HEADER, ['nut', '2027-03-31', 1, 1]] };

  expect(catchIssues(() => parseBalances(sheets, KNOWN_IDS))).toMatchObject([
    { code: 'unknownItem', value: 'nut' },
  ]);
});

it('refuses two balances of one ledger on one date', () => {
  const sheets = {
    LedgerBalances: [
      ['ledgerId', 'date', 'amount'],
      ['sharma', '2027-03-31', 1],
      ['sharma', '31-Mar-27', 2],
    ],
  };

  expect(catchIssues(() => parseBalances(sheets, KNOWN_IDS))).toMatchObject([
    { code: 'duplicateBalance', row: 3 },
  ]);
});
