import type { SqlReader, SqlWriter } from '../../platform/sqlite';
import { selectRows, sql } from '../sqlFragment';
import { BOT_LOG_COLUMNS, type BotLogRow } from './botLogQueries';

/** A PDF is `withheld` if, on opening, its recipient has lost access or its bill is no longer the party's. */
export type ShareState =
  'queued' | 'opened' | 'sendPressed' | 'dismissed' | 'withheld';

export interface ShareRow {
  entryId: number;
  workbookId: string;
  requestJson: string;
  fileName: string;
}

/** Returns the oldest rows first. `entryId` selects at most one. */
export function selectQueuedShares<Row extends BotLogRow & ShareRow>(
  reader: SqlReader,
  entryId?: number,
): Promise<Row[]> {
  return selectRows(
    reader,
    sql`SELECT ${BOT_LOG_COLUMNS}, workbook_id AS workbookId, request AS requestJson, file_name AS fileName
    FROM share_queue JOIN bot_log USING (entry_id)
    WHERE state = 'queued' ${entryId === undefined ? sql`` : sql`AND entry_id = ${entryId}`}
    ORDER BY entry_id`,
  );
}

/** Counts the rows that entered `state` at or after `fromTimestamp`. */
export async function selectShareCount(
  reader: SqlReader,
  state: ShareState,
  fromTimestamp: number = 0,
): Promise<number> {
  const [{ shareCount }] = await selectRows<{ shareCount: number }>(
    reader,
    sql`SELECT count(*) AS shareCount FROM share_queue
    WHERE state = ${state} AND updated_at >= ${fromTimestamp}`,
  );
  return shareCount;
}

export function insertQueuedShare(
  writer: SqlWriter,
  { entryId, workbookId, requestJson, fileName }: ShareRow,
  timestamp: number,
): Promise<void> {
  return writer.execute(
    `INSERT INTO share_queue (entry_id, workbook_id, request, file_name, state, updated_at)
     VALUES (?, ?, ?, ?, 'queued', ?)`,
    [entryId, workbookId, requestJson, fileName, timestamp],
  );
}

/** `sendPressed` is final: nothing confirms delivery, so a second attempt could send a duplicate. */
export function updateShareState(
  writer: SqlWriter,
  entryId: number,
  state: ShareState,
  timestamp: number,
): Promise<void> {
  return writer.execute(
    "UPDATE share_queue SET state = ?, updated_at = ? WHERE entry_id = ? AND state <> 'sendPressed'",
    [state, timestamp, entryId],
  );
}
