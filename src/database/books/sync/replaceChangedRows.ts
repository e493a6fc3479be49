import type { SqlValue, SqlWriter } from '../../../platform/sqlite';
import { insertRows, type SqlRow, type TableColumns } from '../../insertRows';
import { buildKeyCondition } from '../../keyFilter';

/** Returns the first value of each row that does not occur equally often in both lists. */
function findChangedKeys(
  storedRows: readonly SqlRow[],
  newRows: readonly SqlRow[],
): Set<number> {
  const surplusByRow = new Map<string, number>();
  function countRow(row: SqlRow, increment: number): void {
    const json = JSON.stringify(row);
    surplusByRow.set(json, (surplusByRow.get(json) ?? 0) + increment);
  }
  storedRows.forEach(row => countRow(row, -1));
  newRows.forEach(row => countRow(row, 1));

  const changedKeys = new Set<number>();
  surplusByRow.forEach((surplus, json) => {
    if (surplus !== 0) {
      changedKeys.add(JSON.parse(json)[0]);
    }
  });
  return changedKeys;
}

/**
 * Makes `table` hold exactly `rows`, and returns the keys whose rows it had to add, change or
 * delete. The first column is an integer key, which several rows can share.
 */
export async function replaceChangedRows(
  writer: SqlWriter,
  table: TableColumns,
  rows: readonly SqlRow[],
): Promise<number[]> {
  const { name, columns } = table;
  const records = await writer.query<Record<string, SqlValue>>(
    `SELECT ${columns.join(', ')} FROM ${name}`,
  );
  const changedKeys = findChangedKeys(
    records.map(record => columns.map(column => record[column])),
    rows,
  );
  const keys = Array.from(changedKeys);
  await writer.execute(
    `DELETE FROM ${name} WHERE ${buildKeyCondition(columns[0], keys)}`,
  );
  await insertRows(
    writer,
    table,
    rows.filter(row => changedKeys.has(Number(row[0]))),
  );
  return keys;
}
