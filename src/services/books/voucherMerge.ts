import { getNumberOrder } from '../../accounting/numberOrder';
import type {
  ListedVoucher,
  VoucherOrder,
} from '../../database/books/voucherListQueries';
import type { VoucherSortKey } from '../../database/books/voucherRowQueries';

function isEarlierVoucher(
  first: VoucherSortKey,
  second: VoucherSortKey,
): boolean {
  if (first.date !== second.date) {
    return first.date < second.date;
  }
  const firstOrder = getNumberOrder(first.voucherNumber);
  const secondOrder = getNumberOrder(second.voucherNumber);
  return firstOrder === secondOrder
    ? first.voucherId < second.voucherId
    : firstOrder < secondOrder;
}

/** Merges two lists that are each sorted in `order`, in linear time. */
export function mergeVoucherLists(
  first: ListedVoucher[],
  second: ListedVoucher[],
  order: VoucherOrder,
): ListedVoucher[] {
  const merged: ListedVoucher[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    const isFirstEarlier = isEarlierVoucher(
      first[firstIndex],
      second[secondIndex],
    );
    const isFirstNext =
      order === 'oldestFirst' ? isFirstEarlier : !isFirstEarlier;
    merged.push(isFirstNext ? first[firstIndex++] : second[secondIndex++]);
  }
  return merged.concat(first.slice(firstIndex), second.slice(secondIndex));
}
