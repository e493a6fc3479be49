import {
  type Company,
  type ExportStatus,
  parseCompany,
  parseExportStatus,
  parseManifest,
  WorkbookError,
  type WorkbookSheets,
} from '@lekhapal/workbook';
import type { GridSize } from '../conversion/compressedSheets';
import { ExportError } from '../exportError';
import type { GoogleConnection } from './connection';

export interface SheetGrid extends GridSize {
  sheetId: number;
  title: string;
}

/** What the last completed export wrote. */
interface CompletedExport {
  company: Company;
  exportStatus: ExportStatus;
  digestsByTitle: Map<string, string>;
}

export interface StoredWorkbook {
  grids: SheetGrid[];
  /** Absent if the workbook is new, was left half written, or has a damaged Company or Manifest sheet. */
  completedExport?: CompletedExport;
}

const CONTROL_TITLES = ['Company', 'Manifest'];

export async function requestGrids(
  { sheets }: GoogleConnection,
  spreadsheetId: string,
): Promise<SheetGrid[]> {
  const { data } = await sheets.spreadsheets.get({
    spreadsheetId,
    fields: 'sheets.properties',
  });
  return (data.sheets ?? []).map(({ properties }) => ({
    sheetId: properties?.sheetId ?? 0,
    title: properties?.title ?? '',
    rowCount: properties?.gridProperties?.rowCount ?? 0,
    columnCount: properties?.gridProperties?.columnCount ?? 0,
  }));
}

async function requestControlSheets(
  { sheets }: GoogleConnection,
  spreadsheetId: string,
): Promise<WorkbookSheets> {
  const { data } = await sheets.spreadsheets.values.batchGet({
    spreadsheetId,
    ranges: CONTROL_TITLES.map(title => `'${title}'`),
    valueRenderOption: 'UNFORMATTED_VALUE',
    dateTimeRenderOption: 'SERIAL_NUMBER',
  });
  return Object.fromEntries(
    CONTROL_TITLES.map((title, index) => [
      title,
      data.valueRanges?.[index].values ?? [],
    ]),
  );
}

function parseCompletedExport(
  controlSheets: WorkbookSheets,
  titles: string[],
): CompletedExport | undefined {
  try {
    const exportStatus = parseExportStatus(controlSheets);
    if (exportStatus.exportState !== 'complete') {
      return undefined;
    }
    const manifestRows = parseManifest(controlSheets, titles) ?? [];
    return {
      company: parseCompany(controlSheets, false),
      exportStatus,
      digestsByTitle: new Map(manifestRows.map(row => [row.sheet, row.digest])),
    };
  } catch (error) {
    if (!(error instanceof WorkbookError)) {
      throw error;
    }
    if (error.issues.some(issue => issue.code === 'newerFormat')) {
      throw new ExportError(
        'google',
        'The workbook in Drive was written by a newer exporter. Update the exporter on this PC.',
      );
    }
    return undefined;
  }
}

export async function readStoredWorkbook(
  google: GoogleConnection,
  spreadsheetId: string,
): Promise<StoredWorkbook> {
  const grids = await google.runOperation(() =>
    requestGrids(google, spreadsheetId),
  );
  const titles = grids.map(grid => grid.title);
  if (!CONTROL_TITLES.every(title => titles.includes(title))) {
    return { grids };
  }
  const controlSheets = await google.runOperation(() =>
    requestControlSheets(google, spreadsheetId),
  );
  return {
    grids,
    completedExport: parseCompletedExport(controlSheets, titles),
  };
}
