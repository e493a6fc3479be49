import type { EpochDay, Paise } from '@lekhapal/workbook';
import type { OutstandingSide } from '../../accounting/ageing';
import type { LedgerRole } from '../../accounting/ledgerRoles';
import type { SqlReader } from '../../platform/sqlite';
import { selectRows, sql, type SqlFragment } from '../sqlFragment';

/** Selects all parties unless an optional field is set. */
export interface PartyScope {
  asOfDate: EpochDay;
  ledgerId?: string;
  /** Includes the subgroups. */
  groupId?: string;
  side?: OutstandingSide;
}

export interface LedgerIdentity {
  ledgerId: string;
  name: string;
  role: LedgerRole;
  /** The workbook's mobile numbers, separated by commas. */
  storedNumbers: string;
}

export interface PartyRecord extends LedgerIdentity {
  ledgerKey: number;
  openingBalance: Paise;
  creditDays: number;
  entryCount: number;
}

export interface PartyGroup {
  groupId: string;
  name: string;
}

export const IS_PARTY = sql`role IN ('debtor', 'creditor')`;

export const LEDGER_IDENTITY_COLUMNS = sql`
  ledger_id AS ledgerId, ledgers.name AS name, role, mobile_numbers AS storedNumbers`;

function buildGroupCondition(groupId: string): SqlFragment {
  return sql`group_key IN (
    WITH RECURSIVE subtree (group_key) AS (
      SELECT group_key FROM ledger_groups WHERE group_id = ${groupId}
      UNION ALL
      SELECT child.group_key FROM subtree
      JOIN ledger_groups AS child ON child.parent_key = subtree.group_key
    )
    SELECT group_key FROM subtree
  )`;
}

/**
 * Returns a condition on `ledgers` for the parties in scope whose rows in `open_bills` are valid on
 * `asOfDate` (`stored`), or for those with later entries (`recomputed`). It ignores `side`.
 */
export function buildPartyCondition(
  { asOfDate, ledgerId, groupId }: PartyScope,
  billSource: 'stored' | 'recomputed',
): SqlFragment {
  const operator = billSource === 'stored' ? sql`NOT IN` : sql`IN`;
  return sql`ledgers.ledger_key ${operator} (
      SELECT ledger_key FROM party_entry_statistics WHERE last_entry_date > ${asOfDate}
    )
    ${ledgerId === undefined ? sql`` : sql`AND ledger_id = ${ledgerId}`}
    ${groupId === undefined ? sql`` : sql`AND ${buildGroupCondition(groupId)}`}`;
}

/** Returns a condition on `ledgers` for the parties whose balance on `asOfDate` is on `side`. */
export function buildSideCondition({
  asOfDate,
  side,
}: PartyScope): SqlFragment {
  if (side === undefined) {
    return sql`1`;
  }
  const balance = sql`opening_balance + coalesce((
    SELECT debit_total - credit_total FROM ledger_cumulative_totals
    WHERE ledger_key = ledgers.ledger_key AND date <= ${asOfDate} ORDER BY date DESC LIMIT 1
  ), 0)`;
  return side === 'receivable' ? sql`${balance} > 0` : sql`${balance} < 0`;
}

export function selectParties(
  reader: SqlReader,
  condition: SqlFragment,
): Promise<PartyRecord[]> {
  return selectRows(
    reader,
    sql`SELECT ${LEDGER_IDENTITY_COLUMNS}, ledger_key AS ledgerKey,
        opening_balance AS openingBalance, coalesce(credit_days, 0) AS creditDays,
        coalesce(entry_count, 0) AS entryCount
      FROM ledgers LEFT JOIN party_entry_statistics USING (ledger_key)
      WHERE ${IS_PARTY} AND ${condition}`,
  );
}

/** Returns Sundry Debtors, Sundry Creditors and their subgroups, each parent before its children. */
export function selectPartyGroups(reader: SqlReader): Promise<PartyGroup[]> {
  return reader.query(
    `WITH RECURSIVE subtree (group_key, group_id, name, path) AS (
       SELECT group_key, group_id, name, name FROM ledger_groups
       WHERE reserved_name IN ('Sundry Debtors', 'Sundry Creditors')
       UNION ALL
       SELECT child.group_key, child.group_id, child.name, path || char(9) || child.name
       FROM subtree JOIN ledger_groups AS child ON child.parent_key = subtree.group_key
     )
     SELECT group_id AS groupId, name FROM subtree ORDER BY path COLLATE NOCASE`,
  );
}
