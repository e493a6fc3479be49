import {
  MAX_SQL_PARAMETER_COUNT,
  type SqlReader,
  type SqlValue,
} from '../../../platform/sqlite';
import { buildPlaceholders, splitIntoChunks } from '../../insertRows';
import { buildKeyCondition } from '../../keyFilter';
import type { VoucherRows } from './voucherRows';

export interface StoredVoucher extends Pick<
  VoucherRows,
  'rowHash' | 'printDetails'
> {
  id: string;
  key: number;
}

export function selectPartitionVouchers(
  reader: SqlReader,
  partitionName: string,
  maxRowCount: number,
): Promise<StoredVoucher[]> {
  return reader.query<StoredVoucher>(
    `SELECT voucher_id AS id, voucher_key AS key, row_hash AS rowHash, details AS printDetails
     FROM vouchers LEFT JOIN voucher_print_details USING (voucher_key)
     WHERE partition_name = ? LIMIT CAST(? AS INTEGER)`,
    [partitionName, maxRowCount],
  );
}

async function selectPartitionNames(
  reader: SqlReader,
  condition: string,
  parameters?: readonly SqlValue[],
): Promise<string[]> {
  const rows = await reader.query<{ name: string }>(
    `SELECT DISTINCT partition_name AS name FROM vouchers WHERE ${condition}`,
    parameters,
  );
  return rows.map(row => row.name);
}

/** A name can occur more than once. */
export async function selectPartitionsOfVouchers(
  reader: SqlReader,
  voucherIds: readonly string[],
): Promise<string[]> {
  const names: string[] = [];
  for (const ids of splitIntoChunks(voucherIds, MAX_SQL_PARAMETER_COUNT)) {
    const condition = `voucher_id IN (${buildPlaceholders(ids.length)})`;
    names.push(...(await selectPartitionNames(reader, condition, ids)));
  }
  return names;
}

/** Returns the partitions with a voucher that refers to one of the ledgers or items. */
export function selectPartitionsOfMasters(
  reader: SqlReader,
  ledgerKeys: readonly number[],
  itemKeys: readonly number[],
): Promise<string[]> {
  return selectPartitionNames(
    reader,
    `${buildKeyCondition('party_ledger_key', ledgerKeys)}
     OR ${buildKeyCondition('main_ledger_key', ledgerKeys)}
     OR voucher_key IN (
       SELECT voucher_key FROM entries WHERE ${buildKeyCondition('ledger_key', ledgerKeys)}
       UNION ALL
       SELECT voucher_key FROM inventory_lines WHERE ${buildKeyCondition('item_key', itemKeys)}
     )`,
  );
}
