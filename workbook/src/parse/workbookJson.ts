import { parseJsonObject } from '../cells/detailsCodecs';
import { WorkbookError } from '../issues';
import { classifySheetTitle } from '../sheets/titles';
import type { SheetRows, WorkbookSheets } from '../types';

function isCellRow(row: unknown): boolean {
  return (
    Array.isArray(row) &&
    row.every(cell => cell === null || typeof cell !== 'object')
  );
}

function assertSheetRows(
  rows: unknown,
  sheet: string,
): asserts rows is SheetRows {
  if (!Array.isArray(rows)) {
    throw new WorkbookError([{ code: 'invalidFile', sheet }]);
  }
  const invalidRowIndex = rows.findIndex(row => !isCellRow(row));
  if (invalidRowIndex >= 0) {
    throw new WorkbookError([
      { code: 'invalidFile', sheet, row: invalidRowIndex + 1 },
    ]);
  }
}

/** Returns the known sheets of a workbook file, or throws a `WorkbookError` if `text` has another shape. */
export function parseWorkbookJson(text: string): WorkbookSheets {
  // `trim` also removes a byte order mark.
  const file = parseJsonObject(text.trim());
  if (!file) {
    throw new WorkbookError([{ code: 'invalidFile' }]);
  }
  const sheets: WorkbookSheets = {};
  for (const [title, rows] of Object.entries(file)) {
    if (classifySheetTitle(title)) {
      assertSheetRows(rows, title);
      sheets[title] = rows;
    }
  }
  return sheets;
}
