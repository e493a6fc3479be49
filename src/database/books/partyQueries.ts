import type { EpochDay, Paise } from '@lekhapal/workbook';
import type { LedgerRole } from '../../accounting/ledgerRoles';
import type { SqlReader, SqlValue } from '../../platform/sqlite';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Selects all parties unless one of the ids is set. */
export interface PartyScope {
  asOfDate: EpochDay;
  ledgerId?: string;
  /** Includes the subgroups. */
  groupId?: string;
}

export interface PartyIdentity {
  ledgerId: string;
  name: string;
  role: LedgerRole;
  /** The `ledgers.mobile_numbers` column. */
  storedNumbers: string;
}

export interface PartyRecord extends PartyIdentity {
  ledgerKey: number;
  openingBalance: Paise;
  creditDays: number;
  entryCount: number;
}

export const IS_PARTY = "role IN ('debtor', 'creditor')";

export const PARTY_IDENTITY_COLUMNS =
  'ledger_id AS ledgerId, ledgers.name AS name, role, mobile_numbers AS storedNumbers';

const IS_IN_GROUP = `group_key IN (
  WITH RECURSIVE subtree (group_key) AS (
    SELECT group_key FROM ledger_groups WHERE group_id = ?
    UNION ALL
    SELECT child.group_key FROM ledger_groups child
    JOIN subtree ON child.parent_key = subtree.group_key
  )
  SELECT group_key FROM subtree
)`;

/**
 * Returns a condition on `ledgers` for the parties in `scope` whose rows in `open_bills` are valid
 * on its date (`stored`), or for those with later entries (`recomputed`).
 */
export function buildPartyCondition(
  scope: PartyScope,
  billSource: 'stored' | 'recomputed',
): SqlCondition {
  const operator = billSource === 'stored' ? 'NOT IN' : 'IN';
  const clauses = [
    `ledger_key ${operator} (
      SELECT ledger_key FROM party_entry_statistics WHERE last_entry_date > ?
    )`,
  ];
  const parameters: SqlValue[] = [scope.asOfDate];
  if (scope.ledgerId !== undefined) {
    clauses.push('ledger_id = ?');
    parameters.push(scope.ledgerId);
  }
  if (scope.groupId !== undefined) {
    clauses.push(IS_IN_GROUP);
    parameters.push(scope.groupId);
  }
  return { sql: clauses.join(' AND '), parameters };
}

export function selectParties(
  reader: SqlReader,
  condition: SqlCondition,
): Promise<PartyRecord[]> {
  return reader.query(
    `SELECT ${PARTY_IDENTITY_COLUMNS}, ledger_key AS ledgerKey, opening_balance AS openingBalance,
       coalesce(credit_days, 0) AS creditDays, coalesce(entry_count, 0) AS entryCount
     FROM ledgers LEFT JOIN party_entry_statistics USING (ledger_key)
     WHERE ${IS_PARTY} AND ${condition.sql}`,
    condition.parameters,
  );
}
