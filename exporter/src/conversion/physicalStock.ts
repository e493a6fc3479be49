import type { Quantity } from '@lekhapal/workbook';
import { sumBy } from '../../../src/accounting/money';
import type { ConversionContext } from './context';
import type { BatchMovement } from './inventoryLines';
import { getMasterId } from './masterIndex';
import { convertQuantity } from './stockMasters';

/** By item id, then by batch key. Stock whose godown is not known has the key undefined. */
type BookQuantities = Map<string, Map<string | undefined, Quantity>>;

function addQuantity(
  bookQuantities: BookQuantities,
  itemId: string,
  batchKey: string | undefined,
  quantity: Quantity,
): void {
  const quantities = bookQuantities.get(itemId) ?? new Map();
  quantities.set(batchKey, (quantities.get(batchKey) ?? 0) + quantity);
  bookQuantities.set(itemId, quantities);
}

/** An item's opening batches are those of the company's first day, so they count only if they add up to its opening. */
export function getOpeningQuantities(
  context: ConversionContext,
): BookQuantities {
  const bookQuantities: BookQuantities = new Map();
  for (const item of context.stockItems.masters) {
    const getQuantity = (text: string | undefined): Quantity =>
      convertQuantity(text, item, () => item.location, context);
    const { openingBatches = [], openingQuantityText } = item;
    const batchTotal = sumBy(openingBatches, batch =>
      getQuantity(batch.quantityText),
    );
    const batches =
      batchTotal === getQuantity(openingQuantityText)
        ? openingBatches
        : [{ batchKey: undefined, quantityText: openingQuantityText }];
    for (const { batchKey, quantityText } of batches) {
      addQuantity(
        bookQuantities,
        getMasterId(item),
        batchKey,
        getQuantity(quantityText),
      );
    }
  }
  return bookQuantities;
}

export function addMovements(
  movements: BatchMovement[],
  bookQuantities: BookQuantities,
): void {
  for (const { line, batchKey, quantity } of movements) {
    addQuantity(
      bookQuantities,
      line.itemId,
      batchKey,
      line.direction === 'in' ? quantity : -quantity,
    );
  }
}

/** Removes and returns the book quantity that `count` replaces. An unknown godown, on either side, matches any. */
function removeCountedStock(
  { line, batchKey }: BatchMovement,
  bookQuantities: BookQuantities,
): Quantity {
  let removedQuantity = 0;
  bookQuantities.get(line.itemId)?.forEach((quantity, bookKey, quantities) => {
    if (
      batchKey === undefined ||
      bookKey === undefined ||
      bookKey === batchKey
    ) {
      removedQuantity += quantity;
      quantities.delete(bookKey);
    }
  });
  return removedQuantity;
}

/**
 * Turns the lines of a Physical Stock voucher into outward movements: the book quantity of each counted
 * godown and batch, less its count. Stock elsewhere stays as it is.
 */
export function applyCounts(
  counts: BatchMovement[],
  bookQuantities: BookQuantities,
): void {
  for (const { line } of counts) {
    Object.assign(line, { direction: 'out', stockQuantity: 0, stockValue: 0 });
  }
  for (const count of counts) {
    count.line.stockQuantity +=
      removeCountedStock(count, bookQuantities) - count.quantity;
  }
  for (const { line, batchKey, quantity } of counts) {
    addQuantity(bookQuantities, line.itemId, batchKey, quantity);
  }
}
