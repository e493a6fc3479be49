import { del, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {
  SqlConnection,
  SqliteDriver,
  SqlValue,
} from '../../src/platform/sqlite';
import { bindLikeAndroid } from '../../test/fakes/androidBinding';

const sqlJsPromise = initSqlJs({ locateFile: () => wasmUrl });

function createConnection(database: Database, fileName: string): SqlConnection {
  return {
    async query<Row>(sql: string, parameters?: readonly SqlValue[]) {
      const rows: Row[] = [];
      database.each(
        sql,
        bindLikeAndroid(sql, parameters),
        row => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
    async execute(sql, parameters) {
      database.run(sql, bindLikeAndroid(sql, parameters));
      if (sql === 'COMMIT') {
        await set(fileName, database.export());
      }
    },
    close: async () => database.close(),
  };
}

/** sql.js in memory, saved to IndexedDB after each transaction. */
export const browserSqlite: SqliteDriver = {
  async openDatabase(fileName) {
    const sqlJs = await sqlJsPromise;
    return createConnection(
      new sqlJs.Database(await get<Uint8Array>(fileName)),
      fileName,
    );
  },
  deleteDatabase: fileName => del(fileName),
};
