import type { EpochDay } from '@lekhapal/workbook';
import type { SqlWriter } from '../../../platform/sqlite';
import { buildKeyCondition, type KeySelection } from '../../keyFilter';

/** The derived rows that a write can have made wrong. */
interface StaleTotals {
  ledgerKeys: KeySelection;
  itemKeys: KeySelection;
  /** Totals before this date are still right. */
  fromDate: EpochDay;
}

export const ALL_TOTALS: StaleTotals = {
  ledgerKeys: 'all',
  itemKeys: 'all',
  fromDate: Number.MIN_SAFE_INTEGER,
};

interface CumulativeTable {
  name: string;
  keyColumn: string;
  totalColumns: string[];
  /** Returns a query for the key, the date and that day's amount of each total. */
  buildDailySql(condition: string): string;
}

const LEDGER_TOTALS: CumulativeTable = {
  name: 'ledger_cumulative_totals',
  keyColumn: 'ledger_key',
  totalColumns: ['debit_total', 'credit_total'],
  buildDailySql: condition => `
    SELECT ledger_key, date, sum(max(net_amount, 0)), sum(max(-net_amount, 0))
    FROM (
      SELECT ledger_key, date, sum(amount) AS net_amount
      FROM entries WHERE ${condition}
      GROUP BY ledger_key, date, voucher_key
    )
    GROUP BY ledger_key, date`,
};

const ITEM_TOTALS: CumulativeTable = {
  name: 'item_cumulative_totals',
  keyColumn: 'item_key',
  totalColumns: [
    'inward_quantity',
    'inward_value',
    'outward_quantity',
    'outward_value',
  ],
  buildDailySql: condition => `
    SELECT item_key, date,
      sum(CASE direction WHEN 'in' THEN stock_quantity ELSE 0 END),
      sum(CASE direction WHEN 'in' THEN stock_value ELSE 0 END),
      sum(CASE direction WHEN 'out' THEN stock_quantity ELSE 0 END),
      sum(CASE direction WHEN 'out' THEN stock_value ELSE 0 END)
    FROM inventory_lines WHERE ${condition} AND (stock_quantity != 0 OR stock_value != 0)
    GROUP BY item_key, date`,
};

/**
 * SQLite 3.18 has no window functions, so the daily amounts go into a temporary table in key and
 * date order, and a recursive query adds each row to the one before it. Each key's last total
 * before `fromDate` goes in first, as its starting value. No row crosses into JavaScript.
 */
async function rebuildCumulativeTable(
  writer: SqlWriter,
  { name, keyColumn, totalColumns, buildDailySql }: CumulativeTable,
  keys: KeySelection,
  fromDate: EpochDay,
): Promise<void> {
  const keyCondition = buildKeyCondition(keyColumn, keys);
  const staleCondition = `${keyCondition} AND date >= ${fromDate}`;
  const columns = `${keyColumn}, date, ${totalColumns.join(', ')}`;
  const runningSums = totalColumns.map(
    column =>
      `daily.${column} + CASE running.${keyColumn} WHEN daily.${keyColumn} THEN running.${column} ELSE 0 END`,
  );
  await writer.execute(`DELETE FROM ${name} WHERE ${staleCondition}`);
  await writer.execute(
    `CREATE TEMP TABLE daily_${name} AS
     SELECT ${keyColumn}, max(date) AS date, ${totalColumns.join(', ')}
     FROM ${name} WHERE ${keyCondition} GROUP BY ${keyColumn}
     UNION ALL ${buildDailySql(staleCondition)}
     ORDER BY 1, 2`,
  );
  await writer.execute(
    `INSERT OR FAIL INTO ${name} (${columns})
     WITH RECURSIVE running (row_index, ${columns}) AS (
       SELECT rowid, * FROM daily_${name} WHERE rowid = 1
       UNION ALL
       SELECT daily.rowid, daily.${keyColumn}, daily.date, ${runningSums.join(', ')}
       FROM running JOIN daily_${name} AS daily ON daily.rowid = running.row_index + 1
     )
     SELECT ${columns} FROM running WHERE date >= ${fromDate}`,
  );
  await writer.execute(`DROP TABLE daily_${name}`);
}

async function rebuildVoucherDailyTotals(
  writer: SqlWriter,
  fromDate: EpochDay,
): Promise<void> {
  await writer.execute('DELETE FROM voucher_daily_totals WHERE date >= ?', [
    fromDate,
  ]);
  await writer.execute(
    `INSERT OR FAIL INTO voucher_daily_totals (type, date, voucher_count, total_amount,
       taxable_amount, cgst_amount, sgst_amount, igst_amount, cess_amount)
     SELECT type, date, count(*), sum(total_amount),
       sum(taxable_amount), sum(cgst_amount), sum(sgst_amount), sum(igst_amount), sum(cess_amount)
     FROM vouchers WHERE date >= ? GROUP BY date, type`,
    [fromDate],
  );
}

export async function rebuildTotals(
  writer: SqlWriter,
  { ledgerKeys, itemKeys, fromDate }: StaleTotals,
): Promise<void> {
  await rebuildCumulativeTable(writer, LEDGER_TOTALS, ledgerKeys, fromDate);
  await rebuildCumulativeTable(writer, ITEM_TOTALS, itemKeys, fromDate);
  await rebuildVoucherDailyTotals(writer, fromDate);
}
