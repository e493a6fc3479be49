import type { SqlWriter } from '../platform/sqlite';

export async function runTransaction<Result>(
  writer: SqlWriter,
  operation: (writer: SqlWriter) => Promise<Result>,
): Promise<Result> {
  await writer.execute('BEGIN');
  try {
    const result = await operation(writer);
    await writer.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not hide `error`.
    await writer.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
