import { formatIsoDate } from '../cells/dateCodecs';
import {
  ENTRIES_SHEET,
  INVENTORY_SHEET,
  VOUCHERS_SHEET,
  type EntryRow,
  type InventoryRow,
  type VoucherRow,
} from '../sheets/partitionSheets';
import { getDefaultStockEffect } from '../stockEffect';
import type {
  EpochDay,
  InventoryLine,
  Voucher,
  WorkbookSheets,
} from '../types';
import { writeSheet } from './writeSheet';

/** Returns the month of `date`, such as `2026-04`. */
export function getPartitionName(date: EpochDay): string {
  return formatIsoDate(date).slice(0, 7);
}

/** Sorted by name. With no vouchers there is one empty partition, because its sheets are required. */
export function groupVouchersByPartition(
  vouchers: readonly Voucher[],
): Map<string, Voucher[]> {
  if (vouchers.length === 0) {
    return new Map([['', []]]);
  }
  const vouchersByPartition = new Map<string, Voucher[]>();
  for (const voucher of vouchers) {
    const name = getPartitionName(voucher.date);
    const partitionVouchers = vouchersByPartition.get(name) ?? [];
    partitionVouchers.push(voucher);
    vouchersByPartition.set(name, partitionVouchers);
  }
  return new Map(
    [...vouchersByPartition].sort(([left], [right]) => (left < right ? -1 : 1)),
  );
}

function createVoucherRow(voucher: Voucher): VoucherRow {
  const { printDetails = {} } = voucher;
  return {
    ...voucher,
    ...printDetails,
    cancelled: voucher.cancelled || undefined,
    buyer: { details: printDetails.buyer },
    consignee: { details: printDetails.consignee },
    dispatch: { details: printDetails.dispatch },
    eway: { details: printDetails.eway },
  };
}

function createEntryRows(voucher: Voucher): EntryRow[] {
  return voucher.entries.map(entry => ({ voucherId: voucher.id, ...entry }));
}

/** Omits a stock effect that equals the default, so that a hand edit of `qty` also moves the stock. */
function createInventoryRow(
  voucher: Voucher,
  line: InventoryLine,
): InventoryRow {
  const { quantity, amount, discountPercent } = line;
  const row: InventoryRow = {
    voucherId: voucher.id,
    ...line,
    discountPercent:
      discountPercent === undefined
        ? undefined
        : { value: discountPercent, mayBeFraction: false },
  };
  if (
    getDefaultStockEffect(voucher.type, { quantity, amount })?.direction ===
    line.direction
  ) {
    row.direction = undefined;
  }
  const defaultEffect = getDefaultStockEffect(voucher.type, line);
  if (
    defaultEffect?.stockQuantity === line.stockQuantity &&
    defaultEffect.stockValue === line.stockValue
  ) {
    row.stockQuantity = undefined;
    row.stockValue = undefined;
  }
  return row;
}

export function serializePartition(
  partitionName: string,
  vouchers: readonly Voucher[],
): WorkbookSheets {
  const inventoryRows = vouchers.flatMap(voucher =>
    voucher.inventoryLines.map(line => createInventoryRow(voucher, line)),
  );
  return {
    ...writeSheet(
      VOUCHERS_SHEET,
      vouchers.map(createVoucherRow),
      partitionName,
    ),
    ...writeSheet(
      ENTRIES_SHEET,
      vouchers.flatMap(createEntryRows),
      partitionName,
    ),
    ...writeSheet(INVENTORY_SHEET, inventoryRows, partitionName),
  };
}
