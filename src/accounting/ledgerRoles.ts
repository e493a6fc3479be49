import type { Group } from '@lekhapal/workbook';

/** What a ledger is used for, derived from the `reservedName` of its ancestor groups. */
export type LedgerRole =
  | 'debtor'
  | 'creditor'
  | 'cash'
  | 'bank'
  | 'stock'
  | 'sales'
  | 'purchase'
  | 'tax'
  | 'profitAndLoss'
  | 'other';

export function isPartyRole(role: LedgerRole): boolean {
  return role === 'debtor' || role === 'creditor';
}

export function isCashOrBankRole(role: LedgerRole): boolean {
  return role === 'cash' || role === 'bank';
}

const ROLE_BY_RESERVED_NAME = new Map<string, LedgerRole>([
  ['Sundry Debtors', 'debtor'],
  ['Sundry Creditors', 'creditor'],
  ['Cash-in-Hand', 'cash'],
  ['Bank Accounts', 'bank'],
  ['Bank OD A/c', 'bank'],
  ['Stock-in-Hand', 'stock'],
  ['Sales Accounts', 'sales'],
  ['Purchase Accounts', 'purchase'],
  ['Duties & Taxes', 'tax'],
]);

/** Returns the role of the ledgers in `group`. `groupsById` must have no cycle. */
export function getGroupRole(
  group: Group,
  groupsById: ReadonlyMap<string, Group>,
): LedgerRole {
  const parent = group.parentId ? groupsById.get(group.parentId) : undefined;
  return (
    ROLE_BY_RESERVED_NAME.get(group.reservedName) ??
    (parent ? getGroupRole(parent, groupsById) : 'other')
  );
}
