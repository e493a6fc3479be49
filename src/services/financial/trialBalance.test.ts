import {
  listBalances,
  listSides,
  MAY,
  openJournal,
  THIS_YEAR,
  TRADER_JOURNAL,
} from '../../../test/reportFigures';
import { getTrialBalance } from './trialBalance';

async function getRows(journal, request = {}) {
  const report = await getTrialBalance(await openJournal(journal), {
    period: THIS_YEAR,
    ...request,
  });
  return report.rows;
}

describe('getTrialBalance', () => {
  it("lists the groups with the year's opening stock and earlier profit", async () => {
    expect(listSides(await getRows(TRADER_JOURNAL))).toEqual([
      ['Capital Account', 0, 1100],
      ['  Capital', 0, 1100],
      ['Current Liabilities', 0, 200],
      ['  Sundry Creditors', 0, 200],
      ['Current Assets', 2345, 0],
      ['  Opening Stock', 225, 0],
      ['  Cash-in-Hand', 1620, 0],
      ['  Sundry Debtors', 500, 0],
      ['Sales Accounts', 0, 900],
      ['  Sales', 0, 900],
      ['Direct Expenses', 30, 0],
      ['  Freight', 30, 0],
      ['Indirect Incomes', 0, 10],
      ['  Interest', 0, 10],
      ['Indirect Expenses', 60, 0],
      ['  Rent', 60, 0],
      ['Profit & Loss A/c', 0, 225],
    ]);
  });

  it("keeps a group's debit and credit balances apart", async () => {
    const rows = await getRows({
      ledgers: {
        Sharma: { group: 'Sundry Debtors', openingBalance: 500 },
        Verma: { group: 'Sundry Debtors', openingBalance: -500 },
      },
    });

    expect(listSides(rows)).toEqual([
      ['Current Assets', 500, 500],
      ['  Sundry Debtors', 500, 500],
    ]);
  });

  it("keeps the year's opening stock for a period that starts later", async () => {
    const rows = await getRows(TRADER_JOURNAL, { period: MAY });

    expect(listBalances(rows)).toContainEqual(['  Opening Stock', 225]);
  });

  it("shows the opening balance and the period's debits and credits on request", async () => {
    const rows = await getRows(TRADER_JOURNAL, {
      period: MAY,
      hasMovement: true,
    });

    expect(rows.find(row => row.name === 'Cash-in-Hand')).toMatchObject({
      openingBalance: 1700_00,
      debitTotal: 10_00,
      creditTotal: 90_00,
      closingDebit: 1620_00,
    });
  });

  it.each([
    ['the items if inventory is integrated', true, 100],
    ['the Stock-in-Hand ledgers otherwise', false, 70],
  ])(
    'takes the opening stock and its difference from %s',
    async (_name, inventoryIntegrated, expected) => {
      const journal = {
        company: { inventoryIntegrated },
        ledgers: { Stock: { group: 'Stock-in-Hand', openingBalance: 70 } },
        items: { Bolt: { openingQuantity: 10, openingValue: 100 } },
      };

      const rows = await getRows(journal, {
        isLedgerWise: true,
        includesEmptyRows: true,
      });

      expect(listBalances(rows)).toEqual([
        ['Opening Stock', expected],
        ['Profit & Loss A/c', 0],
        ['Difference in opening balances', -expected],
      ]);
    },
  );

  it('shows entries on a Stock-in-Hand ledger, so that the report still nets to zero', async () => {
    const journal = {
      ledgers: { Stock: 'Stock-in-Hand' },
      vouchers: [{ date: '2026-04-05', entries: { Stock: 40, Cash: -40 } }],
    };

    const rows = await getRows(journal, { isLedgerWise: true });

    expect(listBalances(rows)).toEqual([
      ['Cash', -40],
      ['Stock', 40],
    ]);
  });

  it('puts the opening stock under a renamed Current Assets', async () => {
    const rows = await getRows({
      groups: { 'Current Assets': { name: 'Working Capital' } },
      items: { Bolt: { openingQuantity: 10, openingValue: 100 } },
    });

    expect(listBalances(rows.slice(0, 2))).toEqual([
      ['Working Capital', 100],
      ['  Opening Stock', 100],
    ]);
  });

  it('searches ledgers below the listed levels', async () => {
    const rows = await getRows(TRADER_JOURNAL, { searchText: ' SHAR ' });

    expect(listBalances(rows)).toEqual([['Sharma', 500]]);
  });
});
