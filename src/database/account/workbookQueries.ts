import type { SqlReader } from '../../platform/sqlite';

/** Returns null if the workbook has not been imported. */
export async function selectDatabaseFileName(
  reader: SqlReader,
  workbookId: string,
): Promise<string | null> {
  const [row] = await reader.query<{ fileName: string | null }>(
    'SELECT database_file_name AS fileName FROM workbooks WHERE workbook_id = ?',
    [workbookId],
  );
  return row?.fileName ?? null;
}
