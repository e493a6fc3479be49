import type { EpochDay, VoucherType } from '@lekhapal/workbook';
import { getNumberOrder } from '../../accounting/numberOrder';
import type { Period } from '../../accounting/periods';
import type { SqlReader } from '../../platform/sqlite';
import {
  joinConditions,
  joinValues,
  selectRows,
  sql,
  type SqlFragment,
} from '../sqlFragment';
import { buildVoucherSearchCondition } from './voucherSearch';

/** The entries of one ledger or the inventory lines of one item, which a report lists by voucher. */
export interface LineSource {
  /** The table, which the other members call `line`. */
  table: SqlFragment;
  condition: SqlFragment;
  /** What a line adds to the running balance. */
  change: SqlFragment;
  /** The paise of a line. A search matches their sum. */
  amount: SqlFragment;
  /** Named aggregates over a voucher's lines. */
  sumColumns: SqlFragment;
  /** `particulars` and the report's own columns, over the voucher's columns and `sumColumns` in `page`. */
  resultColumns: SqlFragment;
  /** Returns the sum of `change` over all lines before `date`. */
  buildTotalBefore(date: SqlFragment): SqlFragment;
}

export interface VoucherRowFilter {
  period: Period;
  searchText?: string;
  voucherType?: VoucherType;
}

export interface VoucherSortKey {
  date: EpochDay;
  voucherNumber: string;
  voucherId: string;
}

export interface VoucherRow extends VoucherSortKey {
  voucherType: VoucherType;
  typeName: string | null;
  particulars: string | null;
}

interface KeysetRange {
  after: VoucherSortKey | null;
  limit: number;
}

/** Returns the clauses from FROM to HAVING that group the lines by voucher, in index order. */
function buildVoucherGroups(
  source: LineSource,
  { searchText, voucherType }: VoucherRowFilter,
  rangeCondition: SqlFragment,
): SqlFragment {
  const lineCondition = joinConditions([
    source.condition,
    rangeCondition,
    voucherType !== undefined && sql`voucher.type = ${voucherType}`,
  ]);
  const groups = sql`FROM ${source.table} AS line
    CROSS JOIN vouchers AS voucher ON voucher.voucher_key = line.voucher_key
    WHERE ${lineCondition} GROUP BY line.date, line.voucher_key`;
  return searchText
    ? sql`${groups} HAVING ${buildVoucherSearchCondition(searchText, sql`sum(${source.amount})`)}`
    : groups;
}

/** Ends the range on the first day that fills the page, so that SQLite sorts only a few days. */
function buildPageCondition(
  source: LineSource,
  filter: VoucherRowFilter,
  { after, limit }: KeysetRange,
): SqlFragment {
  const { from, to } = filter.period;
  const isAfterCursorDate = sql`line.date BETWEEN ${after ? after.date + 1 : from} AND ${to}`;
  const isInDateRange = sql`line.date BETWEEN ${after?.date ?? from} AND coalesce((
      SELECT line.date ${buildVoucherGroups(source, filter, isAfterCursorDate)}
      ORDER BY line.date, line.voucher_key LIMIT 1 OFFSET ${limit - 1}
    ), ${to})`;
  return after
    ? sql`${isInDateRange} AND (voucher.date, voucher.number_order, voucher.voucher_id)
      > (${after.date}, ${getNumberOrder(after.voucherNumber)}, ${after.voucherId})`
    : isInDateRange;
}

/** Returns one row for each voucher, by date, number and id. Without `range` it returns all of them. */
export function selectVoucherRows<Row extends VoucherRow>(
  reader: SqlReader,
  source: LineSource,
  filter: VoucherRowFilter,
  range?: KeysetRange,
): Promise<Row[]> {
  const rangeCondition = range
    ? buildPageCondition(source, filter, range)
    : sql`line.date BETWEEN ${filter.period.from} AND ${filter.period.to}`;
  return selectRows(
    reader,
    sql`SELECT date, voucher_id AS voucherId, number AS voucherNumber,
      type AS voucherType, type_name AS typeName, ${source.resultColumns}
    FROM (
      SELECT line.date AS date, line.voucher_key AS voucher_key, voucher_id, number, number_order,
        type, type_name, main_ledger_key, ${source.sumColumns}
      ${buildVoucherGroups(source, filter, rangeCondition)}
      ORDER BY line.date, number_order, voucher_id LIMIT ${range?.limit ?? -1}
    ) AS page
    ORDER BY date, number_order, voucher_id`,
  );
}

/** Returns the sum of `change` from the day `from` up to and including each of `voucherIds`, in row order. */
export async function selectRunningTotals(
  reader: SqlReader,
  source: LineSource,
  from: EpochDay,
  voucherIds: string[],
): Promise<number[]> {
  const rows = await selectRows<{ total: number }>(
    reader,
    sql`SELECT ${source.buildTotalBefore(sql`listed.date`)} - ${source.buildTotalBefore(sql`${from}`)} + (
        SELECT sum(${source.change}) FROM ${source.table} AS line
        CROSS JOIN vouchers AS voucher ON voucher.voucher_key = line.voucher_key
        WHERE ${source.condition} AND line.date = listed.date
          AND (voucher.number_order, voucher.voucher_id) <= (listed.number_order, listed.voucher_id)
      ) AS total
    FROM vouchers AS listed WHERE listed.voucher_id IN (${joinValues(voucherIds)})
    ORDER BY listed.date, listed.number_order, listed.voucher_id`,
  );
  return rows.map(row => row.total);
}
