import type { EpochDay } from '@lekhapal/workbook';
import { getNumberOrder } from '../../accounting/numberOrder';
import type { BillAmounts } from '../../accounting/pos/billAmounts';
import {
  type BillDetails,
  getCustomerName,
} from '../../accounting/pos/billDetails';
import type { SqlValue, SqlWriter } from '../../platform/sqlite';
import { insertRows } from '../insertRows';

export interface BillContent extends BillAmounts {
  date: EpochDay;
  details: BillDetails;
  updatedAt: number;
}

type ValuesByColumn = Record<string, SqlValue>;

function getContentValues({
  date,
  details,
  lineAmounts,
  totals,
  updatedAt,
}: BillContent): ValuesByColumn {
  return {
    date,
    party_ledger_id: details.party?.ledgerId ?? null,
    customer_name: getCustomerName(details) || null,
    mobile_number: details.walkInMobileNumber,
    payment_mode: details.paymentMode,
    total_amount: totals.totalAmount,
    taxable_amount: totals.taxableAmount,
    cgst_amount: totals.cgstAmount,
    sgst_amount: totals.sgstAmount,
    igst_amount: totals.igstAmount,
    updated_at: updatedAt,
    details: JSON.stringify(details),
    line_amounts: JSON.stringify(lineAmounts),
  };
}

function updateColumns(
  writer: SqlWriter,
  billId: number,
  values: ValuesByColumn,
): Promise<void> {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  return writer.execute(
    `UPDATE pos_bills SET ${assignments.join(', ')} WHERE bill_id = ?`,
    [...Object.values(values), billId],
  );
}

/** Returns the id of the new draft. */
export async function insertDraft(
  writer: SqlWriter,
  companyId: string,
  content: BillContent,
): Promise<number> {
  const values = { company_id: companyId, ...getContentValues(content) };
  await insertRows(
    writer,
    { name: 'pos_bills', columns: Object.keys(values) },
    [Object.values(values)],
  );
  const [{ billId }] = await writer.query<{ billId: number }>(
    'SELECT max(bill_id) AS billId FROM pos_bills',
  );
  return billId;
}

export function updateBillContent(
  writer: SqlWriter,
  billId: number,
  content: BillContent,
): Promise<void> {
  return updateColumns(writer, billId, getContentValues(content));
}

export function markBillSaved(
  writer: SqlWriter,
  billId: number,
  number: string,
): Promise<void> {
  return updateColumns(writer, billId, {
    status: 'saved',
    number,
    number_order: getNumberOrder(number),
  });
}

export function markBillCancelled(
  writer: SqlWriter,
  billId: number,
  timestamp: number,
): Promise<void> {
  return updateColumns(writer, billId, {
    status: 'cancelled',
    updated_at: timestamp,
  });
}

/** A null `link` removes the bill's link. */
export function updateTallyLink(
  writer: SqlWriter,
  billId: number,
  link: { workbookId: string; voucherId: string } | null,
): Promise<void> {
  return updateColumns(writer, billId, {
    tally_workbook_id: link?.workbookId ?? null,
    tally_voucher_id: link?.voucherId ?? null,
  });
}

export function deleteBillRow(
  writer: SqlWriter,
  billId: number,
): Promise<void> {
  return writer.execute('DELETE FROM pos_bills WHERE bill_id = ?', [billId]);
}
