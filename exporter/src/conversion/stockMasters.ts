import type {
  EpochDay,
  Quantity,
  StockGroup,
  StockItem,
} from '@lekhapal/workbook';
import { inheritTaxDetails } from '../records/tax';
import type {
  ItemLineRecord,
  StockItemRecord,
  TaxHistory,
} from '../records/types';
import { findUnitName, parseQuantity, parseUnit } from '../xml/quantities';
import type { ConversionContext } from './context';
import { getMasterId } from './masterIndex';

export function getOrCreateItem(
  { itemName: name, actualQuantityText }: ItemLineRecord,
  { stockItems, diagnostics }: ConversionContext,
): StockItemRecord {
  const item = stockItems.findMaster(name);
  if (item) {
    return item;
  }
  diagnostics.addWarning(
    `The stock item "${name}" has no master. It was added with no opening stock.`,
  );
  return stockItems.addMaster({
    name,
    location: 'Vouchers',
    unitText: findUnitName(actualQuantityText),
  });
}

export function createMissingStockGroups({
  stockGroups,
  stockItems,
  diagnostics,
}: ConversionContext): void {
  for (const master of stockGroups.masters.concat(stockItems.masters)) {
    const name = stockGroups.getParentName(master);
    if (name && !stockGroups.findMaster(name)) {
      diagnostics.addWarning(
        `The stock group "${name}" has no master. It was added as a primary group.`,
      );
      stockGroups.addMaster({ name, location: master.location });
    }
  }
}

/** `getLocation` runs only for an error, because it is costly for every line of every voucher. */
export function convertQuantity(
  text: string | undefined,
  item: StockItemRecord,
  getLocation: () => string,
  { diagnostics }: ConversionContext,
): Quantity {
  const quantity = parseQuantity(text, parseUnit(item.unitText));
  if (quantity === undefined) {
    diagnostics.addError(
      getLocation(),
      `"${text}" is not a quantity of "${item.name}", whose unit is ${item.unitText ?? 'not known'}.`,
    );
  }
  return quantity ?? 0;
}

/** Returns `item`, then its stock groups from the nearest. */
export function getItemPath(
  item: StockItemRecord,
  { stockGroups }: ConversionContext,
): TaxHistory[] {
  const group = stockGroups.findMaster(item.parentName);
  return group ? [item, ...stockGroups.getAncestorPath(group)] : [item];
}

export function convertStockGroups({
  stockGroups,
}: ConversionContext): StockGroup[] {
  return stockGroups.masters.map(group => ({
    name: group.name,
    parentName: stockGroups.getAncestorPath(group).at(1)?.name,
  }));
}

export function convertStockItems(
  context: ConversionContext,
  today: EpochDay,
): StockItem[] {
  return context.stockItems.masters.map(item => ({
    id: getMasterId(item),
    name: item.name,
    groupName: context.stockGroups.findMaster(item.parentName)?.name,
    unit: parseUnit(item.unitText).name,
    ...inheritTaxDetails(getItemPath(item, context), today),
    openingQuantity: convertQuantity(
      item.openingQuantityText,
      item,
      () => item.location,
      context,
    ),
    openingValue: item.openingValue ?? 0,
  }));
}
