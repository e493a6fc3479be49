export interface CellView {
  text: string;
  cellClass?: string;
  /** Smaller lines below `text`. */
  note?: string | null;
}

export interface RowView {
  cells: CellView[];
  rowClass?: string;
}

export interface TableView {
  headings: CellView[];
  rows: RowView[];
}

/** The content of a `<table>`. Totals are ordinary rows, because a `<tfoot>` repeats on every page. */
export const TABLE_PARTIAL = `<thead><tr>{{#headings}}<th class="{{cellClass}}">{{text}}</th>{{/headings}}</tr></thead>
<tbody>{{#rows}}<tr class="{{rowClass}}">{{#cells}}<td class="{{cellClass}}">{{text}}{{#note}}<p class="note">{{.}}</p>{{/note}}</td>{{/cells}}</tr>
{{/rows}}</tbody>`;

export function createNumberCell(text: string): CellView {
  return { text, cellClass: 'number' };
}
