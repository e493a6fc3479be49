import type { SqlReader, SqlWriter } from '../../platform/sqlite';

export const MAX_SYNC_LOG_ROW_COUNT = 100;

export interface SyncLogRow {
  entryId: number;
  timestamp: number;
  triggerName: string;
  outcomeJson: string;
}

/** Returns the newest rows first. */
export function selectSyncLogRows(
  reader: SqlReader,
  workbookId: string,
  maxRowCount: number,
): Promise<SyncLogRow[]> {
  return reader.query<SyncLogRow>(
    `SELECT entry_id AS entryId, timestamp, trigger_name AS triggerName, outcome AS outcomeJson
     FROM sync_log WHERE workbook_id = ?
     ORDER BY entry_id DESC LIMIT CAST(? AS INTEGER)`,
    [workbookId, maxRowCount],
  );
}

/** Also deletes the workbook's rows beyond `MAX_SYNC_LOG_ROW_COUNT`. */
export async function insertSyncLogRow(
  writer: SqlWriter,
  workbookId: string,
  { timestamp, triggerName, outcomeJson }: Omit<SyncLogRow, 'entryId'>,
): Promise<void> {
  await writer.execute(
    'INSERT INTO sync_log (workbook_id, timestamp, trigger_name, outcome) VALUES (?, ?, ?, ?)',
    [workbookId, timestamp, triggerName, outcomeJson],
  );
  await writer.execute(
    `DELETE FROM sync_log WHERE entry_id IN (
       SELECT entry_id FROM sync_log WHERE workbook_id = ?
       ORDER BY entry_id DESC LIMIT -1 OFFSET ${MAX_SYNC_LOG_ROW_COUNT}
     )`,
    [workbookId],
  );
}

export function deleteSyncLogRow(
  writer: SqlWriter,
  entryId: number,
): Promise<void> {
  return writer.execute('DELETE FROM sync_log WHERE entry_id = ?', [entryId]);
}
