import { normalizeName } from './normalizeName';
import type { Group, GroupNature } from './types';

export const PROFIT_AND_LOSS_LEDGER_NAME = 'Profit & Loss A/c';

interface PrimaryGroup {
  name: string;
  nature: GroupNature;
  affectsGrossProfit?: boolean;
  subgroupNames?: string[];
}

const PRIMARY_GROUPS: PrimaryGroup[] = [
  {
    name: 'Capital Account',
    nature: 'liability',
    subgroupNames: ['Reserves & Surplus'],
  },
  {
    name: 'Loans (Liability)',
    nature: 'liability',
    subgroupNames: ['Bank OD A/c', 'Secured Loans', 'Unsecured Loans'],
  },
  {
    name: 'Current Liabilities',
    nature: 'liability',
    subgroupNames: ['Duties & Taxes', 'Provisions', 'Sundry Creditors'],
  },
  { name: 'Branch / Divisions', nature: 'liability' },
  { name: 'Suspense A/c', nature: 'liability' },
  { name: 'Fixed Assets', nature: 'asset' },
  { name: 'Investments', nature: 'asset' },
  { name: 'Misc. Expenses (ASSET)', nature: 'asset' },
  {
    name: 'Current Assets',
    nature: 'asset',
    subgroupNames: [
      'Bank Accounts',
      'Cash-in-Hand',
      'Deposits (Asset)',
      'Loans & Advances (Asset)',
      'Stock-in-Hand',
      'Sundry Debtors',
    ],
  },
  { name: 'Sales Accounts', nature: 'income', affectsGrossProfit: true },
  { name: 'Direct Incomes', nature: 'income', affectsGrossProfit: true },
  { name: 'Purchase Accounts', nature: 'expense', affectsGrossProfit: true },
  { name: 'Direct Expenses', nature: 'expense', affectsGrossProfit: true },
  { name: 'Indirect Incomes', nature: 'income' },
  { name: 'Indirect Expenses', nature: 'expense' },
];

function expandPrimaryGroup(primaryGroup: PrimaryGroup): Group[] {
  const {
    nature,
    affectsGrossProfit = false,
    subgroupNames = [],
  } = primaryGroup;
  return [primaryGroup.name, ...subgroupNames].map(name => ({
    id: name,
    name,
    parentId: name === primaryGroup.name ? undefined : primaryGroup.name,
    nature,
    reservedName: name,
    affectsGrossProfit,
  }));
}

/** The 28 groups of every Tally company, parents first. Each id is the group's name. */
export const PREDEFINED_GROUPS: readonly Group[] =
  PRIMARY_GROUPS.flatMap(expandPrimaryGroup);

const GROUPS_BY_NORMALIZED_NAME = new Map(
  PREDEFINED_GROUPS.map(group => [normalizeName(group.name), group]),
);

/** Ignores the case, spacing and punctuation of `name`. */
export function findPredefinedGroup(name: string): Group | undefined {
  return GROUPS_BY_NORMALIZED_NAME.get(normalizeName(name));
}
