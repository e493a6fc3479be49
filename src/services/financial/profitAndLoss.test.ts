import {
  BOTH_YEARS,
  LAST_FINANCIAL_YEAR,
  listBalances,
  MAY,
  openJournal,
  parsePeriod,
  THIS_YEAR,
  TRADER_JOURNAL,
} from '../../../test/reportFigures';
import { getProfitAndLoss } from './profitAndLoss';

async function getReport(journal, period = THIS_YEAR) {
  return getProfitAndLoss(await openJournal(journal), { period });
}

function listFigures({ openingStock, closingStock, grossProfit, netProfit }) {
  return [openingStock, closingStock, grossProfit, netProfit].map(
    paise => paise / 100,
  );
}

describe('getProfitAndLoss', () => {
  it('lists the trading account from opening stock to closing stock', async () => {
    const { tradingRows } = await getReport(TRADER_JOURNAL, BOTH_YEARS);

    expect(listBalances(tradingRows)).toEqual([
      ['Opening Stock', 100],
      ['Purchase Accounts', 200],
      ['  Purchases', 200],
      ['Direct Expenses', 30],
      ['  Freight', 30],
      ['Sales Accounts', -1200],
      ['  Sales', -1200],
      ['Closing Stock', -75],
    ]);
  });

  it('lists indirect incomes before indirect expenses', async () => {
    const { indirectRows } = await getReport(TRADER_JOURNAL);

    expect(listBalances(indirectRows)).toEqual([
      ['Indirect Incomes', -10],
      ['  Interest', -10],
      ['Indirect Expenses', 60],
      ['  Rent', 60],
    ]);
  });

  it.each([
    ['the first year', LAST_FINANCIAL_YEAR, [100, 225, 225, 225]],
    ['a later year', THIS_YEAR, [225, 75, 720, 670]],
    ['a month in the middle of a year', MAY, [150, 75, 395, 345]],
    ['two years', BOTH_YEARS, [100, 75, 945, 895]],
    [
      'a period that starts before the books',
      parsePeriod('2020-01-01', '2026-03-31'),
      [100, 225, 225, 225],
    ],
    [
      'a period that ends before the books',
      parsePeriod('2024-04-01', '2025-03-31'),
      [100, 100, 0, 0],
    ],
  ])(
    'gives opening stock, closing stock, gross profit and net profit for %s',
    async (_name, period, expected) => {
      expect(listFigures(await getReport(TRADER_JOURNAL, period))).toEqual(
        expected,
      );
    },
  );

  it.each([
    [
      'its opening balance before any closing value',
      parsePeriod('2025-04-01', '2025-12-31'),
      70,
    ],
    ['its closing value on that day', LAST_FINANCIAL_YEAR, 90],
    ['its latest earlier closing value', MAY, 90],
  ])(
    'without integrated inventory, values a Stock-in-Hand ledger at %s',
    async (_name, period, expected) => {
      const journal = {
        ...TRADER_JOURNAL,
        company: { inventoryIntegrated: false },
        ledgers: {
          ...TRADER_JOURNAL.ledgers,
          Stock: { group: 'Stock-in-Hand', openingBalance: 70 },
        },
        ledgerBalances: [
          { ledger: 'Stock', date: '2026-03-31', amount: 90 },
          { ledger: 'Stock', date: '2026-06-30', amount: 40 },
        ],
      };

      const { closingStock } = await getReport(journal, period);

      expect(closingStock).toBe(expected * 100);
    },
  );

  it.each([
    [
      'counts an opening income balance in the period of booksFrom',
      MAY,
      700_00,
    ],
    [
      'leaves an opening income balance out of a later period',
      parsePeriod('2026-06-01', '2026-06-30'),
      0,
    ],
    [
      'leaves an opening income balance out of an earlier year',
      LAST_FINANCIAL_YEAR,
      0,
    ],
  ])('%s', async (_name, period, expected) => {
    const journal = {
      company: { booksFrom: '2026-05-01' },
      ledgers: { Sales: { group: 'Sales Accounts', openingBalance: -700 } },
    };

    expect((await getReport(journal, period)).netProfit).toBe(expected);
  });

  it.each([
    ['a custom primary group', { nature: 'expense', affectsGrossProfit: true }],
    [
      'a subgroup of Indirect Expenses',
      { parent: 'Indirect Expenses', affectsGrossProfit: true },
    ],
  ])(
    'counts %s in gross profit if the workbook says so',
    async (_name, group) => {
      const report = await getReport({
        groups: { Factory: group },
        ledgers: { Wages: 'Factory' },
        vouchers: [{ date: '2026-04-05', entries: { Wages: 40, Cash: -40 } }],
      });

      expect(listFigures(report)).toEqual([0, 0, -40, -40]);
    },
  );
});
