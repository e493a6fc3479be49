import type { EpochDay } from '@lekhapal/workbook';
import { sql, type SqlFragment } from '../sqlFragment';

export const DEBIT_TOTAL = sql`debit_total`;
export const NET_TOTAL = sql`debit_total - credit_total`;

/** Returns the `total` of a ledger's entries from its first voucher to the end of `date`. It is one index seek. */
export function buildLedgerTotal(
  total: SqlFragment,
  ledgerKey: SqlFragment,
  date: EpochDay | SqlFragment,
): SqlFragment {
  return sql`coalesce((
    SELECT ${total} FROM ledger_cumulative_totals
    WHERE ledger_key = ${ledgerKey} AND date <= ${date} ORDER BY date DESC LIMIT 1
  ), 0)`;
}
