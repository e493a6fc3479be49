import { parseMobileCell } from '@lekhapal/workbook';
import { selectLinkedNumber } from '../../database/account/chatLinkQueries';
import type { IncomingMessage } from '../../platform/incomingMessages';
import type { AccountContext } from '../accountContext';

/** The digits always include a country code. Those of an `@lid` id are opaque, even if they equal a number. */
const NUMBER_CHAT_ID = /^(\d+)@s\.whatsapp\.net$/;

const GROUP_CHAT_ID = /@(g\.us|broadcast|newsletter)/;

const TEL_SCHEME = 'tel:';

export function isGroupChat(chatId: string): boolean {
  return GROUP_CHAT_ID.test(chatId);
}

/** Returns the E.164 number if all of `texts` are spellings of that one number, and otherwise null. */
export function parseSingleNumber(texts: string[]): string | null {
  const { mobileNumbers, hasUnreadablePart } = parseMobileCell(texts.join(','));
  return mobileNumbers.length === 1 && !hasUnreadablePart
    ? mobileNumbers[0]
    : null;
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
  const linkedNumber = await account.database.read(reader =>
    selectLinkedNumber(reader, chatId),
  );
  return (
    linkedNumber ?? (senderUri ? resolveSenderUri(account, senderUri) : null)
  );
}
