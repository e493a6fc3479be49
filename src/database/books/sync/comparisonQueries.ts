import type { EpochDay, Paise, Quantity } from '@lekhapal/workbook';
import type { SqlReader } from '../../../platform/sqlite';
import { selectRows, sql } from '../../sqlFragment';
import {
  buildItemPositionJoins,
  ITEM_POSITION_COLUMNS,
} from '../itemPositions';

/** Tally's figures for the two excluded roles are not sums of entries. */
const COMPARABLE_BALANCES = sql`
  SELECT ledger_id AS ledgerId, date, amount
  FROM tally_ledger_balances JOIN ledgers USING (ledger_key)
  WHERE role NOT IN ('profitAndLoss', 'stock')`;

/** Counts of ledgers and items together. */
export interface ComparisonCoverage {
  checkedCount: number;
  uncheckedCount: number;
}

export interface QuantityDifference {
  name: string;
  unit: string | null;
  quantity: Quantity;
  tallyQuantity: Quantity;
}

export async function selectComparisonCoverage(
  reader: SqlReader,
): Promise<ComparisonCoverage> {
  const [{ checkedCount, totalCount }] = await selectRows<{
    checkedCount: number;
    totalCount: number;
  }>(
    reader,
    sql`SELECT
      (SELECT count(DISTINCT ledgerId) FROM (${COMPARABLE_BALANCES}))
        + (SELECT count(DISTINCT item_key) FROM tally_stock_balances) AS checkedCount,
      (SELECT count(*) FROM ledgers) + (SELECT count(*) FROM stock_items) AS totalCount`,
  );
  return { checkedCount, uncheckedCount: totalCount - checkedCount };
}

/** Returns the dates for which the workbook has any of Tally's balances, latest first. */
export async function selectTallyBalanceDates(
  reader: SqlReader,
): Promise<EpochDay[]> {
  const rows = await reader.query<{ date: EpochDay }>(
    `SELECT date FROM tally_ledger_balances UNION SELECT date FROM tally_stock_balances
     ORDER BY date DESC`,
  );
  return rows.map(row => row.date);
}

export function selectTallyLedgerBalances(
  reader: SqlReader,
  date: EpochDay,
): Promise<{ ledgerId: string; amount: Paise }[]> {
  return selectRows(reader, sql`${COMPARABLE_BALANCES} AND date = ${date}`);
}

export function selectQuantityDifferences(
  reader: SqlReader,
  date: EpochDay,
): Promise<QuantityDifference[]> {
  return selectRows(
    reader,
    sql`SELECT name, unit, quantity, tallyQuantity
      FROM (
        SELECT item.name AS name, item.unit AS unit, ${ITEM_POSITION_COLUMNS}
        FROM stock_items AS item ${buildItemPositionJoins(date)}
      )
      WHERE tallyDate = ${date} AND quantity != tallyQuantity
      ORDER BY name`,
  );
}
