import type { SqlReader, SqlWriter } from '../../platform/sqlite';

/** E.164 numbers by ledger id. */
export type MobileOverrides = ReadonlyMap<string, string>;

export async function selectMobileOverrides(
  reader: SqlReader,
  companyId: string,
): Promise<MobileOverrides> {
  const rows = await reader.query<{ ledgerId: string; mobileNumber: string }>(
    `SELECT ledger_id AS ledgerId, mobile_number AS mobileNumber
     FROM mobile_overrides WHERE company_id = ?`,
    [companyId],
  );
  return new Map(rows.map(row => [row.ledgerId, row.mobileNumber]));
}

export function upsertMobileOverride(
  writer: SqlWriter,
  companyId: string,
  ledgerId: string,
  mobileNumber: string,
): Promise<void> {
  return writer.execute(
    `INSERT OR REPLACE INTO mobile_overrides (company_id, ledger_id, mobile_number)
     VALUES (?, ?, ?)`,
    [companyId, ledgerId, mobileNumber],
  );
}

export function deleteMobileOverride(
  writer: SqlWriter,
  companyId: string,
  ledgerId: string,
): Promise<void> {
  return writer.execute(
    'DELETE FROM mobile_overrides WHERE company_id = ? AND ledger_id = ?',
    [companyId, ledgerId],
  );
}
