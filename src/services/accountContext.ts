import { Mutex } from 'async-mutex';
import { ACCOUNT_MIGRATIONS } from '../database/account/migrations';
import { selectDatabaseFileName } from '../database/account/workbookQueries';
import { BOOKS_MIGRATIONS } from '../database/books/migrations';
import { createDatabase, type Database } from '../database/database';
import { type AccountSettings, createAccountSettings } from './accountSettings';
import type { AppRuntime } from './runtime';
import type { SyncFailure } from './sync/syncFailure';

export const DEMO_ACCOUNT_ID = 'demo';

/** The stored data of one Google account, or of the demo. */
export interface AccountContext {
  runtime: AppRuntime;
  accountId: string;
  isDemo: boolean;
  database: Database;
  settings: AccountSettings;
  /** Returns the same object for the same `workbookId`. */
  getBooksDatabase(workbookId: string): Database;
  /** Returns the lock that is held while a workbook is synced or its files are deleted. */
  getSyncMutex(workbookId: string): Mutex;
  /** Resolves when the syncs that are running or waiting now have finished. */
  waitForSyncs(): Promise<unknown>;
  /** By workbook id, the latest sync's failure if a full disk kept it out of the sync log. */
  unloggedSyncFailures: Map<string, SyncFailure>;
}

export function createAccountContext(
  runtime: AppRuntime,
  accountId: string,
): AccountContext {
  const { sqlite, keyValueStorage } = runtime.dependencies;
  const booksDatabases = new Map<string, Database>();
  const syncMutexes = new Map<string, Mutex>();
  const database = createDatabase({
    sqlite,
    migrations: ACCOUNT_MIGRATIONS,
    getFileName: async () => `account-${encodeURIComponent(accountId)}.db`,
    onCommit: runtime.notifyChange,
  });

  function createBooksDatabase(workbookId: string): Database {
    return createDatabase({
      sqlite,
      migrations: BOOKS_MIGRATIONS,
      async getFileName() {
        const fileName = await database.read(reader =>
          selectDatabaseFileName(reader, workbookId),
        );
        if (fileName === null) {
          throw new Error(`Workbook ${workbookId} has not been imported`);
        }
        return fileName;
      },
      onCommit: runtime.notifyChange,
    });
  }

  return {
    runtime,
    accountId,
    isDemo: accountId === DEMO_ACCOUNT_ID,
    database,
    settings: createAccountSettings(
      keyValueStorage,
      accountId,
      runtime.notifyChange,
    ),
    getBooksDatabase(workbookId) {
      const books =
        booksDatabases.get(workbookId) ?? createBooksDatabase(workbookId);
      booksDatabases.set(workbookId, books);
      return books;
    },
    getSyncMutex(workbookId) {
      const mutex = syncMutexes.get(workbookId) ?? new Mutex();
      syncMutexes.set(workbookId, mutex);
      return mutex;
    },
    waitForSyncs: () =>
      Promise.all(
        Array.from(syncMutexes.values(), mutex => mutex.waitForUnlock()),
      ),
    unloggedSyncFailures: new Map(),
  };
}
