import { Mutex } from 'async-mutex';
import type {
  SqlConnection,
  SqliteDriver,
  SqlReader,
  SqlWriter,
} from '../platform/sqlite';
import { applyMigrations, type Migration } from './migrate';
import { runTransaction } from './transaction';

/**
 * One SQLite file. Operations run one at a time, so a `read` sees one consistent state and never
 * an open transaction. An operation must not call `read` or `write` of any database: it can deadlock.
 */
export interface Database {
  read<Result>(
    operation: (reader: SqlReader) => Promise<Result>,
  ): Promise<Result>;
  /** Runs `operation` in one transaction, and rolls back if it rejects. */
  write<Result>(
    operation: (writer: SqlWriter) => Promise<Result>,
  ): Promise<Result>;
  /** Closes the file after the pending operations. The next operation opens it again. */
  close(): Promise<void>;
  /** Closes and deletes the file, with no operation in between. */
  deleteFile(): Promise<void>;
}

export interface DatabaseOptions {
  sqlite: SqliteDriver;
  migrations: readonly Migration[];
  /** Called on every open, so that closing the database can switch it to another file. */
  getFileName(): Promise<string>;
  onCommit?(): void;
}

async function openConnection(
  options: DatabaseOptions,
): Promise<SqlConnection> {
  const connection = await options.sqlite.openDatabase(
    await options.getFileName(),
  );
  try {
    await applyMigrations(connection, options.migrations);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** The file is opened and migrated by the first operation. */
export function createDatabase(options: DatabaseOptions): Database {
  const mutex = new Mutex();
  let connection: SqlConnection | null = null;

  function runExclusive<Result>(
    operation: (opened: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      connection ??= await openConnection(options);
      return operation(connection);
    });
  }

  async function closeConnection(): Promise<void> {
    await connection?.close();
    connection = null;
  }

  return {
    read: runExclusive,
    async write(operation) {
      const result = await runExclusive(writer =>
        runTransaction(writer, operation),
      );
      options.onCommit?.();
      return result;
    },
    close: () => mutex.runExclusive(closeConnection),
    deleteFile: () =>
      mutex.runExclusive(async () => {
        await closeConnection();
        await options.sqlite.deleteDatabase(await options.getFileName());
      }),
  };
}
