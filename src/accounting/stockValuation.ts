import type { Company, EpochDay, Paise, Quantity } from '@lekhapal/workbook';
import { MIN_DATE } from './dateLimits';
import { getFinancialYear, type Period } from './periods';

/** The state of an item at the end of a day. The inward totals start at its first voucher. */
export interface ItemPosition {
  quantity: Quantity;
  inwardQuantity: Quantity;
  inwardValue: Paise;
  lastMovementDate: EpochDay | null;
  /** With `tallyQuantity` and `tallyValue`, the latest closing stock that Tally reported. */
  tallyDate: EpochDay | null;
  tallyQuantity: Quantity | null;
  tallyValue: Paise | null;
}

/**
 * The opening stock of a valuation period minus the inward totals before it. Adding the inward
 * totals of a position in that period gives the two terms of the average cost.
 */
export interface CostOffset {
  quantityOffset: Quantity;
  valueOffset: Paise;
}

/**
 * Returns the period over which the cost on `date` is averaged: its financial year, starting no
 * earlier than `booksFrom`. The time before `booksFrom` is one period.
 */
export function getValuationPeriod(
  date: EpochDay,
  { booksFrom, fyStart }: Company,
): Period {
  if (date < booksFrom) {
    return { from: MIN_DATE, to: booksFrom - 1 };
  }
  const year = getFinancialYear(date, fyStart);
  return { from: Math.max(year.from, booksFrom), to: year.to };
}

/** Returns the offset of the period that opens with `position`, valued at `value`. */
export function getCostOffset(
  position: Pick<ItemPosition, 'quantity' | 'inwardQuantity' | 'inwardValue'>,
  value: Paise,
): CostOffset {
  return {
    quantityOffset: position.quantity - position.inwardQuantity,
    valueOffset: value - position.inwardValue,
  };
}

/** Rounds once, half away from zero. The product can exceed 2^53, so it is a BigInt. */
function getAverageCostValue(
  quantity: Quantity,
  costValue: Paise,
  costQuantity: Quantity,
): Paise {
  if (costQuantity === 0) {
    return 0;
  }
  const halfPaise =
    (2n * BigInt(quantity) * BigInt(costValue)) / BigInt(costQuantity);
  return Number(halfPaise / 2n + (halfPaise % 2n));
}

/** Returns null if Tally's quantity differs from ours or the item has moved since Tally's date. */
function getCurrentTallyValue(position: ItemPosition): Paise | null {
  const hasMovedSince =
    (position.lastMovementDate ?? MIN_DATE) > (position.tallyDate ?? MIN_DATE);
  return position.tallyQuantity === position.quantity && !hasMovedSince
    ? position.tallyValue
    : null;
}

/** Tally's own value wins over the periodic average, because Tally has other costing methods. */
export function getClosingValue(
  position: ItemPosition,
  offset: CostOffset,
): Paise {
  return (
    getCurrentTallyValue(position) ??
    getAverageCostValue(
      position.quantity,
      offset.valueOffset + position.inwardValue,
      offset.quantityOffset + position.inwardQuantity,
    )
  );
}
