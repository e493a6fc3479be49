import { rm } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type {
  SqlConnection,
  SqliteDriver,
  SqlValue,
} from '../../src/platform/sqlite';
import { bindLikeAndroid } from './androidBinding';
import { recordStatement } from './sqlRecorder';

/** Android keeps this many compiled statements per connection. */
const STATEMENT_CACHE_SIZE = 25;

/** Jest does not recognise the native module's errors as instances of `Error`. */
function rethrowAsError<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}

function createConnection(
  database: Sqlite.Database,
  onClose?: () => void,
): SqlConnection {
  const statements = new Map<string, Sqlite.Statement>();

  function getStatement(sql: string): Sqlite.Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    if (statements.size > STATEMENT_CACHE_SIZE) {
      statements.clear();
    }
    statements.set(sql, statement);
    recordStatement(sql);
    return statement;
  }

  return {
    async query<Row>(sql: string, parameters?: readonly SqlValue[]) {
      return rethrowAsError(
        () => getStatement(sql).all(bindLikeAndroid(sql, parameters)) as Row[],
      );
    },
    async execute(sql, parameters) {
      rethrowAsError(() =>
        getStatement(sql).run(bindLikeAndroid(sql, parameters)),
      );
    },
    close: async () => onClose?.(),
  };
}

interface MemorySqliteDriver extends SqliteDriver {
  getFileNames(): string[];
}

/** A database keeps its content from one connection to the next, until it is deleted. */
export function createMemorySqlite(): MemorySqliteDriver {
  const databases = new Map<string, Sqlite.Database>();
  return {
    async openDatabase(fileName) {
      const database = databases.get(fileName) ?? new Sqlite(':memory:');
      databases.set(fileName, database);
      return createConnection(database);
    },
    async deleteDatabase(fileName) {
      databases.get(fileName)?.close();
      databases.delete(fileName);
    },
    getFileNames: () => [...databases.keys()],
  };
}

export function createFileSqlite(directory: string): SqliteDriver {
  return {
    async openDatabase(fileName) {
      const database = new Sqlite(path.join(directory, fileName));
      return createConnection(database, () => database.close());
    },
    deleteDatabase: fileName =>
      rm(path.join(directory, fileName), { force: true }),
  };
}
