import type { EpochDay, Paise } from '@lekhapal/workbook';
import type { i18n as I18n } from 'i18next';
import type {
  AgedBill,
  AgeingSlab,
  AgeingTotals,
} from '../../accounting/ageing';
import { formatDate } from '../../accounting/dates';
import type {
  ReportCell,
  ReportTable,
  ReportTableRow,
} from '../../documents/reportTable';
import type { en } from '../../i18n/locales/en';
import { formatMobileNumber } from '../contacts/mobileNumberFormat';
import { createSearchSubtitles } from '../reports/subtitles';
import type { BillWiseReport } from './billWiseReport';
import type { OutstandingReport, OutstandingRow } from './outstandingReport';
import { formatBillReference, formatSlab } from './outstandingText';
import type { PartyOutstanding } from './partyOutstanding';
import type { PartyWiseReport } from './partyWiseReport';

type Column = ReportTable['columns'][number];
type ColumnName = keyof (typeof en)['outstanding']['columns'];

const BILL_COLUMNS: ColumnName[] = [
  'bill',
  'date',
  'dueDate',
  'age',
  'outstanding',
];
const NUMERIC_COLUMNS: ColumnName[] = ['age', 'outstanding'];

function createNamedColumns(i18n: I18n, names: ColumnName[]): Column[] {
  return names.map(name => ({
    heading: i18n.t(`outstanding:columns.${name}`),
    isNumeric: NUMERIC_COLUMNS.includes(name),
  }));
}

/** The side is stated once, by the balance cell of the same row or column. */
function createSlabCell(amount: Paise): ReportCell {
  return amount === 0 ? null : { kind: 'amount', value: Math.abs(amount) };
}

function createAgeingCells(totals: AgeingTotals): ReportCell[] {
  return [
    ...totals.slabAmounts.map(createSlabCell),
    { kind: 'balance', value: totals.amount },
  ];
}

function createBillCells(i18n: I18n, bill: AgedBill): ReportCell[] {
  return [
    formatBillReference(i18n, bill),
    { kind: 'date', value: bill.date },
    { kind: 'date', value: bill.dueDate },
    `${bill.age}${bill.isMinimumAge ? '+' : ''}`,
    { kind: 'balance', value: bill.amount },
  ];
}

/** Returns a row for each non-empty slab, then the total and its overdue part. */
function createBillTotalRows(
  i18n: I18n,
  slabs: readonly AgeingSlab[],
  totals: AgeingTotals,
  columnCount: number,
): ReportTableRow[] {
  const createRow = (label: string, value: Paise): ReportTableRow => ({
    cells: [
      label,
      ...Array<null>(columnCount - 2).fill(null),
      { kind: 'balance', value },
    ],
  });
  return [
    ...slabs.flatMap((slab, index) =>
      totals.slabAmounts[index] === 0
        ? []
        : [createRow(formatSlab(i18n, slab), totals.slabAmounts[index])],
    ),
    {
      ...createRow(i18n.t('outstanding:total'), totals.amount),
      isEmphasized: true,
    },
    createRow(i18n.t('outstanding:overduePart'), totals.overdueAmount),
  ];
}

function formatPartyName(i18n: I18n, row: OutstandingRow): string {
  return row.isAdvance
    ? `${row.name} (${i18n.t('outstanding:advance')})`
    : row.name;
}

export function formatAsOfDate(i18n: I18n, asOfDate: EpochDay): string {
  return i18n.t('outstanding:asOf', { date: formatDate(asOfDate) });
}

function createFilterSubtitles(
  i18n: I18n,
  { filter, slabs, slabIndex, searchText }: OutstandingReport<unknown>,
  groupName?: string,
): string[] {
  return [
    formatAsOfDate(i18n, filter.asOfDate),
    groupName ?? '',
    filter.overdueOnly ? i18n.t('outstanding:overdueBillsOnly') : '',
    slabIndex === undefined ? '' : formatSlab(i18n, slabs[slabIndex]),
    ...createSearchSubtitles(i18n, searchText),
  ].filter(Boolean);
}

/** `groupName` is the name of the group that the report is filtered by. */
export function buildPartyWiseTable(
  i18n: I18n,
  report: PartyWiseReport,
  groupName?: string,
): ReportTable {
  return {
    title: i18n.t(`outstanding:sides.${report.filter.side}`),
    subtitles: createFilterSubtitles(i18n, report, groupName),
    columns: [
      ...createNamedColumns(i18n, ['party', 'mobile']),
      ...report.slabs.map(slab => ({
        heading: formatSlab(i18n, slab),
        isNumeric: true,
      })),
      ...createNamedColumns(i18n, ['outstanding']),
    ],
    rows: report.rows.map(row => ({
      cells: [
        formatPartyName(i18n, row),
        row.mobileNumber && formatMobileNumber(row.mobileNumber),
        ...createAgeingCells(row),
      ],
    })),
    totalRows: [
      {
        cells: [
          i18n.t('outstanding:total'),
          null,
          ...createAgeingCells(report.totals),
        ],
        isEmphasized: true,
      },
    ],
  };
}

/** `groupName` is the name of the group that the report is filtered by. */
export function buildBillWiseTable(
  i18n: I18n,
  report: BillWiseReport,
  groupName?: string,
): ReportTable {
  const columns = createNamedColumns(i18n, ['party', ...BILL_COLUMNS]);
  return {
    title: i18n.t(`outstanding:billWiseTitle.${report.filter.side}`),
    subtitles: createFilterSubtitles(i18n, report, groupName),
    columns,
    rows: report.rows.map(row => ({
      cells: [formatPartyName(i18n, row), ...createBillCells(i18n, row)],
    })),
    totalRows: createBillTotalRows(
      i18n,
      report.slabs,
      report.totals,
      columns.length,
    ),
  };
}

/** The table names no other party, so it can be sent to this one. */
export function buildPartyOutstandingTable(
  i18n: I18n,
  outstanding: PartyOutstanding,
): ReportTable {
  return {
    title: i18n.t('outstanding:title'),
    subtitles: [outstanding.name, formatAsOfDate(i18n, outstanding.asOfDate)],
    columns: createNamedColumns(i18n, BILL_COLUMNS),
    rows: outstanding.bills.map(bill => ({
      cells: createBillCells(i18n, bill),
    })),
    totalRows: createBillTotalRows(
      i18n,
      outstanding.slabs,
      outstanding,
      BILL_COLUMNS.length,
    ),
  };
}
