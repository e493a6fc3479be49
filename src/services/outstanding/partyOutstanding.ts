import type { EpochDay } from '@lekhapal/workbook';
import {
  ageBill,
  type AgedBill,
  type AgeingBasis,
  type AgeingTotals,
  getOutstandingSide,
  isAdvance,
  sumAgedBills,
} from '../../accounting/ageing';
import { selectStoredAgeing } from '../../database/books/ageingQueries';
import { selectPartyBills } from '../../database/books/openBillQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import { getSlabs } from './ageingSlabs';

interface PartyTotals extends AgeingTotals {
  billCount: number;
}

export interface PartyOutstanding extends AgeingBasis, PartyTotals {
  ledgerId: string;
  name: string;
  isAdvance: boolean;
  /** Oldest first. */
  bills: AgedBill[];
}

/** Returns null if the party's stored bills are not valid on the date. */
async function readStoredTotals(
  reader: SqlReader,
  ledgerId: string,
  firstBill: AgedBill,
  { asOfDate, slabs }: AgeingBasis,
): Promise<PartyTotals | null> {
  const side = getOutstandingSide(firstBill.amount);
  const [agedParty] = await selectStoredAgeing(
    reader,
    { asOfDate, ledgerId, side },
    slabs,
  );
  return agedParty?.ageing ?? null;
}

/**
 * Returns null if `ledgerId` is not a debtor or creditor of the company. With `maxBillCount`,
 * `bills` holds only the oldest ones, and the totals still cover all.
 */
export async function getPartyOutstanding(
  company: CompanyContext,
  ledgerId: string,
  asOfDate: EpochDay,
  maxBillCount?: number,
): Promise<PartyOutstanding | null> {
  const basis = { asOfDate, slabs: await getSlabs(company) };
  return company.books.read(async reader => {
    const [partyBills] = await selectPartyBills(
      reader,
      { asOfDate, ledgerId },
      maxBillCount,
    );
    if (!partyBills) {
      return null;
    }
    const bills = partyBills.bills.map(bill => ageBill(bill, basis));
    const storedTotals =
      bills.length === maxBillCount
        ? await readStoredTotals(reader, ledgerId, bills[0], basis)
        : null;
    const totals = storedTotals ?? sumAgedBills(bills, basis.slabs);
    const hasAdvance = isAdvance(partyBills.party.role, totals.amount);
    return {
      ...basis,
      ledgerId,
      name: partyBills.party.name,
      isAdvance: hasAdvance,
      amount: totals.amount,
      // This result reaches the party, who must not read that an advance is overdue.
      overdueAmount: hasAdvance ? 0 : totals.overdueAmount,
      slabAmounts: totals.slabAmounts,
      billCount: storedTotals?.billCount ?? bills.length,
      bills: bills.slice(0, maxBillCount),
    };
  });
}
