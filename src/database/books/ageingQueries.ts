import type { EpochDay, Paise } from '@lekhapal/workbook';
import {
  type AgeingSlab,
  getElapsedDays,
  type OutstandingSide,
  type PartyAgeing,
} from '../../accounting/ageing';
import type { SqlReader } from '../../platform/sqlite';
import {
  createRawSql,
  joinConditions,
  selectRows,
  sql,
  type SqlFragment,
} from '../sqlFragment';
import {
  buildPartyCondition,
  LEDGER_IDENTITY_COLUMNS,
  type LedgerIdentity,
  type PartyScope,
} from './partyQueries';

export interface OutstandingFilter extends PartyScope {
  side: OutstandingSide;
  overdueOnly?: boolean;
}

export interface AgedParty {
  party: LedgerIdentity;
  ageing: PartyAgeing;
}

export interface OutstandingTotals {
  amount: Paise;
  overdueAmount: Paise;
  partyCount: number;
}

interface AgeingRow extends LedgerIdentity {
  totalAmount: Paise;
  overdueAmount: Paise;
  oldestDate: EpochDay;
  billCount: number;
  hasOpeningBalance: 0 | 1;
  [slabColumn: `slab${number}`]: Paise;
}

function buildSlabColumns(
  asOfDate: EpochDay,
  slabs: readonly AgeingSlab[],
): SqlFragment {
  return slabs.reduce(
    (columns, { minAge, maxAge }, index) => {
      const isInSlab = joinConditions([
        index > 0 && sql`date <= ${asOfDate - minAge}`,
        maxAge !== null && sql`date >= ${asOfDate - maxAge}`,
      ]);
      return sql`${columns},
      sum(CASE WHEN ${isInSlab} THEN amount ELSE 0 END)
        AS ${createRawSql(`slab${index}`)}`;
    },
    sql``,
  );
}

function buildOverdueSum(asOfDate: EpochDay): SqlFragment {
  return sql`sum(CASE WHEN due_date < ${asOfDate} THEN amount ELSE 0 END)`;
}

function buildMatchingBills(filter: OutstandingFilter): SqlFragment {
  const matchesFilter = joinConditions([
    buildPartyCondition(filter, 'stored'),
    filter.side === 'receivable' ? sql`amount > 0` : sql`amount < 0`,
    filter.overdueOnly === true && sql`due_date < ${filter.asOfDate}`,
  ]);
  return sql`ledgers CROSS JOIN open_bills USING (ledger_key) WHERE ${matchesFilter}`;
}

/**
 * The SQL equivalent of `getPartyAgeing` for the parties whose stored bills are valid on the
 * filter's date. It returns one row for each party instead of one for each bill.
 */
export async function selectStoredAgeing(
  reader: SqlReader,
  filter: OutstandingFilter,
  slabs: readonly AgeingSlab[],
  largestPartyCount?: number,
): Promise<AgedParty[]> {
  const { asOfDate } = filter;
  const limit =
    largestPartyCount === undefined
      ? sql``
      : sql`ORDER BY abs(totalAmount) DESC, ledger_id LIMIT ${largestPartyCount}`;
  const rows = await selectRows<AgeingRow>(
    reader,
    sql`SELECT ${LEDGER_IDENTITY_COLUMNS}, sum(amount) AS totalAmount,
        ${buildOverdueSum(asOfDate)} AS overdueAmount,
        min(date) AS oldestDate, count(*) AS billCount,
        count(reference) < count(*) AS hasOpeningBalance
        ${buildSlabColumns(asOfDate, slabs)}
      FROM ${buildMatchingBills(filter)}
      GROUP BY ledgers.ledger_key ${limit}`,
  );
  const slabColumns = slabs.map((_, index) => `slab${index}` as const);
  return rows.map(row => ({
    party: row,
    ageing: {
      amount: row.totalAmount,
      overdueAmount: row.overdueAmount,
      slabAmounts: slabColumns.map(column => row[column]),
      age: getElapsedDays(row.oldestDate, asOfDate),
      isMinimumAge: row.hasOpeningBalance === 1,
      billCount: row.billCount,
    },
  }));
}

/** Sums the parties that `selectStoredAgeing` lists. */
export async function selectStoredTotals(
  reader: SqlReader,
  filter: OutstandingFilter,
): Promise<OutstandingTotals> {
  const [totals] = await selectRows<OutstandingTotals>(
    reader,
    sql`SELECT coalesce(sum(amount), 0) AS amount, count(DISTINCT ledger_key) AS partyCount,
        coalesce(${buildOverdueSum(filter.asOfDate)}, 0) AS overdueAmount
      FROM ${buildMatchingBills(filter)}`,
  );
  return totals;
}
