import {
  MAX_SQL_PARAMETER_COUNT,
  type SqlValue,
} from '../../src/platform/sqlite';

const TYPED_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\b/i;

/** Converts `parameters` as react-native-sqlite-storage does: most statements bind them as text. */
export function bindLikeAndroid(
  sql: string,
  parameters: readonly SqlValue[] = [],
): SqlValue[] {
  if (parameters.length > MAX_SQL_PARAMETER_COUNT) {
    throw new RangeError(
      `The statement has ${parameters.length} parameters; the limit is ${MAX_SQL_PARAMETER_COUNT}`,
    );
  }
  return TYPED_STATEMENT_PATTERN.test(sql)
    ? [...parameters]
    : parameters.map(value => String(value ?? ''));
}
