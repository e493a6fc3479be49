import type { SqlReader, SqlWriter } from '../../platform/sqlite';

/** Returns null if the company's slabs were never edited. */
export async function selectSlabBounds(
  reader: SqlReader,
  companyId: string,
): Promise<number[] | null> {
  const [row] = await reader.query<{ bounds: string }>(
    'SELECT bounds FROM ageing_slabs WHERE company_id = ?',
    [companyId],
  );
  return row ? JSON.parse(row.bounds) : null;
}

export function upsertSlabBounds(
  writer: SqlWriter,
  companyId: string,
  bounds: readonly number[],
): Promise<void> {
  return writer.execute(
    'INSERT OR REPLACE INTO ageing_slabs (company_id, bounds) VALUES (?, ?)',
    [companyId, JSON.stringify(bounds)],
  );
}
