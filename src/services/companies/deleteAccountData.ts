import { type AccountContext, getAccountFileName } from '../accountContext';
import { forEachWorkbookExclusively, setActiveFile } from '../sync/booksFiles';

/** Deletes the account's books, its own database and its settings. Waits for running syncs. */
export async function deleteAccountData(
  account: AccountContext,
): Promise<void> {
  const { sqlite } = account.runtime.dependencies;
  await forEachWorkbookExclusively(account, workbookId =>
    setActiveFile(account, workbookId, null),
  );
  await account.database.close();
  await sqlite.deleteDatabase(getAccountFileName(account.accountId));
  await account.settings.deleteAllValues();
}
