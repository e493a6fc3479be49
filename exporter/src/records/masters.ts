import {
  createLocatedError,
  findDescendants,
  getAttribute,
  getFlag,
  getLocation,
  getSelection,
  getText,
  type XmlElement,
} from '../xml/element';
import { getAmount } from '../xml/numbers';
import type { ElementHandlers } from '../xml/readElements';
import { omitEmptyList } from './emptyValues';
import { getBatchKey } from './itemLines';
import { parseLedgerDetails } from './ledgerDetails';
import { parseTaxHistory } from './tax';
import type {
  GroupRecord,
  MasterRecord,
  MasterRecords,
  StockGroupRecord,
  StockItemRecord,
} from './types';

/** Tally compares names without case. */
export function getNameKey(name: string): string {
  return name.toLowerCase();
}

export function getObjectName(element: XmlElement): string {
  const name =
    getAttribute(element, 'NAME') ??
    getText(element, 'NAME') ??
    getText(findDescendants(element, 'NAME.LIST')[0], 'NAME') ??
    getText(
      findDescendants(element, 'LANGUAGENAME.LIST', 'NAME.LIST')[0],
      'NAME',
    );
  if (!name) {
    throw createLocatedError(element, `this ${element.tag} has no name.`);
  }
  return name;
}

function parseMaster(element: XmlElement): MasterRecord {
  return {
    name: getObjectName(element),
    location: getLocation(element),
    guid: getText(element, 'GUID'),
    parentName: getText(element, 'PARENT'),
    reservedName:
      getAttribute(element, 'RESERVEDNAME') ?? getText(element, 'RESERVEDNAME'),
  };
}

function parseGroup(element: XmlElement): GroupRecord {
  return {
    ...parseMaster(element),
    isRevenue: getFlag(element, 'ISREVENUE'),
    isDeemedPositive: getFlag(element, 'ISDEEMEDPOSITIVE'),
    affectsGrossProfit: getFlag(element, 'AFFECTSGROSSPROFIT'),
  };
}

function parseStockGroup(element: XmlElement): StockGroupRecord {
  return { ...parseMaster(element), ...parseTaxHistory(element) };
}

function parseStockItem(element: XmlElement): StockItemRecord {
  return {
    ...parseStockGroup(element),
    unitText: getSelection(element, 'BASEUNITS'),
    openingQuantityText: getText(element, 'OPENINGBALANCE'),
    openingValue: getAmount(element, 'OPENINGVALUE'),
    openingBatches: omitEmptyList(
      findDescendants(element, 'BATCHALLOCATIONS.LIST').map(batch => ({
        batchKey: getBatchKey(batch),
        quantityText: getText(batch, 'OPENINGBALANCE'),
      })),
    ),
    costingMethod: getText(element, 'COSTINGMETHOD'),
  };
}

export function createMasterRecords(): MasterRecords {
  return {
    groups: [],
    ledgers: [],
    voucherTypes: [],
    stockGroups: [],
    stockItems: [],
    godowns: [],
  };
}

/** Tally allows names that differ only by a trailing line break. Merging two such masters would lose one. */
function createMasterHandler<Master extends MasterRecord>(
  records: Master[],
  parseRecord: (element: XmlElement) => Master,
): (element: XmlElement) => void {
  const guidsByName = new Map<string, string | undefined>();
  return element => {
    const record = parseRecord(element);
    const otherGuid = guidsByName.get(getNameKey(record.name));
    if (otherGuid && record.guid && otherGuid !== record.guid) {
      throw createLocatedError(
        element,
        `two masters are named "${record.name}". Rename one of them in Tally.`,
      );
    }
    guidsByName.set(getNameKey(record.name), record.guid);
    records.push(record);
  };
}

/** Returns the handlers that append the masters of one XML document to `masters`. */
export function createMasterHandlers(masters: MasterRecords): ElementHandlers {
  return {
    GROUP: createMasterHandler(masters.groups, parseGroup),
    LEDGER: createMasterHandler(masters.ledgers, element => ({
      ...parseMaster(element),
      ...parseLedgerDetails(element),
    })),
    VOUCHERTYPE: createMasterHandler(masters.voucherTypes, parseMaster),
    STOCKGROUP: createMasterHandler(masters.stockGroups, parseStockGroup),
    STOCKITEM: createMasterHandler(masters.stockItems, parseStockItem),
    GODOWN: createMasterHandler(masters.godowns, parseMaster),
  };
}
