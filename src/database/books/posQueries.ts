import {
  type EpochDay,
  type Paise,
  PAISE_PER_RUPEE,
  QUANTITY_SCALE,
} from '@lekhapal/workbook';
import type { Period } from '../../accounting/periods';
import type {
  MatchableBill,
  MatchableVoucher,
} from '../../accounting/pos/tallyMatch';
import type { SqlReader } from '../../platform/sqlite';
import { splitIntoChunks } from '../insertRows';
import {
  joinValues,
  selectFirstRow,
  selectRows,
  sql,
  type SqlFragment,
} from '../sqlFragment';
import { IS_PARTY } from './partyQueries';

interface SaleRate {
  date: EpochDay;
  /** In rupees, without tax. */
  rate: number;
}

/** A statement can bind each value of a chunk twice and stay within the parameter limit. */
const CHUNK_SIZE = 450;

async function selectInChunks<Value, Row>(
  reader: SqlReader,
  values: Value[],
  buildStatement: (chunk: Value[]) => SqlFragment,
): Promise<Row[]> {
  const results: Row[][] = [];
  for (const chunk of splitIntoChunks(values, CHUNK_SIZE)) {
    results.push(await selectRows<Row>(reader, buildStatement(chunk)));
  }
  return results.flat();
}

/** Returns the item's latest sale up to `maxDate` that was not free, or null. */
export function selectLastSaleRate(
  reader: SqlReader,
  itemId: string,
  maxDate: EpochDay,
): Promise<SaleRate | null> {
  return selectFirstRow(
    reader,
    sql`SELECT line.date, coalesce(line.rate, 1.0 * line.amount / ${PAISE_PER_RUPEE} * ${QUANTITY_SCALE} / line.quantity) AS rate
    FROM inventory_lines AS line CROSS JOIN vouchers AS voucher USING (voucher_key)
    WHERE line.item_key = (SELECT item_key FROM stock_items WHERE item_id = ${itemId})
      AND line.date <= ${maxDate} AND line.amount > 0 AND line.quantity > 0 AND voucher.type = 'sales'
    ORDER BY line.date DESC, voucher.number_order DESC, line.line_index DESC LIMIT 1`,
  );
}

/** Returns the largest serial number that follows `prefix` in a sales voucher's number or reference, or 0. */
export async function selectLastVoucherSerial(
  reader: SqlReader,
  prefix: string,
  period: Period,
): Promise<number> {
  function buildSerial(column: SqlFragment): SqlFragment {
    const suffix = sql`substr(${column}, ${prefix.length + 1})`;
    return sql`CASE WHEN substr(${column}, 1, ${prefix.length}) = ${prefix} COLLATE NOCASE
      AND ${suffix} NOT GLOB '*[^0-9]*' THEN CAST(${suffix} AS INTEGER) ELSE 0 END`;
  }
  const [{ serial }] = await selectRows<{ serial: number | null }>(
    reader,
    sql`SELECT max(max(${buildSerial(sql`number`)}, ${buildSerial(sql`reference`)})) AS serial
    FROM vouchers WHERE type = 'sales' AND date BETWEEN ${period.from} AND ${period.to}`,
  );
  return serial ?? 0;
}

/** Returns uncancelled sales vouchers that carry the number of one of `bills`, which are sorted by date. */
export function selectVouchersWithBillNumbers(
  reader: SqlReader,
  bills: MatchableBill[],
): Promise<MatchableVoucher[]> {
  return selectInChunks(reader, bills, chunk => {
    const numbers = joinValues(chunk.map(bill => bill.number.toUpperCase()));
    return sql`SELECT voucher_id AS voucherId, number, reference, date, total_amount AS totalAmount
      FROM vouchers
      WHERE type = 'sales' AND date BETWEEN ${chunk[0].date} AND ${chunk[chunk.length - 1].date}
        AND NOT cancelled AND (upper(number) IN (${numbers}) OR upper(reference) IN (${numbers}))`;
  });
}

/** Returns those of `voucherIds` that exist. */
export async function selectExistingVoucherIds(
  reader: SqlReader,
  voucherIds: string[],
): Promise<Set<string>> {
  const rows = await selectInChunks<string, { voucherId: string }>(
    reader,
    voucherIds,
    chunk =>
      sql`SELECT voucher_id AS voucherId FROM vouchers WHERE voucher_id IN (${joinValues(chunk)})`,
  );
  return new Set(rows.map(row => row.voucherId));
}

/** Returns the total of each of `voucherIds` that is not cancelled and debits no party. */
export async function selectCashSaleTotals(
  reader: SqlReader,
  voucherIds: string[],
): Promise<Map<string, Paise>> {
  const rows = await selectInChunks<
    string,
    { voucherId: string; totalAmount: Paise }
  >(
    reader,
    voucherIds,
    chunk => sql`SELECT voucher_id AS voucherId, total_amount AS totalAmount FROM vouchers
      WHERE voucher_id IN (${joinValues(chunk)}) AND NOT cancelled AND NOT EXISTS (
        SELECT 1 FROM entries CROSS JOIN ledgers USING (ledger_key)
        WHERE entries.voucher_key = vouchers.voucher_key AND amount > 0 AND ${IS_PARTY}
      )`,
  );
  return new Map(rows.map(row => [row.voucherId, row.totalAmount]));
}
