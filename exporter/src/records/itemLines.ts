import {
  findDescendants,
  findChild,
  getFlag,
  getLines,
  getSelection,
  getText,
  type XmlElement,
} from '../xml/element';
import { getAmount, getNumber } from '../xml/numbers';
import { omitEmptyList } from './emptyValues';
import { parseTaxDetails } from './tax';
import type { BatchRecord, ItemLineRecord } from './types';

/** Each set of lists repeats the one before it. Releases before TallyPrime use the second for invoices. */
const ITEM_LIST_TAGS = [
  ['ALLINVENTORYENTRIES.LIST'],
  ['INVENTORYENTRIES.LIST'],
  ['INVENTORYENTRIESIN.LIST', 'INVENTORYENTRIESOUT.LIST'],
];

export function findItemElements(voucher: XmlElement): XmlElement[] {
  const candidates = ITEM_LIST_TAGS.map(tags =>
    tags.flatMap(tag => findDescendants(voucher, tag)),
  );
  return (
    candidates.find(elements =>
      elements.some(element => findChild(element, 'STOCKITEMNAME')),
    ) ?? []
  );
}

export function getBatchKey(batch: XmlElement): string | undefined {
  const godownName = getText(batch, 'GODOWNNAME');
  return (
    godownName &&
    `${godownName}\n${getText(batch, 'BATCHNAME') ?? 'Primary Batch'}`
  );
}

function parseBatch(batch: XmlElement, figures: XmlElement): BatchRecord {
  return {
    godownName: getText(batch, 'GODOWNNAME'),
    batchKey: getBatchKey(batch),
    trackingNumber: getSelection(batch, 'TRACKINGNUMBER'),
    quantityText: getText(figures, 'ACTUALQTY'),
    amount: getAmount(figures, 'AMOUNT') ?? 0,
  };
}

/** A line with one batch, or none, has the figures of that batch itself. */
function parseBatches(line: XmlElement): BatchRecord[] {
  const batches = findDescendants(line, 'BATCHALLOCATIONS.LIST');
  return batches.length > 1
    ? batches.map(batch => parseBatch(batch, batch))
    : [parseBatch(batches[0] ?? line, line)];
}

function parseItemLine(
  line: XmlElement,
  ledgerEntry: XmlElement | undefined,
): ItemLineRecord[] {
  const itemName = getText(line, 'STOCKITEMNAME');
  if (!itemName) {
    return [];
  }
  const amount = getAmount(line, 'AMOUNT') ?? 0;
  const record: ItemLineRecord = {
    itemName,
    isInward:
      getFlag(line, 'ISDEEMEDPOSITIVE') ??
      (line.tag === 'INVENTORYENTRIESIN.LIST' || amount > 0),
    amount,
    actualQuantityText: getText(line, 'ACTUALQTY'),
    billedQuantityText: getText(line, 'BILLEDQTY'),
    rateText: getText(line, 'RATE'),
    discountPercent: getNumber(line, 'DISCOUNT') || undefined,
    description: getLines(line, 'BASICUSERDESCRIPTION'),
    ...parseTaxDetails(line),
    ledgerName: getText(ledgerEntry, 'LEDGERNAME'),
    batches: parseBatches(line),
  };
  return [record];
}

function parseInventoryAllocations(
  voucher: XmlElement,
  entryListTag: string,
): ItemLineRecord[] {
  return findDescendants(voucher, entryListTag).flatMap(entry =>
    findDescendants(entry, 'INVENTORYALLOCATIONS.LIST').flatMap(line =>
      parseItemLine(line, entry),
    ),
  );
}

/** Parses `itemElements` or, only if there are none, the items allocated under the ledger entries. */
export function parseItemLines(
  voucher: XmlElement,
  itemElements: XmlElement[],
): ItemLineRecord[] {
  if (itemElements.length > 0) {
    return itemElements.flatMap(line =>
      parseItemLine(line, findChild(line, 'ACCOUNTINGALLOCATIONS.LIST')),
    );
  }
  return (
    omitEmptyList(
      parseInventoryAllocations(voucher, 'ALLLEDGERENTRIES.LIST'),
    ) ?? parseInventoryAllocations(voucher, 'LEDGERENTRIES.LIST')
  );
}
