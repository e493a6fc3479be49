import type { Paise } from '@lekhapal/workbook';
import type { TaxableLine } from './hsnAnalysis';
import {
  getInvoiceEntryKind,
  type InvoiceEntryKind,
} from './invoiceEntryKinds';
import { MAIN_LEDGER_SIGNS } from './mainLedger';
import { negateAmount, sumBy } from './money';
import type { VoucherDetail } from './voucherDetail';

/** A service, charge, tax or round-off that an invoice prints. A deduction is negative. */
export interface InvoiceLedgerLine extends TaxableLine {
  name: string;
  /** True if the line is part of the HSN analysis. */
  isTaxable: boolean;
}

interface ClassifiedLine extends TaxableLine {
  name: string;
  kind: InvoiceEntryKind;
}

const PRINT_ORDER: InvoiceEntryKind[] = [
  'trade',
  'taxedCharge',
  'untaxedCharge',
  'cgst',
  'sgst',
  'igst',
  'cess',
  'adjustment',
];

/** The kinds of entry that items are posted to, most likely first. */
const ITEM_POSTING_KINDS: InvoiceEntryKind[] = [
  'trade',
  'untaxedCharge',
  'taxedCharge',
];

function classifyEntries(voucher: VoucherDetail): ClassifiedLine[] {
  const { type, totals } = voucher;
  return voucher.entries.map(entry => ({
    name: entry.name,
    hsn: entry.hsn,
    gstRate: entry.gstRate,
    amount: negateAmount(entry.amount * MAIN_LEDGER_SIGNS[type]),
    kind: getInvoiceEntryKind(entry, entry, type, totals.mainLedgerId),
  }));
}

function hasTaxDetails(line: TaxableLine): boolean {
  return Boolean(line.hsn || line.gstRate);
}

/**
 * Subtracts up to `amount` from `lines` in place, and returns the rest. Lines that fit whole go
 * first, largest first, so that a charge between two sales ledgers keeps its own amount.
 */
function subtractAmount(lines: ClassifiedLine[], amount: Paise): Paise {
  let remainingAmount = amount;
  const candidates = lines
    .filter(line => Math.sign(line.amount) === Math.sign(amount))
    .sort((first, second) => Math.abs(second.amount) - Math.abs(first.amount));
  for (const line of candidates) {
    if (Math.abs(line.amount) <= Math.abs(remainingAmount)) {
      remainingAmount -= line.amount;
      line.amount = 0;
    }
  }
  const largerLine = candidates.find(line => line.amount !== 0);
  if (largerLine) {
    largerLine.amount -= remainingAmount;
    return 0;
  }
  return remainingAmount;
}

/** The books do not link items to entries, so this removes the items' value from the likeliest entries. */
function getLinesBeyondItems(voucher: VoucherDetail): ClassifiedLine[] {
  const lines = classifyEntries(voucher);
  let itemAmount = sumBy(voucher.items, item => item.amount);
  for (const kind of ITEM_POSTING_KINDS) {
    const candidates = lines.filter(line => line.kind === kind);
    itemAmount = subtractAmount(
      candidates.filter(line => !hasTaxDetails(line)),
      itemAmount,
    );
    itemAmount = subtractAmount(candidates.filter(hasTaxDetails), itemAmount);
  }
  lines.push({
    name: 'Adjustment',
    amount: negateAmount(itemAmount),
    kind: 'adjustment',
  });
  return lines.filter(line => line.amount !== 0);
}

/** Returns the lines printed below the items. With the items, they sum to the voucher's total. */
export function getInvoiceLedgerLines(
  voucher: VoucherDetail,
): InvoiceLedgerLine[] {
  const lines = getLinesBeyondItems(voucher);
  const isTaxedLine = (line: ClassifiedLine): boolean =>
    line.kind === 'taxedCharge' ||
    (line.kind === 'trade' && (line.amount > 0 || hasTaxDetails(line)));
  const isExpenseBill = voucher.items.length === 0 && !lines.some(isTaxedLine);
  return PRINT_ORDER.flatMap(kind =>
    lines.filter(line => line.kind === kind),
  ).map(line => ({
    name: line.name,
    hsn: line.hsn,
    gstRate: line.gstRate,
    amount: line.amount,
    isTaxable: isExpenseBill
      ? line.kind === 'untaxedCharge'
      : isTaxedLine(line),
  }));
}
