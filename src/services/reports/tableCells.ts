import type { Paise } from '@lekhapal/workbook';
import type { ReportCell, ReportTable } from '../../documents/reportTable';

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
