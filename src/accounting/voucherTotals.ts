import type { Entry, Paise, Voucher, VoucherType } from '@lekhapal/workbook';
import { getApportionedAmount } from './apportionedCharges';
import type { GstAmounts } from './gst';
import type { TaxableLine } from './hsnAnalysis';
import {
  getInvoiceEntryKind,
  type InvoiceEntryKind,
  type LedgerClassification,
} from './invoiceEntryKinds';
import { findMainLedgerId, MAIN_LEDGER_SIGNS } from './mainLedger';
import { negateAmount, sumBy } from './money';

type LedgerLookup = (ledgerId: string) => LedgerClassification;

type ItemRateLookup = (itemId: string) => number | null;

/** Amounts are positive for an ordinary voucher of any type. Only invoice types have GST amounts. */
export interface VoucherTotals extends GstAmounts {
  /** The ledger that names the voucher in lists: its party, if it has one. */
  mainLedgerId: string | null;
  totalAmount: Paise;
}

export type InvoiceType = 'sales' | 'purchase' | 'creditNote' | 'debitNote';

export function isInvoiceType(type: VoucherType): type is InvoiceType {
  return (
    type === 'sales' ||
    type === 'purchase' ||
    type === 'creditNote' ||
    type === 'debitNote'
  );
}

/** Returns each ledger's net amount, in the order of its first entry. */
function sumEntriesByLedger(entries: Entry[]): Map<string, Paise> {
  const amounts = new Map<string, Paise>();
  for (const { ledgerId, amount } of entries) {
    amounts.set(ledgerId, (amounts.get(ledgerId) ?? 0) + amount);
  }
  return amounts;
}

interface InvoiceEntrySummary {
  sums: Record<InvoiceEntryKind | 'tradeDiscount', Paise>;
  /** The services and charges that have a GST rate. */
  ratedLines: TaxableLine[];
  /** The amounts that the taxable value leaves out, unless the tax shows otherwise. */
  excludedAmounts: Paise[];
}

function summarizeInvoiceEntries(
  voucher: Voucher,
  getLedger: LedgerLookup,
  mainLedgerId: string | null,
): InvoiceEntrySummary {
  const sign = MAIN_LEDGER_SIGNS[voucher.type];
  const sums = {
    settlement: 0,
    trade: 0,
    tradeDiscount: 0,
    taxedCharge: 0,
    untaxedCharge: 0,
    adjustment: 0,
    cgst: 0,
    sgst: 0,
    igst: 0,
    cess: 0,
  };
  const ratedLines: TaxableLine[] = [];
  const excludedAmounts: Paise[] = [];
  for (const entry of voucher.entries) {
    const ledger = getLedger(entry.ledgerId);
    const kind = getInvoiceEntryKind(entry, ledger, voucher.type, mainLedgerId);
    const amount = -sign * entry.amount;
    sums[kind === 'trade' && amount < 0 ? 'tradeDiscount' : kind] += amount;
    if (entry.gstRate && (kind === 'trade' || kind === 'taxedCharge')) {
      ratedLines.push({ gstRate: entry.gstRate, amount });
    } else if (kind === 'untaxedCharge') {
      excludedAmounts.push(amount);
    } else if (kind === 'trade' && amount < 0) {
      excludedAmounts.push(-amount);
    }
  }
  return { sums, ratedLines, excludedAmounts };
}

/**
 * The taxable value is the items, the sales or purchase entries beyond them, and the taxed charges.
 * A voucher with none of those, such as a bill for an expense, is taxed on its other charges. The tax
 * shows if another charge was taxed too, or a trade discount was given after tax.
 */
function getInvoiceTotals(
  voucher: Voucher,
  getLedger: LedgerLookup,
  getItemGstRate: ItemRateLookup,
  mainLedgerId: string | null,
): VoucherTotals {
  const { sums, ratedLines, excludedAmounts } = summarizeInvoiceEntries(
    voucher,
    getLedger,
    mainLedgerId,
  );
  const itemLines: TaxableLine[] = voucher.inventoryLines.map(line => ({
    amount: line.amount,
    gstRate: line.gstRate ?? getItemGstRate(line.itemId),
  }));
  // Items exceed the trade entries when some are posted to another ledger, such as a fixed asset.
  const itemAmount = sumBy(itemLines, line => line.amount);
  const taxableAmount =
    Math.max(sums.trade, itemAmount) + sums.tradeDiscount + sums.taxedCharge;
  const totals = {
    mainLedgerId,
    totalAmount: negateAmount(sums.settlement),
    taxableAmount,
    cgstAmount: sums.cgst,
    sgstAmount: sums.sgst,
    igstAmount: sums.igst,
    cessAmount: sums.cess,
  };
  totals.taxableAmount +=
    taxableAmount === 0
      ? sums.untaxedCharge
      : getApportionedAmount(
          excludedAmounts,
          itemLines.concat(ratedLines),
          totals,
        );
  return totals;
}

/** A stock journal lists one value twice, as consumption and as production. */
function getStockTotal({ inventoryLines }: Voucher): Paise {
  return Math.max(
    sumBy(inventoryLines, line => (line.direction === 'in' ? line.amount : 0)),
    sumBy(inventoryLines, line => (line.direction === 'out' ? line.amount : 0)),
  );
}

/** Nets each ledger first, because a party's bill allocations can be on both sides. */
function getDebitTotal({ entries }: Voucher): Paise {
  let debitTotal = 0;
  sumEntriesByLedger(entries).forEach(amount => {
    debitTotal += Math.max(amount, 0);
  });
  return debitTotal;
}

export function createUntaxedTotals(
  mainLedgerId: string | null,
  totalAmount: Paise,
): VoucherTotals {
  return {
    mainLedgerId,
    totalAmount,
    taxableAmount: 0,
    cgstAmount: 0,
    sgstAmount: 0,
    igstAmount: 0,
    cessAmount: 0,
  };
}

/** Runs for every voucher of an import. A cancelled voucher keeps its main ledger and has no amounts. */
export function getVoucherTotals(
  voucher: Voucher,
  getLedger: LedgerLookup,
  getItemGstRate: ItemRateLookup,
): VoucherTotals {
  const mainLedgerId = findMainLedgerId(voucher, getLedger);
  if (voucher.cancelled) {
    return createUntaxedTotals(mainLedgerId, 0);
  }
  if (isInvoiceType(voucher.type)) {
    return getInvoiceTotals(voucher, getLedger, getItemGstRate, mainLedgerId);
  }
  return createUntaxedTotals(
    mainLedgerId,
    voucher.entries.length > 0
      ? getDebitTotal(voucher)
      : getStockTotal(voucher),
  );
}
