import type { EpochDay } from '@lekhapal/workbook';
import { getNumberOrder } from '../../../accounting/numberOrder';
import type { SqlReader, SqlValue, SqlWriter } from '../../../platform/sqlite';
import { insertRows, type SqlRow, type TableColumns } from '../../insertRows';
import { buildKeyCondition } from '../../keyFilter';
import type { MasterKeys } from './masterWriter';
import {
  ENTRY_COLUMNS,
  INVENTORY_COLUMNS,
  VOUCHER_COLUMNS,
  type VoucherRows,
} from './voucherRows';

const VOUCHERS: TableColumns = {
  name: 'vouchers',
  columns: [
    ...VOUCHER_COLUMNS,
    'voucher_key',
    'voucher_id',
    'row_hash',
    'number_order',
  ],
};
const PRINT_DETAILS: TableColumns = {
  name: 'voucher_print_details',
  columns: ['voucher_key', 'details'],
};
const ENTRIES: TableColumns = {
  name: 'entries',
  columns: ENTRY_COLUMNS,
};
const INVENTORY_LINES: TableColumns = {
  name: 'inventory_lines',
  columns: INVENTORY_COLUMNS,
};

/** The ledgers and items that some vouchers have lines for, and the earliest of their dates. */
export interface VoucherScope extends MasterKeys {
  fromDate: EpochDay;
}

function appendLines(
  rows: SqlRow[],
  lines: SqlValue[][],
  voucherKey: number,
): void {
  for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
    lines[lineIndex][0] = voucherKey;
    rows.push(lines[lineIndex]);
  }
}

/** Returns the keys that it assigned to `vouchers`. */
export async function insertVouchers(
  writer: SqlWriter,
  vouchers: readonly VoucherRows[],
): Promise<number[]> {
  const [{ firstKey }] = await writer.query<{ firstKey: number }>(
    'SELECT ifnull(max(voucher_key), 0) + 1 AS firstKey FROM vouchers',
  );
  const voucherRows: SqlRow[] = [];
  const detailRows: SqlRow[] = [];
  const entryRows: SqlRow[] = [];
  const inventoryRows: SqlRow[] = [];
  vouchers.forEach((voucher, voucherIndex) => {
    const key = firstKey + voucherIndex;
    voucherRows.push(
      voucher.values.concat([
        key,
        voucher.voucherId,
        voucher.rowHash,
        getNumberOrder(voucher.number),
      ]),
    );
    if (voucher.printDetails !== null) {
      detailRows.push([key, voucher.printDetails]);
    }
    appendLines(entryRows, voucher.entries, key);
    appendLines(inventoryRows, voucher.inventoryLines, key);
  });
  await insertRows(writer, VOUCHERS, voucherRows);
  await insertRows(writer, PRINT_DETAILS, detailRows);
  await insertRows(writer, ENTRIES, entryRows);
  await insertRows(writer, INVENTORY_LINES, inventoryRows);
  return vouchers.map((_voucher, voucherIndex) => firstKey + voucherIndex);
}

/** `voucherKeys` must not be empty. */
export async function selectVoucherScope(
  reader: SqlReader,
  voucherKeys: readonly number[],
): Promise<VoucherScope> {
  const condition = buildKeyCondition('voucher_key', voucherKeys);
  const ledgers = await reader.query<{ key: number }>(
    `SELECT DISTINCT ledger_key AS key FROM entries
     INDEXED BY entries_by_voucher WHERE ${condition}`,
  );
  const items = await reader.query<{ key: number }>(
    `SELECT DISTINCT item_key AS key FROM inventory_lines
     INDEXED BY inventory_lines_by_voucher WHERE ${condition}`,
  );
  const [{ fromDate }] = await reader.query<{ fromDate: EpochDay }>(
    `SELECT min(date) AS fromDate FROM vouchers WHERE ${condition}`,
  );
  return {
    ledgerKeys: ledgers.map(ledger => ledger.key),
    itemKeys: items.map(item => item.key),
    fromDate,
  };
}

export async function deleteVouchers(
  writer: SqlWriter,
  voucherKeys: readonly number[],
): Promise<void> {
  const condition = buildKeyCondition('voucher_key', voucherKeys);
  for (const table of [VOUCHERS, PRINT_DETAILS, ENTRIES, INVENTORY_LINES]) {
    await writer.execute(`DELETE FROM ${table.name} WHERE ${condition}`);
  }
}
