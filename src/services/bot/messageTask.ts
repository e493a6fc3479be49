import { Mutex } from 'async-mutex';
import { logError } from '../logError';
import type { AppRuntime } from '../runtime';
import { getSignedInAccount } from '../session/storedSession';
import { restoreLanguage } from '../settings/language';
import { deliverQueuedShares } from '../shareQueue/deliverShares';
import { answerMessage } from './answerMessage';
import { updateNativeFlags } from './botConfig';

/** Reads the session for each message, so that a sign-out stops the replies at once. Returns whether a PDF was queued. */
async function answerQueuedMessages(runtime: AppRuntime): Promise<boolean> {
  const { incomingMessages } = runtime.dependencies;
  let hasQueuedPdf = false;
  for (const message of await incomingMessages.getQueuedMessages()) {
    const account = await getSignedInAccount(runtime);
    if (account) {
      const answers = await answerMessage(account, message, text =>
        incomingMessages.sendReply(message.id, text),
      );
      hasQueuedPdf ||= answers.some(answer => answer.attachment !== null);
    }
    await incomingMessages.removeMessage(message.id);
  }
  return hasQueuedPdf;
}

/** Returns the headless task, which never rejects. Its runs can overlap. */
export function createMessageTask(runtime: AppRuntime): () => Promise<void> {
  const queueMutex = new Mutex();
  return async () => {
    try {
      await restoreLanguage(runtime);
      const hasQueuedPdf = await queueMutex.runExclusive(() =>
        answerQueuedMessages(runtime),
      );
      const account = await getSignedInAccount(runtime);
      if (!account) {
        // A session can expire in a background sync, with no screen open to turn the listener off.
        await updateNativeFlags(runtime);
      } else if (hasQueuedPdf) {
        // Outside the lock: a PDF takes seconds, and must not delay the next text reply.
        await deliverQueuedShares(account);
      }
    } catch (error) {
      logError('Message task', error);
    }
  };
}
