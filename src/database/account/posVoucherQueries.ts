import type { EpochDay, Paise } from '@lekhapal/workbook';
import type { MatchableBill } from '../../accounting/pos/tallyMatch';
import type { SqlReader } from '../../platform/sqlite';
import type { PartyVoucherFilter } from '../books/partyVoucherQueries';
import {
  buildRangeClauses,
  narrowFilterToCursor,
  type ListedVoucher,
  MONTH_START,
  type MonthlyVoucherSums,
  type VoucherFilter,
  type VoucherRange,
} from '../books/voucherListQueries';
import {
  joinConditions,
  selectRows,
  sql,
  type SqlFragment,
} from '../sqlFragment';
import { type BillScope, buildBillSearchCondition } from './posBillQueries';

/** `unlinked` selects the bills that are not in Tally. */
export type BillSelection = 'all' | 'unlinked' | { billId: number };

export interface LinkableBill extends MatchableBill {
  /** Null unless the bill is linked to a voucher of the requested workbook. */
  voucherId: string | null;
}

export interface PartyBill {
  billId: number;
  date: EpochDay;
  totalAmount: Paise;
  tallyVoucherId: string | null;
}

/** A bill that is in Tally is left out, because its voucher is listed instead. */
function buildFilterCondition(
  scope: BillScope,
  { period, ledgerId, searchText }: VoucherFilter,
): SqlFragment {
  return joinConditions([
    sql`company_id = ${scope.companyId} AND date BETWEEN ${period.from} AND ${period.to}`,
    sql`status <> 'draft' AND tally_voucher_id IS NULL`,
    ledgerId !== undefined && sql`party_ledger_id = ${ledgerId}`,
    buildBillSearchCondition(scope, searchText),
  ]);
}

/** Passes each amount of a bill, which is 0 for a cancelled one, through `wrapAmount`. */
function buildAmountColumns(
  wrapAmount: (amount: SqlFragment) => SqlFragment,
): SqlFragment {
  const buildColumn = (column: SqlFragment): SqlFragment =>
    wrapAmount(sql`${column} * (status = 'saved')`);
  return sql`${buildColumn(sql`total_amount`)} AS totalAmount, ${buildColumn(sql`taxable_amount`)} AS taxableAmount,
    ${buildColumn(sql`cgst_amount`)} AS cgstAmount, ${buildColumn(sql`sgst_amount`)} AS sgstAmount,
    ${buildColumn(sql`igst_amount`)} AS igstAmount, 0 AS cessAmount`;
}

/** The counterpart of `selectListedVouchers` for POS bills. */
export function selectListedBills(
  reader: SqlReader,
  scope: BillScope,
  filter: VoucherFilter,
  range: VoucherRange,
): Promise<ListedVoucher[]> {
  return selectRows(
    reader,
    sql`SELECT bill_id AS posBillId, voucher_id AS voucherId, date, number AS voucherNumber,
      'sales' AS voucherType, 'POS Sales' AS typeName, status = 'cancelled' AS cancelled,
      coalesce(customer_name, ${scope.walkInLabel}) AS particulars, ${buildAmountColumns(amount => amount)}
    FROM (SELECT *, 'lekhapal:pos:' || bill_id AS voucher_id FROM pos_bills)
    WHERE ${buildFilterCondition(scope, narrowFilterToCursor(filter, range))} ${buildRangeClauses(range)}`,
  );
}

/** The counterpart of `selectMonthlyVoucherSums`. It sums by day first, which needs no sorting. */
export function selectMonthlyBillSums(
  reader: SqlReader,
  scope: BillScope,
  filter: VoucherFilter,
): Promise<MonthlyVoucherSums[]> {
  return selectRows(
    reader,
    sql`SELECT ${MONTH_START} AS isoMonthStart, 'sales' AS voucherType, sum(billCount) AS voucherCount,
      sum(totalAmount) AS totalAmount, 1 AS isPos, sum(taxableAmount) AS taxableAmount,
      sum(cgstAmount) AS cgstAmount, sum(sgstAmount) AS sgstAmount, sum(igstAmount) AS igstAmount, 0 AS cessAmount
    FROM (
      SELECT date, count(*) AS billCount, ${buildAmountColumns(amount => sql`sum(${amount})`)}
      FROM pos_bills WHERE ${buildFilterCondition(scope, filter)} GROUP BY date
    )
    GROUP BY isoMonthStart`,
  );
}

/** Returns the party's saved bills, oldest first, including those that are in Tally. */
export function selectPartyBills(
  reader: SqlReader,
  companyId: string,
  { ledgerId, period }: Omit<PartyVoucherFilter, 'isLatestOnly'>,
): Promise<PartyBill[]> {
  return selectRows(
    reader,
    sql`SELECT bill_id AS billId, date, total_amount AS totalAmount, tally_voucher_id AS tallyVoucherId
    FROM pos_bills
    WHERE company_id = ${companyId} AND date BETWEEN ${period.from} AND ${period.to}
      AND party_ledger_id = ${ledgerId} AND status = 'saved'
    ORDER BY date, number_order`,
  );
}

function buildSelectionCondition(selection: BillSelection): SqlFragment {
  if (typeof selection === 'object') {
    return sql`bill_id = ${selection.billId}`;
  }
  return selection === 'unlinked' ? sql`tally_voucher_id IS NULL` : sql`1`;
}

/** Returns every numbered bill on the dates of the selected ones, by date, because a voucher can match any of them. */
export function selectLinkableBills(
  reader: SqlReader,
  { companyId, workbookId }: { companyId: string; workbookId: string },
  selection: BillSelection,
): Promise<LinkableBill[]> {
  const isNumbered = sql`company_id = ${companyId} AND status <> 'draft'`;
  return selectRows(
    reader,
    sql`SELECT bill_id AS billId, number, date, total_amount AS totalAmount,
      CASE WHEN tally_workbook_id = ${workbookId} THEN tally_voucher_id END AS voucherId
    FROM pos_bills
    WHERE ${isNumbered}
      AND date IN (SELECT date FROM pos_bills WHERE ${isNumbered} AND ${buildSelectionCondition(selection)})
    ORDER BY date`,
  );
}
