import type {
  Entry,
  Paise,
  TaxType,
  Voucher,
  VoucherType,
} from '@lekhapal/workbook';
import { getApportionedAmount } from './apportionedCharges';
import type { GstAmounts } from './gst';
import type { TaxableLine } from './hsnAnalysis';
import { isCashOrBankRole, isPartyRole, type LedgerRole } from './ledgerRoles';
import { negateAmount, PAISE_PER_RUPEE, sumBy } from './money';

export interface LedgerClassification {
  role: LedgerRole;
  taxType?: TaxType | null;
}

export type LedgerLookup = (ledgerId: string) => LedgerClassification;

type ItemRateLookup = (itemId: string) => number | null;

/** Amounts are positive for an ordinary voucher of any type. Only invoice types have GST amounts. */
export interface VoucherTotals extends GstAmounts {
  /** The ledger that names the voucher in lists: its party, if it has one. */
  mainLedgerId: string | null;
  totalAmount: Paise;
}

/**
 * What an entry of an invoice stands for. `settlement` is an amount owed or paid by the party,
 * `trade` is on a sales or purchase ledger, and `adjustment` is round-off, TDS, TCS or an amount
 * paid on the party's behalf.
 */
export type InvoiceEntryKind =
  | 'settlement'
  | 'trade'
  | 'taxedCharge'
  | 'untaxedCharge'
  | 'adjustment'
  | TaxType;

/** The sign of the main ledger's entries in an ordinary voucher of each type. */
export const MAIN_LEDGER_SIGNS: Record<VoucherType, 1 | -1> = {
  sales: 1,
  debitNote: 1,
  payment: 1,
  journal: 1,
  contra: 1,
  stock: 1,
  purchase: -1,
  creditNote: -1,
  receipt: -1,
};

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

/** `partyLedgerId` is only a hint, because on a receipt it is often the bank. */
function getMainLedgerRank(
  role: LedgerRole,
  isOnMainSide: boolean,
  isNamedParty: boolean,
): number {
  if (!isOnMainSide) {
    return isPartyRole(role) ? 2 : 0;
  }
  if (isPartyRole(role)) {
    return isNamedParty ? 6 : 5;
  }
  if (isNamedParty) {
    return 4;
  }
  return isCashOrBankRole(role) ? 3 : 1;
}

/** Returns the first of the ledgers with the highest rank. */
function findMainLedgerId(
  voucher: Voucher,
  getLedger: LedgerLookup,
): string | null {
  const sign = MAIN_LEDGER_SIGNS[voucher.type];
  let mainLedgerId = voucher.partyLedgerId ?? null;
  let highestRank = -1;
  for (const { ledgerId, amount } of voucher.entries) {
    const rank = getMainLedgerRank(
      getLedger(ledgerId).role,
      amount * sign >= 0,
      ledgerId === voucher.partyLedgerId,
    );
    if (rank > highestRank) {
      mainLedgerId = ledgerId;
      highestRank = rank;
    }
  }
  return mainLedgerId;
}

export function getInvoiceEntryKind(
  entry: TaxableLine & { ledgerId: string },
  { role, taxType }: LedgerClassification,
  voucherType: VoucherType,
  mainLedgerId: string | null,
): InvoiceEntryKind {
  if (entry.ledgerId === mainLedgerId) {
    return 'settlement';
  }
  if (taxType) {
    return taxType;
  }
  if (role === 'sales' || role === 'purchase') {
    return 'trade';
  }
  if (isPartyRole(role) || isCashOrBankRole(role)) {
    const isOnMainSide = entry.amount * MAIN_LEDGER_SIGNS[voucherType] > 0;
    return isOnMainSide ? 'settlement' : 'adjustment';
  }
  if (entry.hsn || entry.gstRate) {
    return 'taxedCharge';
  }
  return role === 'tax' || Math.abs(entry.amount) < PAISE_PER_RUPEE
    ? 'adjustment'
    : 'untaxedCharge';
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
