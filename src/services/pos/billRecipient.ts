import type { PosBill } from '../../database/account/posBillQueries';
import type { CompanyContext } from '../companyContext';
import { getLedgerContact, setMobileOverride } from '../contacts/ledgerContact';
import { getPosCompany } from './posCompany';
import { setWalkInMobileNumber } from './storedBills';

/** Returns the party's current E.164 numbers, or the one that a walk-in customer gave. */
export async function getBillMobileNumbers(
  company: CompanyContext,
  { details }: PosBill,
): Promise<string[]> {
  if (details.party === null) {
    return details.walkInMobileNumber ? [details.walkInMobileNumber] : [];
  }
  const contact = await getLedgerContact(
    await getPosCompany(company),
    details.party.ledgerId,
  );
  return contact?.mobileNumbers ?? [];
}

/** Stores a number that was entered for sending. A walk-in bill that is in Tally stays unchanged. */
export async function saveBillMobileNumber(
  company: CompanyContext,
  { billId, details, tallyVoucherId }: PosBill,
  mobileNumber: string,
): Promise<void> {
  if (details.party) {
    await setMobileOverride(company, details.party.ledgerId, mobileNumber);
  } else if (tallyVoucherId === null) {
    await setWalkInMobileNumber(company, billId, mobileNumber);
  }
}
