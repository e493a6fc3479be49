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
