import type { Cell } from '@lekhapal/workbook';
import type { FakeSheet } from './fakeSheet';
import { createBadRequestError } from './googleError';

const MAX_CELL_LENGTH = 50_000;

interface CellData {
  userEnteredValue?: {
    stringValue?: string;
    numberValue?: number;
    boolValue?: boolean;
  };
}

/** Indexes are zero-based, and end indexes are exclusive. */
export interface UpdateCellsRequest {
  range: {
    sheetId?: number;
    startRowIndex?: number;
    endRowIndex?: number;
    startColumnIndex?: number;
    endColumnIndex?: number;
  };
  rows?: { values?: CellData[] }[];
  fields?: string;
}

function parseCell({ userEnteredValue: value }: CellData = {}): Cell {
  if ((value?.stringValue?.length ?? 0) > MAX_CELL_LENGTH) {
    throw createBadRequestError(
      `Your input contains more than the maximum of ${MAX_CELL_LENGTH} characters in a single cell.`,
    );
  }
  return value?.stringValue ?? value?.numberValue ?? value?.boolValue ?? null;
}

/** Writes `rows` into `range` and clears the rest of `range`. It never grows the grid. */
export function updateCells(
  sheet: FakeSheet,
  { range, rows = [], fields }: UpdateCellsRequest,
): FakeSheet {
  const {
    startRowIndex = 0,
    startColumnIndex = 0,
    endRowIndex = sheet.rowCount,
    endColumnIndex = sheet.columnCount,
  } = range;
  if (fields !== 'userEnteredValue') {
    throw createBadRequestError(`Unsupported updateCells fields: ${fields}`);
  }
  if (
    startRowIndex >= sheet.rowCount ||
    endRowIndex > sheet.rowCount ||
    endColumnIndex > sheet.columnCount
  ) {
    throw createBadRequestError(
      `Range in ${sheet.title} exceeds grid limits. Max rows: ${sheet.rowCount}, max columns: ${sheet.columnCount}`,
    );
  }
  const width = endColumnIndex - startColumnIndex;
  if (
    rows.length > endRowIndex - startRowIndex ||
    rows.some(({ values = [] }) => values.length > width)
  ) {
    throw createBadRequestError(
      `Attempting to write beyond the requested range in ${sheet.title}`,
    );
  }

  const updatedRows = Array.from(
    { length: Math.max(sheet.rows.length, endRowIndex) },
    (_, rowIndex) => sheet.rows[rowIndex] ?? [],
  );
  for (let rowIndex = startRowIndex; rowIndex < endRowIndex; rowIndex += 1) {
    const values = rows[rowIndex - startRowIndex]?.values ?? [];
    const row = [...updatedRows[rowIndex]];
    for (let offset = 0; offset < width; offset += 1) {
      row[startColumnIndex + offset] = parseCell(values[offset]);
    }
    updatedRows[rowIndex] = row;
  }
  return { ...sheet, rows: updatedRows };
}
