import type { Cell, SheetRows } from '@lekhapal/workbook';

export const DEFAULT_ROW_COUNT = 1000;
export const DEFAULT_COLUMN_COUNT = 26;

/** Immutable, so that a failed batch leaves the stored sheets untouched. */
export interface FakeSheet {
  readonly sheetId: number;
  readonly title: string;
  readonly rowCount: number;
  readonly columnCount: number;
  /** Can be shorter and narrower than the grid. */
  readonly rows: SheetRows;
}

/** Returns a sheet as a person would make it: the default grid, grown to fit `rows`. */
export function createSheet(
  sheetId: number,
  title: string,
  rows: SheetRows,
): FakeSheet {
  return {
    sheetId,
    title,
    rowCount: Math.max(DEFAULT_ROW_COUNT, rows.length),
    columnCount: rows.reduce(
      (columnCount, row) => Math.max(columnCount, row.length),
      DEFAULT_COLUMN_COUNT,
    ),
    rows: rows.map(row => [...row]),
  };
}

function trimRow(row: Cell[]): Cell[] {
  const cells = Array.from(row, cell => cell ?? '');
  return cells.slice(0, cells.findLastIndex(cell => cell !== '') + 1);
}

/** Omits trailing empty rows and cells and writes other empty cells as `''`, as the API does. */
export function trimRows(rows: SheetRows): SheetRows {
  const trimmedRows = rows.map(trimRow);
  const lastIndex = trimmedRows.findLastIndex(row => row.length > 0);
  return trimmedRows.slice(0, lastIndex + 1);
}

/** Google compares sheet titles without regard to case. */
export function findSheetByTitle(
  sheets: readonly FakeSheet[],
  title: string,
): FakeSheet | undefined {
  return sheets.find(
    sheet => sheet.title.toLowerCase() === title.toLowerCase(),
  );
}
