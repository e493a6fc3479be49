import type { SqlReader, SqlWriter } from '../../platform/sqlite';

export async function selectLinkedNumber(
  reader: SqlReader,
  chatId: string,
): Promise<string | null> {
  const [row] = await reader.query<{ mobileNumber: string }>(
    'SELECT mobile_number AS mobileNumber FROM chat_links WHERE chat_id = ?',
    [chatId],
  );
  return row?.mobileNumber ?? null;
}

export function upsertChatLink(
  writer: SqlWriter,
  chatId: string,
  mobileNumber: string,
): Promise<void> {
  return writer.execute(
    'INSERT OR REPLACE INTO chat_links (chat_id, mobile_number) VALUES (?, ?)',
    [chatId, mobileNumber],
  );
}

export function deleteChatLink(
  writer: SqlWriter,
  chatId: string,
): Promise<void> {
  return writer.execute('DELETE FROM chat_links WHERE chat_id = ?', [chatId]);
}
