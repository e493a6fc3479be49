import { formatDate } from '../../accounting/dates';
import { sumTaxes } from '../../accounting/gst';
import { formatQuantity } from '../../accounting/quantities';
import { buildAddressView, type PrintAddress } from '../addressView';
import { buildFields, type FieldView } from '../fieldView';
import { renderSheet, type Sheet, type SheetTemplate } from '../page';
import type { PrintContext } from '../printContext';
import { formatLineAmount, formatPercent } from '../printFormats';
import { createNumberCell, type TableView } from '../tableView';
import { formatDateText } from './dateText';
import { getChargedTaxes } from './hsnTableView';
import type { InvoiceData } from './invoiceData';
import { getInvoiceParties } from './invoiceParties';

const EWAY_BILL_TEMPLATE: SheetTemplate = {
  markup: `<h1>e-Way Bill</h1>
{{#invoice}}<div class="spaced values-bold">{{>fields}}</div>{{/invoice}}
<h2>1. e-Way Bill Details</h2>
{{#details}}<div class="eway-fields values-bold">{{>fields}}</div>{{/details}}
<h2>2. Address Details</h2>
<div class="eway-addresses">
  {{#addresses}}<div>{{>address}}</div>{{/addresses}}
  <div><p class="small">Dispatch From</p><p class="multiline">{{dispatchFrom}}</p></div>
  <div><p class="small">Ship To</p><p class="multiline">{{shipTo}}</p></div>
</div>
<h2>3. Goods Details</h2>
{{#goods}}<table class="ruled">{{>table}}</table>{{/goods}}
{{#totals}}<div class="eway-fields values-bold spaced unbroken">{{>fields}}</div>{{/totals}}
{{#transportSections}}<div class="unbroken"><h2>{{heading}}</h2><div class="eway-fields values-bold">{{>fields}}{{^fields}}Not stated{{/fields}}</div></div>{{/transportSections}}`,
  styles: `
h2 { margin: 4mm 0 2mm; padding-top: 2mm; border-top: 1px solid #000; font-size: 10pt; break-after: avoid; }
.eway-fields, .eway-addresses { display: grid; grid-template-columns: 49% 49%; gap: 1mm 2%; }
.eway-fields { --label-width: 32mm; }
.eway-addresses { row-gap: 3mm; }`,
};

function formatLocation({ address, state }: PrintAddress): string {
  return [address, state].filter(Boolean).join('\n');
}

function buildGoodsTable({ items, ledgerLines }: InvoiceData): TableView {
  const charges = ledgerLines
    .filter(line => line.isTaxable)
    .map(line => ({ ...line, quantity: 0, unit: null }));
  return {
    headings: [
      { text: 'HSN Code', cellClass: 'code' },
      { text: 'Product Name' },
      ...['Quantity', 'Taxable Amount', 'Tax Rate'].map(createNumberCell),
    ],
    rows: [...items, ...charges].map(line => ({
      cells: [
        { text: line.hsn ?? '' },
        { text: line.name, cellClass: 'text' },
        createNumberCell(
          line.quantity ? formatQuantity(line.quantity, line.unit) : '',
        ),
        createNumberCell(formatLineAmount(line.amount)),
        createNumberCell(formatPercent(line.gstRate)),
      ],
    })),
  };
}

function buildTotalFields({ totals }: InvoiceData): FieldView[] {
  const otherAmount =
    totals.totalAmount - totals.taxableAmount - sumTaxes(totals);
  return [
    { label: 'Taxable Amount', amount: totals.taxableAmount },
    ...getChargedTaxes(totals).map(({ heading, key }) => ({
      label: heading,
      amount: totals[key],
    })),
    { label: 'Other Amount', amount: otherAmount },
    { label: 'Total Invoice Amount', amount: totals.totalAmount },
  ].map(({ label, amount }) => ({ label, value: formatLineAmount(amount) }));
}

function buildTransportSections({
  printDetails,
}: InvoiceData): { heading: string; fields: FieldView[] }[] {
  const { eway, dispatch } = printDetails;
  return [
    {
      heading: '4. Transportation Details',
      fields: buildFields({
        'Transporter ID': eway?.transporterId,
        Name: eway?.transporterName ?? dispatch?.carrier,
        'Doc No.': dispatch?.billOfLading ?? dispatch?.documentNumber,
      }),
    },
    {
      heading: '5. Vehicle Details',
      fields: buildFields({
        'Vehicle No.': eway?.vehicleNumber ?? dispatch?.vehicleNumber,
      }),
    },
  ];
}

export function renderEwayBillSheet(
  context: PrintContext,
  invoice: InvoiceData,
  title: string,
): Sheet {
  const { eway = {}, ewayNo, irn } = invoice.printDetails;
  const { seller, buyer, consignee } = getInvoiceParties(
    context.company,
    invoice,
  );
  return renderSheet(context, EWAY_BILL_TEMPLATE, {
    invoice: {
      fields: buildFields({
        'Doc No.': `${title} - ${invoice.number}`,
        Date: formatDate(invoice.date),
        IRN: context.config.blocks.qr ? irn : null,
      }),
    },
    details: {
      fields: buildFields({
        'e-Way Bill No.': ewayNo,
        Mode: eway.mode,
        'Generated Date': formatDateText(eway.date),
        'Valid Upto': formatDateText(eway.validUntil),
        'Supply Type': eway.supplyType,
        'Approx Distance': eway.distanceKm && `${eway.distanceKm} KM`,
      }),
    },
    addresses: [
      buildAddressView('From', seller),
      buildAddressView('To', buyer),
    ],
    dispatchFrom: eway.dispatchFrom ?? formatLocation(seller),
    shipTo: eway.shipTo ?? formatLocation(consignee),
    goods: buildGoodsTable(invoice),
    totals: { fields: buildTotalFields(invoice) },
    transportSections: buildTransportSections(invoice),
  });
}
