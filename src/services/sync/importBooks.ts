import { insertWorkbookId } from '../../database/account/workbookQueries';
import { BOOKS_MIGRATIONS } from '../../database/books/migrations';
import {
  completeImport,
  prepareImport,
} from '../../database/books/sync/booksWriter';
import { EMPTY_MASTER_INDEX } from '../../database/books/sync/masterIndex';
import { insertVouchers } from '../../database/books/sync/voucherWriter';
import { createDatabase } from '../../database/database';
import type { SqlWriter } from '../../platform/sqlite';
import type { AccountContext } from '../accountContext';
import { activateBooksFile, deleteInactiveFiles } from './booksFiles';
import { SectionReader } from './sectionReader';
import type { SyncAttempt } from './syncAttempt';

/** Returns the count of vouchers. */
async function writeBooks(
  writer: SqlWriter,
  attempt: SyncAttempt,
): Promise<number> {
  let voucherCount = 0;
  const reader = new SectionReader(
    attempt,
    EMPTY_MASTER_INDEX,
    (_partitionName, vouchers) => {
      voucherCount += vouchers.length;
      return insertVouchers(writer, vouchers);
    },
  );
  await prepareImport(writer);
  await reader.readSections(attempt.sections);
  await attempt.control.assertUnchanged();
  await completeImport(writer, reader.buildUpdate({}));
  return voucherCount;
}

/**
 * Imports the whole workbook into a new file, and returns the count of vouchers. Reports read the
 * previous file until the new one is complete, so its transaction can span requests.
 */
export async function importBooks(
  account: AccountContext,
  attempt: SyncAttempt,
): Promise<number> {
  const { workbookId } = attempt.source;
  await account.database.write(writer => insertWorkbookId(writer, workbookId));
  const [fileName] = await deleteInactiveFiles(account, workbookId);
  const database = createDatabase({
    sqlite: account.runtime.dependencies.sqlite,
    migrations: BOOKS_MIGRATIONS,
    getFileName: async () => fileName,
  });
  try {
    const voucherCount = await database
      .write(writer => writeBooks(writer, attempt))
      .finally(database.close);
    const lastSyncedAt = account.runtime.dependencies.clock.getTimestamp();
    await activateBooksFile(
      account,
      { ...attempt.control.companyIdentity, workbookId, lastSyncedAt },
      fileName,
    );
    return voucherCount;
  } catch (error) {
    await deleteInactiveFiles(account, workbookId);
    throw error;
  }
}
