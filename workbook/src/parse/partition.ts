import {
  collectIssues,
  type IssueCollector,
  type IssueDetails,
  type WorkbookIssue,
} from '../issues';
import { assertRowCountWithinLimit, LIMITS } from '../limits';
import {
  DETAILS_FIELDS,
  ENTRIES_SHEET,
  INVENTORY_SHEET,
  VOUCHERS_SHEET,
  type EntryRow,
  type InventoryRow,
  type VoucherRow,
} from '../sheets/partitionSheets';
import type { KnownIds, Voucher, WorkbookSheets } from '../types';
import { readTable } from './readTable';
import type { Table } from './table';
import { createEntry, createInventoryLine, createVoucher } from './voucherRows';

interface ParsedPartition {
  vouchers: Voucher[];
  warnings: WorkbookIssue[];
}

/** The value is null for a voucher whose row has an error. */
type VouchersById = Map<string, Voucher | null>;

function readVouchers(table: Table<VoucherRow>): Voucher[] {
  for (const field of DETAILS_FIELDS) {
    table.rows.forEach((row, rowIndex) => {
      if (row[field]?.hasUnreadablePart) {
        table.addWarning(rowIndex, field, { code: 'unreadableDetails' });
      }
    });
  }
  return table.rows.map(createVoucher);
}

function attachEntries(
  table: Table<EntryRow>,
  vouchersById: VouchersById,
): void {
  table.rows.forEach((row, rowIndex) => {
    const voucher = vouchersById.get(row.voucherId);
    if (voucher === undefined) {
      table.addError(rowIndex, 'voucherId', { code: 'unknownVoucher' });
    }
    voucher?.entries.push(createEntry(row));
  });
}

function attachInventoryLines(
  table: Table<InventoryRow>,
  vouchersById: VouchersById,
): void {
  table.checkReferences('voucherId', vouchersById, 'unknownVoucher');
  table.rows.forEach((row, rowIndex) => {
    const voucher = vouchersById.get(row.voucherId);
    if (!voucher) {
      return;
    }
    const line = createInventoryLine(row, voucher.type);
    if (line) {
      voucher.inventoryLines.push(line);
    } else {
      table.addError(rowIndex, 'direction', { code: 'missingValue' });
    }
  });
}

function validateLines({
  entries,
  inventoryLines,
  cancelled,
}: Voucher): IssueDetails | null {
  if (
    Math.max(entries.length, inventoryLines.length) > LIMITS.voucherLineCount
  ) {
    return { code: 'tooManyLines', limit: LIMITS.voucherLineCount };
  }
  let difference = 0;
  for (let entryIndex = 0; entryIndex < entries.length; entryIndex++) {
    difference += entries[entryIndex].amount;
    if (!Number.isSafeInteger(difference)) {
      return { code: 'totalTooLarge' };
    }
  }
  return difference === 0 || cancelled
    ? null
    : { code: 'unbalancedVoucher', difference };
}

/** Skips `incompleteVoucherIds`, whose unreadable entries are already reported. */
function checkVouchers(
  table: Table<VoucherRow>,
  vouchers: Voucher[],
  incompleteVoucherIds: string[],
): void {
  vouchers.forEach((voucher, rowIndex) => {
    const field = voucher.number === '' ? 'id' : 'number';
    const details = validateLines(voucher);
    if (details && !incompleteVoucherIds.includes(voucher.id)) {
      table.addError(rowIndex, field, details);
    }
    // Tally allows a voucher with no value, so this cannot be an error.
    if (
      voucher.entries.length === 0 &&
      voucher.type !== 'stock' &&
      !voucher.cancelled
    ) {
      table.addWarning(rowIndex, field, { code: 'voucherWithoutEntries' });
    }
  });
}

function readPartition(
  sheets: WorkbookSheets,
  partitionName: string,
  knownIds: KnownIds,
  seenVoucherIds: Set<string>,
  issues: IssueCollector,
): Voucher[] {
  const voucherTable = readTable(sheets, VOUCHERS_SHEET, issues, partitionName);
  voucherTable.collectUniqueIds('id', seenVoucherIds);
  assertRowCountWithinLimit('Vouchers', seenVoucherIds.size);
  voucherTable.checkReferences(
    'partyLedgerId',
    knownIds.ledgerIds,
    'unknownLedger',
  );
  const vouchers = readVouchers(voucherTable);
  const vouchersById: VouchersById = new Map();
  vouchers.forEach(voucher => vouchersById.set(voucher.id, voucher));
  voucherTable.getInvalidRowIds('id').forEach(id => vouchersById.set(id, null));

  const entryTable = readTable(sheets, ENTRIES_SHEET, issues, partitionName);
  entryTable.checkReferences('ledgerId', knownIds.ledgerIds, 'unknownLedger');
  attachEntries(entryTable, vouchersById);

  const inventoryTable = readTable(
    sheets,
    INVENTORY_SHEET,
    issues,
    partitionName,
  );
  inventoryTable.checkReferences('itemId', knownIds.itemIds, 'unknownItem');
  attachInventoryLines(inventoryTable, vouchersById);

  checkVouchers(
    voucherTable,
    vouchers,
    entryTable.getInvalidRowIds('voucherId'),
  );
  return vouchers;
}

/**
 * Parses the Vouchers, Entries and Inventory sheets of one partition, and adds its voucher ids to
 * `seenVoucherIds`. Sharing that set between calls finds duplicates across partitions.
 */
export function parsePartition(
  sheets: WorkbookSheets,
  partitionName: string,
  knownIds: KnownIds,
  seenVoucherIds: Set<string>,
): ParsedPartition {
  return collectIssues(issues => ({
    vouchers: readPartition(
      sheets,
      partitionName,
      knownIds,
      seenVoucherIds,
      issues,
    ),
    warnings: issues.warnings,
  }));
}
