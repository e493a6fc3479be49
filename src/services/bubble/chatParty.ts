import type { AccountContext } from '../accountContext';
import { findNumbersByTitle, getTitleKey } from '../autoSend/chatTitles';
import { getPartyPermissions } from '../bot/ledgerPermissions';
import { parseSingleNumber } from '../bot/senderIdentity';
import { listFirms } from '../companies/firms';
import { getLastCompany } from '../companies/lastCompany';
import { type CompanyContext, getCompanyContext } from '../companyContext';
import type { LedgerContact } from '../contacts/ledgerContact';
import { getAllLedgers } from '../masters/ledgerMasters';

/** One firm's newest books, and the party of the open chat in them. */
export interface ChatMatch {
  company: CompanyContext;
  firmName: string;
  /** Null unless exactly one party matches. */
  party: LedgerContact | null;
}

/** A title that is known by number never falls back to a ledger of that name. */
async function findChatParties(
  company: CompanyContext,
  chatTitle: string,
): Promise<LedgerContact[]> {
  const numbers = await findNumbersByTitle(company.account, chatTitle);
  if (numbers.length === 0) {
    const searchText = chatTitle.split(' ').map(getTitleKey).join(' ');
    const parties = await getAllLedgers(company, {
      searchText,
      partiesOnly: true,
    });
    return parties.filter(
      party => getTitleKey(party.name) === getTitleKey(chatTitle),
    );
  }
  const mobileNumber = parseSingleNumber(numbers);
  if (mobileNumber === null) {
    return [];
  }
  const parties = await getPartyPermissions(company, mobileNumber);
  // Of a party's stored numbers, only the one of this chat is offered.
  return parties
    .filter(party => party.isAllowed)
    .map(party => ({ ...party, mobileNumbers: [mobileNumber] }));
}

/** Returns a match for each firm. The firm that was open last is first. */
export async function matchChat(
  account: AccountContext,
  chatTitle: string | undefined,
): Promise<ChatMatch[]> {
  const firms = await listFirms(account);
  const lastCompanyId = (await getLastCompany(account))?.companyId;
  const orderedFirms = [
    ...firms.filter(firm => firm.companyId === lastCompanyId),
    ...firms.filter(firm => firm.companyId !== lastCompanyId),
  ];
  return Promise.all(
    orderedFirms.map(async firm => {
      const company = getCompanyContext(account, firm.workbooks[0]);
      const parties = chatTitle
        ? await findChatParties(company, chatTitle)
        : [];
      return {
        company,
        firmName: firm.name,
        party: parties.length === 1 ? parties[0] : null,
      };
    }),
  );
}

export function isMatchedByName(
  matches: ChatMatch[],
  chatTitle: string = '',
): boolean {
  return matches.some(
    ({ party }) =>
      party !== null && getTitleKey(party.name) === getTitleKey(chatTitle),
  );
}
