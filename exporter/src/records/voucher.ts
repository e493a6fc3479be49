import type { EpochDay } from '@lekhapal/workbook';
import { formatDate } from '../../../src/accounting/dates';
import { getRequiredDate } from '../xml/dates';
import {
  createLocatedError,
  getAttribute,
  getFlag,
  getText,
  joinText,
  type XmlElement,
} from '../xml/element';
import { parseEntries } from './entries';
import { findItemElements, parseItemLines } from './itemLines';
import { parsePrintDetails } from './printDetails';
import type { VoucherRecord } from './types';

function getStatus(element: XmlElement): VoucherRecord['status'] {
  const action = element.attributes.ACTION;
  if (
    getFlag(element, 'ISOPTIONAL') ||
    getFlag(element, 'ISDELETED') ||
    action === 'Delete'
  ) {
    return 'excluded';
  }
  return getFlag(element, 'ISCANCELLED') || action === 'Cancel'
    ? 'cancelled'
    : 'posted';
}

function parseLines(
  element: XmlElement,
  date: EpochDay,
): Pick<VoucherRecord, 'entries' | 'itemLines'> {
  const itemElements = findItemElements(element);
  const itemLines = parseItemLines(element, itemElements);
  const itemLedgerNames = new Set(itemLines.map(line => line.ledgerName));
  const entries = parseEntries(element, itemElements, date).map(entry =>
    itemLedgerNames.has(entry.ledgerName)
      ? { ...entry, hasItems: true }
      : entry,
  );
  return { entries, itemLines };
}

export function getVoucherGuid(element: XmlElement): string {
  return getText(element, 'GUID') ?? getAttribute(element, 'REMOTEID') ?? '';
}

export function parseVoucher(element: XmlElement): VoucherRecord {
  const typeName =
    getText(element, 'VOUCHERTYPENAME') ?? getAttribute(element, 'VCHTYPE');
  if (!typeName) {
    throw createLocatedError(element, 'this VOUCHER has no VOUCHERTYPENAME.');
  }
  const date = getRequiredDate(element, 'DATE');
  const status = getStatus(element);
  const { entries, itemLines } =
    status === 'posted'
      ? parseLines(element, date)
      : { entries: [], itemLines: [] };
  return {
    id: getVoucherGuid(element),
    typeName,
    number: getText(element, 'VOUCHERNUMBER') ?? '',
    date,
    status,
    partyLedgerName: getText(element, 'PARTYLEDGERNAME'),
    narration: getText(element, 'NARRATION'),
    reference: getText(element, 'REFERENCE'),
    printDetails: parsePrintDetails(element),
    entries,
    itemLines,
  };
}

/** `DayBook.xml, line 12: Sales 7 of 5-Apr-26` */
export function describeVoucher({
  location,
  typeName,
  number,
  date,
}: VoucherRecord): string {
  const title = `${joinText([typeName, number], ' ')} of ${formatDate(date)}`;
  return location ? `${location}: ${title}` : title;
}
