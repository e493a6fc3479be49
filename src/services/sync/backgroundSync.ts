import {
  type DownloadedWorkbook,
  selectDatabaseFileName,
  selectDownloadedWorkbooks,
} from '../../database/account/workbookQueries';
import type { AccountContext } from '../accountContext';
import { logError } from '../logError';
import type { AppRuntime } from '../runtime';
import { getSignedInAccount } from '../session/storedSession';
import { syncCompany } from './syncCompany';
import { getSyncFailure, isTemporaryFailure } from './syncFailure';
import { notifySyncFailure } from './syncNotification';

/** False once the owner has signed out or removed the company, which can happen while the task runs. */
async function isWorkbookInUse(
  account: AccountContext,
  { workbookId }: DownloadedWorkbook,
): Promise<boolean> {
  if ((await getSignedInAccount(account.runtime)) !== account) {
    return false;
  }
  const fileName = await account.database.read(reader =>
    selectDatabaseFileName(reader, workbookId),
  );
  return fileName !== null;
}

async function syncOrNotify(
  account: AccountContext,
  workbook: DownloadedWorkbook,
): Promise<void> {
  try {
    await syncCompany(account, workbook.workbookId, { trigger: 'background' });
  } catch (error) {
    const failure = getSyncFailure(error);
    if (
      !isTemporaryFailure(failure) &&
      (await isWorkbookInUse(account, workbook))
    ) {
      await notifySyncFailure(account, workbook, failure);
    }
  }
}

async function syncAllCompanies(account: AccountContext): Promise<void> {
  const workbooks = await account.database.read(selectDownloadedWorkbooks);
  // If Android ends the task early, the next run starts with the companies that it missed.
  workbooks.sort((first, second) => first.lastSyncedAt - second.lastSyncedAt);
  for (const workbook of workbooks) {
    const isSyncing = account.getSyncMutex(workbook.workbookId).isLocked();
    if (!isSyncing && (await isWorkbookInUse(account, workbook))) {
      await syncOrNotify(account, workbook);
    }
  }
}

/** The 15-minute task. Never rejects, because a rejected headless task never finishes. */
export async function runBackgroundSync(runtime: AppRuntime): Promise<void> {
  try {
    const account = await getSignedInAccount(runtime);
    if (account !== null) {
      await syncAllCompanies(account);
    }
  } catch (error) {
    logError('Background sync', error);
  }
}
