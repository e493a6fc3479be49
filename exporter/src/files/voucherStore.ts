import { getPartitionName } from '@lekhapal/workbook';
import { compressValue, type Loader } from '../compressValue';
import { checkVoucherCount } from '../conversion/limits';
import type { VoucherRecord } from '../records/types';

/** Holds vouchers that come in any order as JSON outside the heap. A voucher's last copy wins. */
export class VoucherStore {
  private readonly vouchersById = new Map<
    string,
    { month: string; json: Buffer }
  >();

  addVoucher(voucher: VoucherRecord): void {
    this.vouchersById.set(voucher.id, {
      month: getPartitionName(voucher.date),
      json: Buffer.from(JSON.stringify(voucher)),
    });
    checkVoucherCount(this.vouchersById.size);
  }

  /** Returns the vouchers of each month, oldest month first. */
  listMonths(): Loader<VoucherRecord[]>[] {
    const jsonByMonth = new Map<string, Buffer[]>();
    for (const { month, json } of this.vouchersById.values()) {
      const monthJson = jsonByMonth.get(month) ?? [];
      monthJson.push(json);
      jsonByMonth.set(month, monthJson);
    }
    return [...jsonByMonth]
      .sort(([left], [right]) => left.localeCompare(right))
      .map(([, monthJson]) =>
        compressValue(monthJson.map(json => JSON.parse(json.toString()))),
      );
  }
}
