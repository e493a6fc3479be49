import type { EpochDay, Paise } from '@lekhapal/workbook';
import { groupBy } from './groupBy';
import { sumBy } from './money';

/** An opening bill or a voucher entry of one party. */
export interface BillAllocation {
  billRef: string | null;
  date: EpochDay;
  dueDate: EpochDay | null;
  amount: Paise;
  /** Null for an opening bill, as is `voucherNumber`. */
  voucherId: string | null;
  voucherNumber: string | null;
}

interface PartyHistory {
  booksFrom: EpochDay;
  openingBalance: Paise;
  creditDays: number;
  /** Oldest first. */
  openingBills: readonly BillAllocation[];
  /** The entries up to the as-of date, in voucher order. */
  entries: readonly BillAllocation[];
}

export interface OpenBill {
  /**
   * The bill reference, or the voucher number of an unreferenced amount. Null for the part of the
   * opening balance that no opening bill covers, which can be older than `date`.
   */
  reference: string | null;
  date: EpochDay;
  dueDate: EpochDay;
  /** The unsettled amount, with the sign of the party's balance. */
  amount: Paise;
  /** The voucher that raised the bill. Null if the bill predates the books. */
  voucherId: string | null;
}

/** A voucher number never matches a bill reference, so the two have separate prefixes. */
function getBillKey({ billRef, voucherId }: BillAllocation): string {
  return billRef === null ? `voucher:${voucherId ?? ''}` : `bill:${billRef}`;
}

function sumAmounts(rows: readonly { amount: Paise }[]): Paise {
  return sumBy(rows, row => row.amount);
}

function createBill(
  allocations: readonly BillAllocation[],
  creditDays: number,
): OpenBill {
  const first = allocations[0];
  const amount = sumAmounts(allocations);
  // An advance, or a receipt of the same date, can precede the invoice that raises the bill.
  const origin =
    allocations.find(row => Math.sign(row.amount) === Math.sign(amount)) ??
    first;
  return {
    reference: first.billRef ?? first.voucherNumber,
    date: first.date,
    dueDate: origin.dueDate ?? first.date + creditDays,
    amount,
    voucherId: origin.voucherId,
  };
}

/** Returns the bills of both sides before FIFO, oldest first. */
function getNetBills(history: PartyHistory): OpenBill[] {
  const { booksFrom, openingBalance, openingBills, entries } = history;
  const uncoveredOpening: BillAllocation = {
    billRef: null,
    date: booksFrom,
    dueDate: null,
    amount: openingBalance - sumAmounts(openingBills),
    voucherId: null,
    voucherNumber: null,
  };
  const allocations = [uncoveredOpening].concat(openingBills, entries);
  // The sort is stable, so bills of one date stay in voucher order.
  return Array.from(groupBy(allocations, getBillKey).values())
    .map(group => createBill(group, history.creditDays))
    .sort((first, second) => first.date - second.date);
}

/**
 * Returns the bills that remain after the opposite side's total is applied to the bills on the
 * side of the party's balance, oldest first. They are in that order and sum to the balance.
 */
export function getOpenBills(history: PartyHistory): OpenBill[] {
  const bills = getNetBills(history);
  const balance = sumAmounts(bills);
  const sideBills = bills.filter(bill => bill.amount * balance > 0);
  let unappliedAmount = sumAmounts(sideBills) - balance;
  const openBills: OpenBill[] = [];
  for (const bill of sideBills) {
    if (Math.abs(bill.amount) <= Math.abs(unappliedAmount)) {
      unappliedAmount -= bill.amount;
    } else {
      openBills.push({ ...bill, amount: bill.amount - unappliedAmount });
      unappliedAmount = 0;
    }
  }
  return openBills;
}
