import {
  MAX_SQL_PARAMETER_COUNT,
  type SqlValue,
  type SqlWriter,
} from '../platform/sqlite';

export interface TableColumns {
  name: string;
  columns: readonly string[];
}

/** The values of one row, in the order of `TableColumns.columns`. */
export type SqlRow = readonly SqlValue[];

/** Returns `?, ?, ?` for a `count` of 3. */
export function buildPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

/**
 * Inserts `rows` with as few statements as the parameter limit allows. Call it in a transaction:
 * `OR FAIL` skips the statement journal, so a failed statement leaves its earlier rows behind.
 */
export async function insertRows(
  writer: SqlWriter,
  { name, columns }: TableColumns,
  rows: readonly SqlRow[],
): Promise<void> {
  const rowPlaceholders = `(${buildPlaceholders(columns.length)})`;
  const chunkSize = Math.floor(MAX_SQL_PARAMETER_COUNT / columns.length);
  for (const chunk of splitIntoChunks(rows, chunkSize)) {
    const values = Array(chunk.length).fill(rowPlaceholders).join(', ');
    await writer.execute(
      `INSERT OR FAIL INTO ${name} (${columns.join(', ')}) VALUES ${values}`,
      // `concat` is several times faster than `flat`.
      ([] as SqlValue[]).concat(...chunk),
    );
  }
}

export async function replaceAllRows(
  writer: SqlWriter,
  table: TableColumns,
  rows: readonly SqlRow[],
): Promise<void> {
  await writer.execute(`DELETE FROM ${table.name}`);
  await insertRows(writer, table, rows);
}
