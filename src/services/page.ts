/** A part of a long list. `nextCursor` requests the following page, and is null on the last one. */
export interface Page<Row, Cursor> {
  rows: Row[];
  nextCursor: Cursor | null;
}
