import type { SqlReader, SqlValue } from '../platform/sqlite';
import { buildPlaceholders } from './insertRows';

/** SQL text with the values of its placeholders. */
export interface SqlFragment {
  text: string;
  parameters: SqlValue[];
}

/** Wraps trusted SQL text, such as an identifier. Never pass user input as `text`. */
export function createRawSql(text: string): SqlFragment {
  return { text, parameters: [] };
}

/** A template tag that binds strings and integers as parameters, and inlines nested fragments. */
export function sql(
  texts: TemplateStringsArray,
  ...values: (SqlFragment | string | number)[]
): SqlFragment {
  let text = texts[0];
  const parameters: SqlValue[] = [];
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (typeof value === 'object') {
      text += value.text;
      parameters.push(...value.parameters);
    } else {
      // Android binds the parameters of a SELECT as text.
      text += typeof value === 'number' ? 'CAST(? AS INTEGER)' : '?';
      parameters.push(value);
    }
    text += texts[index + 1];
  }
  return { text, parameters };
}

/** Returns the content of an `IN (…)` list. */
export function joinValues(values: readonly string[]): SqlFragment {
  return { text: buildPlaceholders(values.length), parameters: [...values] };
}

/** Joins `conditions` with AND, leaving out each `false`. A condition with OR needs its own parentheses. */
export function joinConditions(
  conditions: (SqlFragment | false)[],
): SqlFragment {
  const fragments = conditions.filter(condition => condition !== false);
  return fragments.length === 0
    ? sql`1`
    : fragments.reduce((joined, condition) => sql`${joined} AND ${condition}`);
}

export function selectRows<Row>(
  reader: SqlReader,
  statement: SqlFragment,
): Promise<Row[]> {
  return reader.query<Row>(statement.text, statement.parameters);
}

export async function selectFirstRow<Row>(
  reader: SqlReader,
  statement: SqlFragment,
): Promise<Row | null> {
  const [row] = await selectRows<Row>(reader, statement);
  return row ?? null;
}

/** `source` is the text after FROM. The sum of no rows is 0. */
export async function selectSum(
  reader: SqlReader,
  expression: SqlFragment,
  source: SqlFragment,
): Promise<number> {
  const [{ total }] = await selectRows<{ total: number }>(
    reader,
    sql`SELECT coalesce(sum(${expression}), 0) AS total FROM ${source}`,
  );
  return total;
}
