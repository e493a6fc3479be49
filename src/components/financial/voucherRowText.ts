import type { i18n as I18n } from 'i18next';
import { formatDate } from '../../accounting/dates';
import type { VoucherRow } from '../../database/books/voucherRowQueries';
import { formatVoucherType } from '../../services/financial/tableParts';

/** Returns the left side of a voucher's row in a statement or an item's movement. */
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
