import type {
  IssueCollector,
  IssueDetails,
  WorkbookIssue,
  WorkbookIssueCode,
} from '../issues';
import type { IdLookup, SheetRows } from '../types';
import { getCellText, type LocatedColumn } from './header';

const MAX_ISSUE_VALUE_LENGTH = 100;

type FieldOf<Row> = keyof Row & string;

/** The fields of `Row` that hold text. */
type TextFieldOf<Row> = FieldOf<Row> &
  {
    [Field in keyof Row]-?: Row[Field] extends string | undefined
      ? Field
      : never;
  }[keyof Row];

interface TableSource {
  title: string;
  cells: SheetRows;
  columns: LocatedColumn[];
}

/** The parsed rows of one sheet. It locates each issue by the index of a member of `rows`. */
export class Table<Row> {
  readonly rows: Row[] = [];
  /** The readable cells of the rows that have an error. They prevent follow-up errors in other rows. */
  readonly invalidRows: Partial<Row>[] = [];
  /** The one-based sheet row of each member of `rows`. */
  readonly rowNumbers: number[] = [];
  readonly source: TableSource;
  readonly issues: IssueCollector;

  constructor(source: TableSource, issues: IssueCollector) {
    this.source = source;
    this.issues = issues;
  }

  /** Adds a cell's location to `details`, and the cell's text unless `details` has a value. */
  locateIssue(
    rowNumber: number,
    field: string,
    details: IssueDetails,
  ): WorkbookIssue {
    const { title, cells, columns } = this.source;
    const column = columns.find(candidate => candidate.field === field);
    const value =
      details.value ??
      getCellText(column && cells[rowNumber - 1][column.cellIndex]);
    return {
      ...details,
      sheet: title,
      row: rowNumber,
      column: column?.header ?? field,
      value: value.slice(0, MAX_ISSUE_VALUE_LENGTH),
    };
  }

  addError(rowIndex: number, field: FieldOf<Row>, details: IssueDetails): void {
    this.issues.addError(
      this.locateIssue(this.rowNumbers[rowIndex], field, details),
    );
  }

  addWarning(
    rowIndex: number,
    field: FieldOf<Row>,
    details: IssueDetails,
  ): void {
    this.issues.warnings.push(
      this.locateIssue(this.rowNumbers[rowIndex], field, details),
    );
  }

  /** Adds the values of `field` to `ids`, those of invalid rows too, and reports each duplicate. */
  collectUniqueIds(
    field: TextFieldOf<Row>,
    ids = new Set<string>(),
  ): Set<string> {
    this.getInvalidRowIds(field).forEach(id => ids.add(id));
    this.rows.forEach((row, rowIndex) => {
      const id = row[field] as string;
      if (ids.has(id)) {
        this.addError(rowIndex, field, { code: 'duplicateId' });
      }
      ids.add(id);
    });
    return ids;
  }

  getInvalidRowIds(field: TextFieldOf<Row>): string[] {
    return this.invalidRows.flatMap(
      row => (row[field] as string | undefined) ?? [],
    );
  }

  /** Reports `code` for each value of `field` that is not in `ids`. */
  checkReferences(
    field: TextFieldOf<Row>,
    ids: IdLookup,
    code: WorkbookIssueCode,
  ): void {
    this.rows.forEach((row, rowIndex) => {
      const id = row[field] as string | undefined;
      if (id !== undefined && !ids.has(id)) {
        this.addError(rowIndex, field, { code });
      }
    });
  }
}
