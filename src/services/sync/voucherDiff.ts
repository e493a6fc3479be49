import type { VoucherChanges } from '../../database/books/sync/booksWriter';
import { indexById } from '../../database/books/sync/masterIndex';
import type { StoredVoucher } from '../../database/books/sync/partitionQueries';
import type { VoucherRows } from '../../database/books/sync/voucherRows';

/** New and changed vouchers stay in memory until the transaction. Past this count, sync imports. */
export const MAX_CHANGED_VOUCHER_COUNT = 10_000;

export interface ChangeCounts {
  addedCount: number;
  changedCount: number;
  deletedCount: number;
}

export class TooManyChangesError extends Error {}

/** Accumulates the differences between stored and downloaded partitions. */
export class VoucherDiff {
  private readonly obsoleteKeysById = new Map<string, number>();
  private readonly newVouchers: VoucherRows[] = [];

  /** Both lists must hold the whole partition. A voucher that moves is obsolete in one and new in another. */
  comparePartition(
    storedVouchers: StoredVoucher[],
    vouchers: VoucherRows[],
  ): void {
    const unmatchedVouchers = indexById(storedVouchers);
    for (const voucher of vouchers) {
      const stored = unmatchedVouchers.get(voucher.voucherId);
      if (
        stored?.rowHash === voucher.rowHash &&
        stored.printDetails === voucher.printDetails
      ) {
        unmatchedVouchers.delete(stored.id);
      } else {
        this.newVouchers.push(voucher);
      }
    }
    unmatchedVouchers.forEach(({ id, key }) =>
      this.obsoleteKeysById.set(id, key),
    );
    const count = Math.max(this.newVouchers.length, this.obsoleteKeysById.size);
    if (count > MAX_CHANGED_VOUCHER_COUNT) {
      throw new TooManyChangesError(
        `${count} vouchers differ; the limit is ${MAX_CHANGED_VOUCHER_COUNT}`,
      );
    }
  }

  /** Returns the ids that none of the compared partitions had before. */
  getAddedIds(): string[] {
    return this.newVouchers
      .map(voucher => voucher.voucherId)
      .filter(id => !this.obsoleteKeysById.has(id));
  }

  getChanges(): VoucherChanges {
    return {
      obsoleteKeys: Array.from(this.obsoleteKeysById.values()),
      newVouchers: this.newVouchers,
    };
  }

  getCounts(): ChangeCounts {
    const addedCount = this.getAddedIds().length;
    const changedCount = this.newVouchers.length - addedCount;
    const deletedCount = this.obsoleteKeysById.size - changedCount;
    return { addedCount, changedCount, deletedCount };
  }
}
