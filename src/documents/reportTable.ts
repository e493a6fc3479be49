import type { EpochDay, Paise, Quantity } from '@lekhapal/workbook';

/** A typed value, which the PDF and the CSV each format in their own way. Null is an empty cell. */
export type ReportCell =
  | string
  | null
  | { kind: 'amount'; value: Paise }
  | { kind: 'balance'; value: Paise }
  | { kind: 'quantity'; value: Quantity; unit: string | null }
  | { kind: 'date'; value: EpochDay };

export interface ReportTableRow {
  cells: ReportCell[];
  /** The indentation level of the first cell. */
  depth?: number;
  /** True for a heading or a subtotal. */
  isEmphasized?: boolean;
}

/** The view model from which any report is shared as PDF or CSV. */
export interface ReportTable {
  title: string;
  /** The period and the filters, one line each. */
  subtitles: string[];
  columns: { heading: string; isNumeric: boolean }[];
  rows: ReportTableRow[];
  totalRows: ReportTableRow[];
}
