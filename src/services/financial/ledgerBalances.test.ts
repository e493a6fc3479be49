import {
  BOTH_YEARS,
  createCashSale,
  LAST_FINANCIAL_YEAR,
  MAY,
  openJournal,
  parsePeriod,
  THIS_YEAR,
  TRADER_JOURNAL,
} from '../../../test/reportFigures';
import { getLedgerBalances } from './ledgerBalances';

async function getOpeningAndClosing(journal, name, period) {
  const ledgers = await getLedgerBalances(await openJournal(journal), period);
  const ledger = ledgers.find(candidate => candidate.name === name);
  return [ledger.openingBalance / 100, ledger.closingBalance / 100];
}

describe('getLedgerBalances', () => {
  const saleInEachYear = {
    vouchers: [
      createCashSale('2026-03-31', 1000),
      createCashSale('2026-04-01', 200),
    ],
  };
  const openingSales = {
    company: { fyStart: '2025-04-01', booksFrom: '2025-10-01' },
    ledgers: { Sales: { group: 'Sales Accounts', openingBalance: -700 } },
  };

  it('opens May with the entries of April', async () => {
    const journal = {
      vouchers: [
        createCashSale('2026-04-30', 1000),
        { date: '2026-05-01', entries: { Rent: 300, Cash: -300 } },
      ],
    };

    expect(await getOpeningAndClosing(journal, 'Cash', MAY)).toEqual([
      1000, 700,
    ]);
  });

  it('leaves a cancelled voucher out of the opening balance', async () => {
    const journal = {
      vouchers: [createCashSale('2026-04-30', 500, { cancelled: true })],
    };

    expect(await getOpeningAndClosing(journal, 'Cash', MAY)).toEqual([0, 0]);
  });

  it.each([
    [
      'starts an income ledger from zero each financial year',
      'Sales',
      THIS_YEAR,
      [0, -200],
    ],
    [
      "opens Profit & Loss A/c with last year's profit",
      'Profit & Loss A/c',
      THIS_YEAR,
      [-1000, -1000],
    ],
    [
      'carries an asset into the next financial year',
      'Cash',
      THIS_YEAR,
      [1000, 1200],
    ],
    [
      'opens an income ledger in the middle of a year with that year alone',
      'Sales',
      MAY,
      [-200, -200],
    ],
    [
      'does not restart an income ledger within a period',
      'Sales',
      BOTH_YEARS,
      [0, -1200],
    ],
  ])('%s', async (_name, ledgerName, period, expected) => {
    expect(
      await getOpeningAndClosing(saleInEachYear, ledgerName, period),
    ).toEqual(expected);
  });

  it.each([
    [
      'stays in the ledger in the year of booksFrom',
      'Sales',
      LAST_FINANCIAL_YEAR,
      -700,
    ],
    [
      'stays in the ledger after booksFrom',
      'Sales',
      parsePeriod('2026-01-01', '2026-01-31'),
      -700,
    ],
    [
      'stays in the ledger for a period from before the books',
      'Sales',
      parsePeriod('2020-01-01', '2026-03-31'),
      -700,
    ],
    ['leaves the ledger in the next year', 'Sales', THIS_YEAR, 0],
    [
      'reaches Profit & Loss A/c in the next year',
      'Profit & Loss A/c',
      THIS_YEAR,
      -700,
    ],
  ])(
    'an opening income balance %s',
    async (_name, ledgerName, period, expected) => {
      expect(
        await getOpeningAndClosing(openingSales, ledgerName, period),
      ).toEqual([expected, expected]);
    },
  );

  it("counts the change in stock in last year's profit", async () => {
    expect(
      await getOpeningAndClosing(
        TRADER_JOURNAL,
        'Profit & Loss A/c',
        THIS_YEAR,
      ),
    ).toEqual([-225, -225]);
  });

  it('selects ledgers by role', async () => {
    const company = await openJournal(TRADER_JOURNAL);

    const ledgers = await getLedgerBalances(company, THIS_YEAR, {
      roles: ['cash', 'creditor'],
    });

    expect(ledgers.map(ledger => ledger.name)).toEqual(['Cash', 'Gupta']);
  });
});
