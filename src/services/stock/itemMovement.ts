import type { Paise, Quantity } from '@lekhapal/workbook';
import { createItemLineSource } from '../../database/books/lineSources';
import {
  type ItemBalance,
  selectCumulativeFlow,
  type StockFlow,
} from '../../database/books/stockQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import type { ReportRequest } from '../financial/reportContext';
import {
  readAllRows,
  readRowPage,
  type RowCursor,
  type RunningRow,
  type RunningRowQuery,
} from '../financial/runningRows';
import type { Page } from '../page';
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

export interface ItemMovementPage extends Page<ItemMovementRow, RowCursor> {
  /** Null if the item does not exist. */
  balance: ItemPeriodBalance | null;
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

function createRowQuery(
  request: ItemMovementRequest,
  balance: ItemPeriodBalance,
): RunningRowQuery<ItemMovementRow> {
  return {
    source: createItemLineSource(request.itemId),
    filter: request,
    openingBalance: balance.openingQuantity,
    getChange: row => row.inwardQuantity - row.outwardQuantity,
  };
}

export function getItemMovementPage(
  company: CompanyContext,
  request: ItemMovementRequest,
  cursor: RowCursor | null,
): Promise<ItemMovementPage> {
  return company.books.read(async reader => {
    const balance = await readBalance(reader, request);
    if (!balance) {
      return { balance, rows: [], nextCursor: null };
    }
    const query = createRowQuery(request, balance);
    return {
      balance,
      ...(await readRowPage<ItemMovementRow>(reader, query, cursor)),
    };
  });
}

/** Returns every row, or null if the item does not exist. */
export function getItemMovement(
  company: CompanyContext,
  request: ItemMovementRequest,
): Promise<ItemMovement | null> {
  return company.books.read(async reader => {
    const balance = await readBalance(reader, request);
    return (
      balance && {
        balance,
        rows: await readAllRows<ItemMovementRow>(
          reader,
          createRowQuery(request, balance),
        ),
      }
    );
  });
}
