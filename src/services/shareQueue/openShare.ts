import type { AutoSendResult } from '../../platform/autoSend';
import type { CachedFile } from '../../platform/documentOutput';
import type { AccountContext } from '../accountContext';
import { getAutoSendTitles } from '../autoSend/chatTitles';
import { beginSharing } from '../sharing/beginSharing';
import { authorizeShare, buildQueuedDocument } from './queuedDocument';
import {
  isSessionOpen,
  isShareQueued,
  type QueuedShare,
  setShareState,
} from './shareQueue';

/**
 * - `withheld`: the recipient has lost access or the bill is gone, and the PDF has left the queue.
 * - `skipped`: the PDF is no longer queued, or its account has signed out.
 * - `demo`: nobody was contacted, and the caller shows what would be sent.
 */
export type ShareOutcome = AutoSendResult | 'withheld' | 'skipped' | 'demo';

const STATE_BY_RESULT = {
  sendPressed: 'sendPressed',
  notPressed: 'opened',
  notOpened: 'queued',
} as const;

/** Rejects with a `DocumentError` if the licence has ended. */
async function isSharePending(
  account: AccountContext,
  { entryId }: QueuedShare,
): Promise<boolean> {
  if (!(await isSessionOpen(account))) {
    return false;
  }
  await beginSharing(account);
  return isShareQueued(account, entryId);
}

async function withholdShare(
  account: AccountContext,
  { entryId }: QueuedShare,
): Promise<ShareOutcome> {
  await setShareState(account, [entryId], 'withheld');
  return 'withheld';
}

async function shareFile(
  account: AccountContext,
  { entryId, app, mobileNumber, ledgerName }: QueuedShare,
  file: CachedFile,
  caption: string,
): Promise<AutoSendResult> {
  const { messaging, autoSend } = account.runtime.dependencies;
  const autoSendTitles = await getAutoSendTitles(account, {
    name: ledgerName ?? mobileNumber,
    mobileNumber,
  });
  // Stored first, so that a process that dies after the press cannot send the PDF again.
  await setShareState(account, [entryId], 'opened');
  try {
    await messaging.shareFileToChat(
      { app, mobileNumber, autoSendTitles },
      file,
      caption,
    );
  } catch (error) {
    await setShareState(account, [entryId], 'queued');
    throw error;
  }
  const result = await autoSend.waitForResult();
  await setShareState(account, [entryId], STATE_BY_RESULT[result]);
  return result;
}

/** Generates the PDF and opens it in the app that received the request. After a rejection it is still queued. */
export async function openShare(
  account: AccountContext,
  share: QueuedShare,
): Promise<ShareOutcome> {
  if (!(await isSharePending(account, share))) {
    return 'skipped';
  }
  const document = await buildQueuedDocument(account, share);
  if (!document) {
    return withholdShare(account, share);
  }
  if (account.isDemo) {
    await setShareState(account, [share.entryId], 'opened');
    return 'demo';
  }
  const file = await account.runtime.dependencies.pdfRenderer.renderPdf(
    document.fileName,
    await document.renderHtml('original'),
  );
  // Rendering takes up to 30 seconds, in which the owner or a sync can change either condition.
  if (!(await isSharePending(account, share))) {
    return 'skipped';
  }
  return (await authorizeShare(account, share))
    ? shareFile(account, share, file, document.message)
    : withholdShare(account, share);
}
