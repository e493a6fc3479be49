import type { WorkbookIssue } from '../issues';
import type { Column, SheetDefinition } from '../sheets/definition';
import type { Cell, SheetRows } from '../types';

/** The header is among this many non-empty rows at the top of a sheet. */
const HEADER_SEARCH_ROW_COUNT = 30;

export interface LocatedColumn extends Pick<
  Column,
  'field' | 'codec' | 'isRequired'
> {
  /** As the sheet spells it. */
  header: string;
  cellIndex: number;
}

interface Header {
  rowIndex: number;
  columns: LocatedColumn[];
}

export function getCellText(cell: Cell | undefined): string {
  return String(cell ?? '').trim();
}

export function isEmptyRow(cells: Cell[]): boolean {
  return cells.every(cell => getCellText(cell) === '');
}

function locateColumns<Row>(
  definition: SheetDefinition<Row>,
  cells: Cell[],
): LocatedColumn[] {
  return cells.flatMap((cell, cellIndex) => {
    const header = getCellText(cell);
    const column = definition.findColumn(header);
    if (!column) {
      return [];
    }
    const { field, codec, isRequired } = column;
    return { field, codec, isRequired, header, cellIndex };
  });
}

/** Returns the first row with the most known column names, which skips title rows. */
export function findHeader<Row>(
  definition: SheetDefinition<Row>,
  rows: SheetRows,
): Header {
  let header: Header = { rowIndex: 0, columns: [] };
  let searchedRowCount = 0;
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const columns = locateColumns(definition, rows[rowIndex]);
    if (countFields(columns) > countFields(header.columns)) {
      header = { rowIndex, columns };
    }
    searchedRowCount += isEmptyRow(rows[rowIndex]) ? 0 : 1;
    if (
      searchedRowCount === HEADER_SEARCH_ROW_COUNT ||
      countFields(columns) === definition.columns.length
    ) {
      break;
    }
  }
  return header;
}

function countFields(columns: LocatedColumn[]): number {
  return new Set(columns.map(column => column.field)).size;
}

/** Returns an issue for each repeated column and each missing required one. */
export function validateHeader<Row>(
  definition: SheetDefinition<Row>,
  header: Header,
  sheet: string,
): WorkbookIssue[] {
  const headerIssues: WorkbookIssue[] = [];
  const row = header.rowIndex + 1;
  const fields = new Set<string>();
  for (const column of header.columns) {
    if (fields.has(column.field)) {
      headerIssues.push({
        code: 'duplicateColumn',
        sheet,
        row,
        column: column.header,
      });
    }
    fields.add(column.field);
  }
  for (const column of definition.columns) {
    if (
      (column.isRequired || column.isHeaderRequired) &&
      !fields.has(column.field)
    ) {
      headerIssues.push({
        code: 'missingColumn',
        sheet,
        row,
        column: column.header,
      });
    }
  }
  return headerIssues;
}
