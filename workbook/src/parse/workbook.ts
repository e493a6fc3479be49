import { parseJsonObject } from '../cells/detailsCodecs';
import { collectIssues, WorkbookError, type WorkbookIssue } from '../issues';
import { classifySheetTitle } from '../sheets/titles';
import type { Books, ExportStatus, SheetRows, WorkbookSheets } from '../types';
import { readBalances } from './balances';
import { parseCompany, parseExportStatus } from './company';
import { getWorkbookLayout } from './layout';
import { parseManifest } from './manifest';
import { getKnownIds, parseMasters } from './masters';
import { readPartition } from './partition';

interface ParsedWorkbook {
  books: Books;
  exportStatus: ExportStatus;
  warnings: WorkbookIssue[];
}

/** Parses a whole workbook in memory, or throws a `WorkbookError`. */
export function parseWorkbook(sheets: WorkbookSheets): ParsedWorkbook {
  const titles = Object.keys(sheets);
  const exportStatus = parseExportStatus(sheets);
  const { partitions } = getWorkbookLayout(titles);
  // Only the Manifest shows that a whole partition or an optional sheet was deleted.
  parseManifest(sheets, titles);
  const { masters, warnings } = parseMasters(sheets);
  const company = parseCompany(sheets, masters.stockItems.length > 0);
  const knownIds = getKnownIds(masters);

  return collectIssues(issues => {
    const context = { knownIds, seenVoucherIds: new Set<string>(), issues };
    const vouchers = partitions.flatMap(({ name }) =>
      readPartition(sheets, name, context),
    );
    const balances = readBalances(sheets, knownIds, issues);
    return {
      books: { company, ...masters, vouchers, ...balances },
      exportStatus,
      warnings: warnings.concat(issues.warnings),
    };
  });
}

function isCellRow(row: unknown): boolean {
  return (
    Array.isArray(row) &&
    row.every(cell => cell === null || typeof cell !== 'object')
  );
}

function assertSheetRows(
  rows: unknown,
  sheet: string,
): asserts rows is SheetRows {
  if (!Array.isArray(rows)) {
    throw new WorkbookError([{ code: 'invalidFile', sheet }]);
  }
  const invalidRowIndex = rows.findIndex(row => !isCellRow(row));
  if (invalidRowIndex >= 0) {
    throw new WorkbookError([
      { code: 'invalidFile', sheet, row: invalidRowIndex + 1 },
    ]);
  }
}

/** Returns the known sheets of a workbook file, or throws a `WorkbookError` if `text` has another shape. */
export function parseWorkbookJson(text: string): WorkbookSheets {
  // `trim` also removes a byte order mark.
  const file = parseJsonObject(text.trim());
  if (!file) {
    throw new WorkbookError([{ code: 'invalidFile' }]);
  }
  const sheets: WorkbookSheets = {};
  for (const [title, rows] of Object.entries(file)) {
    if (classifySheetTitle(title)) {
      assertSheetRows(rows, title);
      sheets[title] = rows;
    }
  }
  return sheets;
}
