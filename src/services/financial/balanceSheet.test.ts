import {
  listBalances,
  MAY,
  openJournal,
  THIS_YEAR,
  TRADER_JOURNAL,
} from '../../../test/reportFigures';
import { getBalanceSheet } from './balanceSheet';

async function getReport(journal, period = THIS_YEAR) {
  return getBalanceSheet(await openJournal(journal), { period });
}

describe('getBalanceSheet', () => {
  it('lists Profit & Loss A/c with its parts under liabilities', async () => {
    const { liabilityRows } = await getReport(TRADER_JOURNAL);

    expect(listBalances(liabilityRows)).toEqual([
      ['Capital Account', -1100],
      ['  Capital', -1100],
      ['Current Liabilities', -200],
      ['  Sundry Creditors', -200],
      ['Profit & Loss A/c', -895],
      ['  Opening Balance', -225],
      ['  Current Period', -670],
    ]);
  });

  it('lists the closing stock under Current Assets', async () => {
    const { assetRows } = await getReport(TRADER_JOURNAL);

    expect(listBalances(assetRows)).toEqual([
      ['Current Assets', 2195],
      ['  Closing Stock', 75],
      ['  Cash-in-Hand', 1620],
      ['  Sundry Debtors', 500],
    ]);
  });

  it("shows the year's profit before the period separately", async () => {
    const { liabilityRows } = await getReport(TRADER_JOURNAL, MAY);

    expect(listBalances(liabilityRows.slice(-4))).toEqual([
      ['Profit & Loss A/c', -895],
      ['  Opening Balance', -225],
      ['  Earlier in the year', -325],
      ['  Current Period', -345],
    ]);
  });

  it('shows a profit that a voucher transferred in full', async () => {
    const transfer = {
      date: '2027-03-31',
      entries: { 'Profit & Loss A/c': 895, Capital: -895 },
    };

    const { liabilityRows } = await getReport({
      ...TRADER_JOURNAL,
      vouchers: [...TRADER_JOURNAL.vouchers, transfer],
    });

    expect(listBalances(liabilityRows.slice(-4))).toEqual([
      ['Profit & Loss A/c', 0],
      ['  Opening Balance', -225],
      ['  Current Period', -670],
      ['  Transferred', 895],
    ]);
  });

  it('keeps an asset group with a credit balance among the assets', async () => {
    const { assetRows } = await getReport({
      vouchers: [{ date: '2026-04-05', entries: { Rent: 40, Bank: -40 } }],
    });

    expect(listBalances(assetRows)).toEqual([
      ['Current Assets', -40],
      ['  Bank Accounts', -40],
    ]);
  });

  it.each([
    ['debit', 'assetRows', -500],
    ['credit', 'liabilityRows', 500],
  ])(
    'puts a %s difference in opening balances in %s',
    async (_name, side, openingBalance) => {
      const report = await getReport({
        ledgers: { Capital: { group: 'Capital Account', openingBalance } },
      });

      expect(listBalances(report[side])).toContainEqual([
        'Difference in opening balances',
        -openingBalance,
      ]);
    },
  );
});
