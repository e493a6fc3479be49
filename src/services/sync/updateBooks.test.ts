import { serializeBooks } from '@lekhapal/workbook';
import { openTestCompany } from '../../../test/openTestCompany';
import {
  buildSalesBooks,
  EDITED_SALES,
  editMaySaleByHand,
  getPartyBalance,
  THREE_SALES,
} from '../../../test/sync/salesBooks';
import {
  createUpdatedOutcome,
  syncExport,
  syncSheets,
} from '../../../test/sync/syncSheets';

const [APRIL, MAY, JUNE] = THREE_SALES;

let company;
let sheets;

beforeEach(async () => {
  company = await openTestCompany(buildSalesBooks(THREE_SALES));
  sheets = serializeBooks(buildSalesBooks(THREE_SALES));
});

it.each([
  ['a new voucher', [...THREE_SALES, { ...MAY, id: 'new' }], { addedCount: 1 }],
  ['an edited amount', EDITED_SALES, { changedCount: 1 }],
  [
    'an added IRN',
    [APRIL, { ...MAY, printDetails: { irn: 'abc' } }, JUNE],
    { changedCount: 1 },
  ],
  [
    'a move to another month',
    [APRIL, { ...MAY, date: '2026-04-30' }, JUNE],
    { changedCount: 1 },
  ],
  ['a partition that no longer exists', [APRIL, JUNE], { deletedCount: 1 }],
])('counts %s once', async (_name, sales, expectedCounts) => {
  const { outcome } = await syncExport(company, buildSalesBooks(sales));

  expect(outcome).toEqual(createUpdatedOutcome(expectedCounts));
});

it('reads only the partition whose digest changed', async () => {
  const { readTitles } = await syncExport(
    company,
    buildSalesBooks(EDITED_SALES),
  );

  expect(readTitles).toEqual([
    'Company',
    'Manifest',
    'Vouchers 2026-05',
    'Entries 2026-05',
    'Inventory 2026-05',
  ]);
});

it('reads no partition when a ledger is renamed', async () => {
  const books = buildSalesBooks(THREE_SALES);
  books.ledgers[0].name = 'Sharma & Sons';

  const { readTitles } = await syncExport(company, books);

  expect(readTitles).toContain('Ledgers');
  expect(readTitles).not.toContain('Vouchers 2026-05');
});

it('recomputes voucher totals when a ledger gets a tax type', async () => {
  const sales = [{ ...MAY, entries: { Sharma: 118, Sales: -100, Tax: -18 } }];
  const ledgers = { Sharma: 'Sundry Debtors', Tax: 'Duties & Taxes' };
  await syncExport(company, buildSalesBooks(sales, { ledgers }));

  await syncExport(
    company,
    buildSalesBooks(sales, {
      ledgers: {
        ...ledgers,
        Tax: { group: 'Duties & Taxes', taxType: 'igst' },
      },
    }),
  );

  const rows = await company.books.read(reader =>
    reader.query('SELECT igst_amount FROM voucher_daily_totals'),
  );
  expect(rows).toEqual([{ igst_amount: 18_00 }]);
});

it("recomputes voucher totals when an item's GST rate changes", async () => {
  const sale = {
    ...MAY,
    entries: { Sharma: 1298, Sales: -1000, Freight: -100, IGST: -198 },
    items: [{ item: 'Bolt', quantity: 10, rate: 100 }],
  };
  const syncItemRate = gstRate =>
    syncExport(
      company,
      buildSalesBooks([sale], { items: { Bolt: { gstRate } } }),
    );
  await syncItemRate(5);

  await syncItemRate(18);

  const rows = await company.books.read(reader =>
    reader.query('SELECT taxable_amount FROM voucher_daily_totals'),
  );
  expect(rows).toEqual([{ taxable_amount: 1100_00 }]);
});

it('rejects the deletion of a ledger that unchanged vouchers still use', async () => {
  const books = buildSalesBooks(THREE_SALES);
  books.ledgers = books.ledgers.filter(ledger => ledger.id !== 'Sales');

  await expect(syncExport(company, books)).rejects.toHaveProperty(
    'failure.issues.0',
    {
      code: 'unknownLedger',
      sheet: 'Entries 2026-04',
      row: 3,
      column: 'ledgerId',
      value: 'Sales',
    },
  );
});

it('rejects a new voucher whose id is in an unchanged partition', async () => {
  const books = buildSalesBooks([...THREE_SALES, { ...JUNE, id: 'april' }]);

  await expect(syncExport(company, books)).rejects.toMatchObject({
    failure: { issues: [{ code: 'duplicateId', value: 'april' }] },
  });
});

it('deletes nothing when a partition that the Manifest lists is missing', async () => {
  delete sheets['Vouchers 2026-05'];
  delete sheets['Entries 2026-05'];
  delete sheets['Inventory 2026-05'];

  await expect(syncSheets(company, sheets)).rejects.toHaveProperty(
    'failure.issues.0',
    { code: 'missingSheet', sheet: 'Vouchers 2026-05' },
  );
  expect(await getPartyBalance(company)).toBe(700);
});

it('applies no valid edit while another partition has an error', async () => {
  editMaySaleByHand(sheets)['Entries 2026-06'][1][2] = '12,50';

  await expect(syncSheets(company, sheets, 'manual')).rejects.toHaveProperty(
    'failure.kind',
    'invalidWorkbook',
  );
  expect(await getPartyBalance(company)).toBe(700);
});

describe('an edit made by hand', () => {
  it('is not read by an automatic sync', async () => {
    const { readTitles } = await syncSheets(company, editMaySaleByHand(sheets));

    expect(readTitles).toEqual(['Company', 'Manifest']);
  });

  it('is undone by an automatic sync once the exporter has restored the deleted rows', async () => {
    sheets['Vouchers 2026-05'].splice(1);
    sheets['Entries 2026-05'].splice(1);
    await syncSheets(company, sheets, 'manual');

    const { outcome } = await syncExport(company, buildSalesBooks(THREE_SALES));

    expect(outcome).toEqual(createUpdatedOutcome({ addedCount: 1 }));
  });

  it('is found by every automatic sync of a workbook without a Manifest', async () => {
    delete sheets.Manifest;
    await syncSheets(company, sheets);

    await syncSheets(company, editMaySaleByHand(sheets));

    expect(await getPartyBalance(company)).toBe(750);
  });

  it('can add a ledger that a newly exported partition uses', async () => {
    const editedSheets = serializeBooks(buildSalesBooks(EDITED_SALES));
    editedSheets.Ledgers.push(['Verma', 'Verma', 'Sundry Debtors']);
    editedSheets['Entries 2026-05'][1][1] = 'Verma';

    await syncSheets(company, editedSheets, 'manual');

    expect(await getPartyBalance(company)).toBe(500);
  });
});
