import { randomUUID } from 'node:crypto';
import {
  type Books,
  type Company,
  type ExportStatus,
  getKnownIds,
  getWorkbookLayout,
  parseBalances,
  parseCompany,
  parseMasters,
  parsePartition,
  serializeBooks,
  WorkbookError,
  type WorkbookIssue,
  type WorkbookSheets,
} from '@lekhapal/workbook';
import { ExportError } from '../exportError';

export interface ExportedWorkbook {
  company: Company;
  exportStatus: Required<ExportStatus>;
  sheets: WorkbookSheets;
  voucherCount: number;
}

/** Parses one partition at a time, so that no second copy of the books is in memory. */
function validateSheets(sheets: WorkbookSheets): void {
  const { masters } = parseMasters(sheets);
  const knownIds = getKnownIds(masters);
  parseCompany(sheets, masters.stockItems.length > 0);
  parseBalances(sheets, knownIds);
  const voucherIds = new Set<string>();
  for (const { name } of getWorkbookLayout(Object.keys(sheets)).partitions) {
    parsePartition(sheets, name, knownIds, voucherIds);
  }
}

/** Names the voucher or master of the issue's row, because the accountant never sees the refused sheets. */
function describeIssue(
  { code, sheet = '', row = 0, column, value, limit }: WorkbookIssue,
  sheets: WorkbookSheets,
  books: Books,
): string {
  const id = sheets[sheet]?.[row - 1]?.[0];
  const voucher = books.vouchers.find(candidate => candidate.id === id);
  const master = [...books.ledgers, ...books.stockItems].find(
    candidate => candidate.id === id,
  );
  const subject = voucher
    ? `${voucher.typeName} ${voucher.number}`
    : master?.name;
  const location = [sheet, subject, column, value && `"${value}"`]
    .filter(Boolean)
    .join(', ');
  return `${location}: Lekhapal cannot accept this (${code}${limit === undefined ? '' : `, limit ${limit}`}).`;
}

/** Serializes `books` and checks the result with the app's parser, so that no export breaks the phone's sync. */
export function buildWorkbook(
  books: Books,
  timestamp: number,
): ExportedWorkbook {
  const exportStatus: Required<ExportStatus> = {
    revision: randomUUID(),
    exportedAt: new Date(timestamp).toISOString(),
    exportState: 'complete',
  };
  const sheets = serializeBooks(books, exportStatus);
  try {
    validateSheets(sheets);
    return {
      company: books.company,
      exportStatus,
      sheets,
      voucherCount: books.vouchers.length,
    };
  } catch (error) {
    if (error instanceof WorkbookError) {
      throw new ExportError(
        'invalidData',
        error.issues
          .map(issue => describeIssue(issue, sheets, books))
          .join('\n'),
      );
    }
    throw error;
  }
}
