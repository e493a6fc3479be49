import type { SheetRows, WorkbookSheets } from '@lekhapal/workbook';
import { compressValue, type Loader } from '../compressValue';

export interface GridSize {
  rowCount: number;
  columnCount: number;
}

/** By sheet title. */
export type CompressedSheets = Record<
  string,
  { size: GridSize; loadRows: Loader<SheetRows> }
>;

/** The header is a serialized sheet's widest row. */
export function getGridSize(rows: SheetRows): GridSize {
  return { rowCount: rows.length, columnCount: rows[0].length };
}

export function compressSheets(sheets: WorkbookSheets): CompressedSheets {
  return Object.fromEntries(
    Object.entries(sheets).map(([title, rows]) => [
      title,
      { size: getGridSize(rows), loadRows: compressValue(rows) },
    ]),
  );
}

export function loadSheets(
  sheets: CompressedSheets,
  titles: string[],
): WorkbookSheets {
  return Object.fromEntries(
    titles.map(title => [title, sheets[title].loadRows()]),
  );
}
