import type { EpochDay, Paise, VoucherPrintDetails } from '@lekhapal/workbook';
import type { GstAmounts } from '../../accounting/gst';
import type { TaxableLine } from '../../accounting/hsnAnalysis';
import {
  getInvoiceLedgerLines,
  type InvoiceLedgerLine,
} from '../../accounting/invoiceLedgerLines';
import { isCashOrBankRole } from '../../accounting/ledgerRoles';
import { sumBy } from '../../accounting/money';
import type {
  VoucherDetail,
  VoucherItem,
} from '../../accounting/voucherDetail';
import type { InvoiceType } from '../../accounting/voucherTotals';
import type { PrintAddress } from '../addressView';

export type BilledItem = Omit<
  VoucherItem,
  'itemId' | 'direction' | 'stockQuantity'
>;

/** Everything that an invoice prints. It is plain data, so it need not come from a stored voucher. */
export interface InvoiceData {
  type: InvoiceType;
  number: string;
  date: EpochDay;
  isCancelled: boolean;
  /** The buyer, or the supplier of a purchase. */
  party: PrintAddress;
  reference: string | null;
  narration: string | null;
  printDetails: VoucherPrintDetails;
  items: BilledItem[];
  ledgerLines: InvoiceLedgerLine[];
  totals: GstAmounts & { totalAmount: Paise };
  /** What the party still has to pay on issue. The UPI QR asks for it, and 0 prints none. */
  payableAmount: Paise;
}

export function getTaxableLines(invoice: InvoiceData): TaxableLine[] {
  return [
    ...invoice.items,
    ...invoice.ledgerLines.filter(line => line.isTaxable),
  ];
}

/** The address recorded on the voucher wins over the ledger's, which can have changed since. */
function getPartyAddress({
  mainLedger,
  printDetails,
}: VoucherDetail): PrintAddress {
  const { buyer } = printDetails;
  return {
    name: buyer?.name ?? mainLedger?.name ?? '',
    address: buyer?.address ?? mainLedger?.address,
    gstin: buyer?.gstin ?? mainLedger?.gstin,
    state: buyer?.state ?? mainLedger?.state,
  };
}

function getPayableAmount({ entries, totals }: VoucherDetail): Paise {
  const partyEntries = entries.filter(
    entry =>
      entry.ledgerId === totals.mainLedgerId && !isCashOrBankRole(entry.role),
  );
  return Math.max(
    sumBy(partyEntries, entry => entry.amount),
    0,
  );
}

export function buildInvoiceData(
  voucher: VoucherDetail,
  type: InvoiceType,
): InvoiceData {
  return {
    type,
    number: voucher.number,
    date: voucher.date,
    isCancelled: voucher.isCancelled,
    party: getPartyAddress(voucher),
    reference: voucher.reference,
    narration: voucher.narration,
    printDetails: voucher.printDetails,
    items: voucher.items,
    ledgerLines: getInvoiceLedgerLines(voucher),
    totals: voucher.totals,
    payableAmount: type === 'sales' ? getPayableAmount(voucher) : 0,
  };
}
