import type { DownloadedWorkbook } from '../../database/account/workbookQueries';
import type { AccountContext } from '../accountContext';
import { formatSyncFailure } from './describeSyncFailure';
import type { SyncFailure, SyncFailureKind } from './syncFailure';

const SETTING_NAME = 'notifiedSyncFailures';

interface NotifiedFailure {
  workbookId: string;
  companyId: string;
  kind: SyncFailureKind;
}

/** Returns the unresolved failures that the owner was notified of, latest first. */
export async function getNotifiedFailures(
  account: AccountContext,
): Promise<NotifiedFailure[]> {
  return (await account.settings.getValue(SETTING_NAME)) ?? [];
}

/** Notifies once for each kind of failure until the workbook syncs again. */
export async function notifySyncFailure(
  account: AccountContext,
  { workbookId, companyId, name }: DownloadedWorkbook,
  failure: SyncFailure,
): Promise<void> {
  const { kind } = failure;
  const notifiedFailures = await getNotifiedFailures(account);
  if (
    notifiedFailures.some(
      notified => notified.workbookId === workbookId && notified.kind === kind,
    )
  ) {
    return;
  }
  const { i18n, dependencies } = account.runtime;
  await dependencies.notifications.showNotification({
    topic: 'sync',
    channelName: i18n.t('sync:notification.channelName'),
    title: i18n.t('sync:notification.title', { companyName: name }),
    body: formatSyncFailure(i18n, failure),
  });
  await account.settings.setValue(SETTING_NAME, [
    { workbookId, companyId, kind },
    ...notifiedFailures,
  ]);
}

export async function clearSyncNotification(
  account: AccountContext,
  workbookId: string,
): Promise<void> {
  const notifiedFailures = await getNotifiedFailures(account);
  const otherFailures = notifiedFailures.filter(
    notified => notified.workbookId !== workbookId,
  );
  // Only the latest notification is still visible.
  if (notifiedFailures[0]?.workbookId === workbookId) {
    await account.runtime.dependencies.notifications.cancelNotification('sync');
  }
  if (otherFailures.length < notifiedFailures.length) {
    await account.settings.setValue(SETTING_NAME, otherFailures);
  }
}
