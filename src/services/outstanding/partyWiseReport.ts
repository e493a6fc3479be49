import {
  type AgeingSlab,
  getPartyAgeing,
  isAdvance,
  type PartyAgeing,
  sumAgeingTotals,
} from '../../accounting/ageing';
import type { MobileOverrides } from '../../database/account/mobileOverrideQueries';
import {
  type AgedParty,
  type OutstandingFilter,
  selectStoredAgeing,
} from '../../database/books/ageingQueries';
import type { PartyBills } from '../../database/books/openBillComputation';
import { selectRecomputedBills } from '../../database/books/openBillQueries';
import type { CompanyContext } from '../companyContext';
import {
  createLedgerContact,
  getMobileOverrides,
} from '../contacts/ledgerContact';
import { filterByText } from '../reports/textFilter';
import { getSlabs } from './ageingSlabs';
import {
  ageMatchingBills,
  type OutstandingReport,
  type OutstandingRow,
} from './outstandingReport';
import { sortOutstandingRows } from './outstandingSort';

export interface OutstandingParty extends OutstandingRow, PartyAgeing {
  /** The first effective number, in E.164 format. */
  mobileNumber: string | null;
}

export type PartyWiseReport = OutstandingReport<OutstandingParty>;

/** Leaves out the parties that have no bill matching `filter`. */
export function ageParties(
  partyBills: readonly PartyBills[],
  filter: OutstandingFilter,
  slabs: AgeingSlab[],
): AgedParty[] {
  return partyBills.flatMap(({ party, bills }) => {
    const agedBills = ageMatchingBills(bills, filter, slabs);
    return agedBills.length > 0
      ? [{ party, ageing: getPartyAgeing(agedBills, slabs) }]
      : [];
  });
}

/** Returns the rows with the largest amount first. */
export function createPartyRows(
  agedParties: readonly AgedParty[],
  overrides: MobileOverrides,
): OutstandingParty[] {
  const rows = agedParties.map(({ party, ageing }) => ({
    ledgerId: party.ledgerId,
    name: party.name,
    mobileNumber:
      createLedgerContact(party, overrides).mobileNumbers[0] ?? null,
    isAdvance: isAdvance(party.role, ageing.amount),
    ...ageing,
  }));
  return sortOutstandingRows(rows, 'amount');
}

export async function getPartyWiseReport(
  company: CompanyContext,
  filter: OutstandingFilter,
): Promise<PartyWiseReport> {
  const slabs = await getSlabs(company);
  const overrides = await getMobileOverrides(company);
  const agedParties = await company.books.read(async reader => {
    const stored = await selectStoredAgeing(reader, filter, slabs);
    const recomputed = await selectRecomputedBills(reader, filter);
    return stored.concat(ageParties(recomputed, filter, slabs));
  });
  const rows = createPartyRows(agedParties, overrides);
  return { filter, slabs, rows, totals: sumAgeingTotals(rows, slabs) };
}

/** Narrows the rows and totals to the parties whose name or mobile number matches. */
export function searchPartyWiseReport(
  report: PartyWiseReport,
  searchText: string,
): PartyWiseReport {
  const rows = filterByText(
    report.rows,
    searchText,
    row => `${row.name} ${row.mobileNumber ?? ''}`,
  );
  const totals = sumAgeingTotals(rows, report.slabs);
  return { ...report, searchText, rows, totals };
}
