import type { SheetTemplate } from '../page';

const TITLE = `<div class="columns title">
  <p class="flexible small">{{#number}}No. {{.}}{{/number}}</p>
  <div><h1>{{title}}</h1>{{#isCancelled}}<p class="cancelled">CANCELLED</p>{{/isCancelled}}</div>
  <p class="flexible right"><i>({{copyLabel}})</i></p>
</div>`;

const E_INVOICE = `{{#eInvoice}}<div class="columns e-invoice">
  <div class="flexible padded values-bold"><p class="name">e-Invoice</p>{{>fields}}</div>
  {{#qr}}<div class="signed-qr">{{>qr}}</div>{{/qr}}
</div>{{/eInvoice}}`;

const HEADER = `<div class="columns box unbroken">
  <div class="half addresses">{{#addresses}}<div class="padded">{{>address}}</div>{{/addresses}}</div>
  <div class="half details">
    <div class="detail-boxes">
      <div class="columns">
        <div><p class="small">{{numberLabel}}</p><p class="bold text">{{number}}</p></div>
        {{#ewayNumber}}<div class="code"><p class="small">e-Way Bill No.</p><p class="bold">{{.}}</p></div>{{/ewayNumber}}
      </div>
      <div><p class="small">Dated</p><p class="bold">{{date}}</p></div>
      {{#detailBoxes}}<div><p class="small">{{label}}</p><p class="bold">{{value}}</p></div>{{/detailBoxes}}
    </div>
    {{#blocks.dispatch}}<div class="padded"><p class="small">Terms of Delivery</p><p class="bold multiline">{{deliveryTerms}}</p></div>{{/blocks.dispatch}}
  </div>
</div>`;

const AMOUNT_IN_WORDS = `{{#blocks.amountInWords}}<div class="box padded unbroken">
  <p class="columns small"><span>Amount Chargeable (in words)</span><i>E. &amp; O.E</i></p>
  <p class="name">{{amountInWords}}</p>
</div>{{/blocks.amountInWords}}`;

const HSN_ANALYSIS = `{{#hsnTable}}<table class="boxed analysis">
  <thead>
    <tr>
      <th rowspan="2">HSN/SAC</th><th rowspan="2">Taxable Value</th>
      {{#taxes}}<th {{#rateFraction}}colspan="2"{{/rateFraction}}{{^rateFraction}}rowspan="2"{{/rateFraction}}>{{heading}}</th>{{/taxes}}
      <th rowspan="2">Total Tax&nbsp;Amount</th>
    </tr>
    <tr>{{#taxes}}{{#rateFraction}}<th>Rate</th><th>Amount</th>{{/rateFraction}}{{/taxes}}</tr>
  </thead>
  <tbody>
    {{#rows}}<tr><td class="description">{{hsn}}</td>{{#figures}}<td class="number">{{.}}</td>{{/figures}}</tr>{{/rows}}
    <tr class="total bold"><td class="description">Total</td>{{#totalFigures}}<td class="number">{{.}}</td>{{/totalFigures}}</tr>
  </tbody>
  <tfoot><tr><td></td>{{#totalFigures}}<td></td>{{/totalFigures}}</tr></tfoot>
</table>{{/hsnTable}}`;

const FOOTER = `<div class="unbroken"><div class="box">
  {{#hsnTable}}<p class="padded"><span class="small">Tax Amount (in words) :</span> <b>{{taxInWords}}</b></p>{{/hsnTable}}
  <div class="columns terms">
    <div class="half columns terms">
      <div class="flexible">
        {{#narration}}<div class="padded"><p class="small"><i>Remarks:</i></p><p class="multiline">{{.}}</p></div>{{/narration}}
        {{#blocks.pan}}{{#company.pan}}<p class="padded">Company's PAN : <b>{{.}}</b></p>{{/company.pan}}{{/blocks.pan}}
        {{#hasDeclaration}}<div class="padded small"><u>Declaration</u><p>We declare that this invoice shows the actual price of the {{supplyKind}} described and that all particulars are true and correct.</p></div>{{/hasDeclaration}}
      </div>
      {{#upi}}{{>upi}}{{/upi}}
    </div>
    <div class="half">
      {{#bank}}<div class="padded values-bold bank"><p>Company's Bank Details</p>{{>fields}}</div>{{/bank}}
      {{#blocks.signature}}<div class="padded right small signature"><p class="bold">for {{sellerName}}</p><div class="signature-space"></div><p>Authorised Signatory</p></div>{{/blocks.signature}}
    </div>
  </div>
</div>
<p class="padded small center">This is a Computer Generated {{#isSales}}Invoice{{/isSales}}{{^isSales}}Document{{/isSales}}</p></div>`;

/**
 * The outer table repeats the title on every page, and each empty `<tfoot>` closes its table's box
 * at a page break. The item table grows to a height that also fits US Letter, which the print
 * dialog can select.
 */
export const INVOICE_TEMPLATE: SheetTemplate = {
  markup: `<table class="frame"><thead><tr><td>${TITLE}</td></tr></thead><tbody><tr><td><div class="invoice">
${E_INVOICE}${HEADER}
{{#itemTable}}<table class="boxed items">{{>table}}<tfoot><tr>{{#headings}}<td></td>{{/headings}}</tr></tfoot></table>{{/itemTable}}
${AMOUNT_IN_WORDS}${HSN_ANALYSIS}${FOOTER}
</div></td></tr></tbody></table>`,
  styles: `
.frame { padding: 0 1px; table-layout: fixed; font-size: 8.5pt; line-height: 1.2; }
.frame > * > tr > td { padding: 0; }
.frame > tbody > tr { break-inside: auto; }
.title { align-items: baseline; padding-bottom: 1.5mm; }
.invoice { display: flex; flex-direction: column; min-height: 246mm; }
.e-invoice { --label-width: 15mm; align-items: flex-end; }
.signed-qr { flex: none; width: 45mm; }
.box { border: 1px solid #000; }
.box, .boxed { margin-bottom: -1px; }
.addresses > * + *, .signature { border-top: 1px solid #000; }
.details, .signature, .detail-boxes > :nth-child(even) { border-left: 1px solid #000; }
.detail-boxes { display: grid; grid-template-columns: 56% 44%; }
.detail-boxes > * { min-height: 8mm; padding: 0.4mm 1mm; border-bottom: 1px solid #000; }
.boxed th, .boxed td { padding: 0.3mm 1mm; border-right: 1px solid #000; }
.boxed tr:first-child > th:first-child, .boxed td:first-child { border-left: 1px solid #000; }
.boxed th { border-bottom: 1px solid #000; font-size: 8pt; text-align: center; }
.boxed tr:first-child > th { border-top: 1px solid #000; }
.boxed .description { width: 100%; }
.boxed .total td { border-top: 1px solid #000; text-align: right; vertical-align: middle; }
.boxed tfoot td { padding: 0; border-top: 1px solid #000; }
.items { flex: 1 0 auto; }
.items .description { font-weight: bold; }
.items .amount { min-width: 25mm; }
.items .subtotal .amount { border-top: 1px solid #000; font-weight: normal; }
.items .charge .description { font-style: italic; text-align: right; }
.items .filler { height: 100%; }
.items .total .description { font-weight: normal; }
.items .total .amount { font-size: 10.5pt; }
.analysis .number { padding-left: 4mm; }
.terms { align-items: flex-end; }
.bank { --label-width: 29mm; }
.signature .signature-space { height: 8mm; }`,
};
