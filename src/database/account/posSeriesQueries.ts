import type { SqlReader, SqlWriter } from '../../platform/sqlite';

/** Returns 0 if no bill has been numbered under `prefix`. */
export async function selectLastSerial(
  reader: SqlReader,
  companyId: string,
  prefix: string,
): Promise<number> {
  const [row] = await reader.query<{ lastSerial: number }>(
    'SELECT last_serial AS lastSerial FROM pos_number_series WHERE company_id = ? AND prefix = ?',
    [companyId, prefix],
  );
  return row?.lastSerial ?? 0;
}

export function upsertLastSerial(
  writer: SqlWriter,
  companyId: string,
  prefix: string,
  lastSerial: number,
): Promise<void> {
  return writer.execute(
    'INSERT OR REPLACE INTO pos_number_series (company_id, prefix, last_serial) VALUES (?, ?, ?)',
    [companyId, prefix, lastSerial],
  );
}
