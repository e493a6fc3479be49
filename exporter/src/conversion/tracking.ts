import type { InventoryLine, Paise, Quantity } from '@lekhapal/workbook';
import Big from 'big.js';

/** The part of a line's stock effect that has one tracking number. */
export interface TrackedMovement {
  /** Equal for the same item, side and tracking number. */
  key: string;
  isNote: boolean;
  line: InventoryLine;
  quantity: Quantity;
  value: Paise;
}

/** Takes from `unbilledNotes`, which has the oldest last, what `invoice` bills. */
function matchInvoice(
  invoice: TrackedMovement,
  unbilledNotes: TrackedMovement[],
): void {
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

/**
 * Removes from each invoice line the quantity and value that a note with its tracking number moves,
 * oldest note first. What remains is the unmatched goods and the difference in price.
 */
export function applyTracking(movements: TrackedMovement[]): void {
  const unbilledNotesByKey = new Map<string, TrackedMovement[]>();
  for (const note of movements
    .filter(({ isNote, quantity }) => isNote && quantity !== 0)
    .reverse()) {
    const notes = unbilledNotesByKey.get(note.key) ?? [];
    notes.push({ ...note });
    unbilledNotesByKey.set(note.key, notes);
  }
  for (const invoice of movements.filter(({ isNote }) => !isNote)) {
    matchInvoice(invoice, unbilledNotesByKey.get(invoice.key) ?? []);
  }
}
