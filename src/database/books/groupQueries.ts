import type { GroupNature } from '@lekhapal/workbook';
import type { SqlReader } from '../../platform/sqlite';

export interface LedgerGroup {
  groupKey: number;
  groupId: string;
  name: string;
  parentKey: number | null;
  nature: GroupNature;
  reservedName: string;
  affectsGrossProfit: 0 | 1;
}

export interface PartyGroup {
  groupId: string;
  name: string;
}

export function selectLedgerGroups(reader: SqlReader): Promise<LedgerGroup[]> {
  return reader.query(
    `SELECT group_key AS groupKey, group_id AS groupId, name, parent_key AS parentKey, nature,
      reserved_name AS reservedName, affects_gross_profit AS affectsGrossProfit
    FROM ledger_groups ORDER BY name COLLATE NOCASE, group_id`,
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
