import {
  getDefaultStockEffect,
  type Entry,
  type EpochDay,
  type InventoryLine,
  type Voucher,
  type VoucherType,
} from '@lekhapal/workbook';
import { parseIsoDate } from '../../src/accounting/dates';
import { sumBy } from '../../src/accounting/money';
import {
  toPaise,
  toQuantity,
  type JournalEntry,
  type JournalItemLine,
  type JournalVoucher,
} from './journal';

export function parseOptionalDate(
  text: string | undefined,
): EpochDay | undefined {
  return text === undefined ? undefined : parseIsoDate(text);
}

function buildEntry([ledgerId, amount, details]: JournalEntry): Entry {
  return {
    ledgerId,
    amount: toPaise(amount),
    ...details,
    dueDate: parseOptionalDate(details?.dueDate),
  };
}

function buildInventoryLine(
  type: VoucherType,
  line: JournalItemLine,
): InventoryLine {
  const { item, stockQuantity, stockValue, ...fields } = line;
  const { quantity, rate = 0, discountPercent = 0 } = line;
  const printedLine = {
    ...fields,
    itemId: item,
    quantity: toQuantity(quantity),
    amount: toPaise(
      line.amount ?? quantity * rate * (1 - discountPercent / 100),
    ),
  };
  const effect = getDefaultStockEffect(type, printedLine);
  if (!effect) {
    throw new Error(
      `The line of item "${item}" on a ${type} voucher needs a direction`,
    );
  }
  return {
    ...printedLine,
    direction: effect.direction,
    stockQuantity:
      stockQuantity === undefined
        ? effect.stockQuantity
        : toQuantity(stockQuantity),
    stockValue:
      stockValue === undefined ? effect.stockValue : toPaise(stockValue),
  };
}

export function buildVoucher(
  journalVoucher: JournalVoucher & Pick<Voucher, 'id' | 'number' | 'type'>,
): Voucher {
  const { date, party, entries = [], items = [], ...fields } = journalVoucher;
  const journalEntries: JournalEntry[] = Array.isArray(entries)
    ? entries
    : Object.entries(entries);
  const voucher = {
    cancelled: false,
    ...fields,
    date: parseIsoDate(date),
    partyLedgerId: party,
    entries: journalEntries.map(buildEntry),
    inventoryLines: items.map(line => buildInventoryLine(fields.type, line)),
  };
  const difference = sumBy(voucher.entries, entry => entry.amount);
  if (difference !== 0 && !voucher.cancelled) {
    throw new Error(
      `The entries of voucher "${voucher.id}" sum to ${difference} paise, expected 0`,
    );
  }
  return voucher;
}

/** By default, ids are `v1`, `v2`… by position and numbers are `1`, `2`… within each type. */
export function buildVouchers(journalVouchers: JournalVoucher[]): Voucher[] {
  const countsByType = new Map<VoucherType, number>();
  return journalVouchers.map((journalVoucher, index) => {
    const { type = 'journal' } = journalVoucher;
    const count = (countsByType.get(type) ?? 0) + 1;
    countsByType.set(type, count);
    const { id = `v${index + 1}`, number = String(count) } = journalVoucher;
    return buildVoucher({ ...journalVoucher, id, number, type });
  });
}
