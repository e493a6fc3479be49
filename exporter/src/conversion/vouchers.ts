import type { Entry, Voucher } from '@lekhapal/workbook';
import { formatRupees } from '../../../src/accounting/money';
import { getNumberOrder } from '../../../src/accounting/numberOrder';
import { isInvoiceType } from '../../../src/accounting/voucherTotals';
import type { EntryRecord, VoucherRecord } from '../records/types';
import { describeVoucher } from '../records/voucher';
import type { ConversionContext } from './context';
import { convertItemLine } from './inventoryLines';
import { getMasterId } from './masterIndex';
import { inheritTaxDetails } from './stockMasters';
import { applyTracking, type TrackedMovement } from './tracking';
import { findVoucherClass, type VoucherClass } from './voucherClasses';

export interface ConvertedVouchers {
  /** In row order. */
  vouchers: Voucher[];
  /** The Physical Stock vouchers, whose lines still hold the counted quantities. */
  countVouchers: Set<Voucher>;
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Sorts as the app orders rows: by date, then number in natural order, then id. */
function sortInRowOrder(records: VoucherRecord[]): VoucherRecord[] {
  return records
    .map(record => ({ record, numberOrder: getNumberOrder(record.number) }))
    .sort(
      (left, right) =>
        left.record.date - right.record.date ||
        compareText(left.numberOrder, right.numberOrder) ||
        compareText(left.record.id, right.record.id),
    )
    .map(({ record }) => record);
}

function convertEntry(
  record: EntryRecord,
  voucher: VoucherRecord,
  { type }: VoucherClass,
  context: ConversionContext,
): Entry {
  const ledger = context.ledgers.findMaster(record.ledgerName);
  if (!ledger) {
    context.diagnostics.addMissingMaster(
      describeVoucher(voucher),
      'ledger',
      record.ledgerName,
    );
  }
  const entry = {
    ledgerId: ledger ? getMasterId(ledger) : '',
    amount: record.amount,
    billRef: record.billRef,
    dueDate: record.dueDate,
  };
  if (record.hasItems || !isInvoiceType(type)) {
    return entry;
  }
  const inherited = inheritTaxDetails([ledger], voucher.date);
  return {
    ...entry,
    hsn: record.hsn ?? inherited.hsn,
    gstRate: record.gstRate ?? inherited.gstRate,
  };
}

function convertEntries(
  record: VoucherRecord,
  voucherClass: VoucherClass,
  context: ConversionContext,
): Entry[] {
  if (voucherClass.type === 'stock') {
    return [];
  }
  const difference = record.entries.reduce(
    (sum, entry) => sum + entry.amount,
    0,
  );
  if (difference !== 0) {
    context.diagnostics.addError(
      describeVoucher(record),
      `its debits and credits differ by ${formatRupees(Math.abs(difference))}. Open it in Tally and save it again.`,
    );
  }
  return record.entries.map(entry =>
    convertEntry(entry, record, voucherClass, context),
  );
}

function convertVoucher(
  record: VoucherRecord,
  voucherClass: VoucherClass,
  context: ConversionContext,
): { voucher: Voucher; trackedMovements: TrackedMovement[] } {
  const party = context.ledgers.findMaster(record.partyLedgerName);
  const convertedLines = record.itemLines.map(line =>
    convertItemLine(line, record, voucherClass, context),
  );
  const voucher: Voucher = {
    id: record.id,
    number: record.number,
    type: voucherClass.type,
    date: record.date,
    typeName: record.typeName,
    partyLedgerId: party && getMasterId(party),
    narration: record.narration,
    reference: record.reference,
    cancelled: record.status === 'cancelled',
    printDetails: record.printDetails,
    entries: convertEntries(record, voucherClass, context),
    inventoryLines: convertedLines.map(({ line }) => line),
  };
  return {
    voucher,
    trackedMovements: convertedLines.flatMap(line => line.trackedMovements),
  };
}

export function convertVouchers(
  records: VoucherRecord[],
  context: ConversionContext,
): ConvertedVouchers {
  const result: ConvertedVouchers = { vouchers: [], countVouchers: new Set() };
  const movements: TrackedMovement[] = [];
  for (const record of sortInRowOrder(records)) {
    const voucherClass =
      record.status !== 'excluded' && findVoucherClass(record, context);
    if (!voucherClass) {
      continue;
    }
    const { voucher, trackedMovements } = convertVoucher(
      record,
      voucherClass,
      context,
    );
    result.vouchers.push(voucher);
    trackedMovements.forEach(movement => movements.push(movement));
    if (voucherClass.stockRole === 'count') {
      result.countVouchers.add(voucher);
    }
  }
  applyTracking(movements);
  return result;
}
