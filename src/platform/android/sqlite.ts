import SQLite, {
  type ResultSet,
  type SQLError,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import type { SqlConnection, SqliteDriver, SqlValue } from '../sqlite';

SQLite.enablePromise(true);

function createConnection(database: SQLiteDatabase): SqlConnection {
  async function runStatement(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<ResultSet> {
    try {
      const [resultSet] = await database.executeSql(sql, [...parameters]);
      return resultSet;
    } catch (error) {
      // The library rejects with a plain object.
      throw new Error((error as SQLError).message);
    }
  }

  return {
    async query(sql, parameters) {
      const { rows } = await runStatement(sql, parameters);
      return rows.raw();
    },
    async execute(sql, parameters) {
      await runStatement(sql, parameters);
    },
    close: () => database.close(),
  };
}

export const sqlite: SqliteDriver = {
  // The library's own promise resolves before the file is open and never rejects.
  openDatabase: fileName =>
    new Promise((resolve, reject) => {
      SQLite.openDatabase(
        { name: fileName },
        database => resolve(createConnection(database)),
        reject,
      );
    }),
  deleteDatabase: fileName => SQLite.deleteDatabase({ name: fileName }),
};
