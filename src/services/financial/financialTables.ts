import type { i18n as I18n } from 'i18next';
import type { BalanceAmounts } from '../../database/books/balanceQueries';
import type {
  ReportCell,
  ReportTable,
  ReportTableRow,
} from '../../documents/reportTable';
import { createSubtitles } from '../reports/subtitles';
import {
  createAmountCell,
  createBalanceCell,
  createColumns,
} from '../reports/tableCells';
import { type BalanceRow, getClosingBalance } from './balanceRows';
import type { BalanceSheet } from './balanceSheet';
import type { GroupSummary } from './groupSummary';
import type { ProfitAndLoss } from './profitAndLoss';
import type { BalanceViewOptions } from './reportContext';
import {
  getBalanceSheetSections,
  getProfitAndLossSections,
  type ReportSection,
} from './reportSections';
import type { TrialBalance } from './trialBalance';

type TableBody = Omit<ReportTable, 'title' | 'subtitles'>;

function createAmountCells(
  amounts: BalanceAmounts,
  hasMovement: boolean,
): ReportCell[] {
  return hasMovement
    ? [
        createBalanceCell(amounts.openingBalance),
        createAmountCell(amounts.debitTotal),
        createAmountCell(amounts.creditTotal),
        createBalanceCell(getClosingBalance(amounts)),
      ]
    : [
        createAmountCell(amounts.closingDebit),
        createAmountCell(amounts.closingCredit),
      ];
}

function buildDebitCreditBody(
  i18n: I18n,
  { hasMovement = false }: BalanceViewOptions,
  rows: BalanceRow[],
  total: BalanceAmounts | undefined,
): TableBody {
  const sides = [i18n.t('columns.debit'), i18n.t('columns.credit')];
  return {
    columns: createColumns(
      [i18n.t('columns.particulars')],
      hasMovement
        ? [
            i18n.t('columns.openingBalance'),
            ...sides,
            i18n.t('columns.closingBalance'),
          ]
        : sides,
    ),
    rows: rows.map(row => ({
      cells: [row.name, ...createAmountCells(row, hasMovement)],
      depth: row.depth,
      isEmphasized: row.isGroup && row.depth === 0,
    })),
    totalRows: total
      ? [
          {
            cells: [
              i18n.t('financial:grandTotal'),
              ...createAmountCells(total, hasMovement),
            ],
          },
        ]
      : [],
  };
}

function createSectionRows({
  title,
  rows,
  total,
}: ReportSection): ReportTableRow[] {
  return [
    { cells: [title, null, null], isEmphasized: true },
    ...rows.map(row => {
      const balance = createBalanceCell(getClosingBalance(row));
      const cells = row.depth === 0 ? [null, balance] : [balance, null];
      return { cells: [row.name, ...cells], depth: row.depth + 1 };
    }),
    {
      cells: [total.name, null, { kind: total.kind, value: total.value }],
      isEmphasized: true,
    },
  ];
}

/** The parts of a group have their own column, as in Tally, so that the last column adds up. */
function buildSectionsBody(i18n: I18n, sections: ReportSection[]): TableBody {
  const rows = sections.flatMap(createSectionRows);
  return {
    columns: createColumns(
      [i18n.t('columns.particulars')],
      [i18n.t('columns.amount'), i18n.t('columns.total')],
    ),
    rows: rows.slice(0, -1),
    totalRows: rows.slice(-1),
  };
}

export function buildTrialBalanceTable(
  i18n: I18n,
  { request, rows, total }: TrialBalance,
): ReportTable {
  return {
    title: i18n.t('financial:trialBalance.title'),
    subtitles: createSubtitles(i18n, request),
    ...buildDebitCreditBody(i18n, request, rows, total),
  };
}

export function buildGroupSummaryTable(
  i18n: I18n,
  { request, rows, group }: GroupSummary,
): ReportTable {
  return {
    title: i18n.t('financial:groupSummary.title'),
    subtitles: createSubtitles(i18n, request, group?.name),
    ...buildDebitCreditBody(i18n, request, rows, group?.total),
  };
}

export function buildProfitAndLossTable(
  i18n: I18n,
  report: ProfitAndLoss,
): ReportTable {
  return {
    title: i18n.t('financial:profitAndLoss.title'),
    subtitles: createSubtitles(i18n, report.request),
    ...buildSectionsBody(i18n, getProfitAndLossSections(i18n, report)),
  };
}

export function buildBalanceSheetTable(
  i18n: I18n,
  report: BalanceSheet,
): ReportTable {
  return {
    title: i18n.t('financial:balanceSheet.title'),
    subtitles: createSubtitles(i18n, report.request),
    ...buildSectionsBody(i18n, getBalanceSheetSections(i18n, report)),
  };
}
