import {
  deleteSyncLogRow,
  insertSyncLogRow,
  MAX_SYNC_LOG_ROW_COUNT,
  selectSyncLogRows,
} from '../../database/account/syncLogQueries';
import type { SqlWriter } from '../../platform/sqlite';
import type { AccountContext } from '../accountContext';
import type { SyncTrigger } from './syncAttempt';
import type { SyncFailure } from './syncFailure';
import type { ChangeCounts } from './voucherDiff';

export type SyncSuccess =
  | { status: 'imported'; voucherCount: number }
  | ({ status: 'updated' } & ChangeCounts);

export type SyncOutcome =
  SyncSuccess | { status: 'failed'; failure: SyncFailure };

export interface SyncLogEntry {
  entryId: number;
  timestamp: number;
  trigger: SyncTrigger;
  outcome: SyncOutcome;
}

function hasChanges(outcome: SyncOutcome): boolean {
  return outcome.status === 'updated'
    ? outcome.addedCount + outcome.changedCount + outcome.deletedCount > 0
    : outcome.status === 'imported';
}

/** A repeated outcome that changed nothing replaces the previous entry, or 96 a day would fill the log. */
export async function appendSyncLogEntry(
  writer: SqlWriter,
  workbookId: string,
  { timestamp, trigger, outcome }: Omit<SyncLogEntry, 'entryId'>,
): Promise<void> {
  const outcomeJson = JSON.stringify(outcome);
  const [previousRow] = await selectSyncLogRows(writer, workbookId, 1);
  if (!hasChanges(outcome) && previousRow?.outcomeJson === outcomeJson) {
    await deleteSyncLogRow(writer, previousRow.entryId);
  }
  await insertSyncLogRow(writer, workbookId, {
    timestamp,
    triggerName: trigger,
    outcomeJson,
  });
}

/** Returns the newest entries first. */
export async function getSyncLog(
  account: AccountContext,
  workbookId: string,
  maxEntryCount = MAX_SYNC_LOG_ROW_COUNT,
): Promise<SyncLogEntry[]> {
  const rows = await account.database.read(reader =>
    selectSyncLogRows(reader, workbookId, maxEntryCount),
  );
  return rows.map(({ entryId, timestamp, triggerName, outcomeJson }) => ({
    entryId,
    timestamp,
    trigger: triggerName as SyncTrigger,
    outcome: JSON.parse(outcomeJson),
  }));
}
