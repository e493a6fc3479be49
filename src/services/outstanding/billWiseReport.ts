import {
  type AgedBill,
  getOutstandingSide,
  isAdvance,
  sumAgedBills,
} from '../../accounting/ageing';
import type { OutstandingFilter } from '../../database/books/ageingQueries';
import { selectPartyBills } from '../../database/books/openBillQueries';
import type { CompanyContext } from '../companyContext';
import { filterByText } from '../reports/textFilter';
import { getSlabs } from './ageingSlabs';
import {
  ageMatchingBills,
  type OutstandingReport,
  type OutstandingRow,
} from './outstandingReport';
import { getBillSearchText } from './outstandingText';
import type { PartyOutstanding } from './partyOutstanding';

export interface OutstandingBill extends OutstandingRow, AgedBill {}

export type BillWiseReport = OutstandingReport<OutstandingBill>;

/** The rows are grouped by party, each party's oldest bill first. */
export async function getBillWiseReport(
  company: CompanyContext,
  filter: OutstandingFilter,
): Promise<BillWiseReport> {
  const slabs = await getSlabs(company);
  const partyBills = await company.books.read(reader =>
    selectPartyBills(reader, filter),
  );
  const rows = partyBills.flatMap(({ party, bills }) =>
    ageMatchingBills(bills, filter, slabs).map(bill => ({
      ledgerId: party.ledgerId,
      name: party.name,
      isAdvance: isAdvance(party.role, bill.amount),
      ...bill,
    })),
  );
  return { filter, slabs, rows, totals: sumAgedBills(rows, slabs) };
}

export function convertToBillWiseReport(
  outstanding: PartyOutstanding,
): BillWiseReport {
  const { ledgerId, name, asOfDate, slabs, amount, bills } = outstanding;
  return {
    filter: { ledgerId, asOfDate, side: getOutstandingSide(amount) },
    slabs,
    rows: bills.map(bill => ({
      ledgerId,
      name,
      isAdvance: outstanding.isAdvance,
      ...bill,
    })),
    totals: outstanding,
  };
}

/** Narrows the rows and totals to the bills whose party, reference, date or amount matches. */
export function searchBillWiseReport(
  report: BillWiseReport,
  searchText: string,
): BillWiseReport {
  const rows = filterByText(
    report.rows,
    searchText,
    row => `${row.name} ${getBillSearchText(row)}`,
  );
  const totals = sumAgedBills(rows, report.slabs);
  return { ...report, searchText, rows, totals };
}

/** Narrows the rows and totals to one slab. An index that `report.slabs` lacks narrows nothing. */
export function filterBySlab(
  report: BillWiseReport,
  slabIndex: number | null,
): BillWiseReport {
  if (slabIndex === null || slabIndex >= report.slabs.length) {
    return report;
  }
  const rows = report.rows.filter(row => row.slabIndex === slabIndex);
  const totals = sumAgedBills(rows, report.slabs);
  return { ...report, slabIndex, rows, totals };
}
