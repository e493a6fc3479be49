import { openDocumentCompany } from '../../../test/documents/documentBooks';
import {
  advanceDays,
  saveTestBill,
  saveTestDraft,
  SHARMA,
  THIS_MONTH,
} from '../../../test/pos/posBills';
import { getTrialBalance } from '../financial/trialBalance';
import { getHomeFigures } from '../home/homeFigures';
import { cancelBill } from '../pos/storedBills';
import { getStockSummary } from '../stock/stockSummary';
import { getDayBookTable, getRegisterTable } from './bookTables';
import { getRegister } from './register';
import {
  getAllVouchers,
  getVoucherPage,
  getVoucherListTotal,
} from './voucherList';

const period = THIS_MONTH;

function buildSale(date, number) {
  return {
    date,
    number,
    type: 'sales',
    entries: { Sharma: 1000, Sales: -1000 },
  };
}

describe('a sale in Tally, two saved bills, a cancelled bill and a draft', () => {
  let company;
  beforeAll(async () => {
    company = await openDocumentCompany([buildSale('2026-09-02', 'S-1')]);
    await saveTestBill(company, { party: SHARMA });
    await saveTestBill(company, { walkInName: 'Ravi' });
    await cancelBill(company, (await saveTestBill(company)).billId);
    await saveTestDraft(company, { party: SHARMA });
  });

  it("adds the saved bills to the register's month, with a subtotal", async () => {
    const { invoices } = await getRegister(company, { kind: 'sales', period });

    expect(invoices.months).toMatchObject([
      {
        totalAmount: 1236_00,
        taxableAmount: 1200_00,
        cgstAmount: 18_00,
        posSubtotal: { totalAmount: 236_00 },
      },
    ]);
  });

  it.each([
    ['no filter', {}, ['S-1', 'POS-1', 'POS-2', 'POS-3'], 1236_00],
    ['a ledger', { ledgerId: 'Sharma' }, ['S-1', 'POS-1'], 1118_00],
    ['a name', { searchText: 'ravi' }, ['POS-2'], 118_00],
    ['another voucher type', { voucherType: 'creditNote' }, [], 0],
  ])(
    'lists and sums the same Day Book rows for %s',
    async (_name, changes, expectedNumbers, expectedTotal) => {
      const filter = { period, ...changes };

      const rows = await getAllVouchers(company, filter);

      expect(rows.map(row => row.voucherNumber)).toEqual(expectedNumbers);
      expect(await getVoucherListTotal(company, filter)).toMatchObject({
        voucherCount: rows.length,
        totalAmount: expectedTotal,
      });
    },
  );

  it.each([
    [
      'Sales register',
      () => getRegisterTable(company, { kind: 'sales', period }),
      'Sales total',
    ],
    ['Day Book', () => getDayBookTable(company, { period }), 'Total'],
  ])(
    'tags and subtotals the bills in the shared %s',
    async (_name, getTable, expectedLabel) => {
      const { rows, totalRows } = await getTable();

      expect(
        [...rows, ...totalRows]
          .slice(0, 6)
          .map(({ cells }) => [cells[1], cells[2], cells.at(-1)?.value]),
      ).toEqual([
        ['Sharma', 'Sales', 1000_00],
        ['Sharma', 'POS Sales', 118_00],
        ['Ravi', 'POS Sales', 118_00],
        ['Cancelled', 'POS Sales', undefined],
        ['POS bills included', null, 236_00],
        [expectedLabel, null, 1236_00],
      ]);
    },
  );

  it("shows the register's total on Home's sales card and chart", async () => {
    const { monthSales, trend } = await getHomeFigures(company);

    expect([monthSales.amount, trend.at(-1).salesAmount]).toEqual([
      1236_00, 1236_00,
    ]);
  });

  it('leaves the bills out of the Purchase register', async () => {
    const { netTotal } = await getRegister(company, {
      kind: 'purchase',
      period,
    });

    expect(netTotal.voucherCount).toBe(0);
  });
});

it.each([
  ['Trial Balance', getTrialBalance],
  ['Stock Summary', getStockSummary],
])("keeps the %s equal to Tally's", async (_name, getReport) => {
  const company = await openDocumentCompany([buildSale('2026-09-02', 'S-1')]);
  const expectedReport = await getReport(company, { period });

  await saveTestBill(company, { party: SHARMA, paymentMode: 'credit' });

  expect(await getReport(company, { period })).toEqual(expectedReport);
});

describe('several pages of vouchers and bills', () => {
  const dates = ['2026-09-15', '2026-09-16', '2026-09-17'];
  const countPerDay = 12;
  const createNumbers = (prefix, dayIndex) =>
    Array.from(
      { length: countPerDay },
      (_, index) => `${prefix}${dayIndex * countPerDay + index + 1}`,
    );
  const ascendingNumbers = dates.flatMap((_, dayIndex) =>
    ['A-', 'POS-', 'Z-'].flatMap(prefix => createNumbers(prefix, dayIndex)),
  );

  let company;
  beforeAll(async () => {
    company = await openDocumentCompany(
      dates.flatMap((date, dayIndex) =>
        [
          ...createNumbers('A-', dayIndex),
          ...createNumbers('Z-', dayIndex),
        ].map(number => buildSale(date, number)),
      ),
    );
    for (let dayIndex = 0; dayIndex < dates.length; dayIndex++) {
      await Promise.all(
        Array.from({ length: countPerDay }, () => saveTestBill(company)),
      );
      advanceDays(company, 1);
    }
  });

  it.each([
    ['oldestFirst', ascendingNumbers],
    ['newestFirst', ascendingNumbers.toReversed()],
  ])('lists each row once in the order %s', async (order, expectedNumbers) => {
    const numbers = [];
    let cursor = null;
    do {
      const page = await getVoucherPage(company, { period }, order, cursor);
      numbers.push(...page.rows.map(row => row.voucherNumber));
      cursor = page.nextCursor;
    } while (cursor);

    expect(numbers).toEqual(expectedNumbers);
  });
});
