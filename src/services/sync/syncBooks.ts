import { WorkbookError } from '@lekhapal/workbook';
import { isApiError } from '../../api/apiError';
import { selectCompany } from '../../database/books/companyQueries';
import {
  selectCheckpoint,
  type SyncCheckpoint,
} from '../../database/books/sync/checkpoint';
import type { Database } from '../../database/database';
import type { AccountContext } from '../accountContext';
import { ExportChangedError, readControlSheets } from './controlSheets';
import { importBooks } from './importBooks';
import { listSections } from './sections';
import type { SyncAttempt, SyncTrigger } from './syncAttempt';
import { SyncError } from './syncFailure';
import type { SyncSuccess } from './syncLog';
import { updateBooks } from './updateBooks';
import { TooManyChangesError } from './voucherDiff';
import type { WorkbookSource } from './workbookSource';

const MAX_ATTEMPT_COUNT = 3;

const NO_CHANGES: SyncSuccess = {
  status: 'updated',
  addedCount: 0,
  changedCount: 0,
  deletedCount: 0,
};

export interface SyncOptions {
  trigger: SyncTrigger;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Another company's books need an import, which changes the books and the listed company together. */
async function isSameCompany(
  books: Database,
  { control }: SyncAttempt,
): Promise<boolean> {
  const { companyId } = await books.read(selectCompany);
  return companyId === control.companyIdentity.companyId;
}

async function updateOrImportBooks(
  account: AccountContext,
  attempt: SyncAttempt,
  checkpoint: SyncCheckpoint | null,
): Promise<SyncSuccess> {
  const books = account.getBooksDatabase(attempt.source.workbookId);
  if (checkpoint !== null && (await isSameCompany(books, attempt))) {
    try {
      const counts = await updateBooks(books, attempt, checkpoint);
      return { status: 'updated', ...counts };
    } catch (error) {
      if (!(error instanceof TooManyChangesError)) {
        throw error;
      }
    }
  }
  if (attempt.trigger === 'background') {
    throw new SyncError({ kind: 'needsForeground' });
  }
  const voucherCount = await importBooks(account, attempt);
  return { status: 'imported', voucherCount };
}

async function runAttempt(
  account: AccountContext,
  source: WorkbookSource,
  options: SyncOptions,
  checkpoint: SyncCheckpoint | null,
): Promise<SyncSuccess> {
  const { trigger, onProgress } = options;
  const modifiedTime = await source.getModifiedTime();
  if (trigger !== 'manual' && modifiedTime === checkpoint?.modifiedTime) {
    return NO_CHANGES;
  }
  const control = await readControlSheets(source);
  try {
    const attempt: SyncAttempt = {
      source,
      trigger,
      modifiedTime,
      control,
      sections: await listSections(source, control),
      onProgress,
    };
    return await updateOrImportBooks(account, attempt, checkpoint);
  } catch (error) {
    // An export that started meanwhile causes these errors too, and then the workbook is not at fault.
    if (
      error instanceof WorkbookError ||
      isApiError(error, 'missingSheet', 'rangeOutsideGrid')
    ) {
      await control.assertUnchanged();
    }
    throw error;
  }
}

/** Applies one whole export to the stored books, or nothing. The caller holds the sync mutex. */
export async function syncBooks(
  account: AccountContext,
  source: WorkbookSource,
  options: SyncOptions,
): Promise<SyncSuccess> {
  const books = account.getBooksDatabase(source.workbookId);
  // Books that were never imported, or whose file is damaged, are imported.
  const checkpoint =
    options.trigger === 'download'
      ? null
      : await books.read(selectCheckpoint).catch(() => null);
  const maxAttemptCount =
    options.trigger === 'background' ? 1 : MAX_ATTEMPT_COUNT;
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await runAttempt(account, source, options, checkpoint);
    } catch (error) {
      const canStartOver =
        error instanceof ExportChangedError && attemptCount < maxAttemptCount;
      if (!canStartOver) {
        throw error;
      }
    }
  }
}
