import type { BubbleScreenProps } from '../../platform/bubble';
import { recordChatTitle } from '../autoSend/chatTitles';
import { getKeywordPeriod, getPartyRequest } from '../bot/keywordRequests';
import type { CompanyContext } from '../companyContext';
import { buildDocument } from '../documents/buildDocument';
import type { PreparedDocument } from '../documents/preparedDocument';
import {
  type ChatRecipient,
  sendDocument,
  type SendOutcome,
} from '../sharing/sendToChat';

export const BUBBLE_ACTIONS = [
  'statement',
  'outstanding',
  'bill',
  'receipts',
] as const;
export type BubbleAction = (typeof BUBBLE_ACTIONS)[number];

export interface BubbleRecipient extends ChatRecipient, BubbleScreenProps {
  ledgerId: string;
}

/** Each action gives the same document as the bot's keyword of that name. */
export async function buildBubbleDocument(
  company: CompanyContext,
  ledgerId: string,
  action: BubbleAction,
): Promise<PreparedDocument> {
  const period = await getKeywordPeriod(company, action);
  return buildDocument(
    company,
    await getPartyRequest(company, action, ledgerId, period),
  );
}

/**
 * Sends to the ledger's stored number, and records the chat title as that number's. The title is
 * recorded afterwards, so that a wrongly picked party cannot make Auto-send accept the open chat.
 */
export async function sendBubbleDocument(
  { account }: CompanyContext,
  document: PreparedDocument,
  recipient: BubbleRecipient,
): Promise<SendOutcome> {
  const outcome = await sendDocument(account, document, recipient);
  if (recipient.chatTitle) {
    await recordChatTitle(account, recipient.chatTitle, recipient.mobileNumber);
  }
  return outcome;
}
