import { formatAmountInWords } from '../../accounting/amountInWords';
import { type GstAmounts, sumTaxes } from '../../accounting/gst';
import { analyzeByHsn } from '../../accounting/hsnAnalysis';
import { formatLineAmount, formatPercent } from '../printFormats';
import { getTaxableLines, type InvoiceData } from './invoiceData';

/** `rateFraction` is the tax's share of the GST rate. The books hold no rate for cess. */
const TAXES = [
  { heading: 'CGST', key: 'cgstAmount', rateFraction: 0.5 },
  { heading: 'SGST/UTGST', key: 'sgstAmount', rateFraction: 0.5 },
  { heading: 'IGST', key: 'igstAmount', rateFraction: 1 },
  { heading: 'Cess', key: 'cessAmount', rateFraction: null },
] as const;

type Tax = (typeof TAXES)[number];

interface HsnTableView {
  taxes: Tax[];
  rows: { hsn: string; figures: string[] }[];
  totalFigures: string[];
  taxInWords: string;
}

export function getChargedTaxes(totals: GstAmounts): Tax[] {
  return TAXES.filter(({ key }) => totals[key] !== 0);
}

function formatFigures(
  taxes: Tax[],
  amounts: GstAmounts,
  gstRate: number | null,
): string[] {
  const taxFigures = taxes.flatMap(({ key, rateFraction }) => {
    const amount = formatLineAmount(amounts[key]);
    if (rateFraction === null) {
      return [amount];
    }
    return [
      gstRate === null ? '' : formatPercent(gstRate * rateFraction),
      amount,
    ];
  });
  return [
    formatLineAmount(amounts.taxableAmount),
    ...taxFigures,
    formatLineAmount(sumTaxes(amounts)),
  ];
}

/** Returns null for an invoice with neither tax nor an HSN. */
export function buildHsnTableView(invoice: InvoiceData): HsnTableView | null {
  const { totals } = invoice;
  const taxes = getChargedTaxes(totals);
  const rows = analyzeByHsn(getTaxableLines(invoice), totals);
  if (taxes.length === 0 && !rows.some(row => row.hsn)) {
    return null;
  }
  return {
    taxes,
    rows: rows.map(row => ({
      hsn: row.hsn,
      figures: formatFigures(taxes, row, row.gstRate),
    })),
    totalFigures: formatFigures(taxes, totals, null),
    taxInWords:
      taxes.length > 0 ? formatAmountInWords(sumTaxes(totals)) : 'NIL',
  };
}
