import {
  getKnownIds,
  getWorkbookLayout,
  parseBalances,
  parseCompany,
  parseExportStatus,
  parseManifest,
  parseMasters,
  parsePartition,
  WorkbookError,
  type WorkbookIssue,
  type WorkbookSheets,
} from '@lekhapal/workbook';

/** Parses a whole workbook in memory, or throws the `WorkbookError` of its first invalid part. */
export function parseWorkbook(sheets: WorkbookSheets) {
  const titles = Object.keys(sheets);
  const exportStatus = parseExportStatus(sheets);
  const layout = getWorkbookLayout(titles);
  // Only the Manifest shows that a whole partition or an optional sheet was deleted.
  parseManifest(sheets, titles);
  const { masters, warnings } = parseMasters(sheets);
  const company = parseCompany(sheets, masters.stockItems.length > 0);
  const knownIds = getKnownIds(masters);
  const seenVoucherIds = new Set<string>();
  const partitions = layout.partitions.map(({ name }) =>
    parsePartition(sheets, name, knownIds, seenVoucherIds),
  );
  const vouchers = partitions.flatMap(partition => partition.vouchers);
  return {
    books: {
      company,
      ...masters,
      vouchers,
      ...parseBalances(sheets, knownIds),
    },
    exportStatus,
    warnings: warnings.concat(
      partitions.flatMap(partition => partition.warnings),
    ),
  };
}

/** Returns the issues of the `WorkbookError` that `parse` throws, or none if it succeeds. */
export function catchIssues(parse: () => unknown): WorkbookIssue[] {
  try {
    parse();
    return [];
  } catch (error) {
    if (error instanceof WorkbookError) {
      return error.issues;
    }
    throw error;
  }
}

export function getParseErrors(sheets: WorkbookSheets): WorkbookIssue[] {
  return catchIssues(() => parseWorkbook(sheets));
}
