import type { AccountContext } from '../accountContext';
import type { CompanyContext } from '../companyContext';
import {
  type LedgerContact,
  setMobileOverride,
} from '../contacts/ledgerContact';
import type { BotLogEntry } from './botLog';
import { linkChat } from './senderIdentity';

/** Who the owner says that an unknown sender is. */
export type LinkTarget =
  | { kind: 'party'; company: CompanyContext; party: LedgerContact }
  | { kind: 'owner' };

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
