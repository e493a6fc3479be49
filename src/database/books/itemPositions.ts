import type { EpochDay } from '@lekhapal/workbook';
import { createRawSql, sql, type SqlFragment } from '../sqlFragment';

/** The columns of an `ItemPosition`, for `stock_items AS item` with `buildItemPositionJoins`. */
export const ITEM_POSITION_COLUMNS = sql`
  item.opening_quantity + coalesce(totals.inward_quantity - totals.outward_quantity, 0) AS quantity,
  coalesce(totals.inward_quantity, 0) AS inwardQuantity,
  coalesce(totals.inward_value, 0) AS inwardValue,
  totals.date AS lastMovementDate,
  tally.date AS tallyDate, tally.quantity AS tallyQuantity, tally.value AS tallyValue`;

/** Joins the item's latest row of `tableName` on or before `date`. */
function buildLatestRowJoin(
  tableName: string,
  aliasName: string,
  date: EpochDay,
): SqlFragment {
  const table = createRawSql(tableName);
  const alias = createRawSql(aliasName);
  return sql`LEFT JOIN ${table} AS ${alias}
    ON ${alias}.item_key = item.item_key AND ${alias}.date = (
      SELECT max(date) FROM ${table} WHERE item_key = item.item_key AND date <= ${date}
    )`;
}

export function buildItemPositionJoins(date: EpochDay): SqlFragment {
  return sql`${buildLatestRowJoin('item_cumulative_totals', 'totals', date)}
    ${buildLatestRowJoin('tally_stock_balances', 'tally', date)}`;
}
