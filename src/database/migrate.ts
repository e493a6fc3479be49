import type { SqlWriter } from '../platform/sqlite';
import { runTransaction } from './transaction';

/** The statements that raise a schema by one version. A released migration never changes. */
export type Migration = readonly string[];

/** Applies the pending migrations. The schema version is the count of applied migrations. */
export async function applyMigrations(
  writer: SqlWriter,
  migrations: readonly Migration[],
): Promise<void> {
  const [{ user_version: storedVersion }] = await writer.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new Error(
      `Schema version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await runTransaction(writer, async () => {
      for (const statement of migrations[version]) {
        await writer.execute(statement);
      }
      await writer.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
