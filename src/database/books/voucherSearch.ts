import { sql, type SqlFragment } from '../sqlFragment';
import { buildContainsCondition, buildEveryWordCondition } from '../textSearch';

const VOUCHER_TEXT = sql`voucher.number || ' ' || coalesce(voucher.type_name, voucher.type)
  || ' ' || coalesce(voucher.reference, '') || ' ' || coalesce(voucher.narration, '')`;

/** The unary plus makes SQLite read the voucher's few entries, not every matching ledger's. */
function buildLedgerNameCondition(word: string): SqlFragment {
  return sql`EXISTS (
    SELECT 1 FROM entries
    WHERE voucher_key = voucher.voucher_key AND +ledger_key IN (
      SELECT ledger_key FROM ledgers WHERE ${buildContainsCondition(sql`name`, word)}
    )
  )`;
}

/**
 * True if each word of `searchText` is in the number, type, reference, narration or a ledger name
 * of the row aliased `voucher`, or in the paise expression `amount` written in rupees.
 */
export function buildVoucherSearchCondition(
  searchText: string,
  amount: SqlFragment,
): SqlFragment {
  const rupees = sql`printf('%.2f', abs(${amount}) / 100.0)`;
  return buildEveryWordCondition(
    searchText,
    word => sql`${buildContainsCondition(VOUCHER_TEXT, word)}
      OR ${buildContainsCondition(rupees, word.replace(/[₹,]/g, ''))}
      OR ${buildLedgerNameCondition(word)}`,
  );
}
