import type { AccountContext } from '../accountContext';
import {
  deleteBooksFiles,
  forEachWorkbookExclusively,
} from '../sync/booksFiles';

/** Deletes the account's books, its own database, its settings and the cached PDF and CSV files. Waits for running syncs. */
export async function deleteAccountData(
  account: AccountContext,
): Promise<void> {
  // A first import that is still reading the control sheets has no row in the database yet.
  await account.waitForSyncs();
  await forEachWorkbookExclusively(account, workbookId =>
    deleteBooksFiles(account, workbookId),
  );
  await account.database.deleteFile();
  await account.settings.deleteAllValues();
  await account.runtime.dependencies.fileCache.deleteFilesOlderThan(Infinity);
}
