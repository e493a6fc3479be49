import type { BotResult } from '../../database/account/botLogQueries';
import type { AccountContext } from '../accountContext';
import type { Firm } from '../companies/firms';
import {
  type CompanyContext,
  type CompanyReference,
  getCompanyContext,
} from '../companyContext';
import {
  getLedgerContact,
  type LedgerContact,
} from '../contacts/ledgerContact';
import { type BotConfig, listServedFirms } from './botConfig';
import { isOwnerKeyword, type Keyword } from './keywords';
import { getPartyPermissions, type PartyPermission } from './ledgerPermissions';

export const RESULT_BY_REASON = {
  hiddenNumber: 'unknownSender',
  unknownNumber: 'unknownSender',
  sharedNumber: 'refused',
  ownerOnly: 'refused',
  partyOnly: 'refused',
  keywordDisabled: 'refused',
  noCompany: 'refused',
  licenceEnded: 'refused',
  rateLimited: 'refused',
  replyFailed: 'error',
  unexpectedError: 'error',
} satisfies Record<string, BotResult>;

export type DenialReason = keyof typeof RESULT_BY_REASON;

/** Why nothing is sent, for one firm or for all. */
export interface Denial {
  reason: DenialReason;
  companyId?: string;
}

/** Permits one answer from the books of `firm`. */
export interface Grant {
  firm: Firm;
  isOwner: boolean;
  /** Null unless the answer is for a party. */
  party: LedgerContact | null;
}

/** Has at least one grant or denial. */
export interface Authorization {
  grants: Grant[];
  denials: Denial[];
}

/** What one number is to one firm. */
interface SenderRole {
  firm: Firm;
  isOwner: boolean;
  parties: PartyPermission[];
}

export function denyRequest(reason: DenialReason): Authorization {
  return { grants: [], denials: [{ reason }] };
}

function getGrants(
  { firm, isOwner, parties }: SenderRole,
  keyword: Keyword,
): Grant[] {
  const ownerGrants = isOwner ? [{ firm, isOwner, party: null }] : [];
  const partyGrants = parties
    .filter(party => party.isAllowed)
    .map(party => ({ firm, isOwner, party }));
  if (keyword === 'help') {
    return [...partyGrants, ...ownerGrants].slice(0, 1);
  }
  return isOwnerKeyword(keyword) ? ownerGrants : partyGrants;
}

/** Explains why `getGrants` returned nothing. */
function getDenialReason(
  { parties }: SenderRole,
  keyword: Keyword,
): DenialReason {
  if (isOwnerKeyword(keyword)) {
    return 'ownerOnly';
  }
  return parties.length > 0 ? 'sharedNumber' : 'partyOnly';
}

/** Decides what `mobileNumber` may receive for `keyword`: when it asks, and again before each PDF. */
export async function authorizeRequest(
  account: AccountContext,
  config: BotConfig,
  mobileNumber: string,
  keyword: Keyword,
): Promise<Authorization> {
  const firms = await listServedFirms(account, config);
  if (firms.length === 0) {
    return denyRequest('noCompany');
  }
  const allRoles = await Promise.all(
    firms.map(async firm => ({
      firm,
      isOwner: config.ownerNumbers.includes(mobileNumber),
      parties: await getPartyPermissions(
        getCompanyContext(account, firm.workbooks[0]),
        mobileNumber,
      ),
    })),
  );
  const roles = allRoles.filter(
    role => role.isOwner || role.parties.length > 0,
  );
  if (roles.length === 0) {
    return denyRequest('unknownNumber');
  }
  if (config.disabledKeywords.includes(keyword)) {
    return denyRequest('keywordDisabled');
  }
  return {
    grants: roles.flatMap(role => getGrants(role, keyword)),
    denials: roles
      .filter(role => getGrants(role, keyword).length === 0)
      .map(role => ({
        reason: getDenialReason(role, keyword),
        companyId: role.firm.companyId,
      })),
  };
}

/**
 * Opens one of the firm's workbooks. A grant is decided on the newest, and another year's can use
 * the same ledger id for another party, so this returns null unless the name is also the same.
 */
export async function openGrantedBooks(
  account: AccountContext,
  { party }: Grant,
  workbook: CompanyReference,
): Promise<CompanyContext | null> {
  const company = getCompanyContext(account, workbook);
  if (party === null) {
    return company;
  }
  const ledger = await getLedgerContact(company, party.ledgerId);
  return ledger?.isParty && ledger.name === party.name ? company : null;
}
