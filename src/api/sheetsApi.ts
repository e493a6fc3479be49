import type { SheetRows } from '@lekhapal/workbook';
import type { AppDependencies } from '../platform/dependencies';
import { createGoogleClient } from './googleClient';
import type { RequestPolicy } from './requestPolicy';

/** The size of a sheet's grid, which includes its unused rows and columns. */
export interface SheetGrid {
  title: string;
  rowCount: number;
  columnCount: number;
}

export interface SheetRange {
  title: string;
  /** One-based and inclusive; the default is the whole sheet. `first` must be within the grid. */
  rows?: { first: number; last: number };
}

interface SheetsApi {
  getSheetGrids(spreadsheetId: string): Promise<SheetGrid[]>;
  /**
   * Reads one or more `ranges` in one request and returns their rows in the same order. Trailing
   * empty rows and cells are omitted, any other empty cell is `''`, and a date is a serial number.
   */
  getValues(spreadsheetId: string, ranges: SheetRange[]): Promise<SheetRows[]>;
}

interface SpreadsheetBody {
  sheets: {
    properties: {
      title: string;
      /** Absent for a sheet that holds only a chart. */
      gridProperties?: { rowCount: number; columnCount: number };
    };
  }[];
}

interface ValueRangesBody {
  valueRanges: { values?: SheetRows }[];
}

function formatA1Range({ title, rows }: SheetRange): string {
  const quotedTitle = `'${title.replace(/'/g, "''")}'`;
  return rows ? `${quotedTitle}!${rows.first}:${rows.last}` : quotedTitle;
}

function getSpreadsheetPath(spreadsheetId: string): string {
  return `/v4/spreadsheets/${encodeURIComponent(spreadsheetId)}`;
}

export function createSheetsApi(
  { serviceUrls, signIn }: Pick<AppDependencies, 'serviceUrls' | 'signIn'>,
  policy: RequestPolicy,
): SheetsApi {
  const client = createGoogleClient(serviceUrls.sheets, signIn, policy);
  return {
    async getSheetGrids(spreadsheetId) {
      const { sheets } = await client.getJson<SpreadsheetBody>(
        getSpreadsheetPath(spreadsheetId),
        { fields: 'sheets.properties', prettyPrint: false },
      );
      return sheets.flatMap(
        ({ properties: { title, gridProperties: grid } }) =>
          grid
            ? [
                {
                  title,
                  rowCount: grid.rowCount,
                  columnCount: grid.columnCount,
                },
              ]
            : [],
      );
    },
    async getValues(spreadsheetId, ranges) {
      const { valueRanges } = await client.getJson<ValueRangesBody>(
        `${getSpreadsheetPath(spreadsheetId)}/values:batchGet`,
        {
          ranges: ranges.map(formatA1Range),
          valueRenderOption: 'UNFORMATTED_VALUE',
          dateTimeRenderOption: 'SERIAL_NUMBER',
          prettyPrint: false,
        },
      );
      return valueRanges.map(({ values }) => values ?? []);
    },
  };
}
