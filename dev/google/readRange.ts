import type { Cell, SheetRows } from '@lekhapal/workbook';
import { type FakeSheet, findSheetByTitle, trimRows } from './fakeSheet';
import { createBadRequestError } from './googleError';

/** A title, which needs quotes unless it is one word, and an optional `!A1:B2`, `!1:2` or `!A:B`. */
const A1_RANGE =
  /^(?:'((?:[^']|'')+)'|(\w+))(?:!([A-Z]*)(\d*):([A-Z]*)(\d*))?$/;

interface ValueRange {
  range: string;
  majorDimension: 'ROWS';
  values?: SheetRows;
}

/** Returns 1 for `A`, 27 for `AA` and 0 for no letters. */
function parseColumnNumber(letters = ''): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + (parseInt(letter, 36) - 9),
    0,
  );
}

function formatCell(cell: Cell): string {
  return typeof cell === 'boolean' ? `${cell}`.toUpperCase() : `${cell}`;
}

/** Any `valueRenderOption` but `UNFORMATTED_VALUE` returns every value as text. */
export function readRange(
  sheets: readonly FakeSheet[],
  range: string,
  valueRenderOption: string | undefined,
): ValueRange {
  const [, quotedTitle, plainTitle = '', left, top, right, bottom] =
    A1_RANGE.exec(range) ?? [];
  const title = quotedTitle?.replaceAll("''", "'") ?? plainTitle;
  const sheet = findSheetByTitle(sheets, title);
  if (sheet === undefined) {
    throw createBadRequestError(`Unable to parse range: ${range}`);
  }
  const firstRow = Number(top) || 1;
  const firstColumn = parseColumnNumber(left) || 1;
  if (firstRow > sheet.rowCount || firstColumn > sheet.columnCount) {
    throw createBadRequestError(
      `Range (${range}) exceeds grid limits. Max rows: ${sheet.rowCount}, max columns: ${sheet.columnCount}`,
    );
  }
  const lastRow = Number(bottom) || sheet.rowCount;
  const lastColumn = parseColumnNumber(right) || sheet.columnCount;
  const rows = trimRows(
    sheet.rows
      .slice(firstRow - 1, lastRow)
      .map(row => row.slice(firstColumn - 1, lastColumn)),
  );
  const values =
    valueRenderOption === 'UNFORMATTED_VALUE'
      ? rows
      : rows.map(row => row.map(formatCell));
  return { range, majorDimension: 'ROWS', ...(rows.length > 0 && { values }) };
}
