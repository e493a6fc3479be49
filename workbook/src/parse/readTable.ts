import { getCellErrorDetails } from '../cells/codec';
import type { IssueCollector } from '../issues';
import { assertRowCountWithinLimit } from '../limits';
import type { SheetDefinition } from '../sheets/definition';
import {
  findSheetTitle,
  formatSheetTitle,
  REQUIRED_KINDS,
} from '../sheets/titles';
import type { Cell, WorkbookSheets } from '../types';
import {
  findHeader,
  getCellText,
  isEmptyRow,
  validateHeader,
  type LocatedColumn,
} from './header';
import { Table } from './table';

/** A note in an unknown column does not make a row a data row. */
function hasData(cells: Cell[], columns: LocatedColumn[]): boolean {
  return columns.some(column => getCellText(cells[column.cellIndex]) !== '');
}

/** Adds one sheet row to `table`. This loop runs for every cell of a first import, so it avoids calls. */
function readRow<Row>(
  table: Table<Row>,
  cells: Cell[],
  rowNumber: number,
): void {
  const { columns } = table.source;
  const row: Record<string, unknown> = {};
  let isValid = true;
  for (let columnIndex = 0; columnIndex < columns.length; columnIndex++) {
    const column = columns[columnIndex];
    const rawCell = cells[column.cellIndex] ?? '';
    const cell =
      typeof rawCell === 'string' && rawCell !== '' ? rawCell.trim() : rawCell;
    if (cell !== '') {
      try {
        row[column.field] = column.codec.parse(cell);
      } catch (error) {
        isValid = false;
        table.issues.addError(
          table.locateIssue(
            rowNumber,
            column.field,
            getCellErrorDetails(error),
          ),
        );
      }
    } else if (column.isRequired) {
      if (!hasData(cells, columns)) {
        return;
      }
      isValid = false;
      table.issues.addError(
        table.locateIssue(rowNumber, column.field, { code: 'missingValue' }),
      );
    }
  }
  if (isValid) {
    table.rows.push(row as Row);
    table.rowNumbers.push(rowNumber);
  } else {
    table.invalidRows.push(row as Partial<Row>);
  }
}

/**
 * Parses the cells of one sheet. An optional sheet that is absent or blank has no rows. A missing
 * required sheet or a wrong header ends the parse, because every reference to its rows would fail too.
 */
export function readTable<Row>(
  sheets: WorkbookSheets,
  definition: SheetDefinition<Row>,
  issues: IssueCollector,
  partitionName = '',
): Table<Row> {
  const canonicalTitle = formatSheetTitle(definition.kind, partitionName);
  const title = findSheetTitle(Object.keys(sheets), canonicalTitle);
  const cells = title === undefined ? [] : sheets[title];
  if (!REQUIRED_KINDS.includes(definition.kind) && cells.every(isEmptyRow)) {
    return new Table({ title: canonicalTitle, cells, columns: [] }, issues);
  }
  if (title === undefined) {
    throw issues.createError([{ code: 'missingSheet', sheet: canonicalTitle }]);
  }
  const header = findHeader(definition, cells);
  const headerIssues = validateHeader(definition, header, title);
  if (headerIssues.length > 0) {
    throw issues.createError(headerIssues);
  }

  const table = new Table<Row>(
    { title, cells, columns: header.columns },
    issues,
  );
  for (
    let rowIndex = header.rowIndex + 1;
    rowIndex < cells.length;
    rowIndex++
  ) {
    readRow(table, cells[rowIndex], rowIndex + 1);
  }
  assertRowCountWithinLimit(definition.kind, table.rows.length);
  return table;
}
