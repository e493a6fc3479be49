import type { SqlReader, SqlWriter } from '../../platform/sqlite';

/** By ledger id, whether one number may see that ledger. */
type LedgerPermissions = ReadonlyMap<string, boolean>;

export async function selectLedgerPermissions(
  reader: SqlReader,
  companyId: string,
  mobileNumber: string,
): Promise<LedgerPermissions> {
  const rows = await reader.query<{ ledgerId: string; isAllowed: number }>(
    `SELECT ledger_id AS ledgerId, is_allowed AS isAllowed FROM ledger_permissions
     WHERE company_id = ? AND mobile_number = ?`,
    [companyId, mobileNumber],
  );
  return new Map(rows.map(row => [row.ledgerId, row.isAllowed === 1]));
}

export async function upsertLedgerPermissions(
  writer: SqlWriter,
  companyId: string,
  mobileNumber: string,
  permissions: LedgerPermissions,
): Promise<void> {
  for (const [ledgerId, isAllowed] of permissions) {
    await writer.execute(
      `INSERT OR REPLACE INTO ledger_permissions (company_id, mobile_number, ledger_id, is_allowed)
       VALUES (?, ?, ?, ?)`,
      [companyId, mobileNumber, ledgerId, Number(isAllowed)],
    );
  }
}
