import { isPartyRole } from '../../accounting/ledgerRoles';
import {
  deleteMobileOverride,
  type MobileOverrides,
  selectMobileOverrides,
  upsertMobileOverride,
} from '../../database/account/mobileOverrideQueries';
import {
  selectGroupLedgerIdentities,
  selectLedgerIdentity,
  selectLedgerIdsByNumber,
} from '../../database/books/contactQueries';
import type { LedgerIdentity } from '../../database/books/partyQueries';
import type { CompanyContext } from '../companyContext';

/** All numbers are in E.164 format. */
export interface LedgerContact {
  ledgerId: string;
  name: string;
  isParty: boolean;
  /** The override if there is one, otherwise `tallyMobileNumbers`. */
  mobileNumbers: string[];
  tallyMobileNumbers: string[];
  hasOverride: boolean;
}

export function getMobileOverrides({
  account,
  companyId,
}: CompanyContext): Promise<MobileOverrides> {
  return account.database.read(reader =>
    selectMobileOverrides(reader, companyId),
  );
}

export function createLedgerContact(
  { ledgerId, name, role, storedNumbers }: LedgerIdentity,
  overrides: MobileOverrides,
): LedgerContact {
  const override = overrides.get(ledgerId);
  const tallyMobileNumbers = storedNumbers ? storedNumbers.split(',') : [];
  return {
    ledgerId,
    name,
    isParty: isPartyRole(role),
    mobileNumbers: override ? [override] : tallyMobileNumbers,
    tallyMobileNumbers,
    hasOverride: override !== undefined,
  };
}

/** Returns null if the company has no ledger with `ledgerId`. */
export async function getLedgerContact(
  company: CompanyContext,
  ledgerId: string,
): Promise<LedgerContact | null> {
  const overrides = await getMobileOverrides(company);
  const ledger = await company.books.read(reader =>
    selectLedgerIdentity(reader, ledgerId),
  );
  return ledger && createLedgerContact(ledger, overrides);
}

/** Returns the ledgers directly in the group that have a mobile number, by ledger id. */
export async function getGroupContacts(
  company: CompanyContext,
  groupId: string,
): Promise<Map<string, LedgerContact>> {
  const overrides = await getMobileOverrides(company);
  const ledgers = await company.books.read(reader =>
    selectGroupLedgerIdentities(reader, groupId),
  );
  return new Map(
    ledgers
      .map(ledger => createLedgerContact(ledger, overrides))
      .filter(contact => contact.mobileNumbers.length > 0)
      .map(contact => [contact.ledgerId, contact]),
  );
}

/** Returns the debtors and creditors whose effective numbers include the E.164 `mobileNumber`. */
export async function findPartiesByMobileNumber(
  company: CompanyContext,
  mobileNumber: string,
): Promise<LedgerContact[]> {
  const overrides = await getMobileOverrides(company);
  const overriddenIds = Array.from(overrides.keys()).filter(
    ledgerId => overrides.get(ledgerId) === mobileNumber,
  );
  const candidates = await company.books.read(async reader => {
    const workbookIds = await selectLedgerIdsByNumber(reader, mobileNumber);
    return Promise.all(
      Array.from(new Set(workbookIds.concat(overriddenIds)), ledgerId =>
        selectLedgerIdentity(reader, ledgerId),
      ),
    );
  });
  return candidates
    .filter(ledger => ledger !== null)
    .map(ledger => createLedgerContact(ledger, overrides))
    .filter(
      contact =>
        contact.isParty && contact.mobileNumbers.includes(mobileNumber),
    );
}

/** Replaces the ledger's workbook numbers with the E.164 `mobileNumber`, on this phone only. */
export function setMobileOverride(
  { account, companyId }: CompanyContext,
  ledgerId: string,
  mobileNumber: string,
): Promise<void> {
  return account.database.write(writer =>
    upsertMobileOverride(writer, companyId, ledgerId, mobileNumber),
  );
}

export function removeMobileOverride(
  { account, companyId }: CompanyContext,
  ledgerId: string,
): Promise<void> {
  return account.database.write(writer =>
    deleteMobileOverride(writer, companyId, ledgerId),
  );
}
