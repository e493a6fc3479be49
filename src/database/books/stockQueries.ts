import type { EpochDay, Paise, Quantity } from '@lekhapal/workbook';
import type { CostOffset, ItemPosition } from '../../accounting/stockValuation';
import type { SqlReader } from '../../platform/sqlite';
import {
  joinConditions,
  selectRows,
  selectSum,
  sql,
  type SqlFragment,
} from '../sqlFragment';
import { buildContainsCondition } from '../textSearch';
import { buildItemPositionJoins, ITEM_POSITION_COLUMNS } from './itemPositions';

export interface ItemFilter {
  itemId?: string;
  /** Null selects the items that have no stock group. */
  groupName?: string | null;
  searchText?: string;
}

export interface ItemBalance {
  itemId: string;
  name: string;
  groupName: string | null;
  unit: string | null;
  closingQuantity: Quantity;
  closingValue: Paise;
}

export interface StockGroupTotal {
  groupName: string | null;
  itemCount: number;
  closingValue: Paise;
}

/** An item that changes again later in its valuation period, so that `storedValue` does not hold yet. */
interface InterimPosition extends ItemPosition, CostOffset {
  itemId: string;
  groupName: string | null;
  storedValue: Paise;
}

/** The totals of an item's movements, without its opening stock. */
export interface StockFlow {
  inwardQuantity: Quantity;
  inwardValue: Paise;
  outwardQuantity: Quantity;
  outwardValue: Paise;
}

function buildItemCondition(filter: ItemFilter): SqlFragment {
  const { itemId, groupName, searchText } = filter;
  return joinConditions([
    itemId !== undefined && sql`item.item_id = ${itemId}`,
    groupName !== undefined &&
      sql`coalesce(item.group_name, '') = ${groupName ?? ''}`,
    searchText !== undefined &&
      buildContainsCondition(sql`item.name`, searchText),
  ]);
}

/** CROSS JOIN fixes the join order, so that the item filter runs before the valuation is read. */
function buildValuedItems(date: EpochDay): SqlFragment {
  return sql`stock_items AS item CROSS JOIN item_valuations AS valuation
    ON valuation.item_key = item.item_key
    AND valuation.from_date <= ${date} AND valuation.to_date >= ${date}`;
}

export function selectItemCount(reader: SqlReader): Promise<number> {
  return selectSum(reader, sql`1`, sql`stock_items`);
}

export function selectStoredStockValue(
  reader: SqlReader,
  date: EpochDay,
): Promise<Paise> {
  return selectSum(
    reader,
    sql`closing_value`,
    sql`item_valuations WHERE from_date <= ${date} AND to_date >= ${date}`,
  );
}

/** Returns the totals of the items directly in each stock group. */
export function selectStoredGroupTotals(
  reader: SqlReader,
  date: EpochDay,
): Promise<StockGroupTotal[]> {
  return selectRows(
    reader,
    sql`SELECT item.group_name AS groupName, count(*) AS itemCount,
      sum(valuation.closing_value) AS closingValue
    FROM ${buildValuedItems(date)}
    GROUP BY item.group_name`,
  );
}

export function selectStoredItemBalances(
  reader: SqlReader,
  date: EpochDay,
  filter: ItemFilter,
): Promise<ItemBalance[]> {
  return selectRows(
    reader,
    sql`SELECT item.item_id AS itemId, item.name, item.group_name AS groupName, item.unit,
      valuation.closing_quantity AS closingQuantity, valuation.closing_value AS closingValue
    FROM ${buildValuedItems(date)}
    WHERE ${buildItemCondition(filter)}
    ORDER BY item.name COLLATE NOCASE, item.item_id`,
  );
}

export function selectInterimPositions(
  reader: SqlReader,
  date: EpochDay,
  filter: ItemFilter,
): Promise<InterimPosition[]> {
  return selectRows(
    reader,
    sql`SELECT item.item_id AS itemId, item.group_name AS groupName, ${ITEM_POSITION_COLUMNS},
      valuation.closing_value AS storedValue,
      valuation.quantity_offset AS quantityOffset, valuation.value_offset AS valueOffset
    FROM item_valuations AS valuation
    JOIN stock_items AS item ON item.item_key = valuation.item_key
    ${buildItemPositionJoins(date)}
    WHERE valuation.last_change_date > ${date} AND valuation.from_date <= ${date}
      AND ${buildItemCondition(filter)}`,
  );
}

export function selectStockGroups(
  reader: SqlReader,
): Promise<{ name: string; parentName: string | null }[]> {
  return reader.query(
    'SELECT name, parent_name AS parentName FROM stock_groups ORDER BY name COLLATE NOCASE',
  );
}

/** Returns the totals from the item's first voucher to the end of `date`. */
export async function selectCumulativeFlow(
  reader: SqlReader,
  itemId: string,
  date: EpochDay,
): Promise<StockFlow> {
  const [flow] = await selectRows<StockFlow>(
    reader,
    sql`SELECT inward_quantity AS inwardQuantity, inward_value AS inwardValue,
      outward_quantity AS outwardQuantity, outward_value AS outwardValue
    FROM item_cumulative_totals
    WHERE item_key = (SELECT item_key FROM stock_items WHERE item_id = ${itemId}) AND date <= ${date}
    ORDER BY date DESC LIMIT 1`,
  );
  return (
    flow ?? {
      inwardQuantity: 0,
      inwardValue: 0,
      outwardQuantity: 0,
      outwardValue: 0,
    }
  );
}
