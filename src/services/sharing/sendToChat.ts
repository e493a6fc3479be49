import type { ChatTarget, MessagingApp } from '../../platform/messaging';
import type { AccountContext } from '../accountContext';
import { getAutoSendTitles } from '../autoSend/chatTitles';
import type { PreparedDocument } from '../documents/preparedDocument';
import { beginSharing } from './beginSharing';
import { getPreferredMessagingApp } from './messagingApp';

export interface ChatRecipient {
  name: string;
  /** An E.164 number. */
  mobileNumber: string;
  /** Defaults to the app chosen in Settings. */
  app?: MessagingApp;
}

/** `demo` means that nobody was contacted, and the caller shows what would be sent. */
export type SendOutcome = 'opened' | 'demo';

/** Returns null if WhatsApp is not installed. */
async function getChatTarget(
  account: AccountContext,
  recipient: ChatRecipient,
): Promise<ChatTarget | null> {
  const app = recipient.app ?? (await getPreferredMessagingApp(account));
  return (
    app && {
      app,
      mobileNumber: recipient.mobileNumber,
      autoSendTitles: await getAutoSendTitles(account, recipient),
    }
  );
}

/** Opens the chat with the original copy and the message. Without WhatsApp, opens the share sheet. */
export async function sendDocument(
  account: AccountContext,
  document: PreparedDocument,
  recipient: ChatRecipient,
): Promise<SendOutcome> {
  const { messaging, pdfRenderer, shareSheet } = account.runtime.dependencies;
  await beginSharing(account);
  if (account.isDemo) {
    return 'demo';
  }
  const file = await pdfRenderer.renderPdf(
    document.fileName,
    await document.renderHtml('original'),
  );
  const target = await getChatTarget(account, recipient);
  if (target) {
    await messaging.shareFileToChat(target, file, document.message);
  } else {
    await shareSheet.shareFile(file, document.message);
  }
  return 'opened';
}

/** Without WhatsApp, opens the chat's web link. */
async function openChat(
  account: AccountContext,
  message: string,
  recipient: ChatRecipient,
): Promise<SendOutcome> {
  const { messaging, urlOpener } = account.runtime.dependencies;
  if (account.isDemo) {
    return 'demo';
  }
  const target = await getChatTarget(account, recipient);
  if (target) {
    // With no message of ours, Auto-send would send the owner's draft in that chat.
    await messaging.openChat(
      message ? target : { ...target, autoSendTitles: null },
      message,
    );
  } else {
    const digits = recipient.mobileNumber.replace('+', '');
    await urlOpener.openUrl(
      `https://wa.me/${digits}?text=${encodeURIComponent(message)}`,
    );
  }
  return 'opened';
}

/** Opens the chat with `message` typed in. */
export async function sendMessage(
  account: AccountContext,
  message: string,
  recipient: ChatRecipient,
): Promise<SendOutcome> {
  await beginSharing(account);
  return openChat(account, message, recipient);
}

/** Shares nothing, so it needs no licence. */
export function openEmptyChat(
  account: AccountContext,
  recipient: ChatRecipient,
): Promise<SendOutcome> {
  return openChat(account, '', recipient);
}
