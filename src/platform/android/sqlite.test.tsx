import Database from 'better-sqlite3';
import { NativeModules } from 'react-native';
import { sqlite } from './sqlite';

const UNOPENABLE_FILE_NAME = 'unopenable.db';

/** Speaks the protocol of the library's Java module, so that its JavaScript runs unchanged. */
function createNativeModule() {
  const database = new Database(':memory:');

  function runStatement({ sql, params }) {
    try {
      const statement = database.prepare(sql);
      const result = statement.reader
        ? { rows: statement.all(params) }
        : { rowsAffected: statement.run(params).changes };
      return { type: 'success', result };
    } catch ({ message }) {
      return { type: 'error', result: { message } };
    }
  }

  return {
    open: ({ name }, onSuccess, onError) =>
      setImmediate(name === UNOPENABLE_FILE_NAME ? onError : onSuccess),
    close: (_options, onSuccess) => setImmediate(onSuccess),
    backgroundExecuteSqlBatch: ({ executes }, onSuccess) =>
      setImmediate(() => onSuccess(executes.map(runStatement))),
  };
}

let connection;

beforeEach(async () => {
  NativeModules.SQLite = createNativeModule();
  connection = await sqlite.openDatabase('books.db');
  await connection.execute('CREATE TABLE entries (amount INTEGER UNIQUE)');
});

afterEach(() => connection.close());

it('returns the rows of a query with parameters', async () => {
  await connection.execute('INSERT INTO entries VALUES (?), (?)', [5, 2 ** 40]);

  const rows = await connection.query(
    'SELECT amount FROM entries WHERE amount > ?',
    [5],
  );

  expect(rows).toEqual([{ amount: 2 ** 40 }]);
});

it('keeps a transaction open across awaited statements', async () => {
  await connection.execute('BEGIN');
  await connection.execute('INSERT INTO entries VALUES (1)');
  await connection.execute('ROLLBACK');

  expect(await connection.query('SELECT * FROM entries')).toEqual([]);
});

it("rejects a failed statement with an Error that has SQLite's message", async () => {
  await expect(connection.query('SELECT * FROM missing')).rejects.toStrictEqual(
    new Error('no such table: missing'),
  );
});

it('runs the next statement after a failed one', async () => {
  await connection.execute('INSERT INTO missing VALUES (1)').catch(() => {});

  expect(await connection.query('SELECT 7 AS value')).toEqual([{ value: 7 }]);
});

it('rejects if the file cannot be opened', async () => {
  await expect(sqlite.openDatabase(UNOPENABLE_FILE_NAME)).rejects.toThrow(
    'Could not open database',
  );
});
