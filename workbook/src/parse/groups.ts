import { findPredefinedGroup } from '../predefinedGroups';
import type { GroupRow } from '../sheets/masterSheets';
import type { Group, StockGroup, StockItem } from '../types';
import { readAncestorPaths } from './hierarchy';
import type { Table } from './table';

function getReservedName(row: GroupRow): string {
  const reservedName = row.reservedName ?? row.name;
  return findPredefinedGroup(reservedName)?.reservedName ?? reservedName;
}

/** The nearest group of `path` that has a value, or is predefined, decides. */
function resolveAffectsGrossProfit(path: GroupRow[]): boolean {
  const values = path.map(
    row =>
      row.affectsGrossProfit ??
      findPredefinedGroup(getReservedName(row))?.affectsGrossProfit,
  );
  return values.find(value => value !== undefined) ?? false;
}

export function readGroups(table: Table<GroupRow>): Group[] {
  return readAncestorPaths(table, 'id', 'parentId').map((path, rowIndex) => {
    const [row, parent] = path;
    if (parent && parent.nature !== row.nature) {
      table.addError(rowIndex, 'nature', { code: 'natureMismatch' });
    }
    return {
      ...row,
      reservedName: getReservedName(row),
      affectsGrossProfit: resolveAffectsGrossProfit(path),
    };
  });
}

/** The StockGroups sheet is optional, so a name that has no row becomes a top-level group. */
export function readStockGroups(
  table: Table<StockGroup>,
  stockItems: StockItem[],
): StockGroup[] {
  const declaredNames = table.collectUniqueIds('name');
  readAncestorPaths(table, 'name', 'parentName');
  const referencedNames = new Set([
    ...table.rows.flatMap(row => row.parentName ?? []),
    ...stockItems.flatMap(item => item.groupName ?? []),
  ]);
  const implicitGroups = [...referencedNames]
    .filter(name => !declaredNames.has(name))
    .map(name => ({ name }));
  return table.rows.concat(implicitGroups);
}
