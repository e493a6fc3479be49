import { getPartitionName } from '@lekhapal/workbook';
import { compressValue, type Loader } from '../compressValue';
import { checkVoucherCount } from '../conversion/limits';
import type { VoucherRecord } from '../records/types';

interface VoucherCopy {
  /** 1 for the first copy of a voucher. */
  copyNumber: number;
  voucher: VoucherRecord;
}

interface StoredMonth {
  compressedBatches: Loader<VoucherCopy[]>[];
  pendingCopies: VoucherCopy[];
}

const COPIES_PER_BATCH = 100;

/** Groups by month vouchers that come in any order. A voucher's last copy wins. */
export class VoucherStore {
  private readonly copyCountsById = new Map<string, number>();
  private readonly monthsByName = new Map<string, StoredMonth>();

  addVoucher(voucher: VoucherRecord): void {
    const copyNumber = (this.copyCountsById.get(voucher.id) ?? 0) + 1;
    this.copyCountsById.set(voucher.id, copyNumber);
    checkVoucherCount(this.copyCountsById.size);

    const monthName = getPartitionName(voucher.date);
    const month = this.monthsByName.get(monthName) ?? {
      compressedBatches: [],
      pendingCopies: [],
    };
    this.monthsByName.set(monthName, month);
    month.pendingCopies.push({ copyNumber, voucher });
    if (month.pendingCopies.length === COPIES_PER_BATCH) {
      month.compressedBatches.push(compressValue(month.pendingCopies));
      month.pendingCopies = [];
    }
  }

  /** Returns the vouchers of each month, oldest month first. */
  listMonths(): Loader<VoucherRecord[]>[] {
    return [...this.monthsByName]
      .sort(([left], [right]) => left.localeCompare(right))
      .map(
        ([, month]) =>
          () =>
            this.loadMonth(month),
      );
  }

  private loadMonth(month: StoredMonth): VoucherRecord[] {
    return month.compressedBatches
      .flatMap(loadBatch => loadBatch())
      .concat(month.pendingCopies)
      .filter(
        ({ copyNumber, voucher }) =>
          copyNumber === this.copyCountsById.get(voucher.id),
      )
      .map(({ voucher }) => voucher);
  }
}
