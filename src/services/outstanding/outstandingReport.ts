import type { Paise } from '@lekhapal/workbook';
import {
  ageBill,
  type AgedBill,
  type AgeingSlab,
  type AgeingTotals,
  getOutstandingSide,
} from '../../accounting/ageing';
import type { OpenBill } from '../../accounting/openBills';
import type { OutstandingFilter } from '../../database/books/ageingQueries';
import {
  type PartyGroup,
  selectPartyGroups,
} from '../../database/books/groupQueries';
import type { CompanyContext } from '../companyContext';

/** The fields that the party-wise and the bill-wise rows share. */
export interface OutstandingRow {
  ledgerId: string;
  /** The party's name. */
  name: string;
  isAdvance: boolean;
  amount: Paise;
  age: number;
}

export interface OutstandingReport<Row> {
  filter: OutstandingFilter;
  /** The text that `rows` and `totals` are narrowed by, if any. */
  searchText?: string;
  /** The slab that `rows` and `totals` are narrowed to, if any. */
  slabIndex?: number;
  slabs: AgeingSlab[];
  rows: Row[];
  totals: AgeingTotals;
}

/** Ages one party's `bills`, and keeps those that match the filter's side and overdue option. */
export function ageMatchingBills(
  bills: readonly OpenBill[],
  { asOfDate, side, overdueOnly }: OutstandingFilter,
  slabs: AgeingSlab[],
): AgedBill[] {
  const basis = { asOfDate, slabs };
  return bills
    .filter(bill => getOutstandingSide(bill.amount) === side)
    .map(bill => ageBill(bill, basis))
    .filter(bill => !overdueOnly || bill.overdueDays > 0);
}

/** Returns the options of the group filter. */
export function getPartyGroups(company: CompanyContext): Promise<PartyGroup[]> {
  return company.books.read(selectPartyGroups);
}
