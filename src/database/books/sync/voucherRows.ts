import type { Voucher } from '@lekhapal/workbook';
import { getVoucherTotals } from '../../../accounting/voucherTotals';
import type { SqlValue } from '../../../platform/sqlite';
import type { SqlRow } from '../../insertRows';
import { getMaster, type MasterIndex } from './masterIndex';
import { hashRows } from './rowHash';

/** The `voucher_key` of a line until `insertVouchers` sets it, so that the hash does not depend on it. */
const UNASSIGNED_KEY = 0;

/** A voucher as the values to store. */
export interface VoucherRows {
  voucherId: string;
  number: string;
  /** In the order of `VOUCHER_COLUMNS`. */
  values: SqlRow;
  /** In the order of `ENTRY_COLUMNS`. */
  entries: SqlValue[][];
  /** In the order of `INVENTORY_COLUMNS`. */
  inventoryLines: SqlValue[][];
  /** JSON. Sync compares it as text, which is far faster than hashing it in JavaScript. */
  printDetails: string | null;
  /** Covers `values`, `entries` and `inventoryLines`. */
  rowHash: number;
}

export const VOUCHER_COLUMNS = [
  'partition_name',
  'date',
  'number',
  'type',
  'type_name',
  'cancelled',
  'party_ledger_key',
  'main_ledger_key',
  'total_amount',
  'taxable_amount',
  'cgst_amount',
  'sgst_amount',
  'igst_amount',
  'cess_amount',
  'reference',
  'narration',
];

function getVoucherValues(
  voucher: Voucher,
  partitionName: string,
  { ledgers, items }: MasterIndex,
): SqlRow {
  const { partyLedgerId } = voucher;
  const totals = getVoucherTotals(
    voucher,
    id => getMaster(ledgers, id),
    id => getMaster(items, id).gstRate,
  );
  return [
    partitionName,
    voucher.date,
    voucher.number,
    voucher.type,
    voucher.typeName ?? null,
    voucher.cancelled ? 1 : 0,
    partyLedgerId ? getMaster(ledgers, partyLedgerId).key : null,
    totals.mainLedgerId ? getMaster(ledgers, totals.mainLedgerId).key : null,
    totals.totalAmount,
    totals.taxableAmount,
    totals.cgstAmount,
    totals.sgstAmount,
    totals.igstAmount,
    totals.cessAmount,
    voucher.reference ?? null,
    voucher.narration ?? null,
  ];
}

export const ENTRY_COLUMNS = [
  'voucher_key',
  'date',
  'line_index',
  'ledger_key',
  'amount',
  'bill_ref',
  'due_date',
  'hsn',
  'gst_rate',
];

function buildEntryRows(
  { date, entries }: Voucher,
  { ledgers }: MasterIndex,
): SqlValue[][] {
  return entries.map((entry, lineIndex) => [
    UNASSIGNED_KEY,
    date,
    lineIndex,
    getMaster(ledgers, entry.ledgerId).key,
    entry.amount,
    entry.billRef ?? null,
    entry.dueDate ?? null,
    entry.hsn ?? null,
    entry.gstRate ?? null,
  ]);
}

export const INVENTORY_COLUMNS = [
  'voucher_key',
  'date',
  'line_index',
  'item_key',
  'direction',
  'stock_quantity',
  'stock_value',
  'quantity',
  'amount',
  'rate',
  'discount_percent',
  'gst_rate',
  'hsn',
  'description',
];

function buildInventoryRows(
  { date, inventoryLines }: Voucher,
  { items }: MasterIndex,
): SqlValue[][] {
  return inventoryLines.map((line, lineIndex) => [
    UNASSIGNED_KEY,
    date,
    lineIndex,
    getMaster(items, line.itemId).key,
    line.direction,
    line.stockQuantity,
    line.stockValue,
    line.quantity,
    line.amount,
    line.rate ?? null,
    line.discountPercent ?? null,
    line.gstRate ?? null,
    line.hsn ?? null,
    line.description ?? null,
  ]);
}

/** The lines of a cancelled voucher are dropped, so that no query has to exclude them. */
export function buildVoucherRows(
  parsedVoucher: Voucher,
  partitionName: string,
  index: MasterIndex,
): VoucherRows {
  const voucher = parsedVoucher.cancelled
    ? { ...parsedVoucher, entries: [], inventoryLines: [] }
    : parsedVoucher;
  const values = getVoucherValues(voucher, partitionName, index);
  const entries = buildEntryRows(voucher, index);
  const inventoryLines = buildInventoryRows(voucher, index);
  return {
    voucherId: voucher.id,
    number: voucher.number,
    values,
    entries,
    inventoryLines,
    printDetails: voucher.printDetails
      ? JSON.stringify(voucher.printDetails)
      : null,
    rowHash: hashRows([values].concat(entries, inventoryLines)),
  };
}
