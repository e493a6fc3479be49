import { updateWorkbook } from '../../database/account/workbookQueries';
import { selectCompany } from '../../database/books/companyQueries';
import type { AccountContext } from '../accountContext';
import { type CompanyReference, getCompanyContext } from '../companyContext';
import { logError } from '../logError';
import { linkBillsToTally } from '../pos/tallyLinks';
import type { SyncTrigger } from './syncAttempt';
import { syncBooks, type SyncOptions } from './syncBooks';
import { getSyncFailure, SyncError, type SyncFailure } from './syncFailure';
import { appendSyncLogEntry, type SyncSuccess } from './syncLog';
import type { WorkbookSource } from './workbookSource';

export interface SyncResult {
  company: CompanyReference;
  outcome: SyncSuccess;
}

async function recordSuccess(
  account: AccountContext,
  workbookId: string,
  trigger: SyncTrigger,
  outcome: SyncSuccess,
): Promise<SyncResult> {
  const timestamp = account.runtime.dependencies.clock.getTimestamp();
  const books = account.getBooksDatabase(workbookId);
  const { companyId, name, booksFrom } = await books.read(selectCompany);
  const company = { workbookId, companyId };
  // Only an import or a deletion can break the link of a POS bill. Pull to refresh also repairs the
  // links after a sync that ended between its two transactions.
  const canHaveBrokenLinks =
    outcome.status === 'imported' ||
    outcome.deletedCount > 0 ||
    trigger === 'manual';
  await linkBillsToTally(
    getCompanyContext(account, company),
    canHaveBrokenLinks ? 'all' : 'unlinked',
  );
  await account.database.write(async writer => {
    await updateWorkbook(writer, {
      workbookId,
      companyId,
      name,
      booksFrom,
      lastSyncedAt: timestamp,
    });
    await appendSyncLogEntry(writer, workbookId, {
      timestamp,
      trigger,
      outcome,
    });
  });
  return { company, outcome };
}

async function recordFailure(
  account: AccountContext,
  workbookId: string,
  trigger: SyncTrigger,
  failure: SyncFailure,
): Promise<void> {
  try {
    await account.database.write(writer =>
      appendSyncLogEntry(writer, workbookId, {
        timestamp: account.runtime.dependencies.clock.getTimestamp(),
        trigger,
        outcome: { status: 'failed', failure },
      }),
    );
  } catch {
    account.unloggedSyncFailures.set(workbookId, failure);
    account.runtime.notifyChange();
  }
}

/**
 * Syncs one workbook and logs the outcome. Waits for a running sync of the same workbook. Rejects
 * with a `SyncError`.
 */
export function syncWorkbook(
  account: AccountContext,
  source: WorkbookSource,
  options: SyncOptions,
): Promise<SyncResult> {
  const { workbookId } = source;
  return account.getSyncMutex(workbookId).runExclusive(async () => {
    account.unloggedSyncFailures.delete(workbookId);
    try {
      const outcome = await syncBooks(account, source, options);
      return await recordSuccess(account, workbookId, options.trigger, outcome);
    } catch (error) {
      const failure = getSyncFailure(error);
      if (failure.kind === 'unexpected') {
        logError('Sync', error);
      }
      await recordFailure(account, workbookId, options.trigger, failure);
      throw new SyncError(failure, error);
    }
  });
}
