import { collectIssues } from '../issues';
import { MANIFEST_SHEET } from '../sheets/controlSheets';
import { getCanonicalTitle } from '../sheets/titles';
import type { ManifestRow, WorkbookSheets } from '../types';
import { readTable } from './readTable';

/**
 * Returns the Manifest's rows for the sheets of this format, or null if it has none. Each `sheet` is
 * spelled as in `titles`, the titles of the whole workbook. A listed sheet that is absent is an error.
 */
export function parseManifest(
  sheets: WorkbookSheets,
  titles: string[],
): ManifestRow[] | null {
  const titlesByCanonicalTitle = new Map(
    titles.map(title => [getCanonicalTitle(title), title]),
  );
  const manifestRows = collectIssues(issues => {
    const table = readTable(sheets, MANIFEST_SHEET, issues);
    table.collectUniqueIds('sheet');
    return table.rows
      .filter(row => getCanonicalTitle(row.sheet) !== null)
      .map(row => {
        const title = titlesByCanonicalTitle.get(getCanonicalTitle(row.sheet));
        if (title === undefined) {
          issues.addError({ code: 'missingSheet', sheet: row.sheet });
        }
        return { ...row, sheet: title ?? row.sheet };
      });
  });
  return manifestRows.length === 0 ? null : manifestRows;
}
