import { formatDate } from '../accounting/dates';
import { formatAmount, formatBalance } from '../accounting/money';
import { formatQuantity } from '../accounting/quantities';
import { renderSheet, type Sheet, type SheetTemplate } from './page';
import type { PrintContext } from './printContext';
import type { UpiView } from './qrCode';
import type { ReportCell, ReportTable, ReportTableRow } from './reportTable';
import type { CellView, RowView } from './tableView';

/** Deeper rows are not indented further, so that their names keep enough width. */
const MAX_INDENT_DEPTH = 4;
const MAX_REGULAR_FONT_COLUMN_COUNT = 7;

/** Text up to this length, such as a voucher number, stays on one line. */
const MAX_UNWRAPPED_LENGTH = 16;

const REPORT_TEMPLATE: SheetTemplate = {
  markup: `{{>letterhead}}
<h1 class="spaced">{{title}}</h1>
{{#subtitles}}<p class="center subtitle">{{.}}</p>{{/subtitles}}
<table class="ruled spaced report{{#isDense}} dense{{/isDense}}">{{>table}}</table>
{{#upi}}<div class="spaced unbroken">{{>upi}}</div>{{/upi}}`,
  styles: `
@page { @bottom-right { content: 'Page ' counter(page); font: 7pt sans-serif; } }
h1 + .subtitle { font-size: 10pt; font-weight: bold; }
.report { font-size: 8.5pt; }
.dense { font-size: 7pt; }
.dense th, .dense td { padding: 0.7mm 1.2mm; }
.report th { white-space: normal; }
.report .text { min-width: 24mm; }
.report .depth-1 > :first-child { padding-left: 5mm; }
.report .depth-2 > :first-child { padding-left: 9mm; }
.report .depth-3 > :first-child { padding-left: 13mm; }
.report .depth-4 > :first-child { padding-left: 17mm; }`,
};

function formatCell(cell: ReportCell): string {
  if (cell === null || typeof cell === 'string') {
    return cell ?? '';
  }
  switch (cell.kind) {
    case 'amount':
      return formatAmount(cell.value);
    case 'balance':
      return formatBalance(cell.value);
    case 'quantity':
      return formatQuantity(cell.value, cell.unit);
    case 'date':
      return formatDate(cell.value);
  }
}

function buildCellView(text: string, isNumeric: boolean): CellView {
  const textClass = text.length > MAX_UNWRAPPED_LENGTH ? 'text' : 'code';
  return { text, cellClass: isNumeric ? 'number' : textClass, note: null };
}

function buildRowView(
  { columns }: ReportTable,
  row: ReportTableRow,
  rowClass: string,
): RowView {
  const depth = Math.min(row.depth ?? 0, MAX_INDENT_DEPTH);
  return {
    rowClass: depth > 0 ? `${rowClass} depth-${depth}` : rowClass,
    cells: columns.map(({ isNumeric }, index) =>
      buildCellView(formatCell(row.cells[index] ?? null), isNumeric),
    ),
  };
}

export function renderReportSheet(
  context: PrintContext,
  table: ReportTable,
  upi: UpiView | null,
): Sheet {
  return renderSheet(context, REPORT_TEMPLATE, {
    title: table.title,
    subtitles: table.subtitles,
    isDense: table.columns.length > MAX_REGULAR_FONT_COLUMN_COUNT,
    headings: table.columns.map(({ heading, isNumeric }) =>
      buildCellView(heading, isNumeric),
    ),
    rows: table.rows
      .map(row => buildRowView(table, row, row.isEmphasized ? 'bold' : ''))
      .concat(table.totalRows.map(row => buildRowView(table, row, 'total'))),
    upi,
  });
}
