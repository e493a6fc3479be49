import type { EpochDay } from '@lekhapal/workbook';
import {
  ageBill,
  type AgedBill,
  type AgeingBasis,
  type AgeingTotals,
  isAdvance,
  sumAgedBills,
} from '../../accounting/ageing';
import { selectPartyBills } from '../../database/books/openBillQueries';
import type { CompanyContext } from '../companyContext';
import { getSlabs } from './ageingSlabs';

export interface PartyOutstanding extends AgeingBasis, AgeingTotals {
  ledgerId: string;
  name: string;
  isAdvance: boolean;
  /** Oldest first. */
  bills: AgedBill[];
}

/** Returns null if `ledgerId` is not a debtor or creditor of the company. */
export async function getPartyOutstanding(
  company: CompanyContext,
  ledgerId: string,
  asOfDate: EpochDay,
): Promise<PartyOutstanding | null> {
  const basis = { asOfDate, slabs: await getSlabs(company) };
  const [partyBills] = await company.books.read(reader =>
    selectPartyBills(reader, { asOfDate, ledgerId }),
  );
  if (!partyBills) {
    return null;
  }
  const bills = partyBills.bills.map(bill => ageBill(bill, basis));
  const totals = sumAgedBills(bills, basis.slabs);
  return {
    ...basis,
    ...totals,
    ledgerId,
    name: partyBills.party.name,
    isAdvance: isAdvance(partyBills.party.role, totals.amount),
    bills,
  };
}
