import type { EpochDay, Paise, VoucherType } from '@lekhapal/workbook';
import { getNumberOrder } from '../../accounting/numberOrder';
import type { SqlReader } from '../../platform/sqlite';
import { selectRows, sql, type SqlFragment } from '../sqlFragment';

export interface NameMatch {
  /** The ledger id or the item id. */
  id: string;
  name: string;
  groupName: string | null;
}

export interface VoucherMatch {
  id: string;
  number: string;
  date: EpochDay;
  voucherType: VoucherType;
  typeName: string | null;
  ledgerName: string | null;
  totalAmount: Paise;
  cancelled: 0 | 1;
}

function escapeLikePattern(text: string): string {
  return text.replace(/[!%_]/g, '!$&');
}

/** Counts the `fragments` that `name` contains. A name that starts with the first one scores one more. */
function buildScore(fragments: readonly string[]): SqlFragment {
  const escaped = fragments.map(escapeLikePattern);
  return [`${escaped[0]}%`, ...escaped.map(text => `%${text}%`)]
    .map(pattern => sql`(name LIKE ${pattern} ESCAPE '!')`)
    .reduce((sum, term) => sql`${sum} + ${term}`);
}

/** Returns the ledgers whose names contain the most of the non-empty list `fragments`. */
export function selectLedgerCandidates(
  reader: SqlReader,
  fragments: readonly string[],
  limit: number,
): Promise<NameMatch[]> {
  return selectRows(
    reader,
    sql`SELECT id, name,
        (SELECT name FROM ledger_groups WHERE group_key = candidate.group_key) AS groupName
      FROM (
        SELECT ledger_id AS id, name, group_key, ${buildScore(fragments)} AS score
        FROM ledgers ORDER BY score DESC, length(name) LIMIT ${limit}
      ) AS candidate
      WHERE score > 0
      ORDER BY score DESC, length(name)`,
  );
}

/** Returns the items whose names contain the most of the non-empty list `fragments`. */
export function selectItemCandidates(
  reader: SqlReader,
  fragments: readonly string[],
  limit: number,
): Promise<NameMatch[]> {
  return selectRows(
    reader,
    sql`SELECT item_id AS id, name, group_name AS groupName FROM stock_items
      ORDER BY ${buildScore(fragments)} DESC, length(name) LIMIT ${limit}`,
  );
}

function selectVoucherMatches(
  reader: SqlReader,
  selectionClauses: SqlFragment,
): Promise<VoucherMatch[]> {
  return selectRows(
    reader,
    sql`SELECT voucher_id AS id, number, date, type AS voucherType, type_name AS typeName,
        ledgers.name AS ledgerName, total_amount AS totalAmount, cancelled
      FROM vouchers LEFT JOIN ledgers ON ledger_key = main_ledger_key
      WHERE voucher_key IN (SELECT voucher_key FROM vouchers ${selectionClauses})
      ORDER BY date DESC, number_order DESC, voucher_id`,
  );
}

export function selectVouchersByNumber(
  reader: SqlReader,
  number: string,
  limit: number,
): Promise<VoucherMatch[]> {
  return selectVoucherMatches(
    reader,
    sql`WHERE number = ${number} COLLATE NOCASE ORDER BY date DESC LIMIT ${limit}`,
  );
}

/**
 * Returns the newest vouchers whose number contains each of `digitRuns` as a whole integer: `142`
 * matches `INV/0142` and not `1420`. The scan reads only the index on date and `number_order`.
 */
export function selectVouchersByDigitRuns(
  reader: SqlReader,
  digitRuns: readonly string[],
  limit: number,
): Promise<VoucherMatch[]> {
  // `instr` rejects most rows much faster than GLOB, and the last run is the most selective.
  const condition = digitRuns
    .map(getNumberOrder)
    .map(
      key =>
        sql`instr(number_order, ${key}) > 0 AND ' ' || number_order GLOB ${`*[^0-9]${key}*`}`,
    )
    .reduceRight((conjunction, term) => sql`${conjunction} AND ${term}`);
  return selectVoucherMatches(
    reader,
    sql`WHERE ${condition} ORDER BY date DESC LIMIT ${limit}`,
  );
}
