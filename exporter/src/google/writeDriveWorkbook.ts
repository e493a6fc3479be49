import { isDeepStrictEqual } from 'node:util';
import {
  type ExportStatus,
  parseCompany,
  serializeCompany,
} from '@lekhapal/workbook';
import { getLocalDate } from '../../../src/accounting/dates';
import { sumBy } from '../../../src/accounting/money';
import type { ExportedWorkbook } from '../conversion/buildWorkbook';
import { loadSheets } from '../conversion/compressedSheets';
import { ExportError } from '../exportError';
import type { GoogleConnection } from './connection';
import {
  createWorkbookFile,
  findWorkbookFile,
  getFileName,
  updateFileName,
} from './driveFile';
import { generateRowBatches } from './rowBatches';
import {
  assignSheetIds,
  createLayoutRequests,
  getSheetIds,
  hasGridSize,
} from './sheetLayout';
import { checkSheetLimits } from './sheetLimits';
import {
  createReplaceRequests,
  type SheetIds,
  type SheetRequest,
} from './sheetRequests';
import {
  readStoredWorkbook,
  requestGrids,
  type StoredWorkbook,
} from './storedWorkbook';

interface DriveWriteOptions {
  canReplace: boolean;
  /** Writes unchanged sheets too, which undoes edits made by hand. */
  rewritesAll: boolean;
  reportProgress(message: string): void;
}

interface Upload {
  google: GoogleConnection;
  spreadsheetId: string;
  workbook: ExportedWorkbook;
}

/** Sheets applies all of `requests` or none. */
async function sendBatch(
  { google, spreadsheetId }: Upload,
  requests: SheetRequest[],
): Promise<void> {
  await google.sheets.spreadsheets.batchUpdate({
    spreadsheetId,
    requestBody: { requests },
  });
}

function createCompanyRequests(
  { workbook }: Upload,
  sheetIds: SheetIds,
  statusOverrides: ExportStatus,
): SheetRequest[] {
  const { Company: rows } = serializeCompany(workbook.company, {
    ...workbook.exportStatus,
    ...statusOverrides,
  });
  return createReplaceRequests(sheetIds.Company, rows);
}

/** Returns the data sheets whose digest differs, or whose grid was changed by hand. */
function findChangedTitles(
  { sheets, manifestRows }: ExportedWorkbook,
  { grids, completedExport }: StoredWorkbook,
): string[] {
  const gridsByTitle = new Map(grids.map(grid => [grid.title, grid]));
  return manifestRows
    .filter(
      ({ sheet, digest }) =>
        completedExport?.digestsByTitle.get(sheet) !== digest ||
        !hasGridSize(gridsByTitle.get(sheet), sheets[sheet].size),
    )
    .map(row => row.sheet);
}

function hasSameCompanyAndSheetCount(
  { sheets, manifestRows }: ExportedWorkbook,
  { completedExport }: StoredWorkbook,
): boolean {
  return (
    completedExport?.digestsByTitle.size === manifestRows.length &&
    isDeepStrictEqual(
      completedExport.company,
      parseCompany(loadSheets(sheets, ['Company']), false),
    )
  );
}

/** Marks the workbook as `writing` in the batch that changes its grids. It reads them itself, so it is safe to repeat. */
async function beginExport(upload: Upload): Promise<SheetIds> {
  const { sheets } = upload.workbook;
  const grids = await requestGrids(upload.google, upload.spreadsheetId);
  const sheetIds = assignSheetIds(Object.keys(sheets), grids);
  await sendBatch(upload, [
    ...createLayoutRequests(sheets, sheetIds, grids),
    ...createCompanyRequests(upload, sheetIds, { exportState: 'writing' }),
  ]);
  return sheetIds;
}

/** The app applies nothing between the first batch and the last, which writes Manifest and `complete` together. */
async function writeSheets(
  upload: Upload,
  titles: string[],
  { reportProgress }: DriveWriteOptions,
): Promise<void> {
  const { runOperation } = upload.google;
  const { sheets } = upload.workbook;
  const sheetIds = await runOperation(() => beginExport(upload));
  const totalRowCount = sumBy(titles, title => sheets[title].size.rowCount);
  let writtenRowCount = 0;
  for (const { requests, rowCount } of generateRowBatches(
    sheets,
    titles,
    sheetIds,
  )) {
    await runOperation(() => sendBatch(upload, requests));
    writtenRowCount += rowCount;
    reportProgress(
      `Writing to Google Drive (${Math.floor((100 * writtenRowCount) / totalRowCount)}%)`,
    );
  }
  await runOperation(() =>
    sendBatch(upload, [
      ...createReplaceRequests(sheetIds.Manifest, sheets.Manifest.loadRows()),
      ...createCompanyRequests(upload, sheetIds, { exportState: 'complete' }),
    ]),
  );
}

/** Writes `exportedAt` once a day, so that the app can tell unchanged books from a stopped exporter. */
async function refreshExportTime(
  upload: Upload,
  { grids, completedExport }: StoredWorkbook,
): Promise<void> {
  const { revision, exportedAt = '' } = completedExport?.exportStatus ?? {};
  if (
    getLocalDate(Date.parse(exportedAt)) !==
    getLocalDate(Date.parse(upload.workbook.exportStatus.exportedAt))
  ) {
    const requests = createCompanyRequests(upload, getSheetIds(grids), {
      revision,
    });
    await upload.google.runOperation(() => sendBatch(upload, requests));
  }
}

/** Creates or updates the company's spreadsheet, and returns a sentence about the result. */
export async function writeDriveWorkbook(
  google: GoogleConnection,
  workbook: ExportedWorkbook,
  options: DriveWriteOptions,
): Promise<string> {
  const existingFile = await findWorkbookFile(google, workbook.company);
  if (existingFile && !options.canReplace) {
    throw new ExportError(
      'usage',
      `"${existingFile.name}" is already in your Drive, and these files may hold only part of the books. Add --replace to overwrite it.`,
    );
  }
  const stored = existingFile
    ? await readStoredWorkbook(google, existingFile.id)
    : { grids: [] };
  const changedTitles = options.rewritesAll
    ? workbook.manifestRows.map(row => row.sheet)
    : findChangedTitles(workbook, stored);
  checkSheetLimits(workbook.sheets, changedTitles, stored.grids);
  const file =
    existingFile ?? (await createWorkbookFile(google, workbook.company));
  await updateFileName(google, file, workbook.company);
  const upload = { google, spreadsheetId: file.id, workbook };
  if (
    changedTitles.length === 0 &&
    hasSameCompanyAndSheetCount(workbook, stored)
  ) {
    await refreshExportTime(upload, stored);
    return 'No changes.';
  }
  await writeSheets(upload, changedTitles, options);
  return `Saved in Google Drive as "${getFileName(workbook.company)}".`;
}
