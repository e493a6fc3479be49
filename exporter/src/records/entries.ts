import type { EpochDay } from '@lekhapal/workbook';
import { groupBy } from '../../../src/accounting/groupBy';
import { sumBy } from '../../../src/accounting/money';
import { getDate, getDueDate } from '../xml/dates';
import {
  findDescendants,
  findChild,
  getText,
  type XmlElement,
} from '../xml/element';
import { getAmount, isForeignAmount } from '../xml/numbers';
import { parseTaxDetails } from './tax';
import type { EntryRecord } from './types';

function parseEntry(element: XmlElement, nameTag: string): EntryRecord[] {
  const ledgerName = getText(element, nameTag);
  if (!ledgerName) {
    return [];
  }
  const amount = getAmount(element, 'AMOUNT') ?? 0;
  return [
    {
      ledgerName,
      amount,
      isForeign: isForeignAmount(element, 'AMOUNT') || undefined,
      ...parseTaxDetails(element),
    },
  ];
}

/** Returns one row for each named bill, and one for the rest of the amount. */
function splitEntryByBill(
  entry: EntryRecord,
  element: XmlElement,
  voucherDate: EpochDay,
): EntryRecord[] {
  const rows = findDescendants(element, 'BILLALLOCATIONS.LIST').flatMap(
    bill => {
      const billRef = getText(bill, 'NAME');
      const billType = getText(bill, 'BILLTYPE');
      const amount = getAmount(bill, 'AMOUNT');
      if (!billRef || !amount || billType === 'On Account') {
        return [];
      }
      // Manual exports omit BILLDATE. Only a new bill has the date of its voucher.
      const billDate =
        getDate(bill, 'BILLDATE') ??
        (billType === 'Agst Ref' ? undefined : voucherDate);
      return [
        { ...entry, amount, billRef, dueDate: getDueDate(bill, billDate) },
      ];
    },
  );
  const remainder = entry.amount - sumBy(rows, row => row.amount);
  return remainder !== 0 || rows.length === 0
    ? [...rows, { ...entry, amount: remainder }]
    : rows;
}

function parseEntryList(
  voucher: XmlElement,
  listTag: string,
  voucherDate: EpochDay,
): EntryRecord[] {
  return findDescendants(voucher, listTag).flatMap(element =>
    parseEntry(element, 'LEDGERNAME').flatMap(entry =>
      splitEntryByBill(entry, element, voucherDate),
    ),
  );
}

function sumEntriesByLedger(entries: EntryRecord[]): EntryRecord[] {
  const entriesByLedger = groupBy(entries, entry => entry.ledgerName);
  return [...entriesByLedger.values()].map(ledgerEntries => ({
    ...ledgerEntries[0],
    amount: sumBy(ledgerEntries, entry => entry.amount),
  }));
}

/** A manual export of a payroll voucher lists the pay heads under its employees only. */
function parseUnlistedPayHeads(
  voucher: XmlElement,
  listedEntries: EntryRecord[],
): EntryRecord[] {
  if (!findChild(voucher, 'CATEGORYENTRY.LIST')) {
    return [];
  }
  const listedNames = new Set(listedEntries.map(entry => entry.ledgerName));
  const payHeads = findDescendants(
    voucher,
    'CATEGORYENTRY.LIST',
    'EMPLOYEEENTRIES.LIST',
    'PAYHEADALLOCATIONS.LIST',
  );
  return sumEntriesByLedger(
    payHeads.flatMap(payHead => parseEntry(payHead, 'PAYHEADNAME')),
  ).filter(entry => !listedNames.has(entry.ledgerName));
}

/** An invoice in a manual export posts to its sales or purchase ledgers through its items. */
function parseInvoiceEntries(
  voucher: XmlElement,
  itemElements: XmlElement[],
  voucherDate: EpochDay,
): EntryRecord[] {
  const allocations = itemElements
    .flatMap(item => findDescendants(item, 'ACCOUNTINGALLOCATIONS.LIST'))
    .flatMap(allocation => parseEntry(allocation, 'LEDGERNAME'));
  return parseEntryList(voucher, 'LEDGERENTRIES.LIST', voucherDate).concat(
    sumEntriesByLedger(allocations),
  );
}

/** Posts `ALLLEDGERENTRIES.LIST` alone when it has entries, because the other lists then repeat it. */
export function parseEntries(
  voucher: XmlElement,
  itemElements: XmlElement[],
  voucherDate: EpochDay,
): EntryRecord[] {
  const allEntries = parseEntryList(
    voucher,
    'ALLLEDGERENTRIES.LIST',
    voucherDate,
  );
  const entries =
    allEntries.length > 0
      ? allEntries
      : parseInvoiceEntries(voucher, itemElements, voucherDate);
  return entries.concat(parseUnlistedPayHeads(voucher, entries));
}
