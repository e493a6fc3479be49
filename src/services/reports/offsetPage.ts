import type { RowRange } from '../../database/books/masterQueries';
import type { Page } from '../page';

const OFFSET_PAGE_ROW_COUNT = 50;

export const ALL_ROWS: RowRange = { offset: 0, limit: 2 ** 30 };

/** `cursor` is the offset of the page's first row, or null for the first page. */
export function getPageRange(cursor: number | null): RowRange {
  return { offset: cursor ?? 0, limit: OFFSET_PAGE_ROW_COUNT };
}

export function createOffsetPage<Row>(
  rows: Row[],
  { offset, limit }: RowRange,
): Page<Row, number> {
  return { rows, nextCursor: rows.length < limit ? null : offset + limit };
}
