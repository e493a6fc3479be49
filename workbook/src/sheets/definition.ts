import type { CellCodec } from '../cells/codec';
import { normalizeName } from '../normalizeName';
import type { SheetKind } from './titles';

interface ColumnOptions<Value> {
  codec: CellCodec<Value>;
  /** Defaults to the name of the row's field, which is always accepted too. */
  header?: string;
  /** Other accepted headers. Without them, a likely spelling would be ignored as an unknown column. */
  aliases?: string[];
  /** The sheet needs the column, and every row needs a value in it. */
  isRequired?: boolean;
  /** The sheet needs the column, but its cells can be empty. */
  isHeaderRequired?: boolean;
}

export interface Column extends ColumnOptions<unknown> {
  field: string;
  header: string;
}

/** The columns of one kind of sheet, for both reading and writing. */
export interface SheetDefinition<Row> {
  kind: SheetKind;
  /** In the order written. */
  columns: (Column & { field: keyof Row })[];
  findColumn(header: string): Column | undefined;
}

/** A field that is not optional in `Row` must have a required column. */
type ColumnsOf<Row> = {
  [Field in keyof Required<Row>]: ColumnOptions<NonNullable<Row[Field]>> &
    (undefined extends Row[Field] ? unknown : { isRequired: true });
};

export function defineSheet<Row>(
  kind: SheetKind,
  optionsByField: ColumnsOf<Row>,
): SheetDefinition<Row> {
  const fields = Object.keys(optionsByField) as (keyof Row & string)[];
  const columns = fields.map(field => {
    const options: ColumnOptions<unknown> = optionsByField[field];
    return { ...options, field, header: options.header ?? field };
  });
  const columnsByName = new Map<string, Column>();
  for (const column of columns) {
    for (const name of [
      column.field,
      column.header,
      ...(column.aliases ?? []),
    ]) {
      columnsByName.set(normalizeName(name), column);
    }
  }
  return {
    kind,
    columns,
    findColumn: header => columnsByName.get(normalizeName(header)),
  };
}

/** Makes `Field` optional, for a column whose default the parser applies. */
export type WithOptional<Type, Field extends keyof Type> = Omit<Type, Field> &
  Partial<Pick<Type, Field>>;
