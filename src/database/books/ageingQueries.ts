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
  const isOverdue = sql`due_date < ${asOfDate}`;
  const limit =
    largestPartyCount === undefined
      ? sql``
      : sql`ORDER BY abs(totalAmount) DESC, ledger_id LIMIT ${largestPartyCount}`;
  const matchesFilter = joinConditions([
    buildPartyCondition(filter, 'stored'),
    filter.side === 'receivable' ? sql`amount > 0` : sql`amount < 0`,
    filter.overdueOnly === true && isOverdue,
  ]);
  const rows = await selectRows<AgeingRow>(
    reader,
    sql`SELECT ${LEDGER_IDENTITY_COLUMNS}, sum(amount) AS totalAmount,
        sum(CASE WHEN ${isOverdue} THEN amount ELSE 0 END) AS overdueAmount,
        min(date) AS oldestDate, count(*) AS billCount,
        count(reference) < count(*) AS hasOpeningBalance
        ${buildSlabColumns(asOfDate, slabs)}
      FROM ledgers CROSS JOIN open_bills USING (ledger_key)
      WHERE ${matchesFilter}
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

/** Sums the stored bills of each side that are valid on `asOfDate`. */
export async function selectStoredSideTotals(
  reader: SqlReader,
  asOfDate: EpochDay,
): Promise<Record<OutstandingSide, Paise>> {
  const [totals] = await selectRows<Record<OutstandingSide, Paise>>(
    reader,
    sql`SELECT coalesce(sum(max(amount, 0)), 0) AS receivable,
        coalesce(sum(min(amount, 0)), 0) AS payable
      FROM ledgers CROSS JOIN open_bills USING (ledger_key)
      WHERE ${buildPartyCondition({ asOfDate }, 'stored')}`,
  );
  return totals;
}
