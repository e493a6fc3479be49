import {
  type LineSource,
  selectRunningTotals,
  selectVoucherRows,
  type VoucherRow,
  type VoucherRowFilter,
  type VoucherSortKey,
} from '../../database/books/voucherRowQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { Page } from '../page';

export const PAGE_ROW_COUNT = 30;

/** `runningBalance` also counts the rows that a filter hides. */
export interface RunningRow extends VoucherRow {
  runningBalance: number;
}

export type RowCursor = VoucherSortKey & Pick<RunningRow, 'runningBalance'>;

export interface RunningRowQuery {
  source: LineSource;
  filter: VoucherRowFilter;
  openingBalance: number;
}

export function hidesRows(filter: VoucherRowFilter): boolean {
  return Boolean(filter.searchText || filter.voucherType);
}

function assignRunningBalances(
  rows: RunningRow[],
  initialBalance: number,
): void {
  let runningBalance = initialBalance;
  for (const row of rows) {
    runningBalance += row.change;
    row.runningBalance = runningBalance;
  }
}

export async function readRowPage<Row extends RunningRow>(
  reader: SqlReader,
  { source, filter, openingBalance }: RunningRowQuery,
  cursor: RowCursor | null,
): Promise<Page<Row, RowCursor>> {
  // The extra row shows whether another page follows.
  const selectedRows = await selectVoucherRows<Row>(reader, source, filter, {
    after: cursor,
    limit: PAGE_ROW_COUNT + 1,
  });
  const rows = selectedRows.slice(0, PAGE_ROW_COUNT);
  if (hidesRows(filter)) {
    const totals = await selectRunningTotals(
      reader,
      source,
      filter.period.from,
      rows.map(row => row.voucherId),
    );
    rows.forEach((row, index) => {
      row.runningBalance = openingBalance + totals[index];
    });
  } else {
    assignRunningBalances(rows, cursor?.runningBalance ?? openingBalance);
  }
  const hasNextPage = selectedRows.length > rows.length;
  return { rows, nextCursor: hasNextPage ? rows[rows.length - 1] : null };
}

export async function readAllRows<Row extends RunningRow>(
  reader: SqlReader,
  { source, filter, openingBalance }: RunningRowQuery,
): Promise<Row[]> {
  const rows = await selectVoucherRows<Row>(reader, source, {
    period: filter.period,
  });
  assignRunningBalances(rows, openingBalance);
  if (!hidesRows(filter)) {
    return rows;
  }
  const matchingRows = await selectVoucherRows(reader, source, filter);
  const matchingIds = new Set(matchingRows.map(row => row.voucherId));
  return rows.filter(row => matchingIds.has(row.voucherId));
}
