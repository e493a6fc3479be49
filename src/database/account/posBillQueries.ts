import type { EpochDay, Paise } from '@lekhapal/workbook';
import type { TaxedAmounts } from '../../accounting/gst';
import type { Period } from '../../accounting/periods';
import type { BillAmounts } from '../../accounting/pos/billAmounts';
import type {
  BillDetails,
  PaymentMode,
} from '../../accounting/pos/billDetails';
import type { SqlReader } from '../../platform/sqlite';
import type { RowRange } from '../books/masterQueries';
import {
  joinConditions,
  selectRows,
  sql,
  type SqlFragment,
} from '../sqlFragment';
import { buildContainsCondition, buildEveryWordCondition } from '../textSearch';

/** `inTally` is a saved bill that has a voucher in Tally. */
export const BILL_STATUSES = [
  'draft',
  'saved',
  'inTally',
  'cancelled',
] as const;
export type BillStatus = (typeof BILL_STATUSES)[number];

export interface PosBill extends BillAmounts {
  billId: number;
  status: BillStatus;
  /** Empty for a draft. */
  number: string;
  date: EpochDay;
  /** A cancelled bill can have one too. */
  tallyVoucherId: string | null;
  tallyWorkbookId: string | null;
  details: BillDetails;
}

export interface BillScope {
  companyId: string;
  /** The name that is shown and searched for a customer who gave none. */
  walkInLabel: string;
}

export interface BillFilter {
  /** Drafts are listed in every period. */
  period: Period;
  status?: BillStatus;
  searchText?: string;
}

export interface BillSums {
  status: BillStatus;
  paymentMode: PaymentMode;
  billCount: number;
  totalAmount: Paise;
}

type BillRow = TaxedAmounts &
  Omit<PosBill, 'totals' | 'details' | 'lineAmounts'> & {
    details: string;
    lineAmounts: string;
  };

const STATUS = sql`CASE WHEN status = 'saved' AND tally_voucher_id IS NOT NULL THEN 'inTally' ELSE status END`;

/** True if each word of `searchText` is in the bill's number, type, customer, mobile number or total. */
export function buildBillSearchCondition(
  { walkInLabel }: BillScope,
  searchText = '',
): SqlFragment {
  const text = sql`number || ' POS Sales ' || coalesce(customer_name, ${walkInLabel}) || ' ' || mobile_number`;
  const rupees = sql`printf('%.2f', total_amount / 100.0)`;
  return buildEveryWordCondition(
    searchText,
    word => sql`${buildContainsCondition(text, word)}
      OR ${buildContainsCondition(rupees, word.replace(/[₹,]/g, ''))}`,
  );
}

/** Matches drafts only if `status` asks for them. */
function buildFilterCondition(
  scope: BillScope,
  { period, status, searchText }: BillFilter,
): SqlFragment {
  return joinConditions([
    status !== 'draft' &&
      sql`status <> 'draft' AND date BETWEEN ${period.from} AND ${period.to}`,
    status !== undefined && sql`${STATUS} = ${status}`,
    buildBillSearchCondition(scope, searchText),
  ]);
}

function convertToBill({
  billId,
  status,
  number,
  date,
  tallyVoucherId,
  tallyWorkbookId,
  details,
  lineAmounts,
  ...totals
}: BillRow): PosBill {
  return {
    billId,
    status,
    number,
    date,
    tallyVoucherId,
    tallyWorkbookId,
    totals,
    details: JSON.parse(details),
    lineAmounts: JSON.parse(lineAmounts),
  };
}

/** `clauses` is a condition, optionally followed by ORDER BY and LIMIT. */
async function selectBillsWhere(
  reader: SqlReader,
  companyId: string,
  clauses: SqlFragment,
): Promise<PosBill[]> {
  const rows = await selectRows<BillRow>(
    reader,
    sql`SELECT bill_id AS billId, ${STATUS} AS status, number, date,
      tally_voucher_id AS tallyVoucherId, tally_workbook_id AS tallyWorkbookId,
      total_amount AS totalAmount, taxable_amount AS taxableAmount, cgst_amount AS cgstAmount,
      sgst_amount AS sgstAmount, igst_amount AS igstAmount, 0 AS cessAmount,
      details, line_amounts AS lineAmounts
    FROM pos_bills WHERE company_id = ${companyId} AND ${clauses}`,
  );
  return rows.map(convertToBill);
}

async function selectFirstBill(
  reader: SqlReader,
  companyId: string,
  clauses: SqlFragment,
): Promise<PosBill | null> {
  const [bill] = await selectBillsWhere(
    reader,
    companyId,
    sql`${clauses} LIMIT 1`,
  );
  return bill ?? null;
}

export function selectBill(
  reader: SqlReader,
  companyId: string,
  billId: number,
): Promise<PosBill | null> {
  return selectFirstBill(reader, companyId, sql`bill_id = ${billId}`);
}

const LATEST_SAVED = sql`status = 'saved' ORDER BY date DESC, number_order DESC`;

export function selectLatestSavedBill(
  reader: SqlReader,
  companyId: string,
): Promise<PosBill | null> {
  return selectFirstBill(reader, companyId, LATEST_SAVED);
}

/** Returns the latest saved bill from `minDate` on that has a line of `itemId`. */
export function selectLatestBillWithItem(
  reader: SqlReader,
  companyId: string,
  itemId: string,
  minDate: EpochDay,
): Promise<PosBill | null> {
  // Android's SQLite has no JSON functions. A name cannot contain this text, because its quotes are escaped.
  const itemJson = `"itemId":${JSON.stringify(itemId)}`;
  return selectFirstBill(
    reader,
    companyId,
    sql`date >= ${minDate} AND instr(details, ${itemJson}) > 0 AND ${LATEST_SAVED}`,
  );
}

/** Returns the newest bill first. */
export function selectBills(
  reader: SqlReader,
  scope: BillScope,
  filter: BillFilter,
  { offset, limit }: RowRange,
): Promise<PosBill[]> {
  return selectBillsWhere(
    reader,
    scope.companyId,
    sql`${buildFilterCondition(scope, filter)}
    ORDER BY date DESC, number_order DESC, bill_id DESC LIMIT ${limit} OFFSET ${offset}`,
  );
}

/** Returns one row for each combination of status and payment mode that has bills. */
export function selectBillSums(
  reader: SqlReader,
  scope: BillScope,
  filter: BillFilter,
): Promise<BillSums[]> {
  return selectRows(
    reader,
    sql`SELECT ${STATUS} AS status, payment_mode AS paymentMode, count(*) AS billCount, sum(total_amount) AS totalAmount
    FROM pos_bills WHERE company_id = ${scope.companyId} AND ${buildFilterCondition(scope, filter)}
    GROUP BY 1, 2`,
  );
}
