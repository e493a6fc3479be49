import { randomInt } from 'node:crypto';
import {
  DEFAULT_COLUMN_COUNT,
  DEFAULT_ROW_COUNT,
  type FakeSheet,
} from './fakeSheet';
import { applyFieldMask } from './fieldMask';
import { createBadRequestError } from './googleError';
import { updateCells, type UpdateCellsRequest } from './updateCells';

const MAX_SHEET_ID = 2 ** 31 - 1;

interface SheetProperties {
  sheetId?: number;
  title?: string;
  gridProperties?: { rowCount?: number; columnCount?: number };
}

/** The request kinds that the exporter uses. Any other kind is a 400. */
export interface UpdateRequest {
  addSheet?: { properties?: SheetProperties };
  deleteSheet?: { sheetId?: number };
  updateSheetProperties?: { properties: SheetProperties; fields?: string };
  updateCells?: UpdateCellsRequest;
}

type Sheets = readonly FakeSheet[];

function getSheetIndex(sheets: Sheets, sheetId = 0): number {
  const index = sheets.findIndex(sheet => sheet.sheetId === sheetId);
  if (index === -1) {
    throw createBadRequestError(`No grid with id: ${sheetId}`);
  }
  return index;
}

/** Shrinking the grid deletes the cells outside it. */
function applyProperties(
  sheet: FakeSheet,
  { title = sheet.title, gridProperties = {} }: SheetProperties,
): FakeSheet {
  const { rowCount = sheet.rowCount, columnCount = sheet.columnCount } =
    gridProperties;
  if (rowCount < 1 || columnCount < 1) {
    throw createBadRequestError(
      `You can't delete all the rows or columns of ${title}.`,
    );
  }
  const rows = sheet.rows
    .slice(0, rowCount)
    .map(row => row.slice(0, columnCount));
  return { sheetId: sheet.sheetId, title, rowCount, columnCount, rows };
}

function addSheet(sheets: Sheets, properties: SheetProperties = {}): Sheets {
  const { sheetId = randomInt(MAX_SHEET_ID) } = properties;
  if (sheetId < 0 || sheetId > MAX_SHEET_ID) {
    throw createBadRequestError(`Invalid sheetId: ${sheetId}`);
  }
  const emptySheet = {
    sheetId,
    title: `Sheet${sheets.length + 1}`,
    rowCount: DEFAULT_ROW_COUNT,
    columnCount: DEFAULT_COLUMN_COUNT,
    rows: [],
  };
  return [...sheets, applyProperties(emptySheet, properties)];
}

function applyRequest(sheets: Sheets, request: UpdateRequest): Sheets {
  if (request.addSheet) {
    return addSheet(sheets, request.addSheet.properties);
  }
  if (request.deleteSheet) {
    const index = getSheetIndex(sheets, request.deleteSheet.sheetId);
    return sheets.toSpliced(index, 1);
  }
  if (request.updateSheetProperties?.fields) {
    const { properties, fields } = request.updateSheetProperties;
    const index = getSheetIndex(sheets, properties.sheetId);
    const changes = applyFieldMask(properties, fields) as SheetProperties;
    return sheets.with(index, applyProperties(sheets[index], changes));
  }
  if (request.updateCells?.range) {
    const index = getSheetIndex(sheets, request.updateCells.range.sheetId);
    return sheets.with(index, updateCells(sheets[index], request.updateCells));
  }
  throw createBadRequestError(
    `Unsupported or incomplete request: ${Object.keys(request)}`,
  );
}

function validateSheets(sheets: Sheets, maxCellCount: number): void {
  if (sheets.length === 0) {
    throw createBadRequestError(
      "You can't remove all the sheets in a document.",
    );
  }
  const ids = new Set(sheets.map(sheet => sheet.sheetId));
  const titles = new Set(sheets.map(sheet => sheet.title.toLowerCase()));
  if (ids.size < sheets.length || titles.size < sheets.length) {
    throw createBadRequestError('A sheet with this id or name already exists.');
  }
  const cellCount = sheets.reduce(
    (total, sheet) => total + sheet.rowCount * sheet.columnCount,
    0,
  );
  if (cellCount > maxCellCount) {
    throw createBadRequestError(
      `This action would increase the number of cells in the workbook above the limit of ${maxCellCount} cells.`,
    );
  }
}

/** Returns the sheets after all `requests`, or throws. The limits hold after each request. */
export function applyBatchUpdate(
  sheets: Sheets,
  requests: UpdateRequest[],
  maxCellCount: number,
): Sheets {
  if (requests.length === 0) {
    throw createBadRequestError('Must specify at least one request.');
  }
  return requests.reduce((currentSheets, request) => {
    const updatedSheets = applyRequest(currentSheets, request);
    validateSheets(updatedSheets, maxCellCount);
    return updatedSheets;
  }, sheets);
}
