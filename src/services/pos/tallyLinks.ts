import { matchBillsToVouchers } from '../../accounting/pos/tallyMatch';
import { updateTallyLink } from '../../database/account/posBillWrites';
import {
  type BillSelection,
  type LinkableBill,
  selectLinkableBills,
} from '../../database/account/posVoucherQueries';
import {
  selectExistingVoucherIds,
  selectVouchersWithBillNumbers,
} from '../../database/books/posQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';

/** Returns the bills whose link changes, each with its new `voucherId`. */
async function findRelinkedBills(
  reader: SqlReader,
  bills: LinkableBill[],
): Promise<LinkableBill[]> {
  const matches = matchBillsToVouchers(
    bills,
    await selectVouchersWithBillNumbers(reader, bills),
  );
  const matchedVoucherIds = new Set(matches.values());
  const retainedVoucherIds = await selectExistingVoucherIds(
    reader,
    bills
      .flatMap(bill => bill.voucherId ?? [])
      .filter(voucherId => !matchedVoucherIds.has(voucherId)),
  );
  return bills.flatMap(bill => {
    const isRetained =
      bill.voucherId !== null && retainedVoucherIds.has(bill.voucherId);
    const voucherId =
      matches.get(bill.billId) ?? (isRetained ? bill.voucherId : null);
    return voucherId === bill.voucherId ? [] : [{ ...bill, voucherId }];
  });
}

/**
 * Links the selected bills of the firm to their vouchers in this workbook. A link lasts until its
 * voucher is deleted or matches another bill, so a sale that is later corrected or cancelled in
 * Tally is not counted again as a POS bill.
 */
export async function linkBillsToTally(
  { account, books, companyId, workbookId }: CompanyContext,
  selection: BillSelection,
): Promise<void> {
  const bills = await account.database.read(reader =>
    selectLinkableBills(reader, { companyId, workbookId }, selection),
  );
  const relinkedBills = await books.read(reader =>
    findRelinkedBills(reader, bills),
  );
  if (relinkedBills.length === 0) {
    return;
  }
  await account.database.write(async writer => {
    for (const { billId, voucherId } of relinkedBills) {
      await updateTallyLink(
        writer,
        billId,
        voucherId === null ? null : { workbookId, voucherId },
      );
    }
  });
}
