import type {
  Entry,
  EpochDay,
  InventoryLine,
  Voucher,
} from '@lekhapal/workbook';
import { getVoucherTotals } from '../../../accounting/voucherTotals';
import type { SqlRow } from '../../insertRows';
import { getMaster, type MasterIndex } from './masterIndex';
import { hashRows } from './rowHash';

/** A voucher as the values to store, without the columns that depend on its row key. */
export interface VoucherRows {
  voucherId: string;
  date: EpochDay;
  number: string;
  /** In the order of `VOUCHER_COLUMNS`. */
  values: SqlRow;
  /** In the order of `ENTRY_COLUMNS`. */
  entries: SqlRow[];
  /** In the order of `INVENTORY_COLUMNS`. */
  inventoryLines: SqlRow[];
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
  { ledgers }: MasterIndex,
): SqlRow {
  const { partyLedgerId } = voucher;
  const totals = getVoucherTotals(voucher, id => getMaster(ledgers, id));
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
  'ledger_key',
  'amount',
  'bill_ref',
  'due_date',
  'hsn',
  'gst_rate',
];

function getEntryValues(entry: Entry, { ledgers }: MasterIndex): SqlRow {
  return [
    getMaster(ledgers, entry.ledgerId).key,
    entry.amount,
    entry.billRef ?? null,
    entry.dueDate ?? null,
    entry.hsn ?? null,
    entry.gstRate ?? null,
  ];
}

export const INVENTORY_COLUMNS = [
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

function getInventoryValues(
  line: InventoryLine,
  { items }: MasterIndex,
): SqlRow {
  return [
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
  ];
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
  const entries = voucher.entries.map(entry => getEntryValues(entry, index));
  const inventoryLines = voucher.inventoryLines.map(line =>
    getInventoryValues(line, index),
  );
  return {
    voucherId: voucher.id,
    date: voucher.date,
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
