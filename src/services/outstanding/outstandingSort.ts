import { compareText } from '../../accounting/compareText';
import type { OutstandingRow } from './outstandingReport';

export const OUTSTANDING_SORT_KEYS = ['amount', 'age', 'name'] as const;

export type OutstandingSortKey = (typeof OUTSTANDING_SORT_KEYS)[number];

type RowComparator = (first: OutstandingRow, second: OutstandingRow) => number;

const COMPARATORS: Record<OutstandingSortKey, RowComparator> = {
  amount: (first, second) => Math.abs(second.amount) - Math.abs(first.amount),
  age: (first, second) => second.age - first.age,
  name: (first, second) =>
    compareText(first.name.toLowerCase(), second.name.toLowerCase()),
};

/** Returns `rows` with the largest, the oldest or the alphabetically first at the start. */
export function sortOutstandingRows<Row extends OutstandingRow>(
  rows: readonly Row[],
  sortKey: OutstandingSortKey,
): Row[] {
  const compareRows = COMPARATORS[sortKey];
  return rows
    .slice()
    .sort(
      (first, second) =>
        compareRows(first, second) ||
        compareText(first.ledgerId, second.ledgerId),
    );
}
