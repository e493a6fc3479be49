import type { EpochDay, GroupNature, Paise } from '@lekhapal/workbook';
import type { LedgerRole } from '../../accounting/ledgerRoles';
import type { Period } from '../../accounting/periods';
import type { RevenueClose } from '../../accounting/revenueClose';
import type { SqlReader } from '../../platform/sqlite';
import { buildKeyCondition, type KeySelection } from '../keyFilter';
import {
  createRawSql,
  joinValues,
  selectRows,
  sql,
  type SqlFragment,
} from '../sqlFragment';
import { buildContainsCondition } from '../textSearch';

export interface BalanceQuery {
  period: Period;
  close: RevenueClose;
  /** False reads only closing balances, in a quarter of the index seeks; each `Movement` is then zero. */
  hasMovement: boolean;
}

export interface LedgerFilter {
  ledgerId?: string;
  roles?: LedgerRole[];
  groupKeys?: KeySelection;
  searchText?: string;
}

export interface Movement {
  openingBalance: Paise;
  debitTotal: Paise;
  /** Positive, like `debitTotal`. */
  creditTotal: Paise;
}

export interface LedgerPeriodBalance extends Movement {
  ledgerId: string;
  name: string;
  role: LedgerRole;
  groupId: string | null;
  closingBalance: Paise;
}

/** The debit and the credit closing balances of some ledgers, summed separately and both positive. */
export interface BalanceAmounts extends Movement {
  closingDebit: Paise;
  closingCredit: Paise;
}

export interface LedgerGroup {
  groupKey: number;
  groupId: string;
  name: string;
  parentKey: number | null;
  nature: GroupNature;
  reservedName: string;
  affectsGrossProfit: 0 | 1;
}

export interface StockLedgerValue {
  ledgerId: string;
  name: string;
  value: Paise;
}

const IS_REVENUE = sql`ledger.nature IN ('income', 'expense')`;
const NET_TOTAL = sql`debit_total - credit_total`;

function buildCumulativeTotal(total: SqlFragment, date: EpochDay): SqlFragment {
  return sql`coalesce((
    SELECT ${total} FROM ledger_cumulative_totals
    WHERE ledger_key = ledger.ledger_key AND date <= ${date} ORDER BY date DESC LIMIT 1
  ), 0)`;
}

/** The part of an income or expense ledger that `close` moves to Profit & Loss A/c. */
function buildClosedAmount(close: RevenueClose): SqlFragment {
  const earlierEntries = buildCumulativeTotal(NET_TOTAL, close.startDate - 1);
  return close.keepsOpeningBalances
    ? earlierEntries
    : sql`(ledger.opening_balance + ${earlierEntries})`;
}

/** A Stock-in-Hand ledger counts only its entries here, because its balance is a stock value. */
function buildBalance(date: EpochDay, close: RevenueClose): SqlFragment {
  return sql`${buildCumulativeTotal(NET_TOTAL, date)} + CASE
    WHEN ledger.role = 'stock' THEN 0
    WHEN ${IS_REVENUE} THEN ledger.opening_balance - ${buildClosedAmount(close)}
    ELSE ledger.opening_balance
  END`;
}

function buildLedgerCondition(filter: LedgerFilter): SqlFragment {
  const { ledgerId, roles, groupKeys = 'all', searchText = '' } = filter;
  return sql`${ledgerId === undefined ? sql`1` : sql`ledger.ledger_id = ${ledgerId}`}
    AND ${roles === undefined ? sql`1` : sql`ledger.role IN (${joinValues(roles)})`}
    AND ${createRawSql(buildKeyCondition('ledger.group_key', groupKeys))}
    AND ${buildContainsCondition(sql`ledger.name`, searchText)}`;
}

/** LIMIT and OFFSET stop SQLite from flattening the subquery, which would repeat each index seek. */
function buildBalanceSubquery(
  { period, close, hasMovement }: BalanceQuery,
  filter: LedgerFilter,
): SqlFragment {
  const movementColumns = hasMovement
    ? sql`${buildBalance(period.from - 1, close)} AS opening,
      ${buildCumulativeTotal(sql`debit_total`, period.to)}
        - ${buildCumulativeTotal(sql`debit_total`, period.from - 1)} AS debit`
    : sql`NULL AS opening, NULL AS debit`;
  return sql`(
    SELECT ledger_id, name, role, group_key, ${movementColumns},
      ${buildBalance(period.to, close)} AS closing
    FROM ledgers AS ledger
    WHERE ${buildLedgerCondition(filter)}
    LIMIT -1 OFFSET 0
  )`;
}

