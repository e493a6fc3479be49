import type { sheets_v4 } from '@googleapis/sheets';
import {
  type Cell,
  classifySheetTitle,
  type SheetRows,
} from '@lekhapal/workbook';
import {
  type CompressedSheets,
  getGridSize,
  type GridSize,
} from '../conversion/compressedSheets';
import type { SheetGrid } from './storedWorkbook';

export type SheetRequest = sheets_v4.Schema$Request;
export type SheetIds = Record<string, number>;

const MAX_BATCH_BYTE_COUNT = 2_000_000;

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

function createRowData(row: Cell[]): sheets_v4.Schema$RowData {
  return { values: row.map(createCellData) };
}

/** Replaces whole rows: Sheets clears the cells of `range` that `rows` does not cover. */
function createRowsRequest(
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

function createResizeRequest(sheetId: number, size: GridSize): SheetRequest {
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

/** Returns the sheets that the owner added. The only sheet of a new spreadsheet is not one. */
export function findOwnerGrids(grids: SheetGrid[]): SheetGrid[] {
  return grids.length === 1
    ? []
    : grids.filter(grid => classifySheetTitle(grid.title) === null);
}

/** Gives each of `titles` the id of its existing sheet, or the lowest unused one. */
export function assignSheetIds(titles: string[], grids: SheetGrid[]): SheetIds {
  const sheetIds: SheetIds = Object.fromEntries(
    grids.map(grid => [grid.title, grid.sheetId]),
  );
  const usedIds = new Set(Object.values(sheetIds));
  let nextId = 0;
  for (const title of titles.filter(
    candidate => sheetIds[candidate] === undefined,
  )) {
    do {
      nextId += 1;
    } while (usedIds.has(nextId));
    sheetIds[title] = nextId;
  }
  return sheetIds;
}

/** Returns the requests that give `grids` the exact sizes of `sheets`, because empty cells count towards the cell limit. */
export function createLayoutRequests(
  sheets: CompressedSheets,
  sheetIds: SheetIds,
  grids: SheetGrid[],
): SheetRequest[] {
  const gridsByTitle = new Map(grids.map(grid => [grid.title, grid]));
  function createGridRequests(title: string): SheetRequest[] {
    const grid = gridsByTitle.get(title);
    if (!grid) {
      return [
        {
          addSheet: {
            properties: {
              sheetId: sheetIds[title],
              title,
              gridProperties: sheets[title].size,
            },
          },
        },
      ];
    }
    return hasGridSize(grid, sheets[title].size)
      ? []
      : [createResizeRequest(grid.sheetId, sheets[title].size)];
  }
  const ownerGrids = findOwnerGrids(grids);
  const obsoleteGrids = grids.filter(
    grid => !Object.hasOwn(sheets, grid.title) && !ownerGrids.includes(grid),
  );
  // A spreadsheet must keep a sheet at all times, so one is added before any is deleted.
  const [firstTitle, ...otherTitles] = Object.keys(sheets);
  return [
    ...createGridRequests(firstTitle),
    ...obsoleteGrids.map(({ sheetId }) => ({ deleteSheet: { sheetId } })),
    ...otherTitles.flatMap(createGridRequests),
  ];
}

export function hasGridSize(
  grid: SheetGrid | undefined,
  size: GridSize,
): boolean {
  return (
    grid?.rowCount === size.rowCount && grid.columnCount === size.columnCount
  );
}

interface RowBatch {
  requests: SheetRequest[];
  rowCount: number;
}

/** Yields the rows of `titles` in batches of about 2 MB, building each batch only when it is needed. */
export function* generateRowBatches(
  sheets: CompressedSheets,
  titles: string[],
  sheetIds: SheetIds,
): Generator<RowBatch> {
  let batch: RowBatch = { requests: [], rowCount: 0 };
  let byteCount = 0;
  for (const title of titles) {
    let pendingRows: sheets_v4.Schema$RowData[] = [];
    for (const [rowIndex, row] of sheets[title].loadRows().entries()) {
      const rowData = createRowData(row);
      pendingRows.push(rowData);
      byteCount += Buffer.byteLength(JSON.stringify(rowData));
      const isBatchFull = byteCount >= MAX_BATCH_BYTE_COUNT;
      if (isBatchFull || rowIndex === sheets[title].size.rowCount - 1) {
        batch.requests.push(
          createRowsRequest(
            sheetIds[title],
            rowIndex + 1 - pendingRows.length,
            pendingRows,
          ),
        );
        batch.rowCount += pendingRows.length;
        pendingRows = [];
      }
      if (isBatchFull) {
        yield batch;
        batch = { requests: [], rowCount: 0 };
        byteCount = 0;
      }
    }
  }
  if (batch.rowCount > 0) {
    yield batch;
  }
}
