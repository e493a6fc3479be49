import type { SheetPage, WorkbookSheets } from '@lekhapal/workbook';
import type { SheetGrid, SheetRange } from '../../api/sheetsApi';
import type { WorkbookSource } from './workbookSource';

/** Many grid cells are empty, so this gives a response of a few megabytes. */
export const MAX_REQUEST_CELL_COUNT = 350_000;

/** Every range is named in the request's URL, so even an empty sheet uses part of a request. */
const MIN_SHEET_CELL_COUNT = MAX_REQUEST_CELL_COUNT / 100;

interface SizedRange {
  range: SheetRange;
  cellCount: number;
}

export function countCells({ rowCount, columnCount }: SheetGrid): number {
  return Math.max(rowCount * columnCount, MIN_SHEET_CELL_COUNT);
}

/** Groups consecutive items up to `MAX_REQUEST_CELL_COUNT`. A larger item is a batch by itself. */
export function packIntoBatches<Item extends { cellCount: number }>(
  items: readonly Item[],
): Item[][] {
  const batches: Item[][] = [];
  let batchCellCount = Infinity;
  for (const item of items) {
    if (batchCellCount + item.cellCount > MAX_REQUEST_CELL_COUNT) {
      batches.push([]);
      batchCellCount = 0;
    }
    batches[batches.length - 1].push(item);
    batchCellCount += item.cellCount;
  }
  return batches;
}

function splitIntoRanges(grid: SheetGrid): SizedRange[] {
  const { title, rowCount, columnCount } = grid;
  if (countCells(grid) <= MAX_REQUEST_CELL_COUNT) {
    return [{ range: { title }, cellCount: countCells(grid) }];
  }
  const pageRowCount = Math.floor(MAX_REQUEST_CELL_COUNT / columnCount);
  const ranges: SizedRange[] = [];
  for (let first = 1; first <= rowCount; first += pageRowCount) {
    const last = Math.min(first + pageRowCount - 1, rowCount);
    ranges.push({
      range: { title, rows: { first, last } },
      cellCount: (last - first + 1) * columnCount,
    });
  }
  return ranges;
}

/** Reads sheets in as few requests as their size allows. A page omits its trailing empty rows. */
export async function downloadPages(
  source: WorkbookSource,
  grids: readonly SheetGrid[],
  handlePage: (page: SheetPage) => void,
): Promise<void> {
  for (const batch of packIntoBatches(grids.flatMap(splitIntoRanges))) {
    const ranges = batch.map(({ range }) => range);
    const pages = await source.getValues(ranges);
    ranges.forEach(({ title, rows }, rangeIndex) =>
      handlePage({
        title,
        firstRowNumber: rows?.first ?? 1,
        rows: pages[rangeIndex],
      }),
    );
  }
}

export async function downloadSheets(
  source: WorkbookSource,
  grids: readonly SheetGrid[],
): Promise<WorkbookSheets> {
  const sheets: WorkbookSheets = {};
  await downloadPages(source, grids, ({ title, firstRowNumber, rows }) => {
    const earlierRows = sheets[title] ?? [];
    // Restoring the previous page's omitted rows keeps the row numbers in errors right.
    const omittedRowCount = firstRowNumber - 1 - earlierRows.length;
    sheets[title] = earlierRows.concat(Array(omittedRowCount).fill([]), rows);
  });
  return sheets;
}
