import type { InventoryLine, StockDirection, VoucherType } from './types';

type StockEffect = Pick<
  InventoryLine,
  'direction' | 'stockQuantity' | 'stockValue'
>;

type PrintedLine = Pick<InventoryLine, 'quantity' | 'amount'> & {
  direction?: StockDirection;
};

const DEFAULT_DIRECTIONS: Partial<Record<VoucherType, StockDirection>> = {
  purchase: 'in',
  debitNote: 'in',
  sales: 'out',
  creditNote: 'out',
};

/**
 * Derives a line's stock effect from its printed figures, or returns null if `type` has no default
 * direction and `line` has none. A return is a negative movement in the direction of the invoice
 * that it reverses, so a return with the opposite direction stays positive.
 */
export function getDefaultStockEffect(
  type: VoucherType,
  line: PrintedLine,
): StockEffect | null {
  const defaultDirection = DEFAULT_DIRECTIONS[type];
  const direction = line.direction ?? defaultDirection;
  if (direction === undefined) {
    return null;
  }
  const isReturn = type === 'creditNote' || type === 'debitNote';
  // Subtraction from zero avoids negative zero.
  return isReturn && direction === defaultDirection
    ? {
        direction,
        stockQuantity: 0 - line.quantity,
        stockValue: 0 - line.amount,
      }
    : { direction, stockQuantity: line.quantity, stockValue: line.amount };
}
