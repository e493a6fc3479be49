import type { EpochDay, Paise } from '@lekhapal/workbook';

interface NumberedSale {
  number: string;
  date: EpochDay;
  totalAmount: Paise;
}

export interface MatchableBill extends NumberedSale {
  billId: number;
}

export interface MatchableVoucher extends NumberedSale {
  voucherId: string;
  reference: string | null;
}

function getMatchKey(sale: NumberedSale, number: string): string {
  return `${sale.date} ${sale.totalAmount} ${number.toUpperCase()}`;
}

/**
 * Returns voucher ids by bill id. A voucher matches the bill with its date and total whose number is
 * the voucher's reference or, failing that, the voucher's number. Case is ignored.
 */
export function matchBillsToVouchers(
  bills: MatchableBill[],
  vouchers: MatchableVoucher[],
): Map<number, string> {
  const billIdsByKey = new Map(
    bills.map(bill => [getMatchKey(bill, bill.number), bill.billId]),
  );
  const voucherIdsByBillId = new Map<number, string>();
  for (const voucher of vouchers) {
    const billId =
      billIdsByKey.get(getMatchKey(voucher, voucher.reference ?? '')) ??
      billIdsByKey.get(getMatchKey(voucher, voucher.number));
    if (billId !== undefined) {
      voucherIdsByBillId.set(billId, voucher.voucherId);
    }
  }
  return voucherIdsByBillId;
}
