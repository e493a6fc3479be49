import { VOUCHER_TYPES } from '@lekhapal/workbook';
import {
  isCashOrBankRole,
  type LedgerRole,
} from '../../accounting/ledgerRoles';
import { isInvoiceType } from '../../accounting/voucherTotals';
import { joinValues, sql, type SqlFragment } from '../sqlFragment';
import { buildLedgerTotal, NET_TOTAL } from './ledgerTotals';
import { IS_VISIBLE_TO_PARTIES } from './partyQueries';
import type { LineSource } from './voucherRowQueries';

/** Who reads a statement. */
export type StatementAudience = 'owner' | 'party';

const MAIN_LEDGER_NAME = sql`(SELECT name FROM ledgers WHERE ledger_key = page.main_ledger_key)`;

const IS_INVOICE = sql`page.type IN (${joinValues(VOUCHER_TYPES.filter(isInvoiceType))})`;

/** Names the ledger of the largest entry on the opposite side. */
function buildOppositeLedgerName(
  ledgerKey: SqlFragment,
  audience: StatementAudience,
): SqlFragment {
  const isVisible =
    audience === 'party'
      ? sql`EXISTS (SELECT 1 FROM ledgers WHERE ledger_key = other.ledger_key AND ${IS_VISIBLE_TO_PARTIES})`
      : sql`1`;
  return sql`(SELECT name FROM ledgers WHERE ledger_key = (
    SELECT other.ledger_key FROM entries AS other
    WHERE other.voucher_key = page.voucher_key AND other.ledger_key <> ${ledgerKey}
      AND (other.amount < 0) <> (page.amount < 0) AND ${isVisible}
    ORDER BY abs(other.amount) DESC, other.line_index LIMIT 1
  ))`;
}

/** The owner sees the voucher's party on every ledger of an invoice, and on every cash or bank row. */
function buildParticulars(
  ledgerKey: SqlFragment,
  role: LedgerRole,
  audience: StatementAudience,
): SqlFragment {
  const oppositeLedgerName = buildOppositeLedgerName(ledgerKey, audience);
  if (audience === 'party') {
    return oppositeLedgerName;
  }
  return sql`CASE
    WHEN page.main_ledger_key <> ${ledgerKey} AND ${isCashOrBankRole(role) ? sql`1` : IS_INVOICE}
    THEN ${MAIN_LEDGER_NAME} ELSE ${oppositeLedgerName}
  END`;
}

/** Adds the column `amount` to each row. */
export function createLedgerLineSource(
  { ledgerId, role }: { ledgerId: string; role: LedgerRole },
  audience: StatementAudience,
): LineSource {
  const ledgerKey = sql`(SELECT ledger_key FROM ledgers WHERE ledger_id = ${ledgerId})`;
  return {
    table: sql`entries`,
    condition: sql`line.ledger_key = ${ledgerKey}`,
    change: sql`line.amount`,
    amount: sql`line.amount`,
    sumColumns: sql`sum(line.amount) AS amount`,
    resultColumns: sql`page.amount AS amount, ${buildParticulars(ledgerKey, role, audience)} AS particulars`,
    buildTotalBefore: date =>
      buildLedgerTotal(NET_TOTAL, ledgerKey, sql`${date} - 1`),
  };
}

/** Adds the columns of a `StockFlow` to each row. Leaves out lines that move no stock. */
export function createItemLineSource(itemId: string): LineSource {
  const itemKey = sql`(SELECT item_key FROM stock_items WHERE item_id = ${itemId})`;
  return {
    table: sql`inventory_lines`,
    condition: sql`line.item_key = ${itemKey}
      AND (line.stock_quantity <> 0 OR line.stock_value <> 0)`,
    change: sql`CASE line.direction WHEN 'in' THEN line.stock_quantity ELSE -line.stock_quantity END`,
    amount: sql`line.stock_value`,
    sumColumns: sql`
      sum((line.direction = 'in') * line.stock_quantity) AS inwardQuantity,
      sum((line.direction = 'in') * line.stock_value) AS inwardValue,
      sum((line.direction = 'out') * line.stock_quantity) AS outwardQuantity,
      sum((line.direction = 'out') * line.stock_value) AS outwardValue`,
    resultColumns: sql`inwardQuantity, inwardValue, outwardQuantity, outwardValue,
      ${MAIN_LEDGER_NAME} AS particulars`,
    buildTotalBefore: date => sql`coalesce((
      SELECT inward_quantity - outward_quantity FROM item_cumulative_totals
      WHERE item_key = ${itemKey} AND date < ${date} ORDER BY date DESC LIMIT 1
    ), 0)`,
  };
}
