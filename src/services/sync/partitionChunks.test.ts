import { buildSheets } from '../../../test/builders/handMadeWorkbook';
import { openTestAccount, syncTestSheets } from '../../../test/openTestCompany';
import { dumpBooks } from '../../../test/sync/dumpBooks';
import { getCompanyContext } from '../companyContext';
import { MAX_PARTITION_ROW_COUNT } from './sections';
import { getSyncStatus } from './syncStatus';

const EMPTY_ROWS = Array(MAX_PARTITION_ROW_COUNT).fill([]);

/** Two vouchers in different chunks, with the entries of the first on both sides of `gap`. */
function buildSheetsWithGap(gap) {
  const { Vouchers, Entries } = buildSheets();
  return buildSheets({
    Vouchers: [['Day Book'], ...Vouchers, [2, 'S-2', 'sales', '2026-05-01']],
    Entries: Entries.slice(0, 2).concat(gap, [
      [' 2', 'sharma', 50],
      Entries[2],
      [2, 'sales', -50],
    ]),
  });
}

async function importSheets(sheets) {
  const account = await openTestAccount();
  const { company } = await syncTestSheets(account, sheets);
  return getCompanyContext(account, company);
}

let sheets;

beforeEach(() => {
  sheets = buildSheetsWithGap(EMPTY_ROWS);
});

it('stores the same rows for an oversized partition as for a small one', async () => {
  const expectedDump = await dumpBooks(
    await importSheets(buildSheetsWithGap([])),
  );

  expect(await dumpBooks(await importSheets(sheets))).toEqual({
    ...expectedDump,
    sync_checkpoint: expect.anything(),
  });
});

it("names the workbook's row in an error", async () => {
  sheets.Entries.push(['v3', 'sales', 1]);

  await expect(importSheets(sheets)).rejects.toMatchObject({
    failure: {
      issues: [{ code: 'unknownVoucher', row: sheets.Entries.length }],
    },
  });
});

it("names the workbook's row in a warning", async () => {
  sheets.Vouchers.push(['v3', 'S-3', 'sales', '2026-05-02']);

  expect(await getSyncStatus(await importSheets(sheets))).toMatchObject({
    warnings: [{ code: 'voucherWithoutEntries', row: sheets.Vouchers.length }],
  });
});

it.each([
  ['has no voucherId column', [['itemId', 'qty', 'amount']], 'Inventory'],
  ['is blank', [], 'Vouchers'],
])(
  'reports the missing column of a sheet that %s',
  async (_name, rows, sheet) => {
    await expect(
      importSheets({ ...sheets, [sheet]: rows }),
    ).rejects.toHaveProperty(
      'failure.issues.0',
      expect.objectContaining({ code: 'missingColumn', sheet }),
    );
  },
);

it('imports an oversized partition again in place of comparing it', async () => {
  const { account } = await importSheets(sheets);

  const { outcome } = await syncTestSheets(account, sheets);

  expect(outcome).toEqual({ status: 'imported', voucherCount: 2 });
});
