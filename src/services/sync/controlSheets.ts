import {
  classifySheetTitle,
  type Company,
  type ExportStatus,
  parseCompany,
  parseExportStatus,
  type SheetKind,
  type WorkbookSheets,
} from '@lekhapal/workbook';
import type { SheetGrid } from '../../api/sheetsApi';
import { downloadSheets } from './sheetDownload';
import { SyncError } from './syncFailure';
import type { WorkbookSource } from './workbookSource';

/** The Company and Manifest sheets of one complete export. */
export interface ControlSheets {
  sheets: WorkbookSheets;
  exportStatus: ExportStatus;
  companyIdentity: Pick<Company, 'companyId' | 'name' | 'booksFrom'>;
  /** Reads Company again, and throws an `ExportChangedError` if another export has started. */
  assertUnchanged(): Promise<void>;
}

/** The sheets read so far can belong to two exports, so the sync has to start over. */
export class ExportChangedError extends SyncError {
  constructor() {
    super({ kind: 'exportInProgress' });
  }
}

function filterGrids(grids: SheetGrid[], kind: SheetKind): SheetGrid[] {
  return grids.filter(grid => classifySheetTitle(grid.title)?.kind === kind);
}

export async function readControlSheets(
  source: WorkbookSource,
): Promise<ControlSheets> {
  const grids = await source.getSheetGrids();
  const companyGrids = filterGrids(grids, 'Company');
  const sheets = await downloadSheets(source, [
    ...companyGrids,
    ...filterGrids(grids, 'Manifest'),
  ]);
  const exportStatus = parseExportStatus(sheets);
  if (exportStatus.exportState === 'writing') {
    throw new SyncError({ kind: 'exportInProgress' });
  }
  const { companyId, name, booksFrom } = parseCompany(sheets, false);
  return {
    sheets,
    exportStatus,
    companyIdentity: { companyId, name, booksFrom },
    async assertUnchanged() {
      const { revision, exportState } = parseExportStatus(
        await downloadSheets(source, companyGrids),
      );
      if (
        revision !== exportStatus.revision ||
        exportState !== exportStatus.exportState
      ) {
        throw new ExportChangedError();
      }
    },
  };
}
