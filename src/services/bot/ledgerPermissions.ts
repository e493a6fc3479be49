import {
  selectLedgerPermissions,
  upsertLedgerPermissions,
} from '../../database/account/ledgerPermissionQueries';
import type { AccountContext } from '../accountContext';
import { getNewestCompany } from '../companies/firms';
import type { CompanyContext } from '../companyContext';
import {
  findPartiesByMobileNumber,
  type LedgerContact,
} from '../contacts/ledgerContact';

export interface PartyPermission extends LedgerContact {
  isAllowed: boolean;
}

interface FirmSender {
  companyId: string;
  mobileNumber: string;
}

/**
 * Returns the parties that have `mobileNumber`. A number on several is often a salesman's, so it
 * may see only those that the owner has allowed. A denial also holds once the others are gone.
 */
export async function getPartyPermissions(
  company: CompanyContext,
  mobileNumber: string,
): Promise<PartyPermission[]> {
  const parties = await findPartiesByMobileNumber(company, mobileNumber);
  const permissions = await company.account.database.read(reader =>
    selectLedgerPermissions(reader, company.companyId, mobileNumber),
  );
  return parties.map(party => ({
    ...party,
    isAllowed: permissions.get(party.ledgerId) ?? parties.length === 1,
  }));
}

/** `getPartyPermissions` in the firm's newest books. */
export async function getFirmPermissions(
  account: AccountContext,
  { companyId, mobileNumber }: FirmSender,
): Promise<PartyPermission[]> {
  const company = await getNewestCompany(account, companyId);
  return company ? getPartyPermissions(company, mobileNumber) : [];
}

/** Also stores the number's other parties as they stand, because the owner has seen them and left them so. */
export async function setLedgerPermission(
  account: AccountContext,
  sender: FirmSender,
  ledgerId: string,
  isAllowed: boolean,
): Promise<void> {
  const parties = await getFirmPermissions(account, sender);
  const permissions = new Map(
    parties.map(party => [party.ledgerId, party.isAllowed]),
  ).set(ledgerId, isAllowed);
  await account.database.write(writer =>
    upsertLedgerPermissions(
      writer,
      sender.companyId,
      sender.mobileNumber,
      permissions,
    ),
  );
}
