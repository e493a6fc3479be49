export type SqlValue = string | number | null;

export interface SqlReader {
  /**
   * Runs a SELECT. Android binds its parameters as text, and null as `''`, so write
   * `CAST(? AS INTEGER)` wherever a number is not compared directly with an integer column.
   */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlWriter extends SqlReader {
  /**
   * Runs one statement that returns no rows. Android keeps the types of `parameters` only if the
   * first word is INSERT, UPDATE or DELETE; it binds others, such as REPLACE and WITH, as `query`
   * does. Any ROLLBACK ends the whole transaction, so savepoints are not available.
   */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
}

export interface SqlConnection extends SqlWriter {
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Creates the database if it does not exist. */
  openDatabase(fileName: string): Promise<SqlConnection>;
  /** Resolves also if the database does not exist. */
  deleteDatabase(fileName: string): Promise<void>;
}

/** The limit of SQLite 3.18, which Android 8 ships. */
export const MAX_SQL_PARAMETER_COUNT = 999;
