import Mustache from 'mustache';
import { ADDRESS_PARTIAL } from './addressView';
import { FIELDS_PARTIAL } from './fieldView';
import { PAGE_STYLES } from './pageStyles';
import type { PrintContext } from './printContext';
import { QR_PARTIAL, UPI_PARTIAL } from './qrCode';
import { TABLE_PARTIAL } from './tableView';

/** A part of a document that starts on a new page. */
export interface Sheet {
  html: string;
  styles: string;
}

export interface SheetTemplate {
  markup: string;
  styles: string;
}

const LETTERHEAD_PARTIAL = `{{#company}}<header class="center">
  <p class="name">{{name}}</p><p class="multiline">{{address}}</p>
  {{#gstin}}<p>GSTIN/UIN: {{.}}</p>{{/gstin}}
  <p>{{#phone}}Contact: {{.}}{{/phone}} {{#email}}&ensp;E-Mail: {{.}}{{/email}}</p>
</header>{{/company}}`;

const PARTIALS = {
  address: ADDRESS_PARTIAL,
  fields: FIELDS_PARTIAL,
  letterhead: LETTERHEAD_PARTIAL,
  qr: QR_PARTIAL,
  table: TABLE_PARTIAL,
  upi: UPI_PARTIAL,
};

/** The viewport is an A4 sheet of 794 pixels with a margin, so a phone shows its whole width. */
const HEAD_TEMPLATE = `<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<meta name="viewport" content="width=820, minimum-scale=0.1">
<title>{{title}}</title>`;

/** Escapes every value of `view`. The template can also use `company` and `blocks`. */
export function renderSheet(
  { company, config }: PrintContext,
  { markup, styles }: SheetTemplate,
  view: object,
): Sheet {
  const values = { ...view, company, blocks: config.blocks };
  return { html: Mustache.render(markup, values, PARTIALS), styles };
}

/** Returns the HTML for preview, print and PDF. It loads nothing and runs no script. */
export function renderPage(
  context: PrintContext,
  title: string,
  sheets: Sheet[],
): string {
  const styles = [PAGE_STYLES, ...new Set(sheets.map(sheet => sheet.styles))];
  return [
    '<!DOCTYPE html><html><head>',
    Mustache.render(HEAD_TEMPLATE, { title }),
    `<style>${styles.join('')}</style></head><body>`,
    context.isSample ? '<div class="watermark"><p>SAMPLE</p></div>' : '',
    sheets.map(({ html }) => `<div class="sheet">${html}</div>`).join('\n'),
    '</body></html>',
  ].join('\n');
}
