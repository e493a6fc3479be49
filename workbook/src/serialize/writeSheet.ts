import type { SheetDefinition } from '../sheets/definition';
import { formatSheetTitle } from '../sheets/titles';
import type { Cell, WorkbookSheets } from '../types';

/** Omits trailing empty cells, as Google Sheets does when it returns a row. */
function formatRow<Row>(definition: SheetDefinition<Row>, row: Row): Cell[] {
  const cells = definition.columns.map(({ field, codec }) =>
    row[field] === undefined ? '' : codec.format(row[field]),
  );
  while (cells[cells.length - 1] === '') {
    cells.pop();
  }
  return cells;
}

/** Returns one sheet, with its header, under its canonical title. */
export function writeSheet<Row>(
  definition: SheetDefinition<Row>,
  rows: readonly NoInfer<Row>[],
  partitionName = '',
): WorkbookSheets {
  const header = definition.columns.map(column => column.header);
  return {
    [formatSheetTitle(definition.kind, partitionName)]: [
      header,
      ...rows.map(row => formatRow(definition, row)),
    ],
  };
}
