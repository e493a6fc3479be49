import type { Quantity } from '@lekhapal/workbook';
import { getInclusiveRate, sumTaxes } from '../../accounting/gst';
import type { TaxableLine } from '../../accounting/hsnAnalysis';
import type { InvoiceLedgerLine } from '../../accounting/invoiceLedgerLines';
import { formatAmount, formatRupees, sumBy } from '../../accounting/money';
import { formatQuantity } from '../../accounting/quantities';
import { formatLineAmount, formatPercent, formatRate } from '../printFormats';
import type { PrintConfig } from '../printConfig';
import type { CellView, RowView, TableView } from '../tableView';
import type { BilledItem, InvoiceData } from './invoiceData';

const COLUMNS = [
  { key: 'serialNumber', heading: 'Sl No.', cellClass: 'code' },
  {
    key: 'description',
    heading: 'Description of Goods',
    cellClass: 'text description',
  },
  { key: 'hsn', heading: 'HSN/SAC', cellClass: 'code' },
  { key: 'gstRate', heading: 'GST Rate', cellClass: 'number' },
  { key: 'quantity', heading: 'Quantity', cellClass: 'right bold' },
  {
    key: 'inclusiveRate',
    heading: 'Rate (Incl.\u00A0of\u00A0Tax)',
    cellClass: 'number',
  },
  { key: 'rate', heading: 'Rate', cellClass: 'number' },
  { key: 'unit', heading: 'per', cellClass: '' },
  { key: 'discount', heading: 'Disc.\u00A0%', cellClass: 'number' },
  { key: 'amount', heading: 'Amount', cellClass: 'number bold amount' },
] as const;

type Column = (typeof COLUMNS)[number];

type LineValues = Partial<Record<Column['key'], string>> & {
  note?: string | null;
  rowClass?: string;
};

/** A compound unit such as `Box of 10 Nos` can wrap after its first word. */
function formatQuantityCell(quantity: Quantity, unit: string | null): string {
  return quantity ? formatQuantity(quantity, unit).replace(' ', '\u00A0') : '';
}

function getTaxValues({ hsn, gstRate, amount }: TaxableLine): LineValues {
  return {
    hsn: hsn ?? '',
    gstRate: formatPercent(gstRate),
    amount: formatLineAmount(amount),
  };
}

function getItemValues(item: BilledItem): LineValues {
  const { rate, quantity, unit, discountPercent } = item;
  return {
    ...getTaxValues(item),
    description: item.name,
    note: item.description,
    quantity: formatQuantityCell(quantity, unit),
    inclusiveRate: rate
      ? formatAmount(getInclusiveRate(rate, item.gstRate ?? 0))
      : '',
    rate: rate ? formatRate(rate) : '',
    unit: rate ? (unit ?? '') : '',
    discount: discountPercent ? formatPercent(discountPercent) : '',
  };
}

function getLedgerValues(line: InvoiceLedgerLine): LineValues {
  return { ...getTaxValues(line), description: line.name };
}

/** Quantities in different units have no total. */
function formatTotalQuantity(items: BilledItem[]): string {
  const quantity = sumBy(items, item => item.quantity);
  return items.length > 0 && items.every(item => item.unit === items[0].unit)
    ? formatQuantityCell(quantity, items[0].unit)
    : '';
}

/** An invoice without items numbers its services in their place. */
function getLines({ items, ledgerLines, totals }: InvoiceData): LineValues[] {
  const isService = (line: InvoiceLedgerLine): boolean =>
    items.length === 0 && line.isTaxable;
  const services = ledgerLines.filter(isService);
  const charges = ledgerLines.filter(line => !isService(line));
  const lines: LineValues[] = [
    ...items.map(getItemValues),
    ...services.map(getLedgerValues),
  ].map((values, index) => ({ ...values, serialNumber: String(index + 1) }));
  if (lines.length > 1 && charges.length > 0) {
    const subtotal = sumBy([...items, ...services], line => line.amount);
    lines.push({ rowClass: 'subtotal', amount: formatLineAmount(subtotal) });
  }
  return [
    ...lines,
    ...charges.map(line => ({ ...getLedgerValues(line), rowClass: 'charge' })),
    { rowClass: 'filler' },
    {
      rowClass: 'total',
      description: 'Total',
      quantity: formatTotalQuantity(items),
      amount: formatRupees(totals.totalAmount),
    },
  ];
}

function buildRowView(columns: Column[], values: LineValues): RowView {
  return {
    rowClass: values.rowClass,
    cells: columns.map(({ key, cellClass }) => ({
      text: values[key] ?? '',
      cellClass,
      note: key === 'description' ? values.note : null,
    })),
  };
}

export function buildItemTableView(
  invoice: InvoiceData,
  blocks: PrintConfig['blocks'],
): TableView {
  const lines = getLines(invoice);
  const hasItems = invoice.items.length > 0;
  const hasGstRate = lines.some(line => line.gstRate);
  const visibility: Partial<Record<Column['key'], boolean>> = {
    hsn: blocks.hsn,
    gstRate: blocks.gstRate && hasGstRate,
    quantity: hasItems,
    inclusiveRate:
      blocks.inclusiveRate &&
      hasItems &&
      hasGstRate &&
      sumTaxes(invoice.totals) !== 0,
    rate: hasItems,
    unit: hasItems,
    discount: blocks.discount && hasItems,
  };
  const columns = COLUMNS.filter(({ key }) => visibility[key] ?? true);
  const headings: CellView[] = columns.map(({ key, heading }) => ({
    text: key === 'description' && !hasItems ? 'Particulars' : heading,
  }));
  return { headings, rows: lines.map(values => buildRowView(columns, values)) };
}
