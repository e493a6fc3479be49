import type { i18n as I18n } from 'i18next';
import type { TaxedAmounts } from '../../accounting/gst';
import { getRoundOffAmount } from '../../accounting/pos/billAmounts';
import { getCustomerName } from '../../accounting/pos/billDetails';
import type {
  BillFilter,
  PosBill,
} from '../../database/account/posBillQueries';
import type { BilledItem } from '../../documents/invoice/invoiceData';
import type {
  ReportCell,
  ReportTable,
  ReportTableRow,
} from '../../documents/reportTable';
import type { CompanyContext } from '../companyContext';
import { formatMobileNumber } from '../contacts/mobileNumberFormat';
import { createSubtitles } from '../reports/subtitles';
import { createAmountCell, createColumns } from '../reports/tableCells';
import { getBilledItems } from './billInvoice';
import { getBillListTotals, getNumberedBills } from './billList';

const BILL_COLUMNS = [
  'date',
  'number',
  'customer',
  'payment',
  'status',
] as const;
const CUSTOMER_COLUMNS = ['mobile', 'gstin', 'state'] as const;
const ITEM_COLUMNS = [
  'item',
  'hsn',
  'quantity',
  'rate',
  'discount',
  'gstRate',
] as const;
const LINE_AMOUNT_NAMES = [
  'taxableAmount',
  'cgstAmount',
  'sgstAmount',
  'igstAmount',
] as const;

function createHeadings(
  i18n: I18n,
  filter: BillFilter,
): Pick<ReportTable, 'title' | 'subtitles'> {
  return {
    title: i18n.t('pos:list.title'),
    subtitles: createSubtitles(
      i18n,
      filter,
      filter.status && i18n.t(`pos:statuses.${filter.status}`),
    ),
  };
}

/** Returns the cells under `BILL_COLUMNS`. */
function createBillCells(
  i18n: I18n,
  { date, number, details, status }: PosBill,
): ReportCell[] {
  return [
    { kind: 'date', value: date },
    number,
    getCustomerName(details) || i18n.t('pos:walkIn'),
    i18n.t(`pos:paymentModes.${details.paymentMode}`),
    i18n.t(`pos:statuses.${status}`),
  ];
}

/** Returns the cells under `ITEM_COLUMNS` and `LINE_AMOUNT_NAMES`. */
function createLineCells(
  item: BilledItem,
  amounts: TaxedAmounts,
): ReportCell[] {
  return [
    item.name,
    item.hsn,
    { kind: 'quantity', value: item.quantity, unit: item.unit },
    ...[item.rate, item.discountPercent, item.gstRate].map(value =>
      String(value ?? ''),
    ),
    ...LINE_AMOUNT_NAMES.map(name => createAmountCell(amounts[name])),
  ];
}

/** Only a bill's first row has its round-off and total, so that every amount column can be summed. */
function createEntryRows(i18n: I18n, bill: PosBill): ReportTableRow[] {
  const { party, walkInMobileNumber } = bill.details;
  const billCells = [
    ...createBillCells(i18n, bill),
    formatMobileNumber(walkInMobileNumber),
    party?.gstin ?? null,
    party?.state ?? null,
  ];
  if (bill.status === 'cancelled') {
    return [{ cells: billCells }];
  }
  const totalCells = [
    getRoundOffAmount(bill.totals),
    bill.totals.totalAmount,
  ].map(createAmountCell);
  return getBilledItems(bill).map((item, index) => ({
    cells: [
      ...billCells,
      ...createLineCells(item, bill.lineAmounts[index]),
      ...(index === 0 ? totalCells : []),
    ],
  }));
}

/** One row for each line of each bill: everything that an accountant enters in Tally. It is too wide for a PDF. */
export async function getBillEntryTable(
  company: CompanyContext,
  filter: BillFilter,
): Promise<ReportTable> {
  const { i18n } = company.account.runtime;
  const bills = await getNumberedBills(company, filter);
  return {
    ...createHeadings(i18n, filter),
    columns: createColumns(
      [...BILL_COLUMNS, ...CUSTOMER_COLUMNS, ...ITEM_COLUMNS].map(name =>
        i18n.t(`pos:columns.${name}`),
      ),
      [
        ...LINE_AMOUNT_NAMES.map(name => i18n.t(`books:amounts.${name}`)),
        i18n.t('pos:columns.roundOff'),
        i18n.t('pos:columns.total'),
      ],
    ),
    rows: bills.flatMap(bill => createEntryRows(i18n, bill)),
    totalRows: [],
  };
}

/** One row for each bill. */
export async function getBillSummaryTable(
  company: CompanyContext,
  filter: BillFilter,
): Promise<ReportTable> {
  const { i18n } = company.account.runtime;
  const bills = await getNumberedBills(company, filter);
  const { totalAmount } = await getBillListTotals(company, filter);
  return {
    ...createHeadings(i18n, filter),
    columns: createColumns(
      BILL_COLUMNS.map(name => i18n.t(`pos:columns.${name}`)),
      [i18n.t('pos:columns.total')],
    ),
    rows: bills.map(bill => ({
      cells: [
        ...createBillCells(i18n, bill),
        bill.status === 'cancelled'
          ? null
          : createAmountCell(bill.totals.totalAmount),
      ],
    })),
    totalRows: [
      {
        cells: [
          null,
          null,
          i18n.t('columns.total'),
          null,
          null,
          createAmountCell(totalAmount),
        ],
      },
    ],
  };
}
