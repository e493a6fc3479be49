import type { AccountContext } from '../accountContext';
import { forEachWorkbookExclusively, setActiveFile } from '../sync/booksFiles';

/** Deletes the account's books, its own database and its settings. Waits for running syncs. */
export async function deleteAccountData(
  account: AccountContext,
): Promise<void> {
  // A first import that is still reading the control sheets has no row in the database yet.
  await account.waitForSyncs();
  await forEachWorkbookExclusively(account, workbookId =>
    setActiveFile(account, workbookId, null),
  );
  await account.database.deleteFile();
  await account.settings.deleteAllValues();
}
