import type { i18n as I18n } from 'i18next';
import { negateAmount } from '../../accounting/money';
import type { ReportTable } from '../../documents/reportTable';
import { createSubtitles } from '../reports/subtitles';
import {
  createAmountCell,
  createBalanceCell,
  createColumns,
} from '../reports/tableCells';
import {
  createLabelCells,
  createVoucherCells,
  getVoucherHeadings,
  getVoucherTypeNames,
} from '../reports/voucherColumns';
import type { LedgerStatement, StatementRequest } from './ledgerStatement';

function describeTypeFilter(
  i18n: I18n,
  { voucherType }: StatementRequest,
): string[] {
  return voucherType
    ? [
        i18n.t('financial:statement.typeNote', {
          voucherType: i18n.t(`voucherTypes.${voucherType}`),
        }),
      ]
    : [];
}

export function buildStatementTable(
  i18n: I18n,
  request: StatementRequest,
  { balance, rows }: LedgerStatement,
): ReportTable {
  const openingRow = {
    cells: [
      ...createLabelCells(i18n.t('columns.openingBalance')),
      null,
      null,
      createBalanceCell(balance.openingBalance),
    ],
    isEmphasized: true,
  };
  const typeNames = getVoucherTypeNames(i18n);
  const voucherRows = rows.map(row => ({
    cells: [
      ...createVoucherCells(typeNames, row),
      createAmountCell(Math.max(row.amount, 0)),
      createAmountCell(Math.max(negateAmount(row.amount), 0)),
      createBalanceCell(row.runningBalance),
    ],
  }));
  return {
    title: i18n.t('financial:statement.title'),
    subtitles: [
      ...createSubtitles(i18n, request, balance.name),
      ...describeTypeFilter(i18n, request),
    ],
    columns: createColumns(getVoucherHeadings(i18n), [
      i18n.t('columns.debit'),
      i18n.t('columns.credit'),
      i18n.t('columns.balance'),
    ]),
    rows: [openingRow, ...voucherRows],
    totalRows: [
      {
        cells: [
          ...createLabelCells(i18n.t('financial:statement.periodTotal')),
          createAmountCell(balance.debitTotal),
          createAmountCell(balance.creditTotal),
          null,
        ],
      },
      {
        cells: [
          ...createLabelCells(i18n.t('columns.closingBalance')),
          null,
          null,
          createBalanceCell(balance.closingBalance),
        ],
      },
    ],
  };
}
