import { deleteWorkbook } from '../../database/account/workbookQueries';
import type { AccountContext } from '../accountContext';
import { deleteBooksFiles } from '../sync/booksFiles';
import { clearSyncNotification } from '../sync/syncNotification';

/** Deletes a workbook's books and sync log from the phone. The firm's POS bills and overrides stay. */
export function removeCompany(
  account: AccountContext,
  workbookId: string,
): Promise<void> {
  return account.getSyncMutex(workbookId).runExclusive(async () => {
    await deleteBooksFiles(account, workbookId);
    await account.database.write(writer => deleteWorkbook(writer, workbookId));
    await clearSyncNotification(account, workbookId);
  });
}
