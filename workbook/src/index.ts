export {
  formatIsoDate,
  MILLISECONDS_PER_DAY,
  parseDateText,
} from './cells/dateCodecs';
export { parseDecimalText } from './cells/decimalText';
export { PAISE_PER_RUPEE } from './cells/numberCodecs';
export * from './driveFile';
export { MAX_ERROR_COUNT, WorkbookError, type WorkbookIssue } from './issues';
export { assertGridSizesWithinLimits, LIMITS } from './limits';
export { parseMobileCell, parseTypedMobileNumber } from './mobileNumbers';
export { parseBalances } from './parse/balances';
export { parseCompany, parseExportStatus } from './parse/company';
export { getWorkbookLayout } from './parse/layout';
export { parseManifest } from './parse/manifest';
export { getKnownIds, parseMasters } from './parse/masters';
export { parsePartition } from './parse/partition';
export {
  type PartitionChunk,
  PartitionSplitter,
  type SheetPage,
} from './parse/partitionSplitter';
export { parseWorkbookJson } from './parse/workbookJson';
export {
  findPredefinedGroup,
  PREDEFINED_GROUPS,
  PROFIT_AND_LOSS_LEDGER_NAME,
} from './predefinedGroups';
export {
  createManifestRows,
  serializeBalances,
  serializeBooks,
  serializeBooksWithoutManifest,
  serializeCompany,
  serializeManifest,
  serializeMasters,
} from './serialize/books';
export { getPartitionName, serializePartition } from './serialize/partitions';
export { classifySheetTitle, type SheetKind } from './sheets/titles';
export { getDefaultStockEffect } from './stockEffect';
export * from './types';
