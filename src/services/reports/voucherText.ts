import type { i18n as I18n } from 'i18next';
import { formatDate } from '../../accounting/dates';
import type { VoucherRow } from '../../database/books/voucherRowQueries';

/** Prefers the company's own name for the voucher type. */
export function formatVoucherType(
  i18n: I18n,
  { typeName, voucherType }: Pick<VoucherRow, 'typeName' | 'voucherType'>,
): string {
  return typeName ?? i18n.t(`voucherTypes.${voucherType}`);
}

/** Returns the left side of a voucher's row in a list. */
export function describeVoucherRow(
  i18n: I18n,
  row: VoucherRow,
): { title: string; subtitle: string } {
  const voucherType = formatVoucherType(i18n, row);
  return {
    title: row.particulars ?? voucherType,
    subtitle:
      `${formatDate(row.date)} · ${voucherType} ${row.voucherNumber}`.trim(),
  };
}
