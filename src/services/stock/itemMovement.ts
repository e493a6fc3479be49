import type { Paise, Quantity } from '@lekhapal/workbook';
import { createItemLineSource } from '../../database/books/lineSources';
import {
  type ItemBalance,
  selectCumulativeFlow,
  type StockFlow,
} from '../../database/books/stockQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import type { ReportRequest } from '../reports/reportRequest';
import {
  getAllRunningRows,
  getRunningPage,
  type RowCursor,
  type RunningPage,
  type RunningReport,
  type RunningRow,
} from '../reports/runningRows';
import { readItemBalances } from './itemBalances';

export interface ItemMovementRequest extends ReportRequest {
  itemId: string;
}

/** As in Tally, the outward value is the selling value, so the four values do not add up. */
export interface ItemPeriodBalance extends ItemBalance, StockFlow {
  openingQuantity: Quantity;
  openingValue: Paise;
}

/** One voucher. A return is negative, and `runningBalance` is the quantity in stock. */
export interface ItemMovementRow extends RunningRow, StockFlow {}

export interface ItemMovement {
  balance: ItemPeriodBalance;
  rows: ItemMovementRow[];
}

async function readBalance(
  reader: SqlReader,
  { itemId, period }: ItemMovementRequest,
): Promise<ItemPeriodBalance | null> {
  const [closing] = await readItemBalances(reader, period.to, { itemId });
  if (!closing) {
    return null;
  }
  const [opening] = await readItemBalances(reader, period.from - 1, { itemId });
  const before = await selectCumulativeFlow(reader, itemId, period.from - 1);
  const after = await selectCumulativeFlow(reader, itemId, period.to);
  return {
    ...closing,
    openingQuantity: opening.closingQuantity,
    openingValue: opening.closingValue,
    inwardQuantity: after.inwardQuantity - before.inwardQuantity,
    inwardValue: after.inwardValue - before.inwardValue,
    outwardQuantity: after.outwardQuantity - before.outwardQuantity,
    outwardValue: after.outwardValue - before.outwardValue,
  };
}

function defineMovement(
  request: ItemMovementRequest,
): RunningReport<ItemPeriodBalance, ItemMovementRow> {
  return {
    readBalance: reader => readBalance(reader, request),
    createRowQuery: balance => ({
      source: createItemLineSource(request.itemId),
      filter: request,
      openingBalance: balance.openingQuantity,
      getChange: row => row.inwardQuantity - row.outwardQuantity,
    }),
  };
}

export function getItemMovementPage(
  company: CompanyContext,
  request: ItemMovementRequest,
  cursor: RowCursor | null,
): Promise<RunningPage<ItemPeriodBalance, ItemMovementRow>> {
  return getRunningPage(company, defineMovement(request), cursor);
}

/** Returns every row, or null if the item does not exist. */
export function getItemMovement(
  company: CompanyContext,
  request: ItemMovementRequest,
): Promise<ItemMovement | null> {
  return getAllRunningRows(company, defineMovement(request));
}
