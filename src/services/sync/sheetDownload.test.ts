import {
  setUpFakeGoogle,
  TEST_REQUEST_POLICY,
} from '../../../test/setUpFakeGoogle';
import { createGoogleSource } from './googleSource';
import { createMemorySource } from './memorySource';
import { downloadSheets, MAX_REQUEST_CELL_COUNT } from './sheetDownload';

const COLUMN_COUNT = 100;
const PAGE_ROW_COUNT = MAX_REQUEST_CELL_COUNT / COLUMN_COUNT;

const fixture = setUpFakeGoogle();

async function downloadFromGoogle(sheets) {
  const source = createGoogleSource(
    fixture.dependencies,
    fixture.createFile({ sheets }).id,
    TEST_REQUEST_POLICY,
  );
  const grids = await source.getSheetGrids();
  fixture.google.requests.length = 0;
  return downloadSheets(source, grids);
}

function createWideSheet(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => [index]).with(
    0,
    Array(COLUMN_COUNT).fill('header'),
  );
}

it('reads a sheet that exceeds one request in pages', async () => {
  const sheets = { Entries: createWideSheet(2 * PAGE_ROW_COUNT + 1) };

  expect(await downloadFromGoogle(sheets)).toEqual(sheets);
  expect(fixture.google.requests).toHaveLength(3);
});

it('keeps the row numbers after a page that ends in empty rows', async () => {
  const sheets = {
    Entries: createWideSheet(PAGE_ROW_COUNT + 1).fill(
      [],
      PAGE_ROW_COUNT - 3,
      PAGE_ROW_COUNT,
    ),
  };

  expect(await downloadFromGoogle(sheets)).toEqual(sheets);
});

it('reads 100 small sheets in each request', async () => {
  const sheets = Object.fromEntries(
    Array.from({ length: 300 }, (_, index) => [
      `Inventory ${2000 + index}-04`,
      [[index]],
    ]),
  );
  const source = createMemorySource('workbook', sheets);
  const getValues = jest.spyOn(source, 'getValues');

  await downloadSheets(source, await source.getSheetGrids());

  expect(getValues.mock.calls.map(([ranges]) => ranges.length)).toEqual([
    100, 100, 100,
  ]);
});
