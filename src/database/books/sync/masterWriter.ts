import type { Masters } from '@lekhapal/workbook';
import type { SqlWriter } from '../../../platform/sqlite';
import { replaceAllRows } from '../../insertRows';
import { getMaster, indexById, type MasterIndex } from './masterIndex';
import { replaceChangedRows } from './replaceChangedRows';

export interface MasterKeys {
  ledgerKeys: number[];
  itemKeys: number[];
}

async function writeGroups(
  writer: SqlWriter,
  { groups }: Masters,
  index: MasterIndex,
): Promise<void> {
  const columns = [
    'group_key',
    'group_id',
    'name',
    'parent_key',
    'nature',
    'reserved_name',
    'affects_gross_profit',
  ];
  const rows = groups.map(group => [
    getMaster(index.groups, group.id).key,
    group.id,
    group.name,
    group.parentId ? getMaster(index.groups, group.parentId).key : null,
    group.nature,
    group.reservedName,
    group.affectsGrossProfit ? 1 : 0,
  ]);
  await replaceChangedRows(writer, { name: 'ledger_groups', columns }, rows);
}

function writeLedgers(
  writer: SqlWriter,
  { groups, ledgers }: Masters,
  index: MasterIndex,
): Promise<number[]> {
  const groupsById = indexById(groups);
  const columns = [
    'ledger_key',
    'ledger_id',
    'name',
    'group_key',
    'role',
    'nature',
    'opening_balance',
    'credit_days',
    'tax_type',
    'mobile_numbers',
    'gstin',
    'address',
    'state',
    'pan',
  ];
  const rows = ledgers.map(ledger => {
    const { key, role, taxType } = getMaster(index.ledgers, ledger.id);
    const { groupId } = ledger;
    return [
      key,
      ledger.id,
      ledger.name,
      groupId ? getMaster(index.groups, groupId).key : null,
      role,
      groupId ? getMaster(groupsById, groupId).nature : 'liability',
      ledger.openingBalance,
      ledger.creditDays ?? null,
      taxType,
      ledger.mobileNumbers.join(','),
      ledger.gstin ?? null,
      ledger.address ?? null,
      ledger.state ?? null,
      ledger.pan ?? null,
    ];
  });
  return replaceChangedRows(writer, { name: 'ledgers', columns }, rows);
}

function writeOpeningBills(
  writer: SqlWriter,
  { openingBills }: Masters,
  index: MasterIndex,
): Promise<number[]> {
  const columns = ['ledger_key', 'bill_ref', 'date', 'amount', 'due_date'];
  const rows = openingBills.map(bill => [
    getMaster(index.ledgers, bill.ledgerId).key,
    bill.billRef,
    bill.date,
    bill.amount,
    bill.dueDate ?? null,
  ]);
  return replaceChangedRows(writer, { name: 'opening_bills', columns }, rows);
}

function writeStockGroups(
  writer: SqlWriter,
  { stockGroups }: Masters,
): Promise<void> {
  const columns = ['name', 'parent_name'];
  const rows = stockGroups.map(group => [group.name, group.parentName ?? null]);
  return replaceAllRows(writer, { name: 'stock_groups', columns }, rows);
}

function writeStockItems(
  writer: SqlWriter,
  { stockItems }: Masters,
  index: MasterIndex,
): Promise<number[]> {
  const columns = [
    'item_key',
    'item_id',
    'name',
    'group_name',
    'unit',
    'hsn',
    'gst_rate',
    'opening_quantity',
    'opening_value',
  ];
  const rows = stockItems.map(item => [
    getMaster(index.items, item.id).key,
    item.id,
    item.name,
    item.groupName ?? null,
    item.unit ?? null,
    item.hsn ?? null,
    item.gstRate ?? null,
    item.openingQuantity,
    item.openingValue,
  ]);
  return replaceChangedRows(writer, { name: 'stock_items', columns }, rows);
}

/** Replaces the stored masters. The result includes the keys of deleted ledgers and items. */
export async function writeMasters(
  writer: SqlWriter,
  masters: Masters,
  index: MasterIndex,
): Promise<MasterKeys> {
  await writeGroups(writer, masters, index);
  await writeStockGroups(writer, masters);
  const ledgerKeys = await writeLedgers(writer, masters, index);
  const billLedgerKeys = await writeOpeningBills(writer, masters, index);
  const itemKeys = await writeStockItems(writer, masters, index);
  return { ledgerKeys: ledgerKeys.concat(billLedgerKeys), itemKeys };
}
