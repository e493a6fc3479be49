import { MILLISECONDS_PER_DAY, type WorkbookIssue } from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import { selectLastSyncedAt } from '../../database/account/workbookQueries';
import { selectCheckpoint } from '../../database/books/sync/checkpoint';
import type { CompanyContext } from '../companyContext';
import type { SyncFailure } from './syncFailure';
import { getSyncLog } from './syncLog';

const MAX_EXPORT_AGE_MS = 2 * MILLISECONDS_PER_DAY;

export interface SyncStatus {
  lastSyncedAt: number;
  /** When the exporter last read Tally. Null for a workbook made by hand. */
  exportedAt: number | null;
  isExportStale: boolean;
  /** Null if the latest sync succeeded. */
  failure: SyncFailure | null;
  /** The first of the stored workbook's `warningCount` warnings. */
  warnings: WorkbookIssue[];
  warningCount: number;
}

async function getLatestFailure({
  account,
  workbookId,
}: CompanyContext): Promise<SyncFailure | null> {
  const [entry] = await getSyncLog(account, workbookId, 1);
  return (
    account.unloggedSyncFailures.get(workbookId) ??
    (entry?.outcome.status === 'failed' ? entry.outcome.failure : null)
  );
}

export async function getSyncStatus(
  company: CompanyContext,
): Promise<SyncStatus> {
  const { account, workbookId } = company;
  const checkpoint = await company.books.read(selectCheckpoint);
  const sections = Object.values(checkpoint.sections);
  const exportedAt = checkpoint.exportedAt
    ? Date.parse(checkpoint.exportedAt)
    : null;
  const timestamp = account.runtime.dependencies.clock.getTimestamp();
  return {
    lastSyncedAt: await account.database.read(reader =>
      selectLastSyncedAt(reader, workbookId),
    ),
    exportedAt,
    isExportStale:
      !account.isDemo &&
      exportedAt !== null &&
      timestamp - exportedAt > MAX_EXPORT_AGE_MS,
    failure: await getLatestFailure(company),
    warnings: sections.flatMap(section => section.warnings),
    warningCount: sumBy(sections, section => section.warningCount),
  };
}
