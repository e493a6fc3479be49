import { Mutex } from 'async-mutex';
import { selectShareCount } from '../../database/account/shareQueueQueries';
import type { AccountContext } from '../accountContext';
import { getBotConfig } from '../bot/botConfig';
import { logError } from '../logError';
import { openShare, type ShareOutcome } from './openShare';
import {
  isSessionOpen,
  listQueuedShares,
  type QueuedShare,
  updateQueueNotification,
} from './shareQueue';

/** How long the owner has to press Send, before the next PDF may replace that screen. */
const MANUAL_SEND_TIMEOUT_MS = 2 * 60 * 1000;

/** WhatsApp shows one document at a time. */
const shareMutex = new Mutex();

async function canAutoSend(account: AccountContext): Promise<boolean> {
  const { permissions, autoSend } = account.runtime.dependencies;
  return (
    !account.isDemo &&
    (await isSessionOpen(account)) &&
    (await getBotConfig(account)).isAutoSendEnabled &&
    (await permissions.getStatus()).isAccessibilityEnabled &&
    autoSend.isDeviceUnlocked()
  );
}

async function isManualSendPending(account: AccountContext): Promise<boolean> {
  const timestamp = account.runtime.dependencies.clock.getTimestamp();
  const openedCount = await account.database.read(reader =>
    selectShareCount(reader, 'opened', timestamp - MANUAL_SEND_TIMEOUT_MS),
  );
  return openedCount > 0;
}

/** Opens one PDF after another until Send is not pressed. A PDF that fails stays queued and blocks no other. */
async function autoSendQueuedShares(account: AccountContext): Promise<void> {
  for (const share of await listQueuedShares(account)) {
    if (!(await canAutoSend(account))) {
      return;
    }
    const outcome = await openShare(account, share).catch(error =>
      logError('Queued PDF', error),
    );
    if (outcome === 'notPressed' || outcome === 'notOpened') {
      return;
    }
  }
}

/** Runs `operation` under the lock, and then notifies the owner of the PDFs that are left. */
function runDelivery<Result>(
  account: AccountContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  return shareMutex.runExclusive(() =>
    operation().finally(() => updateQueueNotification(account)),
  );
}

/** Follows the bot's replies, with no action by the owner. */
export function deliverQueuedShares(account: AccountContext): Promise<void> {
  return runDelivery(account, async () => {
    if ((await canAutoSend(account)) && !(await isManualSendPending(account))) {
      await autoSendQueuedShares(account);
    }
  });
}

/** Opens the one PDF that the owner pressed. */
export function sendShare(
  account: AccountContext,
  share: QueuedShare,
): Promise<ShareOutcome> {
  return runDelivery(account, () => openShare(account, share));
}

/** Opens the oldest PDF and returns its outcome. With Auto-send on, the others follow once it is sent or withheld. */
export function sendQueuedShares(
  account: AccountContext,
): Promise<ShareOutcome> {
  return runDelivery(account, async () => {
    const [oldestShare] = await listQueuedShares(account);
    const outcome = oldestShare
      ? await openShare(account, oldestShare)
      : 'skipped';
    if (outcome === 'sendPressed' || outcome === 'withheld') {
      await autoSendQueuedShares(account);
    }
    return outcome;
  });
}
