import Mustache from 'mustache';
import { formatDate } from '../accounting/dates';
import { formatAmount, formatBalance } from '../accounting/money';
import { formatQuantity } from '../accounting/quantities';
import { renderSheet, type Sheet, type SheetTemplate } from './page';
import type { PrintContext } from './printContext';
import type { UpiView } from './qrCode';
import type { ReportCell, ReportTable, ReportTableRow } from './reportTable';

/** Deeper rows are not indented further, so that their names keep enough width. */
const MAX_INDENT_DEPTH = 4;
const MAX_REGULAR_FONT_COLUMN_COUNT = 7;

/** Text up to this length, such as a voucher number, stays on one line. */
const MAX_UNWRAPPED_LENGTH = 16;

/** `renderRow` writes and escapes `rowsHtml`, because a Mustache section is too slow for thousands of rows. */
const REPORT_TEMPLATE: SheetTemplate = {
  markup: `{{>letterhead}}
<h1 class="spaced">{{title}}</h1>
{{#subtitles}}<p class="center subtitle">{{.}}</p>{{/subtitles}}
<table class="ruled spaced report{{#isDense}} dense{{/isDense}}">
<thead><tr>{{#columns}}<th{{#isNumeric}} class="number"{{/isNumeric}}>{{heading}}</th>{{/columns}}</tr></thead>
<tbody>{{{rowsHtml}}}</tbody></table>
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

function formatCell(cell: NonNullable<ReportCell>): string {
  if (typeof cell === 'string') {
    return cell;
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

function renderCell(cell: ReportCell, isNumeric: boolean): string {
  if (cell === null) {
    return '<td></td>';
  }
  const text = formatCell(cell);
  const textClass = text.length > MAX_UNWRAPPED_LENGTH ? 'text' : 'code';
  return `<td class="${isNumeric ? 'number' : textClass}">${Mustache.escape(text)}</td>`;
}

function renderRow(
  { columns }: ReportTable,
  { cells, depth = 0 }: ReportTableRow,
  rowClass: '' | 'bold' | 'total',
): string {
  let html = `<tr class="${rowClass} depth-${Math.min(depth, MAX_INDENT_DEPTH)}">`;
  for (let index = 0; index < columns.length; index++) {
    html += renderCell(cells[index] ?? null, columns[index].isNumeric);
  }
  return `${html}</tr>`;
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
    columns: table.columns,
    rowsHtml: table.rows
      .map(row => renderRow(table, row, row.isEmphasized ? 'bold' : ''))
      .concat(table.totalRows.map(row => renderRow(table, row, 'total')))
      .join('\n'),
    upi,
  });
}
