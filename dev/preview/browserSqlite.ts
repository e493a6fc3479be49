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

/** Lets the page paint between statements, as the phone's asynchronous driver does. */
function waitForNextTask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  return new Promise(resolve => {
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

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
      await waitForNextTask();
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