/** Leaves out earlier profit and stock values. Orders by name. */
export function selectLedgerBalances(
  reader: SqlReader,
  query: BalanceQuery,
  filter: LedgerFilter,
): Promise<LedgerPeriodBalance[]> {
  return selectRows(
    reader,
    sql`SELECT ledger_id AS ledgerId, name, role,
      (SELECT group_id FROM ledger_groups WHERE group_key = balance.group_key) AS groupId,
      coalesce(opening, 0) AS openingBalance, coalesce(debit, 0) AS debitTotal,
      coalesce(opening + debit - closing, 0) AS creditTotal, closing AS closingBalance
    FROM ${buildBalanceSubquery(query, filter)} AS balance
    ORDER BY name COLLATE NOCASE, ledger_id`,
  );
}

/** Returns the totals of the ledgers directly in each group that has any. */
export function selectGroupAmounts(
  reader: SqlReader,
  query: BalanceQuery,
  groupKeys: KeySelection,
): Promise<(BalanceAmounts & { groupKey: number })[]> {
  return selectRows(
    reader,
    sql`SELECT group_key AS groupKey,
      coalesce(sum(opening), 0) AS openingBalance, coalesce(sum(debit), 0) AS debitTotal,
      coalesce(sum(opening + debit - closing), 0) AS creditTotal,
      sum(max(closing, 0)) AS closingDebit, sum(max(-closing, 0)) AS closingCredit
    FROM ${buildBalanceSubquery(query, { groupKeys })}
    GROUP BY group_key`,
  );
}

export function selectLedgerGroups(reader: SqlReader): Promise<LedgerGroup[]> {
  return reader.query(
    `SELECT group_key AS groupKey, group_id AS groupId, name, parent_key AS parentKey, nature,
      reserved_name AS reservedName, affects_gross_profit AS affectsGrossProfit
    FROM ledger_groups ORDER BY name COLLATE NOCASE, group_id`,
  );
}

async function selectSum(
  reader: SqlReader,
  amount: SqlFragment,
  source: SqlFragment,
): Promise<Paise> {
  const [{ total }] = await selectRows<{ total: Paise }>(
    reader,
    sql`SELECT coalesce(sum(${amount}), 0) AS total FROM ${source}`,
  );
  return total;
}

/** Returns the total that `close` moves from income and expense ledgers to Profit & Loss A/c. */
export function selectClosedRevenue(
  reader: SqlReader,
  close: RevenueClose,
): Promise<Paise> {
  return selectSum(
    reader,
    buildClosedAmount(close),
    sql`ledgers AS ledger WHERE ${IS_REVENUE} AND ledger.role <> 'stock'`,
  );
}

/** Leaves out the Stock-in-Hand ledgers. */
export function selectLedgerOpeningTotal(reader: SqlReader): Promise<Paise> {
  return selectSum(
    reader,
    sql`opening_balance`,
    sql`ledgers WHERE role <> 'stock'`,
  );
}

/** Returns the stock value on `booksFrom`, before any voucher. */
export function selectInitialStockValue(
  reader: SqlReader,
  isInventoryIntegrated: boolean,
): Promise<Paise> {
  return isInventoryIntegrated
    ? selectSum(reader, sql`opening_value`, sql`stock_items`)
    : selectSum(
        reader,
        sql`opening_balance`,
        sql`ledgers WHERE role = 'stock'`,
      );
}

/** Values each Stock-in-Hand ledger at Tally's latest closing value, else at its opening balance. */
export function selectStockLedgerValues(
  reader: SqlReader,
  date: EpochDay,
): Promise<StockLedgerValue[]> {
  return selectRows(
    reader,
    sql`SELECT ledger_id AS ledgerId, name, coalesce((
      SELECT amount FROM tally_ledger_balances
      WHERE ledger_key = ledger.ledger_key AND date <= ${date} ORDER BY date DESC LIMIT 1
    ), opening_balance) AS value
    FROM ledgers AS ledger WHERE role = 'stock' ORDER BY name COLLATE NOCASE, ledger_id`,
  );
}
