import { QUANTITY_SCALE } from '@lekhapal/workbook';
import { openTestCompany } from '../../../test/openTestCompany';
import { openJournal } from '../../../test/reportFigures';
import { parseIsoDate } from '../../accounting/dates';
import { generateBooks } from '../../demo/generateBooks';
import { getItemBalances } from './itemBalances';

function createBoltVoucher(date, type, quantity, amount, stockEffect = {}) {
  return {
    date,
    type,
    entries: {},
    items: [{ item: 'Bolt', quantity, amount, ...stockEffect }],
  };
}

/** Returns `[quantity, rupees]`. */
async function getClosingStock(journal, date) {
  const [item] = await getItemBalances(
    await openJournal(journal),
    parseIsoDate(date),
  );
  return [item.closingQuantity / QUANTITY_SCALE, item.closingValue / 100];
}

describe('average cost', () => {
  it('averages over the year to date, not at each sale', async () => {
    const vouchers = [
      createBoltVoucher('2026-04-01', 'purchase', 10, 100),
      createBoltVoucher('2026-04-02', 'sales', 10, 500),
      createBoltVoucher('2026-04-03', 'purchase', 10, 200),
    ];

    expect(await getClosingStock({ vouchers }, '2026-04-03')).toEqual([
      10, 150,
    ]);
  });

  it.each([
    ['before the books', '2020-01-01', [10, 100]],
    ['before the first movement', '2023-04-30', [10, 100]],
    ['at the first year end', '2024-03-31', [2, 30]],
    ['in a year without movement', '2024-12-31', [2, 30]],
    ['before the first movement of a later year', '2025-04-01', [2, 30]],
    ['between the movements of a later year', '2025-06-01', [10, 350]],
    ['years after the last movement', '2030-01-01', [5, 175]],
  ])(
    "restarts from each year's closing stock: %s",
    async (_name, date, expected) => {
      const journal = {
        items: { Bolt: { openingQuantity: 10, openingValue: 100 } },
        vouchers: [
          createBoltVoucher('2023-05-01', 'purchase', 10, 200),
          createBoltVoucher('2024-03-31', 'sales', 18, 900),
          createBoltVoucher('2025-06-01', 'purchase', 8, 320),
          createBoltVoucher('2025-07-01', 'sales', 5, 300),
        ],
      };

      expect(await getClosingStock(journal, date)).toEqual(expected);
    },
  );

  it.each([
    ['a purchase return reduces inward', 'debitNote', [8, 60]],
    ['a sales return reduces outward', 'creditNote', [12, 120]],
  ])('%s', async (_name, type, expected) => {
    const vouchers = [
      createBoltVoucher('2026-04-01', 'purchase', 10, 100),
      createBoltVoucher('2026-04-02', type, 2, 40),
    ];

    expect(await getClosingStock({ vouchers }, '2026-04-02')).toEqual(expected);
  });

  it('moves the delivered quantity, not the billed one', async () => {
    const vouchers = [
      createBoltVoucher('2026-04-01', 'purchase', 20, 200),
      createBoltVoucher('2026-04-02', 'sales', 10, 1000, {
        direction: 'out',
        stockQuantity: 11,
        stockValue: 1000,
      }),
    ];

    expect(await getClosingStock({ vouchers }, '2026-04-02')).toEqual([9, 90]);
  });

  it('goes negative for a sale with nothing in stock', async () => {
    const vouchers = [createBoltVoucher('2026-04-02', 'sales', 22, 2200)];

    expect(await getClosingStock({ vouchers }, '2026-04-02')).toEqual([-22, 0]);
  });

  it("equals the sample generator's own valuation after three years", async () => {
    const today = parseIsoDate('2026-09-15');
    const books = generateBooks({
      seed: 7,
      today,
      voucherCount: 1000,
      yearCount: 3,
    });
    const expected = books.stockBalances.filter(({ date }) => date === today);
    const company = await openTestCompany({ ...books, stockBalances: [] });

    const items = await getItemBalances(company, today);

    expect(
      new Map(items.map(item => [item.itemId, item.closingValue])),
    ).toEqual(new Map(expected.map(item => [item.itemId, item.value])));
  });

  it('ignores a cancelled voucher', async () => {
    const vouchers = [
      {
        ...createBoltVoucher('2026-04-02', 'purchase', 5, 50),
        cancelled: true,
      },
    ];

    expect(await getClosingStock({ vouchers }, '2026-04-02')).toEqual([0, 0]);
  });

  it.each([
    ['2026-04-03', [85, 10412.5]],
    ['2026-04-04', [80, 9810.53]],
    ['2026-04-05', [80, 10404.21]],
  ])(
    "gives the value in Tally's help for a tracked Receipt Note on %s",
    async (date, expected) => {
      // A purchase against the note moves no quantity, and replaces the note's rate of 120.
      const vouchers = [
        createBoltVoucher('2026-04-01', 'stock', 100, 12000, {
          direction: 'in',
        }),
        createBoltVoucher('2026-04-02', 'purchase', 50, 6250, {
          direction: 'in',
          stockQuantity: 0,
          stockValue: 250,
        }),
        createBoltVoucher('2026-04-03', 'sales', 15, 2250),
        createBoltVoucher('2026-04-04', 'stock', 5, 600, {
          direction: 'in',
          stockQuantity: -5,
          stockValue: -600,
        }),
        createBoltVoucher('2026-04-05', 'purchase', 47, 6345, {
          direction: 'in',
          stockQuantity: 0,
          stockValue: 705,
        }),
      ];

      expect(await getClosingStock({ vouchers }, date)).toEqual(expected);
    },
  );
});

describe("Tally's own stock value", () => {
  const vouchers = [
    createBoltVoucher('2026-04-01', 'purchase', 10, 100),
    createBoltVoucher('2027-06-01', 'sales', 5, 90),
  ];

  it.each([
    ['wins on its date', '2026-04-01', 10, '2026-04-01', 130],
    ['wins while the item does not move', '2026-04-30', 10, '2027-05-31', 130],
    ['does not apply before its date', '2026-04-30', 10, '2026-04-29', 100],
    ['does not apply to another quantity', '2026-04-30', 9, '2026-04-30', 100],
    ["is the next year's opening value", '2027-03-31', 10, '2027-06-01', 65],
  ])('%s', async (_name, tallyDate, quantity, date, expected) => {
    const stockBalances = [
      { item: 'Bolt', date: tallyDate, quantity, value: 130 },
    ];

    const [, value] = await getClosingStock({ vouchers, stockBalances }, date);

    expect(value).toBe(expected);
  });

  it('does not apply after movements that restore the quantity', async () => {
    const journal = {
      vouchers: [
        vouchers[0],
        createBoltVoucher('2026-05-01', 'purchase', 10, 300),
        createBoltVoucher('2026-05-01', 'sales', 10, 400),
      ],
      stockBalances: [
        { item: 'Bolt', date: '2026-04-30', quantity: 10, value: 130 },
      ],
    };

    expect(await getClosingStock(journal, '2026-05-01')).toEqual([10, 200]);
  });
});
