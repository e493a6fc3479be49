import type { EpochDay } from '@lekhapal/workbook';
import type { SqlReader, SqlWriter } from '../../platform/sqlite';

export interface DownloadedWorkbook {
  workbookId: string;
  companyId: string;
  /** The company's name. */
  name: string;
  booksFrom: EpochDay;
  lastSyncedAt: number;
}

/** Returns null if the workbook has not been imported. */
export async function selectDatabaseFileName(
  reader: SqlReader,
  workbookId: string,
): Promise<string | null> {
  const [row] = await reader.query<{ fileName: string | null }>(
    'SELECT database_file_name AS fileName FROM workbooks WHERE workbook_id = ?',
    [workbookId],
  );
  return row?.fileName ?? null;
}

export async function selectLastSyncedAt(
  reader: SqlReader,
  workbookId: string,
): Promise<number> {
  const [row] = await reader.query<{ lastSyncedAt: number }>(
    'SELECT last_synced_at AS lastSyncedAt FROM workbooks WHERE workbook_id = ?',
    [workbookId],
  );
  return row.lastSyncedAt;
}

/** Includes the workbooks whose first import did not complete. */
export async function selectWorkbookIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.query<{ workbookId: string }>(
    'SELECT workbook_id AS workbookId FROM workbooks',
  );
  return rows.map(row => row.workbookId);
}

/**
 * Returns the newest books first. Of two with the same first day, the one downloaded later comes
 * first, because it replaces a spreadsheet that was deleted.
 */
export function selectDownloadedWorkbooks(
  reader: SqlReader,
): Promise<DownloadedWorkbook[]> {
  return reader.query<DownloadedWorkbook>(
    `SELECT workbook_id AS workbookId, company_id AS companyId, name,
       books_from AS booksFrom, last_synced_at AS lastSyncedAt
     FROM workbooks WHERE database_file_name IS NOT NULL AND company_id IS NOT NULL
     ORDER BY books_from DESC, rowid DESC`,
  );
}

export function insertWorkbookId(
  writer: SqlWriter,
  workbookId: string,
): Promise<void> {
  return writer.execute(
    'INSERT OR IGNORE INTO workbooks (workbook_id) VALUES (?)',
    [workbookId],
  );
}

export function updateDatabaseFileName(
  writer: SqlWriter,
  workbookId: string,
  fileName: string | null,
): Promise<void> {
  return writer.execute(
    'UPDATE workbooks SET database_file_name = ? WHERE workbook_id = ?',
    [fileName, workbookId],
  );
}

export function updateWorkbook(
  writer: SqlWriter,
  { workbookId, companyId, name, booksFrom, lastSyncedAt }: DownloadedWorkbook,
): Promise<void> {
  return writer.execute(
    `UPDATE workbooks SET company_id = ?, name = ?, books_from = ?, last_synced_at = ?
     WHERE workbook_id = ?`,
    [companyId, name, booksFrom, lastSyncedAt, workbookId],
  );
}

/** Also deletes the workbook's sync log. */
export async function deleteWorkbook(
  writer: SqlWriter,
  workbookId: string,
): Promise<void> {
  await writer.execute('DELETE FROM workbooks WHERE workbook_id = ?', [
    workbookId,
  ]);
  await writer.execute('DELETE FROM sync_log WHERE workbook_id = ?', [
    workbookId,
  ]);
}
