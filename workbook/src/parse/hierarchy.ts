import { LIMITS } from '../limits';
import type { Table } from './table';

/**
 * Returns a path for each row of `table`: the row, then its ancestors from the nearest. Reports each
 * row that is its own ancestor or is nested deeper than the limit.
 */
export function readAncestorPaths<Row>(
  table: Table<Row>,
  idField: keyof Row & string,
  parentField: keyof Row & string,
): Row[][] {
  const rowsById = new Map(table.rows.map(row => [row[idField], row]));
  return table.rows.map((row, rowIndex) => {
    const path = [row];
    let ancestor = rowsById.get(row[parentField]);
    while (
      ancestor &&
      !path.includes(ancestor) &&
      path.length <= LIMITS.groupDepth
    ) {
      path.push(ancestor);
      ancestor = rowsById.get(ancestor[parentField]);
    }
    if (ancestor === row) {
      table.addError(rowIndex, parentField, { code: 'groupCycle' });
    } else if (path.length > LIMITS.groupDepth) {
      table.addError(rowIndex, parentField, {
        code: 'groupTooDeep',
        limit: LIMITS.groupDepth,
      });
    }
    return path;
  });
}
