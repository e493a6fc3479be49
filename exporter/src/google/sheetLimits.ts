import type { SheetRows } from '@lekhapal/workbook';
import { groupDigits, sumBy } from '../../../src/accounting/money';
import type { CompressedSheets } from '../conversion/compressedSheets';
import { BOOKS_FROM_HINT } from '../conversion/limits';
import { ExportError } from '../exportError';
import { findOwnerGrids } from './sheetLayout';
import type { SheetGrid } from './storedWorkbook';

const MAX_CELL_COUNT = 10_000_000;
const MAX_CELL_LENGTH = 50_000;

function checkCellLengths(title: string, rows: SheetRows): void {
  for (const row of rows) {
    const columnIndex = row.findIndex(
      cell => typeof cell === 'string' && cell.length > MAX_CELL_LENGTH,
    );
    if (columnIndex >= 0) {
      throw new ExportError(
        'invalidData',
        `${title}: the ${rows[0][columnIndex]} of "${row[1]}" is longer than the ${groupDigits(String(MAX_CELL_LENGTH))} characters that Google Sheets allows. Shorten it in Tally.`,
      );
    }
  }
}

/** Refuses, before anything is written, a workbook that Google would refuse midway. */
export function checkSheetLimits(
  sheets: CompressedSheets,
  changedTitles: string[],
  storedGrids: SheetGrid[],
): void {
  const sizes = [
    ...Object.values(sheets).map(sheet => sheet.size),
    ...findOwnerGrids(storedGrids),
  ];
  const cellCount = sumBy(sizes, size => size.rowCount * size.columnCount);
  if (cellCount > MAX_CELL_COUNT) {
    throw new ExportError(
      'invalidData',
      `The workbook needs ${groupDigits(String(cellCount))} cells and Google Sheets allows ${groupDigits(String(MAX_CELL_COUNT))}. ${BOOKS_FROM_HINT}`,
    );
  }
  changedTitles.forEach(title =>
    checkCellLengths(title, sheets[title].loadRows()),
  );
}
