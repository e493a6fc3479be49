import type { Paise, Quantity } from '@lekhapal/workbook';
import type { i18n as I18n } from 'i18next';
import type { StockFlow } from '../../database/books/stockQueries';
import type {
  ReportCell,
  ReportTable,
  ReportTableRow,
} from '../../documents/reportTable';
import { createSubtitles } from '../reports/subtitles';
import { createAmountCell, createColumns } from '../reports/tableCells';
import {
  createLabelCells,
  createVoucherCells,
  getVoucherHeadings,
  getVoucherTypeNames,
} from '../reports/voucherColumns';
import type { ItemMovement, ItemMovementRequest } from './itemMovement';
import type { StockSummary } from './stockSummary';

function createQuantityCell(value: Quantity, unit: string | null): ReportCell {
  return { kind: 'quantity', value, unit };
}

export function buildStockSummaryTable(
  i18n: I18n,
  { request, rows, closingValue }: StockSummary,
): ReportTable {
  return {
    title: i18n.t('stock:summary.title'),
    subtitles: createSubtitles(i18n, request, request.groupName),
    columns: createColumns(
      [i18n.t('columns.particulars')],
      [i18n.t('stock:quantity'), i18n.t('stock:closingValue')],
    ),
    rows: rows.map(row => ({
      cells: [
        row.name,
        'itemId' in row
          ? createQuantityCell(row.closingQuantity, row.unit)
          : null,
        createAmountCell(row.closingValue),
      ],
      depth: row.depth,
      isEmphasized: 'itemCount' in row,
    })),
    totalRows: [
      {
        cells: [
          i18n.t('financial:grandTotal'),
          null,
          { kind: 'amount', value: closingValue },
        ],
      },
    ],
  };
}

function createFlowCells(flow: StockFlow, unit: string | null): ReportCell[] {
  return [
    flow.inwardQuantity === 0
      ? null
      : createQuantityCell(flow.inwardQuantity, unit),
    createAmountCell(flow.inwardValue),
    flow.outwardQuantity === 0
      ? null
      : createQuantityCell(flow.outwardQuantity, unit),
    createAmountCell(flow.outwardValue),
  ];
}

function createStockRow(
  label: string,
  quantityCell: ReportCell,
  value: Paise,
): ReportTableRow {
  return {
    cells: [
      ...createLabelCells(label),
      null,
      null,
      null,
      null,
      quantityCell,
      { kind: 'amount', value },
    ],
    isEmphasized: true,
  };
}

export function buildItemMovementTable(
  i18n: I18n,
  request: ItemMovementRequest,
  { balance, rows }: ItemMovement,
): ReportTable {
  const { unit } = balance;
  const typeNames = getVoucherTypeNames(i18n);
  const voucherRows = rows.map(row => ({
    cells: [
      ...createVoucherCells(typeNames, row),
      ...createFlowCells(row, unit),
      createQuantityCell(row.runningBalance, unit),
      null,
    ],
  }));
  return {
    title: i18n.t('stock:movement.title'),
    subtitles: createSubtitles(i18n, request, balance.name),
    columns: createColumns(getVoucherHeadings(i18n), [
      i18n.t('stock:inward'),
      i18n.t('stock:inwardValue'),
      i18n.t('stock:outward'),
      i18n.t('stock:outwardValue'),
      i18n.t('columns.balance'),
      i18n.t('stock:value'),
    ]),
    rows: [
      createStockRow(
        i18n.t('financial:openingStock'),
        createQuantityCell(balance.openingQuantity, unit),
        balance.openingValue,
      ),
      ...voucherRows,
    ],
    totalRows: [
      {
        cells: [
          ...createLabelCells(i18n.t('financial:statement.periodTotal')),
          ...createFlowCells(balance, unit),
          null,
          null,
        ],
      },
      createStockRow(
        i18n.t('financial:closingStock'),
        createQuantityCell(balance.closingQuantity, unit),
        balance.closingValue,
      ),
    ],
  };
}
