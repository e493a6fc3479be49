import type { EpochDay, Paise } from '@lekhapal/workbook';
import type { LedgerRole } from '../../accounting/ledgerRoles';
import type { Period } from '../../accounting/periods';
import type { RevenueClose } from '../../accounting/revenueClose';
import type { SqlReader } from '../../platform/sqlite';
import { buildKeyCondition, type KeySelection } from '../keyFilter';
import {
  createRawSql,
  joinConditions,
  joinValues,
  selectRows,
  selectSum,
  sql,
  type SqlFragment,
} from '../sqlFragment';
import { buildContainsCondition } from '../textSearch';
import { buildLedgerTotal, DEBIT_TOTAL, NET_TOTAL } from './ledgerTotals';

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

interface StockLedgerValue {
  ledgerId: string;
  name: string;
  value: Paise;
}

const IS_REVENUE = sql`ledger.nature IN ('income', 'expense')`;
const LEDGER_KEY = sql`ledger.ledger_key`;

/** The part of an income or expense ledger that `close` moves to Profit & Loss A/c. */
function buildClosedAmount(close: RevenueClose): SqlFragment {
  const earlierEntries = buildLedgerTotal(
    NET_TOTAL,
    LEDGER_KEY,
    close.startDate - 1,
  );
  return close.keepsOpeningBalances
    ? earlierEntries
    : sql`(ledger.opening_balance + ${earlierEntries})`;
}

/** A Stock-in-Hand ledger counts only its entries here, because its balance is a stock value. */
function buildBalance(date: EpochDay, close: RevenueClose): SqlFragment {
  return sql`${buildLedgerTotal(NET_TOTAL, LEDGER_KEY, date)} + CASE
    WHEN ledger.role = 'stock' THEN 0
    WHEN ${IS_REVENUE} THEN ledger.opening_balance - ${buildClosedAmount(close)}
    ELSE ledger.opening_balance
  END`;
}

function buildLedgerCondition(filter: LedgerFilter): SqlFragment {
  const { ledgerId, roles, groupKeys, searchText } = filter;
  return joinConditions([
    ledgerId !== undefined && sql`ledger.ledger_id = ${ledgerId}`,
    roles !== undefined && sql`ledger.role IN (${joinValues(roles)})`,
    groupKeys !== undefined &&
      createRawSql(buildKeyCondition('ledger.group_key', groupKeys)),
    searchText !== undefined &&
      buildContainsCondition(sql`ledger.name`, searchText),
  ]);
}

/** LIMIT and OFFSET stop SQLite from flattening the subquery, which would repeat each index seek. */
function buildBalanceSubquery(
  { period, close, hasMovement }: BalanceQuery,
  filter: LedgerFilter,
): SqlFragment {
  const movementColumns = hasMovement
    ? sql`${buildBalance(period.from - 1, close)} AS opening,
      ${buildLedgerTotal(DEBIT_TOTAL, LEDGER_KEY, period.to)}
        - ${buildLedgerTotal(DEBIT_TOTAL, LEDGER_KEY, period.from - 1)} AS debit`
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
