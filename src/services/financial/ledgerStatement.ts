import type { Paise } from '@lekhapal/workbook';
import type { LedgerPeriodBalance } from '../../database/books/balanceQueries';
import {
  createLedgerLineSource,
  type StatementAudience,
} from '../../database/books/lineSources';
import type { VoucherRowFilter } from '../../database/books/voucherRowQueries';
import type { CompanyContext } from '../companyContext';
import {
  getAllRunningRows,
  getRunningPage,
  type RowCursor,
  type RunningPage,
  type RunningReport,
  type RunningRow,
} from '../reports/runningRows';
import { readLedgerBalances } from './ledgerBalances';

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

function defineStatement(
  request: StatementRequest,
): RunningReport<LedgerPeriodBalance, StatementRow> {
  const { ledgerId, period, audience = 'owner' } = request;
  return {
    async readBalance(reader) {
      const [balance] = await readLedgerBalances(reader, period, { ledgerId });
      return balance ?? null;
    },
    createRowQuery: balance => ({
      source: createLedgerLineSource(balance, audience),
      filter: request,
      openingBalance: balance.openingBalance,
      getChange: row => row.amount,
    }),
  };
}

export function getStatementPage(
  company: CompanyContext,
  request: StatementRequest,
  cursor: RowCursor | null,
): Promise<RunningPage<LedgerPeriodBalance, StatementRow>> {
  return getRunningPage(company, defineStatement(request), cursor);
}

/** Returns every row, or null if the ledger does not exist. */
export function getLedgerStatement(
  company: CompanyContext,
  request: StatementRequest,
): Promise<LedgerStatement | null> {
  return getAllRunningRows(company, defineStatement(request));
}
