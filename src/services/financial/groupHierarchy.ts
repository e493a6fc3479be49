import {
  type LedgerGroup,
  selectLedgerGroups,
} from '../../database/books/groupQueries';
import type { SqlReader } from '../../platform/sqlite';

export interface GroupTree extends LedgerGroup {
  subgroups: GroupTree[];
}

/** The part of the final accounts in which a group appears. */
export type AccountSection = 'balanceSheet' | 'trading' | 'indirect';

export const STOCK_IN_HAND = 'Stock-in-Hand';

/** Tally's order. Custom primary groups follow, by name. */
const PRIMARY_GROUP_ORDER = [
  'Capital Account',
  'Loans (Liability)',
  'Current Liabilities',
  'Fixed Assets',
  'Investments',
  'Current Assets',
  'Branch / Divisions',
  'Misc. Expenses (ASSET)',
  'Suspense A/c',
  'Sales Accounts',
  'Purchase Accounts',
  'Direct Incomes',
  'Direct Expenses',
  'Indirect Incomes',
  'Indirect Expenses',
];

function getSortIndex({ reservedName }: LedgerGroup): number {
  const index = PRIMARY_GROUP_ORDER.indexOf(reservedName);
  return index === -1 ? PRIMARY_GROUP_ORDER.length : index;
}

export function getAccountSection(group: LedgerGroup): AccountSection {
  if (group.nature === 'asset' || group.nature === 'liability') {
    return 'balanceSheet';
  }
  return group.affectsGrossProfit ? 'trading' : 'indirect';
}

/**
 * Returns the primary groups. A hand-made workbook can put a group under a parent of another
 * section; it then counts as primary, so that no total mixes two sections.
 */
export async function readGroupHierarchy(
  reader: SqlReader,
): Promise<GroupTree[]> {
  const groups = await selectLedgerGroups(reader);
  const trees = new Map<number | null, GroupTree>(
    groups.map(group => [group.groupKey, { ...group, subgroups: [] }]),
  );
  const primaryGroups: GroupTree[] = [];
  for (const tree of trees.values()) {
    const parent = trees.get(tree.parentKey);
    if (parent && getAccountSection(parent) === getAccountSection(tree)) {
      parent.subgroups.push(tree);
    } else {
      primaryGroups.push(tree);
    }
  }
  return primaryGroups.sort(
    (first, second) => getSortIndex(first) - getSortIndex(second),
  );
}

/** Returns `trees` and all their descendants. */
export function flattenGroups(trees: GroupTree[]): GroupTree[] {
  return trees.flatMap(tree => [tree, ...flattenGroups(tree.subgroups)]);
}
