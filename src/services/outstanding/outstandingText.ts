import type { i18n as I18n } from 'i18next';
import type { AgeingSlab, BillAge } from '../../accounting/ageing';
import { formatDate } from '../../accounting/dates';
import { formatAmount, formatRupees } from '../../accounting/money';
import type { OpenBill } from '../../accounting/openBills';
import type { PartyOutstanding } from './partyOutstanding';

/** The `maxBillCount` for a chat message. */
export const MAX_LISTED_BILL_COUNT = 10;

export function formatBillReference(
  i18n: I18n,
  { reference }: OpenBill,
): string {
  if (reference === null) {
    return i18n.t('outstanding:bill.openingBalance');
  }
  return reference || i18n.t('outstanding:bill.unnumbered');
}

/** `40 days`, or `40+ days` for an opening balance. */
export function formatBillAge(
  i18n: I18n,
  { age, isMinimumAge }: BillAge,
): string {
  return isMinimumAge
    ? i18n.t('outstanding:minimumAge', { age })
    : i18n.t('outstanding:age', { count: age });
}

/** `31–60 days` or `Over 180 days` */
export function formatSlab(i18n: I18n, { minAge, maxAge }: AgeingSlab): string {
  return maxAge === null
    ? i18n.t('outstanding:slab.last', { age: minAge - 1 })
    : i18n.t('outstanding:slab.range', { minAge, maxAge });
}

/** `31–60` or `> 180` */
export function formatShortSlab({ minAge, maxAge }: AgeingSlab): string {
  return maxAge === null ? `> ${minAge - 1}` : `${minAge}–${maxAge}`;
}

/** Returns one chat line for each loaded bill, and one that counts the rest. */
export function formatBillLines(
  i18n: I18n,
  { bills, billCount }: PartyOutstanding,
): string[] {
  const lines: string[] = bills.map(bill =>
    i18n.t('outstanding:reminder.billLine', {
      reference: formatBillReference(i18n, bill),
      date: formatDate(bill.date),
      amount: formatRupees(Math.abs(bill.amount)),
      age: formatBillAge(i18n, bill),
    }),
  );
  const count = billCount - lines.length;
  return count > 0
    ? [...lines, i18n.t('outstanding:reminder.moreBills', { count })]
    : lines;
}

/** Holds the amount with and without separators, so that either spelling finds the bill. */
export function getBillSearchText(bill: OpenBill): string {
  const amount = formatAmount(bill.amount);
  return `${bill.reference ?? ''} ${formatDate(bill.date)} ${amount} ${amount.replaceAll(',', '')}`;
}
