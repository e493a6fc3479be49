import {
  parseMobileCell,
  PREDEFINED_GROUPS,
  PROFIT_AND_LOSS_LEDGER_NAME,
  type Group,
  type Ledger,
  type StockGroup,
  type StockItem,
} from '@lekhapal/workbook';
import {
  toPaise,
  toQuantity,
  type Journal,
  type JournalGroup,
  type JournalLedger,
} from './journal';

/** The ledgers that a journal can use without declaring them. */
const STANDARD_LEDGERS: Record<string, string | JournalLedger> = {
  Cash: 'Cash-in-Hand',
  Bank: 'Bank Accounts',
  Sales: 'Sales Accounts',
  Purchases: 'Purchase Accounts',
  Capital: 'Capital Account',
  CGST: { group: 'Duties & Taxes', taxType: 'cgst' },
  SGST: { group: 'Duties & Taxes', taxType: 'sgst' },
  IGST: { group: 'Duties & Taxes', taxType: 'igst' },
  Cess: { group: 'Duties & Taxes', taxType: 'cess' },
  Freight: 'Direct Expenses',
  Rent: 'Indirect Expenses',
  Discount: 'Indirect Expenses',
  'Round Off': 'Indirect Expenses',
  Interest: 'Indirect Incomes',
  [PROFIT_AND_LOSS_LEDGER_NAME]: {},
};

/** Returns the predefined groups, with the journal's changes to them, and the journal's own groups. */
export function buildGroups(journal: Journal): Group[] {
  const groupsById = new Map(
    PREDEFINED_GROUPS.map(group => [group.id, { ...group }]),
  );
  for (const [id, declaration] of Object.entries(journal.groups ?? {})) {
    const { parent: parentId, ...fields }: JournalGroup =
      typeof declaration === 'string' ? { parent: declaration } : declaration;
    const baseGroup = groupsById.get(parentId ?? id);
    const nature = fields.nature ?? baseGroup?.nature;
    if (!nature) {
      throw new Error(
        `Group "${id}" needs a nature or a parent that is declared before it`,
      );
    }
    groupsById.set(id, {
      id,
      name: id,
      parentId: parentId ?? baseGroup?.parentId,
      nature,
      reservedName: id,
      affectsGrossProfit: baseGroup?.affectsGrossProfit ?? false,
      ...fields,
    });
  }
  return [...groupsById.values()];
}

export function buildLedgers(
  journal: Journal,
  usedLedgerIds: string[],
): Ledger[] {
  const ids = new Set([
    ...Object.keys(journal.ledgers ?? {}),
    ...usedLedgerIds,
  ]);
  return [...ids].map(id => {
    const declaration = journal.ledgers?.[id] ?? STANDARD_LEDGERS[id];
    if (!declaration) {
      throw new Error(`Ledger "${id}" is not declared in journal.ledgers`);
    }
    const {
      group,
      mobile = '',
      openingBalance = 0,
      ...fields
    }: JournalLedger = typeof declaration === 'string'
      ? { group: declaration }
      : declaration;
    return {
      id,
      name: id,
      groupId: group,
      openingBalance: toPaise(openingBalance),
      mobileNumbers: parseMobileCell(mobile).mobileNumbers,
      ...fields,
    };
  });
}

export function buildStockItems(
  journal: Journal,
  usedItemIds: string[],
): StockItem[] {
  const ids = new Set([...Object.keys(journal.items ?? {}), ...usedItemIds]);
  return [...ids].map(id => {
    const {
      group,
      openingQuantity = 0,
      openingValue = 0,
      ...fields
    } = journal.items?.[id] ?? {};
    return {
      id,
      name: id,
      groupName: group,
      unit: 'Nos',
      openingQuantity: toQuantity(openingQuantity),
      openingValue: toPaise(openingValue),
      ...fields,
    };
  });
}

export function buildStockGroups({
  stockGroups = {},
  items = {},
}: Journal): StockGroup[] {
  const names = new Set([
    ...Object.values(stockGroups),
    ...Object.keys(stockGroups),
    ...Object.values(items).flatMap(item => item.group ?? []),
  ]);
  return [...names].map(name => ({ name, parentName: stockGroups[name] }));
}
