import type { SqlReader } from '../../platform/sqlite';
import { selectFirstRow, selectRows, sql } from '../sqlFragment';
import { LEDGER_IDENTITY_COLUMNS, type LedgerIdentity } from './partyQueries';

export function selectLedgerIdentity(
  reader: SqlReader,
  ledgerId: string,
): Promise<LedgerIdentity | null> {
  return selectFirstRow(
    reader,
    sql`SELECT ${LEDGER_IDENTITY_COLUMNS} FROM ledgers WHERE ledger_id = ${ledgerId}`,
  );
}

/** Returns the ids of the ledgers whose workbook numbers contain the text `mobileNumber`. */
export async function selectLedgerIdsByNumber(
  reader: SqlReader,
  mobileNumber: string,
): Promise<string[]> {
  const rows = await reader.query<{ ledgerId: string }>(
    'SELECT ledger_id AS ledgerId FROM ledgers WHERE instr(mobile_numbers, ?) > 0 ORDER BY name',
    [mobileNumber],
  );
  return rows.map(row => row.ledgerId);
}

/** Returns the ledgers directly in the group. */
export function selectGroupLedgerIdentities(
  reader: SqlReader,
  groupId: string,
): Promise<LedgerIdentity[]> {
  return selectRows(
    reader,
    sql`SELECT ${LEDGER_IDENTITY_COLUMNS} FROM ledgers
    WHERE group_key = (SELECT group_key FROM ledger_groups WHERE group_id = ${groupId})`,
  );
}
