import type { EpochDay, Voucher } from '@lekhapal/workbook';
import { compareText } from '../../../src/accounting/compareText';
import { formatDate } from '../../../src/accounting/dates';
import { getNumberOrder } from '../../../src/accounting/numberOrder';
import type { Loader } from '../compressValue';
import type { CompanyRecords, VoucherRecord } from '../records/types';
import type { ConversionContext } from './context';
import type { BatchMovement } from './inventoryLines';
import {
  addMovements,
  applyCounts,
  getOpeningQuantities,
} from './physicalStock';
import { indexUnbilledNotes, matchInvoice } from './tracking';
import { findVoucherClass, type VoucherClass } from './voucherClasses';
import { convertVoucher } from './vouchers';

/** Sorts as the app orders rows: by date, then number in natural order, then id. */
function sortVouchers(records: VoucherRecord[]): VoucherRecord[] {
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

/** Returns the vouchers of a month that are exported, in row order. */
export function loadExportedVouchers(
  loadMonth: Loader<VoucherRecord[]>,
  context: ConversionContext,
): { record: VoucherRecord; voucherClass: VoucherClass }[] {
  return sortVouchers(loadMonth()).flatMap(record => {
    const voucherClass =
      record.status !== 'excluded' && findVoucherClass(record, context);
    return voucherClass ? [{ record, voucherClass }] : [];
  });
}

/** This is a separate pass over all months, because an invoice can come before its note. */
function listNoteMovements(
  { voucherMonths }: CompanyRecords,
  context: ConversionContext,
): BatchMovement[] {
  return voucherMonths.flatMap(loadMonth =>
    loadExportedVouchers(loadMonth, context)
      .filter(({ voucherClass }) => voucherClass.stockRole === 'note')
      .flatMap(
        ({ record, voucherClass }) =>
          convertVoucher(record, voucherClass, context).movements,
      ),
  );
}

function describeEarlierVouchers(booksFrom: EpochDay): string {
  return `Vouchers dated before ${formatDate(booksFrom)} (--books-from) were left out. The figures are right only if the masters hold the balances of that day.`;
}

/** Converts the months in order, carrying the unbilled notes and the book quantities from each to the next. */
export function convertVoucherMonths(
  records: CompanyRecords,
  context: ConversionContext,
  handleMonth: (vouchers: Voucher[]) => void,
): void {
  const unbilledNotes = indexUnbilledNotes(listNoteMovements(records, context));
  const bookQuantities = getOpeningQuantities(context);

  function convertNextVoucher(
    record: VoucherRecord,
    voucherClass: VoucherClass,
  ): Voucher[] {
    const { voucher, movements } = convertVoucher(
      record,
      voucherClass,
      context,
    );
    if (voucherClass.type !== 'stock') {
      movements.forEach(movement => matchInvoice(movement, unbilledNotes));
    }
    if (voucher.date < records.booksFrom) {
      context.diagnostics.addWarning(
        describeEarlierVouchers(records.booksFrom),
      );
      return [];
    }
    if (voucherClass.stockRole === 'count') {
      applyCounts(movements, bookQuantities);
    } else {
      addMovements(movements, bookQuantities);
    }
    return [voucher];
  }

  for (const loadMonth of records.voucherMonths) {
    const vouchers = loadExportedVouchers(loadMonth, context).flatMap(
      ({ record, voucherClass }) => convertNextVoucher(record, voucherClass),
    );
    if (vouchers.length > 0) {
      handleMonth(vouchers);
    }
  }
}
