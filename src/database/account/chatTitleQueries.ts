import type { SqlReader, SqlWriter } from '../../platform/sqlite';

export async function selectTitlesByNumber(
  reader: SqlReader,
  mobileNumber: string,
): Promise<string[]> {
  const rows = await reader.query<{ title: string }>(
    'SELECT title FROM chat_titles WHERE mobile_number = ?',
    [mobileNumber],
  );
  return rows.map(row => row.title);
}

export async function selectNumbersByTitleKey(
  reader: SqlReader,
  titleKey: string,
): Promise<string[]> {
  const rows = await reader.query<{ mobileNumber: string }>(
    'SELECT mobile_number AS mobileNumber FROM chat_titles WHERE title_key = ?',
    [titleKey],
  );
  return rows.map(row => row.mobileNumber);
}

export function upsertChatTitle(
  writer: SqlWriter,
  titleKey: string,
  mobileNumber: string,
  title: string,
): Promise<void> {
  return writer.execute(
    'INSERT OR REPLACE INTO chat_titles (title_key, mobile_number, title) VALUES (?, ?, ?)',
    [titleKey, mobileNumber, title],
  );
}
