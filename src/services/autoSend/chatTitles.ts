import {
  selectNumbersByTitleKey,
  selectTitlesByNumber,
  upsertChatTitle,
} from '../../database/account/chatTitleQueries';
import type { AccountContext } from '../accountContext';
import { parseSingleNumber } from '../bot/senderIdentity';

/** The characters that `ShareTarget` ignores in Kotlin. */
const SPACING_AND_BIDI_MARKS =
  /[\s\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** The title key of a chat that is not in the address book. */
const NUMBER_TITLE_KEY = /^\+[\d()-]+$/;

export function getTitleKey(title: string): string {
  return title.replace(SPACING_AND_BIDI_MARKS, '').toLowerCase();
}

/** A title helps Auto-send and the bubble to recognise a chat. It never identifies a sender. */
export function recordChatTitle(
  account: AccountContext,
  title: string,
  mobileNumber: string,
): Promise<void> {
  return account.database.write(writer =>
    upsertChatTitle(writer, getTitleKey(title), mobileNumber, title),
  );
}

/**
 * Returns the numbers, in any format, that are recorded or in the address book for `title`. A title
 * that is a number stands for that number alone, whoever has used it as a display name.
 */
export async function findNumbersByTitle(
  account: AccountContext,
  title: string,
): Promise<string[]> {
  const titleKey = getTitleKey(title);
  if (NUMBER_TITLE_KEY.test(titleKey)) {
    return [titleKey];
  }
  const recordedNumbers = await account.database.read(reader =>
    selectNumbersByTitleKey(reader, titleKey),
  );
  return recordedNumbers.concat(
    await account.runtime.dependencies.contacts.findNumbersByName(title),
  );
}

/** Returns `name` and the chat titles of `mobileNumber`, except any that also stands for another number. */
export async function getAutoSendTitles(
  account: AccountContext,
  { name, mobileNumber }: { name: string; mobileNumber: string },
): Promise<string[]> {
  const candidates = new Set([
    name,
    ...(await account.database.read(reader =>
      selectTitlesByNumber(reader, mobileNumber),
    )),
    ...(await account.runtime.dependencies.contacts.findNamesByNumber(
      mobileNumber,
    )),
  ]);
  const titles: string[] = [];
  for (const title of candidates) {
    const numbers = await findNumbersByTitle(account, title);
    if (numbers.length === 0 || parseSingleNumber(numbers) === mobileNumber) {
      titles.push(title);
    }
  }
  return titles;
}
