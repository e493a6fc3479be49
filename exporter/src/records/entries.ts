import type { EpochDay } from '@lekhapal/workbook';
import { getDate, getDueDate } from '../xml/dates';
import { findAll, findChild, getText, type XmlElement } from '../xml/element';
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
function splitByBill(
  entry: EntryRecord,
  element: XmlElement,
  voucherDate: EpochDay,
): EntryRecord[] {
  const rows = findAll(element, 'BILLALLOCATIONS.LIST').flatMap(bill => {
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
    return [{ ...entry, amount, billRef, dueDate: getDueDate(bill, billDate) }];
  });
  const remainder = rows.reduce(
    (amount, row) => amount - row.amount,
    entry.amount,
  );
  return remainder !== 0 || rows.length === 0
    ? [...rows, { ...entry, amount: remainder }]
    : rows;
}

function parseEntryList(
  voucher: XmlElement,
  listTag: string,
  voucherDate: EpochDay,
): EntryRecord[] {
  return findAll(voucher, listTag).flatMap(element =>
    parseEntry(element, 'LEDGERNAME').flatMap(entry =>
      splitByBill(entry, element, voucherDate),
    ),
  );
}

function sumByLedger(entries: EntryRecord[]): EntryRecord[] {
  const totals = new Map<string, EntryRecord>();
  for (const entry of entries) {
    totals.set(entry.ledgerName, {
      ...entry,
      amount: entry.amount + (totals.get(entry.ledgerName)?.amount ?? 0),
    });
  }
  return [...totals.values()];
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
  const payHeads = findAll(
    voucher,
    'CATEGORYENTRY.LIST',
    'EMPLOYEEENTRIES.LIST',
    'PAYHEADALLOCATIONS.LIST',
  );
  return sumByLedger(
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
    .flatMap(item => findAll(item, 'ACCOUNTINGALLOCATIONS.LIST'))
    .flatMap(allocation => parseEntry(allocation, 'LEDGERNAME'));
  return parseEntryList(voucher, 'LEDGERENTRIES.LIST', voucherDate).concat(
    sumByLedger(allocations),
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
