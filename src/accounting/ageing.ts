import type { EpochDay, Paise } from '@lekhapal/workbook';
import type { LedgerRole } from './ledgerRoles';
import { sumBy } from './money';
import type { OpenBill } from './openBills';

export const OUTSTANDING_SIDES = ['receivable', 'payable'] as const;
export type OutstandingSide = (typeof OUTSTANDING_SIDES)[number];

export const DEFAULT_SLAB_BOUNDS: readonly number[] = [30, 60, 90, 180];

/** A range of ages in days that includes both ends. The last slab has no `maxAge`. */
export interface AgeingSlab {
  minAge: number;
  maxAge: number | null;
}

export interface AgeingBasis {
  asOfDate: EpochDay;
  slabs: AgeingSlab[];
}

export interface BillAge {
  age: number;
  /** True for an opening balance, which is at least `age` days old. */
  isMinimumAge: boolean;
}

export interface AgedBill extends OpenBill, BillAge {
  /** The days since `dueDate`, or 0 if the bill is not overdue. */
  overdueDays: number;
  slabIndex: number;
}

export interface AgeingTotals {
  amount: Paise;
  overdueAmount: Paise;
  /** One amount per slab. They sum to `amount`. */
  slabAmounts: Paise[];
}

/** The totals of one party's bills, with the age of the oldest. */
export interface PartyAgeing extends AgeingTotals, BillAge {
  billCount: number;
}

/** `bounds` holds the ascending maximum ages of all slabs but the last. */
export function createSlabs(bounds: readonly number[]): AgeingSlab[] {
  return [...bounds, null].map((maxAge, index) => ({
    minAge: index === 0 ? 0 : bounds[index - 1] + 1,
    maxAge,
  }));
}

/** Returns the days from `date` to `asOfDate`, or 0 if `date` is later. */
export function getElapsedDays(date: EpochDay, asOfDate: EpochDay): number {
  return Math.max(asOfDate - date, 0);
}

export function ageBill(bill: OpenBill, basis: AgeingBasis): AgedBill {
  const age = getElapsedDays(bill.date, basis.asOfDate);
  return {
    reference: bill.reference,
    date: bill.date,
    dueDate: bill.dueDate,
    amount: bill.amount,
    voucherId: bill.voucherId,
    age,
    isMinimumAge: bill.reference === null,
    overdueDays: getElapsedDays(bill.dueDate, basis.asOfDate),
    slabIndex: basis.slabs.findIndex(
      ({ maxAge }) => maxAge === null || age <= maxAge,
    ),
  };
}

export function sumAgedBills(
  bills: readonly AgedBill[],
  slabs: readonly AgeingSlab[],
): AgeingTotals {
  const slabAmounts = slabs.map(() => 0);
  for (const bill of bills) {
    slabAmounts[bill.slabIndex] += bill.amount;
  }
  return {
    amount: sumBy(slabAmounts, amount => amount),
    overdueAmount: sumBy(bills, bill =>
      bill.overdueDays > 0 ? bill.amount : 0,
    ),
    slabAmounts,
  };
}

/** `bills` must be non-empty and oldest first. */
export function getPartyAgeing(
  bills: readonly AgedBill[],
  slabs: readonly AgeingSlab[],
): PartyAgeing {
  return {
    ...sumAgedBills(bills, slabs),
    age: bills[0].age,
    isMinimumAge: bills.some(bill => bill.isMinimumAge),
    billCount: bills.length,
  };
}

export function sumAgeingTotals(
  rows: readonly AgeingTotals[],
  slabs: readonly AgeingSlab[],
): AgeingTotals {
  return {
    amount: sumBy(rows, row => row.amount),
    overdueAmount: sumBy(rows, row => row.overdueAmount),
    slabAmounts: slabs.map((_, index) =>
      sumBy(rows, row => row.slabAmounts[index]),
    ),
  };
}

export function getOutstandingSide(balance: Paise): OutstandingSide {
  return balance < 0 ? 'payable' : 'receivable';
}

/** True for a debtor's credit balance and for a creditor's debit balance. */
export function isAdvance(role: LedgerRole, balance: Paise): boolean {
  return role === 'debtor' ? balance < 0 : balance > 0;
}
