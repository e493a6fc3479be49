import type { VoucherDetail } from '../../accounting/voucherDetail';
import { isInvoiceType } from '../../accounting/voucherTotals';
import { buildInvoiceData, type InvoiceData } from '../invoice/invoiceData';
import { renderInvoiceSheets } from '../invoice/invoiceSheets';
import type { Sheet } from '../page';
import type { PrintContext } from '../printContext';
import { renderVoucherSheet } from './voucherSheet';

export type PrintableVoucher = InvoiceData | VoucherDetail;

export function isInvoiceData(
  voucher: PrintableVoucher,
): voucher is InvoiceData {
  return 'ledgerLines' in voucher;
}

export function convertToPrintable(voucher: VoucherDetail): PrintableVoucher {
  return isInvoiceType(voucher.type) && !voucher.isExtract
    ? buildInvoiceData(voucher, voucher.type)
    : voucher;
}

export function getPartyName(voucher: PrintableVoucher): string {
  return isInvoiceData(voucher)
    ? voucher.party.name
    : (voucher.mainLedger?.name ?? '');
}

export function countPrintedRows(
  voucher: PrintableVoucher,
  copyCount: number,
): number {
  return isInvoiceData(voucher)
    ? (voucher.items.length + voucher.ledgerLines.length) * copyCount
    : voucher.items.length + voucher.entries.length;
}

/** Only an invoice has copies. */
export async function renderVoucherSheets(
  context: PrintContext,
  voucher: PrintableVoucher,
  copyCount: number,
): Promise<Sheet[]> {
  return isInvoiceData(voucher)
    ? renderInvoiceSheets(context, voucher, copyCount)
    : [renderVoucherSheet(context, voucher)];
}
