import Big from 'big.js';
import { groupBy } from '../../../src/accounting/groupBy';
import type { BatchMovement } from './inventoryLines';

/** By tracking key, the part of each note that no invoice has billed yet, oldest last. */
type UnbilledNotes = Map<string | undefined, BatchMovement[]>;

/** `noteMovements` are in row order. */
export function indexUnbilledNotes(
  noteMovements: BatchMovement[],
): UnbilledNotes {
  const trackedNotes = noteMovements.filter(
    note => note.trackingKey && note.quantity !== 0,
  );
  return groupBy(trackedNotes.reverse(), note => note.trackingKey);
}

/**
 * Removes from an invoice line the quantity and value that the notes with its tracking number move,
 * oldest note first. What remains is the unmatched goods and the difference in price.
 */
export function matchInvoice(
  invoice: BatchMovement,
  notesByKey: UnbilledNotes,
): void {
  const unbilledNotes = notesByKey.get(invoice.trackingKey) ?? [];
  let unmatchedQuantity = invoice.quantity;
  let note = unbilledNotes.at(-1);
  while (note && Math.sign(note.quantity) === Math.sign(unmatchedQuantity)) {
    const quantity =
      Math.abs(note.quantity) < Math.abs(unmatchedQuantity)
        ? note.quantity
        : unmatchedQuantity;
    const value = new Big(note.value)
      .times(quantity)
      .div(note.quantity)
      .round()
      .toNumber();
    invoice.line.stockQuantity -= quantity;
    invoice.line.stockValue -= value;
    unmatchedQuantity -= quantity;
    note.quantity -= quantity;
    note.value -= value;
    if (note.quantity === 0) {
      unbilledNotes.pop();
    }
    note = unbilledNotes.at(-1);
  }
}
