import type { VoucherType } from '@lekhapal/workbook';
import type { i18n as I18n } from 'i18next';
import type { VoucherRow } from '../../database/books/voucherRowQueries';
import type { ReportCell } from '../../documents/reportTable';

export type VoucherTypeNames = Record<VoucherType, string>;

export function getVoucherHeadings(i18n: I18n): string[] {
  return [
    i18n.t('columns.date'),
    i18n.t('columns.particulars'),
    i18n.t('columns.voucherType'),
    i18n.t('columns.voucherNumber'),
  ];
}

/** Call it once for each table: a translation takes longer than the rest of a row. */
export function getVoucherTypeNames(i18n: I18n): VoucherTypeNames {
  return i18n.t('voucherTypes', { returnObjects: true });
}

/** Returns the cells under `getVoucherHeadings`. */
export function createVoucherCells(
  typeNames: VoucherTypeNames,
  row: VoucherRow,
): ReportCell[] {
  const typeName = row.typeName ?? typeNames[row.voucherType];
  return [
    { kind: 'date', value: row.date },
    row.particulars ?? typeName,
    typeName,
    row.voucherNumber,
  ];
}

/** Returns the cells under `getVoucherHeadings` for a row of totals. */
export function createLabelCells(label: string): ReportCell[] {
  return [null, label, null, null];
}
