import type { EpochDay, Paise, VoucherType } from '@lekhapal/workbook';
import { getNumberOrder } from '../../accounting/numberOrder';
import { listYearLabels } from '../../accounting/numerals';
import type { SqlReader } from '../../platform/sqlite';
import {
  joinConditions,
  selectRows,
  sql,
  type SqlFragment,
} from '../sqlFragment';

interface NameTerms {
  /** A name must contain every one. */
  numerals: readonly string[];
  /** The names that contain the most of this non-empty list come first. */
  fragments: readonly string[];
}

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

function buildCandidateClauses(
  { numerals, fragments }: NameTerms,
  limit: number,
): SqlFragment {
  return sql`WHERE ${joinConditions(numerals.map(numeral => sql`instr(name, ${numeral}) > 0`))}
    ORDER BY ${buildScore(fragments)} DESC, length(name) LIMIT ${limit}`;
}

export function selectLedgerCandidates(
  reader: SqlReader,
  terms: NameTerms,
  limit: number,
): Promise<NameMatch[]> {
  return selectRows(
    reader,
    sql`SELECT ledger_id AS id, name,
        (SELECT name FROM ledger_groups WHERE group_key = ledgers.group_key) AS groupName
      FROM ledgers ${buildCandidateClauses(terms, limit)}`,
  );
}

export function selectItemCandidates(
  reader: SqlReader,
  terms: NameTerms,
  limit: number,
): Promise<NameMatch[]> {
  return selectRows(
    reader,
    sql`SELECT item_id AS id, name, group_name AS groupName
      FROM stock_items ${buildCandidateClauses(terms, limit)}`,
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

/** True if `key` starts at least `count` integers of `number_order`. The first GLOB only rejects rows faster. */
function buildOccurrenceCondition(key: string, count: number): SqlFragment {
  return sql`number_order GLOB ${`*${key}`.repeat(count) + '*'}
    AND ' ' || number_order GLOB ${`*[^0-9]${key}`.repeat(count) + '*'}`;
}

/**
 * True if the number contains `numeral` as whole integers, and not only in its financial year:
 * `26` matches `INV/026` and `26-27/26`, but neither `260` nor `26-27/9`.
 */
function buildNumeralCondition(numeral: string): SqlFragment {
  const key = getNumberOrder(numeral);
  const hasNoYearLabel = joinConditions(
    listYearLabels(numeral).map(
      label => sql`instr(number_order, ${getNumberOrder(label)}) = 0`,
    ),
  );
  return sql`instr(number_order, ${key}) > 0
    AND ((${hasNoYearLabel} AND ${buildOccurrenceCondition(key, 1)}) OR (${buildOccurrenceCondition(key, 2)}))`;
}

/** Returns the newest vouchers whose number has every one of `numerals`. The scan reads only an index. */
export function selectVouchersByNumerals(
  reader: SqlReader,
  numerals: readonly string[],
  limit: number,
): Promise<VoucherMatch[]> {
  return selectVoucherMatches(
    reader,
    sql`WHERE ${joinConditions(numerals.map(buildNumeralCondition))} ORDER BY date DESC LIMIT ${limit}`,
  );
}
