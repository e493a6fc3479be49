import type { Paise } from '@lekhapal/workbook';
import type { LedgerPeriodBalance } from '../../database/books/balanceQueries';
import {
  createLedgerLineSource,
  type StatementAudience,
} from '../../database/books/lineSources';
import type { VoucherRowFilter } from '../../database/books/voucherRowQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import type { Page } from '../page';
import { readLedgerBalances } from './ledgerBalances';
import {
  readAllRows,
  readRowPage,
  type RowCursor,
  type RunningRow,
  type RunningRowQuery,
} from './runningRows';

export interface StatementRequest extends VoucherRowFilter {
  ledgerId: string;
  /** Defaults to `owner`. */
  audience?: StatementAudience;
}

/** One voucher, however many entries it has on the ledger. */
export interface StatementRow extends RunningRow {
  amount: Paise;
}

export interface LedgerStatement {
  /** Covers the whole period, whatever the filter. */
  balance: LedgerPeriodBalance;
  rows: StatementRow[];
}

export interface StatementPage extends Page<StatementRow, RowCursor> {
  /** Null if the ledger does not exist. */
  balance: LedgerPeriodBalance | null;
}

async function readBalance(
  reader: SqlReader,
  { ledgerId, period }: StatementRequest,
): Promise<LedgerPeriodBalance | null> {
  const [balance] = await readLedgerBalances(reader, period, { ledgerId });
  return balance ?? null;
}

function createRowQuery(
  request: StatementRequest,
  balance: LedgerPeriodBalance,
): RunningRowQuery<StatementRow> {
  return {
    source: createLedgerLineSource(balance, request.audience ?? 'owner'),
    filter: request,
    openingBalance: balance.openingBalance,
    getChange: row => row.amount,
  };
}

export function getStatementPage(
  company: CompanyContext,
  request: StatementRequest,
  cursor: RowCursor | null,
): Promise<StatementPage> {
  return company.books.read(async reader => {
    const balance = await readBalance(reader, request);
    if (!balance) {
      return { balance, rows: [], nextCursor: null };
    }
    const query = createRowQuery(request, balance);
    return {
      balance,
      ...(await readRowPage<StatementRow>(reader, query, cursor)),
    };
  });
}

/** Returns every row, or null if the ledger does not exist. */
export function getLedgerStatement(
  company: CompanyContext,
  request: StatementRequest,
): Promise<LedgerStatement | null> {
  return company.books.read(async reader => {
    const balance = await readBalance(reader, request);
    if (!balance) {
      return null;
    }
    const query = createRowQuery(request, balance);
    return { balance, rows: await readAllRows<StatementRow>(reader, query) };
  });
}
