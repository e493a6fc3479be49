import type { InventoryLine, Paise, Quantity } from '@lekhapal/workbook';
import Big from 'big.js';

/** The part of a line's stock effect that has one tracking number. */
export interface TrackedMovement {
  /** Equal for the same item, side and tracking number. */
  key: string;
  line: InventoryLine;
  quantity: Quantity;
  value: Paise;
}

/** By key, the part of each note that no invoice has billed yet, oldest last. */
type UnbilledNotes = Map<string, TrackedMovement[]>;

/** `noteMovements` are in row order. */
export function indexUnbilledNotes(
  noteMovements: TrackedMovement[],
): UnbilledNotes {
  const notesByKey: UnbilledNotes = new Map();
  for (const note of noteMovements.toReversed()) {
    const notes = notesByKey.get(note.key) ?? [];
    notes.push(note);
    notesByKey.set(note.key, notes);
  }
  return notesByKey;
}

/**
 * Removes from an invoice line the quantity and value that the notes with its tracking number move,
 * oldest note first. What remains is the unmatched goods and the difference in price.
 */
export function matchInvoice(
  invoice: TrackedMovement,
  notesByKey: UnbilledNotes,
): void {
  const unbilledNotes = notesByKey.get(invoice.key) ?? [];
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
