import {
  selectQueuedShares,
  selectShareCount,
  type ShareRow,
  type ShareState,
  updateShareState,
} from '../../database/account/shareQueueQueries';
import type { BotLogRow } from '../../database/account/botLogQueries';
import type { AccountContext } from '../accountContext';
import type { Keyword } from '../bot/keywords';
import { getSession, getSessionAccountId } from '../session/storedSession';

/** A PDF that a reply has promised. `ledgerId` is null for a company report. */
export interface QueuedShare extends BotLogRow, ShareRow {
  keyword: Keyword;
  mobileNumber: string;
}

/** Returns the oldest first. */
export function listQueuedShares(
  account: AccountContext,
): Promise<QueuedShare[]> {
  return account.database.read(reader =>
    selectQueuedShares<QueuedShare>(reader),
  );
}

export function countQueuedShares(account: AccountContext): Promise<number> {
  return account.database.read(reader => selectShareCount(reader, 'queued'));
}

export async function isShareQueued(
  account: AccountContext,
  entryId: number,
): Promise<boolean> {
  const shares = await account.database.read(reader =>
    selectQueuedShares(reader, entryId),
  );
  return shares.length > 0;
}

export async function isSessionOpen({
  runtime,
  accountId,
}: AccountContext): Promise<boolean> {
  return getSessionAccountId(await getSession(runtime)) === accountId;
}

export function setShareState(
  account: AccountContext,
  entryIds: number[],
  state: ShareState,
): Promise<void> {
  const timestamp = account.runtime.dependencies.clock.getTimestamp();
  return account.database.write(async writer => {
    for (const entryId of entryIds) {
      await updateShareState(writer, entryId, state, timestamp);
    }
  });
}

/** The notification names no party, because a locked screen can show it. */
export async function updateQueueNotification(
  account: AccountContext,
): Promise<void> {
  const { i18n, dependencies } = account.runtime;
  if (!(await isSessionOpen(account))) {
    return;
  }
  const count = await countQueuedShares(account);
  if (count === 0) {
    return dependencies.notifications.cancelNotification('shareQueue');
  }
  return dependencies.notifications.showNotification({
    topic: 'shareQueue',
    channelName: i18n.t('bot:queue.title'),
    title: i18n.t('bot:queue.count', { count }),
    body: i18n.t('bot:queue.notificationBody'),
  });
}

export async function dismissShares(
  account: AccountContext,
  entryIds: number[],
): Promise<void> {
  await setShareState(account, entryIds, 'dismissed');
  await updateQueueNotification(account);
}

/** For a PDF that the owner dismissed or left unsent. Does nothing after Auto-send pressed Send. */
export async function requeueShare(
  account: AccountContext,
  entryId: number,
): Promise<void> {
  await setShareState(account, [entryId], 'queued');
  await updateQueueNotification(account);
}
