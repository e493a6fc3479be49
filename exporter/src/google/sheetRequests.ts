import type { sheets_v4 } from '@googleapis/sheets';
import { type Cell, type SheetRows } from '@lekhapal/workbook';
import { getGridSize, type GridSize } from '../conversion/compressedSheets';

export type SheetRequest = sheets_v4.Schema$Request;
export type SheetIds = Record<string, number>;

/** Typed values are stored as given: `007`, `1/2` and `=SUM(A1)` stay text. */
function createCellData(cell: Cell): sheets_v4.Schema$CellData {
  if (cell === null || cell === '') {
    return {};
  }
  if (typeof cell === 'string') {
    return { userEnteredValue: { stringValue: cell } };
  }
  return {
    userEnteredValue:
      typeof cell === 'number' ? { numberValue: cell } : { boolValue: cell },
  };
}

export function createRowData(row: Cell[]): sheets_v4.Schema$RowData {
  return { values: row.map(createCellData) };
}

/** Replaces whole rows: Sheets clears the cells of `range` that `rows` does not cover. */
export function createRowsRequest(
  sheetId: number,
  startRowIndex: number,
  rows: sheets_v4.Schema$RowData[],
): SheetRequest {
  return {
    updateCells: {
      range: {
        sheetId,
        startRowIndex,
        endRowIndex: startRowIndex + rows.length,
      },
      rows,
      fields: 'userEnteredValue',
    },
  };
}

export function createResizeRequest(
  sheetId: number,
  size: GridSize,
): SheetRequest {
  return {
    updateSheetProperties: {
      properties: { sheetId, gridProperties: size },
      fields: 'gridProperties',
    },
  };
}

/** Returns the requests that replace a small sheet within one batch. */
export function createReplaceRequests(
  sheetId: number,
  rows: SheetRows,
): SheetRequest[] {
  return [
    createResizeRequest(sheetId, getGridSize(rows)),
    createRowsRequest(sheetId, 0, rows.map(createRowData)),
  ];
}
