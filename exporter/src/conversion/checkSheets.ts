import {
  getKnownIds,
  getWorkbookLayout,
  parseBalances,
  parseCompany,
  parseMasters,
  parsePartition,
  WorkbookError,
  type WorkbookIssue,
  type WorkbookSheets,
} from '@lekhapal/workbook';
import { ExportError } from '../exportError';
import { type CompressedSheets, loadSheets } from './compressedSheets';

/**
 * Gives a voucher's number or a master's name in place of the row, because the accountant never sees
 * the refused sheets. The first row that starts with an id defines it, and has that text second.
 */
function describeIssue(
  { code, sheet = '', row = 0, column, value, limit }: WorkbookIssue,
  sheets: WorkbookSheets,
): string {
  const id = sheets[sheet]?.[row - 1]?.[0];
  const subject = Object.values(sheets)
    .flat()
    .find(cells => cells[0] === id)?.[1];
  const location = [
    sheet,
    subject && `"${subject}"`,
    column,
    value && `"${value}"`,
  ]
    .filter(Boolean)
    .join(', ');
  return `${location}: Lekhapal cannot accept this (${code}${limit === undefined ? '' : `, limit ${limit}`}).`;
}

function parseSheets<Result>(
  sheets: WorkbookSheets,
  parse: (sheets: WorkbookSheets) => Result,
): Result {
  try {
    return parse(sheets);
  } catch (error) {
    if (error instanceof WorkbookError) {
      throw new ExportError(
        'invalidData',
        error.issues.map(issue => describeIssue(issue, sheets)).join('\n'),
      );
    }
    throw error;
  }
}

/** Runs the app's parser, with its limits, so that no export can break the phone's sync. */
export function checkSheets(compressedSheets: CompressedSheets): void {
  const { controlTitles, masterTitles, balanceTitles, partitions } =
    getWorkbookLayout(Object.keys(compressedSheets));
  const knownIds = parseSheets(
    loadSheets(compressedSheets, [
      ...masterTitles,
      ...balanceTitles,
      ...controlTitles,
    ]),
    sheets => {
      const ids = getKnownIds(parseMasters(sheets).masters);
      parseCompany(sheets, false);
      parseBalances(sheets, ids);
      return ids;
    },
  );
  const voucherIds = new Set<string>();
  for (const { name, titles } of partitions) {
    parseSheets(loadSheets(compressedSheets, titles), sheets =>
      parsePartition(sheets, name, knownIds, voucherIds),
    );
  }
}
