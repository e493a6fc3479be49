import {
  deleteChatLink,
  upsertChatLink,
} from '../../database/account/chatLinkQueries';
import type { AccountContext } from '../accountContext';
import { type CompanyContext, getCompanyContext } from '../companyContext';
import {
  type LedgerContact,
  setMobileOverride,
} from '../contacts/ledgerContact';
import { getBotConfig, listServedFirms } from './botConfig';
import type { BotLogEntry } from './botLog';
import { getPartyPermissions } from './ledgerPermissions';

const OPAQUE_CHAT_ID = /^\d+@lid$/;

/** Who the owner says that an unknown sender is. */
export type LinkTarget =
  | { kind: 'party'; company: CompanyContext; party: LedgerContact }
  | { kind: 'owner' };

/** Any other `chatId` either holds the number, or is a notification key that chats can share. */
export function isLinkableChat(chatId: string): boolean {
  return OPAQUE_CHAT_ID.test(chatId);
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

/** Returns the names of the parties, other than `target`, whose documents `mobileNumber` may receive. */
export async function listOtherAllowedParties(
  account: AccountContext,
  target: LinkTarget,
  mobileNumber: string,
): Promise<string[]> {
  const firms = await listServedFirms(account, await getBotConfig(account));
  const partiesByFirm = await Promise.all(
    firms.map(({ workbooks }) =>
      getPartyPermissions(
        getCompanyContext(account, workbooks[0]),
        mobileNumber,
      ),
    ),
  );
  const targetName = target.kind === 'party' ? target.party.name : null;
  return partiesByFirm
    .flat()
    .filter(party => party.isAllowed && party.name !== targetName)
    .map(party => party.name);
}

/** Links a chat that hides its number to `mobileNumber`, and gives that number to a party that lacks it. */
export async function linkSender(
  account: AccountContext,
  entry: BotLogEntry,
  target: LinkTarget,
  mobileNumber: string,
): Promise<void> {
  if (
    target.kind === 'party' &&
    !target.party.mobileNumbers.includes(mobileNumber)
  ) {
    await setMobileOverride(
      target.company,
      target.party.ledgerId,
      mobileNumber,
    );
  }
  if (entry.mobileNumber === null) {
    await linkChat(account, entry.chatId, mobileNumber);
  }
}
