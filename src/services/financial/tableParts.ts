import type { Paise } from '@lekhapal/workbook';
import type { i18n as I18n } from 'i18next';
import { formatPeriod } from '../../accounting/periods';
import type { VoucherRow } from '../../database/books/voucherRowQueries';
import type { ReportCell, ReportTable } from '../../documents/reportTable';
import type { ReportRequest } from './reportContext';

/** Leaves the cell empty for zero, as Tally does. */
export function createAmountCell(value: Paise): ReportCell {
  return value === 0 ? null : { kind: 'amount', value };
}

export function createBalanceCell(value: Paise): ReportCell {
  return { kind: 'balance', value };
}

export function createColumns(
  textHeadings: string[],
  numericHeadings: string[],
): ReportTable['columns'] {
  return [
    ...textHeadings.map(heading => ({ heading, isNumeric: false })),
    ...numericHeadings.map(heading => ({ heading, isNumeric: true })),
  ];
}

/** `subjectName` is the name of the ledger, group or item that the report is about. */
export function createSubtitles(
  i18n: I18n,
  { period, searchText }: ReportRequest,
  subjectName?: string,
): string[] {
  return [
    ...(subjectName ? [subjectName] : []),
    formatPeriod(period),
    ...(searchText ? [i18n.t('financial:searchNote', { searchText })] : []),
  ];
}

/** Prefers the company's own name for the voucher type. */
export function formatVoucherType(
  i18n: I18n,
  { typeName, voucherType }: Pick<VoucherRow, 'typeName' | 'voucherType'>,
): string {
  return typeName ?? i18n.t(`voucherTypes.${voucherType}`);
}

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
