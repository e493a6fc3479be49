import { serializeBooks } from '@lekhapal/workbook';
import { createMemorySource } from '../../src/services/sync/memorySource';
import { syncWorkbook } from '../../src/services/sync/syncWorkbook';

let nextModifiedTime = 1;

/** Syncs `company` with `sheets` under a new modified time. Returns the outcome and the titles that were read. */
export async function syncSheets(
  { account, workbookId },
  sheets,
  trigger = 'foreground',
) {
  const source = createMemorySource(workbookId, sheets);
  const readTitles = new Set();
  const { outcome } = await syncWorkbook(
    account,
    {
      ...source,
      getModifiedTime: async () => String(nextModifiedTime++),
      getValues(ranges) {
        ranges.forEach(range => readTitles.add(range.title));
        return source.getValues(ranges);
      },
    },
    { trigger },
  );
  return { outcome, readTitles: [...readTitles] };
}

/** Runs an automatic sync after the exporter has written `books`. */
export function syncExport(company, books, trigger = 'foreground') {
  return syncSheets(company, serializeBooks(books), trigger);
}

export function createUpdatedOutcome(counts = {}) {
  return {
    status: 'updated',
    addedCount: 0,
    changedCount: 0,
    deletedCount: 0,
    ...counts,
  };
}
