import type { EpochDay, Paise } from '@lekhapal/workbook';
import type { OutstandingSide } from '../../accounting/ageing';
import type { LedgerRole } from '../../accounting/ledgerRoles';
import type { SqlReader } from '../../platform/sqlite';
import {
  joinConditions,
  selectRows,
  sql,
  type SqlFragment,
} from '../sqlFragment';
import { buildLedgerTotal, NET_TOTAL } from './ledgerTotals';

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

export const IS_PARTY = sql`role IN ('debtor', 'creditor')`;

/** The ledgers that a party's documents can name: never another party, a lender or a partner. */
export const IS_VISIBLE_TO_PARTIES = sql`(role IN ('cash', 'bank', 'tax') OR nature IN ('income', 'expense'))`;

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
  return joinConditions([
    sql`ledgers.ledger_key ${operator} (
      SELECT ledger_key FROM party_entry_statistics WHERE last_entry_date > ${asOfDate}
    )`,
    ledgerId !== undefined && sql`ledger_id = ${ledgerId}`,
    groupId !== undefined && buildGroupCondition(groupId),
  ]);
}

/** Returns a condition on `ledgers` for the parties whose balance on `asOfDate` is on `side`. */
export function buildSideCondition({
  asOfDate,
  side,
}: PartyScope): SqlFragment {
  if (side === undefined) {
    return sql`1`;
  }
  const balance = sql`opening_balance + ${buildLedgerTotal(NET_TOTAL, sql`ledgers.ledger_key`, asOfDate)}`;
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
