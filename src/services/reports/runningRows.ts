import {
  type LineSource,
  selectRunningTotals,
  selectVoucherRows,
  type VoucherRow,
  type VoucherRowFilter,
  type VoucherSortKey,
} from '../../database/books/voucherRowQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import type { Page } from '../page';

/** About two screens of rows. */
export const PAGE_ROW_COUNT = 20;

/** `runningBalance` also counts the rows that a filter hides. */
export interface RunningRow extends VoucherRow {
  runningBalance: number;
}

export type RowCursor = VoucherSortKey & Pick<RunningRow, 'runningBalance'>;

interface RunningRowQuery<Row> {
  source: LineSource;
  filter: VoucherRowFilter;
  openingBalance: number;
  /** Returns the sum of `source.change` for a row. */
  getChange(row: Row): number;
}

/** Defines a list of one ledger's or item's vouchers with a running balance. */
export interface RunningReport<Balance, Row> {
  /** Returns null if the ledger or item does not exist. */
  readBalance(reader: SqlReader): Promise<Balance | null>;
  createRowQuery(balance: Balance): RunningRowQuery<Row>;
}

export interface RunningPage<Balance, Row> extends Page<Row, RowCursor> {
  /** Null if the ledger or item does not exist. */
  balance: Balance | null;
}

export function hasRowFilter(filter: VoucherRowFilter): boolean {
  return Boolean(filter.searchText || filter.voucherType);
}

function assignRunningBalances<Row extends RunningRow>(
  rows: Row[],
  initialBalance: number,
  getChange: (row: Row) => number,
): void {
  let runningBalance = initialBalance;
  for (const row of rows) {
    runningBalance += getChange(row);
    row.runningBalance = runningBalance;
  }
}

async function readRowPage<Row extends RunningRow>(
  reader: SqlReader,
  { source, filter, openingBalance, getChange }: RunningRowQuery<Row>,
  cursor: RowCursor | null,
): Promise<Page<Row, RowCursor>> {
  const rows = await selectVoucherRows<Row>(reader, source, filter, {
    after: cursor,
    limit: PAGE_ROW_COUNT,
  });
  if (hasRowFilter(filter)) {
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
    assignRunningBalances(
      rows,
      cursor?.runningBalance ?? openingBalance,
      getChange,
    );
  }
  return { rows, nextCursor: rows[PAGE_ROW_COUNT - 1] ?? null };
}

async function readAllRows<Row extends RunningRow>(
  reader: SqlReader,
  { source, filter, openingBalance, getChange }: RunningRowQuery<Row>,
): Promise<Row[]> {
  const rows = await selectVoucherRows<Row>(reader, source, {
    period: filter.period,
  });
  assignRunningBalances(rows, openingBalance, getChange);
  if (!hasRowFilter(filter)) {
    return rows;
  }
  const matchingRows = await selectVoucherRows(reader, source, filter);
  const matchingIds = new Set(matchingRows.map(row => row.voucherId));
  return rows.filter(row => matchingIds.has(row.voucherId));
}

export function getRunningPage<Balance, Row extends RunningRow>(
  company: CompanyContext,
  report: RunningReport<Balance, Row>,
  cursor: RowCursor | null,
): Promise<RunningPage<Balance, Row>> {
  return company.books.read(async reader => {
    const balance = await report.readBalance(reader);
    const page = balance
      ? await readRowPage(reader, report.createRowQuery(balance), cursor)
      : { rows: [], nextCursor: null };
    return { balance, ...page };
  });
}

export function getAllRunningRows<Balance, Row extends RunningRow>(
  company: CompanyContext,
  report: RunningReport<Balance, Row>,
): Promise<{ balance: Balance; rows: Row[] } | null> {
  return company.books.read(async reader => {
    const balance = await report.readBalance(reader);
    if (!balance) {
      return null;
    }
    const rows = await readAllRows(reader, report.createRowQuery(balance));
    return { balance, rows };
  });
}
