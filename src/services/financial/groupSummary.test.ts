import {
  listBalances,
  MAY,
  openJournal,
  THIS_YEAR,
  TRADER_JOURNAL,
} from '../../../test/reportFigures';
import { getGroupSummary } from './groupSummary';

const DEBTORS_JOURNAL = {
  groups: { North: 'Sundry Debtors', Delhi: 'North' },
  ledgers: {
    Verma: { group: 'Sundry Debtors', openingBalance: 100 },
    anand: { group: 'Sundry Debtors', openingBalance: -20 },
    Settled: 'Sundry Debtors',
    'Kapoor Stores': { group: 'Delhi', openingBalance: 300 },
    'Kapoor Mills': { group: 'Sundry Creditors', openingBalance: -380 },
  },
};

async function getBalances(journal, request) {
  const summary = await getGroupSummary(await openJournal(journal), {
    period: THIS_YEAR,
    ...request,
  });
  return listBalances(summary.rows);
}

describe('getGroupSummary', () => {
  it('lists subgroups and then ledgers with a balance, by name', async () => {
    expect(
      await getBalances(DEBTORS_JOURNAL, { groupId: 'Sundry Debtors' }),
    ).toEqual([
      ['North', 300],
      ['anand', -20],
      ['Verma', 100],
    ]);
  });

  it('lists a ledger without a balance on request', async () => {
    expect(
      await getBalances(DEBTORS_JOURNAL, {
        groupId: 'Sundry Debtors',
        includesEmptyRows: true,
      }),
    ).toContainEqual(['Settled', 0]);
  });

  it('searches only below the group', async () => {
    expect(
      await getBalances(DEBTORS_JOURNAL, {
        groupId: 'Sundry Debtors',
        searchText: 'kapoor',
      }),
    ).toEqual([['Kapoor Stores', 300]]);
  });

  it('lists the tree of all groups without a groupId', async () => {
    expect(await getBalances(DEBTORS_JOURNAL, {})).toEqual([
      ['Current Liabilities', -380],
      ['  Sundry Creditors', -380],
      ['Current Assets', 380],
      ['  Sundry Debtors', 380],
      ['    North', 300],
      ['      Delhi', 300],
    ]);
  });

  it.each([
    ['trialBalance', 'Current Assets', ['Opening Stock', 225]],
    ['balanceSheet', 'Current Assets', ['Closing Stock', 75]],
    ['balanceSheet', 'Stock-in-Hand', ['Closing Stock', 75]],
    ['trialBalance', 'Sales Accounts', ['Sales', -900]],
    ['profitAndLoss', 'Sales Accounts', ['Sales', -500]],
  ])('on the basis %s, starts %s with %j', async (basis, groupId, expected) => {
    const [firstRow] = await getBalances(TRADER_JOURNAL, {
      groupId,
      basis,
      period: MAY,
    });

    expect(firstRow).toEqual(expected);
  });

  it("lists Stock-in-Hand ledgers at Tally's closing values without integrated inventory", async () => {
    const journal = {
      ledgers: {
        Godown: { group: 'Stock-in-Hand', openingBalance: 70 },
        Shop: { group: 'Stock-in-Hand', openingBalance: 10 },
      },
      ledgerBalances: [{ ledger: 'Shop', date: '2026-06-30', amount: 40 }],
    };

    expect(await getBalances(journal, { groupId: 'Stock-in-Hand' })).toEqual([
      ['Godown', 70],
      ['Shop', 40],
    ]);
  });

  it('returns null for an unknown group', async () => {
    const company = await openJournal({});

    expect(
      await getGroupSummary(company, { groupId: 'Deleted', period: THIS_YEAR }),
    ).toBeNull();
  });
});
