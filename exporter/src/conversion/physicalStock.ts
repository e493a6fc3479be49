import type { Quantity, Voucher } from '@lekhapal/workbook';

/**
 * Turns each counted quantity into an outward movement: its difference from the book quantity. An item
 * counted in several godowns has several lines, which add up.
 */
export function convertCountToMovements(
  voucher: Voucher,
  bookQuantities: Map<string, Quantity>,
): void {
  const countedItemIds = new Set<string>();
  for (const line of voucher.inventoryLines) {
    const replacedQuantity = countedItemIds.has(line.itemId)
      ? 0
      : (bookQuantities.get(line.itemId) ?? 0);
    countedItemIds.add(line.itemId);
    line.direction = 'out';
    line.stockQuantity = replacedQuantity - line.stockQuantity;
    line.stockValue = 0;
  }
}

export function addMovements(
  voucher: Voucher,
  bookQuantities: Map<string, Quantity>,
): void {
  for (const { itemId, direction, stockQuantity } of voucher.inventoryLines) {
    const change = direction === 'in' ? stockQuantity : -stockQuantity;
    bookQuantities.set(itemId, (bookQuantities.get(itemId) ?? 0) + change);
  }
}
