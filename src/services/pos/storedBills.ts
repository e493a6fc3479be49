import {
  type PosBill,
  selectBill,
} from '../../database/account/posBillQueries';
import {
  deleteBillRow,
  markBillCancelled,
  updateBillContent,
} from '../../database/account/posBillWrites';
import type { SqlReader, SqlWriter } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import { BillError } from './billError';

/** Returns null if the firm has no bill with `billId`. */
export function getBill(
  { account, companyId }: CompanyContext,
  billId: number,
): Promise<PosBill | null> {
  return account.database.read(reader => selectBill(reader, companyId, billId));
}

/** Throws a `BillError` if the bill does not exist or is in Tally. */
export async function requireWritableBill(
  reader: SqlReader,
  companyId: string,
  billId: number,
): Promise<PosBill> {
  const bill = await selectBill(reader, companyId, billId);
  if (bill === null) {
    throw new BillError('notFound');
  }
  if (bill.tallyVoucherId !== null) {
    throw new BillError('inTally');
  }
  return bill;
}

function changeBill(
  { account, companyId }: CompanyContext,
  billId: number,
  applyChange: (
    writer: SqlWriter,
    timestamp: number,
    bill: PosBill,
  ) => Promise<void>,
): Promise<void> {
  const timestamp = account.runtime.dependencies.clock.getTimestamp();
  return account.database.write(async writer =>
    applyChange(
      writer,
      timestamp,
      await requireWritableBill(writer, companyId, billId),
    ),
  );
}

/** The bill keeps its number and stays listed, but no total includes it. */
export function cancelBill(
  company: CompanyContext,
  billId: number,
): Promise<void> {
  return changeBill(company, billId, (writer, timestamp) =>
    markBillCancelled(writer, billId, timestamp),
  );
}

/** The bill's number is not issued again. */
export function deleteBill(
  company: CompanyContext,
  billId: number,
): Promise<void> {
  return changeBill(company, billId, writer => deleteBillRow(writer, billId));
}

/** `walkInMobileNumber` is an E.164 number. */
export function setWalkInMobileNumber(
  company: CompanyContext,
  billId: number,
  walkInMobileNumber: string,
): Promise<void> {
  return changeBill(company, billId, (writer, updatedAt, bill) =>
    updateBillContent(writer, billId, {
      ...bill,
      details: { ...bill.details, walkInMobileNumber },
      updatedAt,
    }),
  );
}
