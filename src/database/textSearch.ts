import { sql, type SqlFragment } from './sqlFragment';

/** True if `expression` contains `searchText` literally, ignoring the case of Latin letters. */
export function buildContainsCondition(
  expression: SqlFragment,
  searchText: string,
): SqlFragment {
  return sql`instr(lower(${expression}), lower(${searchText})) > 0`;
}
