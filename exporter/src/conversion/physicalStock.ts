import type { Quantity, StockItem, Voucher } from '@lekhapal/workbook';

/** An item counted in several godowns has several lines, which add up. */
function convertCountToMovements(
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

/** Turns each counted quantity into an outward movement: its difference from the book quantity in row order. */
export function applyPhysicalStock(
  sortedVouchers: Voucher[],
  countVouchers: Set<Voucher>,
  stockItems: StockItem[],
): void {
  const bookQuantities = new Map(
    stockItems.map(item => [item.id, item.openingQuantity]),
  );
  for (const voucher of sortedVouchers) {
    if (countVouchers.has(voucher)) {
      convertCountToMovements(voucher, bookQuantities);
    }
    for (const { itemId, direction, stockQuantity } of voucher.inventoryLines) {
      bookQuantities.set(
        itemId,
        (bookQuantities.get(itemId) ?? 0) +
          (direction === 'in' ? stockQuantity : -stockQuantity),
      );
    }
  }
}
