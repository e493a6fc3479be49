import {
  type DownloadedWorkbook,
  selectDatabaseFileName,
  selectWorkbookIds,
  updateDatabaseFileName,
  updateWorkbook,
} from '../../database/account/workbookQueries';
import type { AccountContext } from '../accountContext';

/**
 * Imports alternate between two fixed file names. The file of an interrupted import can therefore be
 * deleted without listing a directory.
 */
const FILE_SUFFIXES = ['a', 'b'];

/**
 * Deletes the workbook's files other than the active one, and returns their names. The caller holds
 * the workbook's sync mutex.
 */
export async function deleteInactiveFiles(
  account: AccountContext,
  workbookId: string,
): Promise<string[]> {
  const activeFileName = await account.database.read(reader =>
    selectDatabaseFileName(reader, workbookId),
  );
  const baseName = encodeURIComponent(`${account.accountId}-${workbookId}`);
  const inactiveFileNames = FILE_SUFFIXES.map(
    suffix => `books-${baseName}-${suffix}.db`,
  ).filter(fileName => fileName !== activeFileName);
  for (const fileName of inactiveFileNames) {
    await account.runtime.dependencies.sqlite.deleteDatabase(fileName);
  }
  return inactiveFileNames;
}

async function discardPreviousFile(
  account: AccountContext,
  workbookId: string,
): Promise<void> {
  await account.getBooksDatabase(workbookId).close();
  await deleteInactiveFiles(account, workbookId);
}

/** Lists `workbook` and makes reports read `fileName`, in one transaction. */
export async function activateBooksFile(
  account: AccountContext,
  workbook: DownloadedWorkbook,
  fileName: string,
): Promise<void> {
  await account.database.write(async writer => {
    await updateWorkbook(writer, workbook);
    await updateDatabaseFileName(writer, workbook.workbookId, fileName);
  });
  await discardPreviousFile(account, workbook.workbookId);
}

export async function deleteBooksFiles(
  account: AccountContext,
  workbookId: string,
): Promise<void> {
  await account.database.write(writer =>
    updateDatabaseFileName(writer, workbookId, null),
  );
  await discardPreviousFile(account, workbookId);
}

/** Calls `operation` for each workbook that can have files, after any sync of it has finished. */
export async function forEachWorkbookExclusively(
  account: AccountContext,
  operation: (workbookId: string) => Promise<unknown>,
): Promise<void> {
  for (const workbookId of await account.database.read(selectWorkbookIds)) {
    await account
      .getSyncMutex(workbookId)
      .runExclusive(() => operation(workbookId));
  }
}

/** Frees the space of imports that were interrupted when the process ended. */
export function deleteOrphanedFiles(account: AccountContext): Promise<void> {
  return forEachWorkbookExclusively(account, workbookId =>
    deleteInactiveFiles(account, workbookId),
  );
}
