/** Some integer row keys of a table, or all of them. */
export type KeySelection = readonly number[] | 'all';

/** Returns an SQL condition. The keys are inlined, because there can be more than 999. */
export function buildKeyCondition(column: string, keys: KeySelection): string {
  return keys === 'all' ? '1' : `${column} IN (${keys.join(',')})`;
}
