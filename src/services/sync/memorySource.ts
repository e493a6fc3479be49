import type { WorkbookSheets } from '@lekhapal/workbook';
import type { WorkbookSource } from './workbookSource';

/** Its modified time never changes, so only a manual sync reads it again. */
export function createMemorySource(
  workbookId: string,
  sheets: WorkbookSheets,
): WorkbookSource {
  return {
    workbookId,
    getModifiedTime: async () => '',
    getSheetGrids: async () =>
      Object.entries(sheets).map(([title, rows]) => ({
        title,
        rowCount: rows.length,
        columnCount: rows.reduce((max, row) => Math.max(max, row.length), 0),
      })),
    getValues: async ranges =>
      ranges.map(({ title, rows }) =>
        rows ? sheets[title].slice(rows.first - 1, rows.last) : sheets[title],
      ),
  };
}
