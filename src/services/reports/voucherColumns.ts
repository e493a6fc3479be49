import type { i18n as I18n } from 'i18next';
import type { VoucherRow } from '../../database/books/voucherRowQueries';
import type { ReportCell } from '../../documents/reportTable';
import { formatVoucherType } from './voucherText';

export function getVoucherHeadings(i18n: I18n): string[] {
  return [
    i18n.t('columns.date'),
    i18n.t('columns.particulars'),
    i18n.t('columns.voucherType'),
    i18n.t('columns.voucherNumber'),
  ];
}

/** Returns the cells under `getVoucherHeadings`. */
export function createVoucherCells(i18n: I18n, row: VoucherRow): ReportCell[] {
  return [
    { kind: 'date', value: row.date },
    row.particulars ?? formatVoucherType(i18n, row),
    formatVoucherType(i18n, row),
    row.voucherNumber,
  ];
}

/** Returns the cells under `getVoucherHeadings` for a row of totals. */
export function createLabelCells(label: string): ReportCell[] {
  return [null, label, null, null];
}
