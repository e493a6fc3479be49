import { LIMITS, serializeBooks } from '@lekhapal/workbook';
import { buildEditedSheets } from '../../../test/builders/handMadeWorkbook';
import { buildBooks } from '../../../test/builders/buildBooks';
import {
  openTestAccount,
  openTestCompany,
  syncTestSheets,
  TEST_WORKBOOK_ID,
} from '../../../test/openTestCompany';
import { buildSalesBooks, THREE_SALES } from '../../../test/sync/salesBooks';
import { formatIsoDate } from '../../accounting/dates';
import { createMemorySource } from './memorySource';
import { syncWorkbook } from './syncWorkbook';

function queryBooks(company, sql) {
  return company.books.read(reader => reader.query(sql));
}

it('counts the imported vouchers', async () => {
  const account = await openTestAccount();

  const { outcome } = await syncTestSheets(
    account,
    serializeBooks(buildSalesBooks(THREE_SALES)),
  );

  expect(outcome).toEqual({ status: 'imported', voucherCount: 3 });
});

it('accumulates the net amount of each voucher, day by day', async () => {
  const company = await openTestCompany(
    buildBooks({
      vouchers: [
        {
          date: '2026-04-05',
          entries: [
            ['Cash', 500],
            ['Cash', -100],
            ['Sales', -400],
          ],
        },
        { date: '2026-04-05', entries: { Rent: 50, Cash: -50 } },
        { date: '2026-05-01', entries: { Cash: 200, Sales: -200 } },
      ],
    }),
  );

  const rows = await queryBooks(
    company,
    `SELECT date, debit_total, credit_total FROM ledger_cumulative_totals
     JOIN ledgers USING (ledger_key) WHERE name = 'Cash' ORDER BY date`,
  );

  expect(
    rows.map(row => [
      formatIsoDate(row.date),
      row.debit_total,
      row.credit_total,
    ]),
  ).toEqual([
    ['2026-04-05', 400_00, 50_00],
    ['2026-05-01', 600_00, 50_00],
  ]);
});

it('stores a cancelled voucher without its lines', async () => {
  const company = await openTestCompany(
    buildSalesBooks([{ ...THREE_SALES[0], cancelled: true }]),
  );

  expect(
    await queryBooks(company, 'SELECT total_amount FROM vouchers'),
  ).toEqual([{ total_amount: 0 }]);
  expect(await queryBooks(company, 'SELECT * FROM entries')).toEqual([]);
});

it('adds Profit & Loss A/c to a workbook that lacks it', async () => {
  const company = await openTestCompany({ ...buildBooks({}), ledgers: [] });

  expect(await queryBooks(company, 'SELECT name, role FROM ledgers')).toEqual([
    { name: 'Profit & Loss A/c', role: 'profitAndLoss' },
  ]);
});

it('finds the role of a ledger through a renamed ancestor group', async () => {
  const company = await openTestCompany(
    buildBooks({
      groups: {
        'Sundry Debtors': { name: 'Customers' },
        North: 'Sundry Debtors',
      },
      ledgers: { Sharma: 'North' },
    }),
  );

  expect(
    await queryBooks(company, "SELECT role FROM ledgers WHERE name = 'Sharma'"),
  ).toEqual([{ role: 'debtor' }]);
});

it('reports progress that only increases', async () => {
  const source = createMemorySource(
    TEST_WORKBOOK_ID,
    serializeBooks(buildSalesBooks(THREE_SALES)),
  );
  const fractions = [];

  await syncWorkbook(await openTestAccount(), source, {
    trigger: 'download',
    onProgress: fraction => fractions.push(fraction),
  });

  expect(fractions.length).toBeGreaterThan(THREE_SALES.length);
  expect(fractions).toEqual([...new Set(fractions)].sort());
});

it('lists the errors of the masters with those of a partition', async () => {
  const sheets = buildEditedSheets({
    Ledgers: { openingBalance: '12,50' },
    Vouchers: { date: '31/04/2026' },
  });

  const result = syncTestSheets(await openTestAccount(), sheets);

  await expect(result).rejects.toMatchObject({
    failure: { issues: [{ sheet: 'Ledgers' }, { sheet: 'Vouchers' }] },
  });
});

it('lists the errors of several partitions at once', async () => {
  const sheets = serializeBooks(buildSalesBooks(THREE_SALES));
  sheets['Entries 2026-04'][1][2] = '12,50';
  sheets['Entries 2026-06'][2][1] = 'Nobody';

  const result = syncTestSheets(await openTestAccount(), sheets);

  await expect(result).rejects.toHaveProperty('failure.issues', [
    {
      code: 'invalidAmount',
      sheet: 'Entries 2026-04',
      row: 2,
      column: 'amount',
      value: '12,50',
    },
    {
      code: 'unknownLedger',
      sheet: 'Entries 2026-06',
      row: 3,
      column: 'ledgerId',
      value: 'Nobody',
    },
  ]);
});

it('refuses too many vouchers from the grid sizes, before it downloads their rows', async () => {
  const source = createMemorySource(
    TEST_WORKBOOK_ID,
    serializeBooks(buildSalesBooks(THREE_SALES)),
  );
  const grids = await source.getSheetGrids();
  grids.find(grid => grid.title === 'Vouchers 2026-04').rowCount =
    LIMITS.voucherCount;
  const getValues = jest.fn(source.getValues);

  const result = syncWorkbook(
    await openTestAccount(),
    { ...source, getSheetGrids: async () => grids, getValues },
    { trigger: 'download' },
  );

  await expect(result).rejects.toHaveProperty('failure.issues', [
    { code: 'tooManyVouchers', limit: LIMITS.voucherCount },
  ]);
  expect(
    new Set(getValues.mock.calls.flat(2).map(range => range.title)),
  ).toEqual(new Set(['Company', 'Manifest']));
});
