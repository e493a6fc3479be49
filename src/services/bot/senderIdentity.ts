import { parseMobileCell } from '@lekhapal/workbook';
import {
  deleteChatLink,
  selectLinkedNumber,
  upsertChatLink,
} from '../../database/account/chatLinkQueries';
import type { IncomingMessage } from '../../platform/incomingMessages';
import type { AccountContext } from '../accountContext';

/** The digits always include a country code, so ten of them are not an Indian number. */
const NUMBER_CHAT_ID = /^(\d+)@s\.whatsapp\.net$/;

/** The digits are an opaque id, even if they equal somebody's number. */
const OPAQUE_CHAT_ID = /^\d+@lid$/;

const GROUP_CHAT_ID = /@(g\.us|broadcast|newsletter)/;

const TEL_SCHEME = 'tel:';

export function isGroupChat(chatId: string): boolean {
  return GROUP_CHAT_ID.test(chatId);
}

/** Any other `chatId` either holds the number, or is a notification key that chats can share. */
export function isLinkableChat(chatId: string): boolean {
  return OPAQUE_CHAT_ID.test(chatId);
}

/** Returns the E.164 number if all of `texts` are spellings of that one number, and otherwise null. */
export function parseSingleNumber(texts: string[]): string | null {
  const { mobileNumbers, hasUnreadablePart } = parseMobileCell(texts.join(','));
  return mobileNumbers.length === 1 && !hasUnreadablePart
    ? mobileNumbers[0]
    : null;
}

function getLinkedNumber(
  account: AccountContext,
  chatId: string,
): Promise<string | null> {
  return account.database.read(reader => selectLinkedNumber(reader, chatId));
}

export async function linkChat(
  account: AccountContext,
  chatId: string,
  mobileNumber: string,
): Promise<void> {
  if (!isLinkableChat(chatId)) {
    throw new Error('chatId must have the form <digits>@lid');
  }
  await account.database.write(writer =>
    upsertChatLink(writer, chatId, mobileNumber),
  );
}

export function unlinkChat(
  account: AccountContext,
  chatId: string,
): Promise<void> {
  return account.database.write(writer => deleteChatLink(writer, chatId));
}

async function resolveSenderUri(
  { runtime }: AccountContext,
  senderUri: string,
): Promise<string | null> {
  return parseSingleNumber(
    senderUri.startsWith(TEL_SCHEME)
      ? [decodeURIComponent(senderUri.slice(TEL_SCHEME.length))]
      : await runtime.dependencies.contacts.getNumbers(senderUri),
  );
}

/** Returns the sender's E.164 number, or null. It takes no `senderName`, because senders choose theirs. */
export async function identifySender(
  account: AccountContext,
  { chatId, senderUri }: Pick<IncomingMessage, 'chatId' | 'senderUri'>,
): Promise<string | null> {
  const numberMatch = NUMBER_CHAT_ID.exec(chatId);
  if (numberMatch) {
    return `+${numberMatch[1]}`;
  }
  return (
    (await getLinkedNumber(account, chatId)) ??
    (senderUri ? resolveSenderUri(account, senderUri) : null)
  );
}
