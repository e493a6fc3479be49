import { VOUCHER_TYPES, type VoucherType } from '@lekhapal/workbook';
import type { TaxedAmounts } from '../../accounting/gst';
import { getNumberOrder } from '../../accounting/numberOrder';
import type { SqlReader } from '../../platform/sqlite';
import {
  joinConditions,
  joinValues,
  selectRows,
  sql,
  type SqlFragment,
} from '../sqlFragment';
import type {
  VoucherRow,
  VoucherRowFilter,
  VoucherSortKey,
} from './voucherRowQueries';
import { buildVoucherSearchCondition } from './voucherSearch';

export interface VoucherFilter extends VoucherRowFilter {
  /** Keeps the vouchers that have an entry on this ledger. */
  ledgerId?: string;
}

export type VoucherOrder = 'oldestFirst' | 'newestFirst';

export interface VoucherRange {
  order: VoucherOrder;
  after: VoucherSortKey | null;
  /** Null selects every row. */
  limit: number | null;
}

export interface ListedVoucher extends VoucherRow, TaxedAmounts {
  cancelled: 0 | 1;
  /** Set if the row is a POS bill and not a voucher of Tally. */
  posBillId?: number;
}

export interface VoucherSums extends TaxedAmounts {
  /** Includes cancelled vouchers. */
  voucherCount: number;
}

export interface MonthlyVoucherSums extends VoucherSums {
  /** The first day of the month, as `YYYY-MM-DD`. */
  isoMonthStart: string;
  voucherType: VoucherType;
  /** Set if the row sums POS bills. */
  isPos?: 1;
}

export const MONTH_START = sql`date(date * 86400, 'unixepoch', 'start of month')`;

/** With a ledger, the lookup starts from its entries: the unary plus disables the index on `type`. */
function buildFilterCondition(
  { period, ledgerId, searchText = '' }: VoucherFilter,
  voucherTypes?: readonly VoucherType[],
): SqlFragment {
  const isInPeriod = sql`date BETWEEN ${period.from} AND ${period.to}`;
  const isInScope =
    ledgerId === undefined
      ? isInPeriod
      : sql`voucher.voucher_key IN (
          SELECT voucher_key FROM entries
          WHERE ledger_key = (SELECT ledger_key FROM ledgers WHERE ledger_id = ${ledgerId}) AND ${isInPeriod}
        )`;
  const type = ledgerId === undefined ? sql`type` : sql`+type`;
  return joinConditions([
    isInScope,
    voucherTypes !== undefined && sql`${type} IN (${joinValues(voucherTypes)})`,
    buildVoucherSearchCondition(searchText, sql`voucher.total_amount`),
  ]);
}

/** Narrows the period to the days from the cursor on, so that a late page costs as much as the first. */
export function narrowFilterToCursor(
  filter: VoucherFilter,
  { order, after }: VoucherRange,
): VoucherFilter {
  if (after === null) {
    return filter;
  }
  const { from, to } = filter.period;
  return {
    ...filter,
    period:
      order === 'oldestFirst'
        ? { from: after.date, to }
        : { from, to: after.date },
  };
}

/** Continues a WHERE clause with the cursor's condition, ORDER BY and LIMIT. */
export function buildRangeClauses({
  order,
  after,
  limit,
}: VoucherRange): SqlFragment {
  const [direction, comparison] =
    order === 'oldestFirst' ? [sql`ASC`, sql`>`] : [sql`DESC`, sql`<`];
  const followsCursor = after
    ? sql`(+date, number_order, voucher_id) ${comparison} (${after.date}, ${getNumberOrder(after.voucherNumber)}, ${after.voucherId})`
    : sql`1`;
  return sql`AND ${followsCursor}
    ORDER BY date ${direction}, number_order ${direction}, voucher_id ${direction}
    LIMIT ${limit ?? -1}`;
}

/** Returns vouchers by date, number and id. */
export function selectListedVouchers(
  reader: SqlReader,
  filter: VoucherFilter,
  range: VoucherRange,
): Promise<ListedVoucher[]> {
  const matchesFilter = buildFilterCondition(
    narrowFilterToCursor(filter, range),
    filter.voucherType && [filter.voucherType],
  );
  return selectRows(
    reader,
    sql`SELECT voucher_id AS voucherId, date, number AS voucherNumber,
      type AS voucherType, type_name AS typeName, cancelled,
      (SELECT name FROM ledgers WHERE ledger_key = voucher.main_ledger_key) AS particulars,
      total_amount AS totalAmount, taxable_amount AS taxableAmount, cgst_amount AS cgstAmount,
      sgst_amount AS sgstAmount, igst_amount AS igstAmount, cess_amount AS cessAmount
    FROM vouchers AS voucher
    WHERE ${matchesFilter} ${buildRangeClauses(range)}`,
  );
}

/** Returns one row for each month and each of `voucherTypes` that has vouchers, by month. */
export function selectMonthlyVoucherSums(
  reader: SqlReader,
  filter: Omit<VoucherFilter, 'voucherType'>,
  voucherTypes: readonly VoucherType[] = VOUCHER_TYPES,
): Promise<MonthlyVoucherSums[]> {
  const needsVoucherRows =
    filter.ledgerId !== undefined || Boolean(filter.searchText);
  return selectRows(
    reader,
    sql`SELECT ${MONTH_START} AS isoMonthStart, type AS voucherType,
      ${needsVoucherRows ? sql`count(*)` : sql`sum(voucher_count)`} AS voucherCount,
      sum(total_amount) AS totalAmount, sum(taxable_amount) AS taxableAmount, sum(cgst_amount) AS cgstAmount,
      sum(sgst_amount) AS sgstAmount, sum(igst_amount) AS igstAmount, sum(cess_amount) AS cessAmount
    FROM ${needsVoucherRows ? sql`vouchers` : sql`voucher_daily_totals`} AS voucher
    WHERE ${buildFilterCondition(filter, voucherTypes)}
    GROUP BY isoMonthStart, type ORDER BY isoMonthStart`,
  );
}
