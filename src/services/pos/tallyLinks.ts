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

interface LinkChange {
  billId: number;
  /** Undefined if the bill's voucher has been deleted. */
  voucherId: string | undefined;
}

async function findLinkChanges(
  reader: SqlReader,
  workbookId: string,
  bills: LinkableBill[],
): Promise<LinkChange[]> {
  const isLinkedHere = (bill: LinkableBill): boolean =>
    bill.tallyWorkbookId === workbookId;
  const linkedVoucherIds = await selectExistingVoucherIds(
    reader,
    bills.filter(isLinkedHere).flatMap(bill => bill.tallyVoucherId ?? []),
  );
  const candidates = bills.filter(
    bill =>
      !(isLinkedHere(bill) && linkedVoucherIds.has(bill.tallyVoucherId ?? '')),
  );
  const vouchers = await selectVouchersWithBillNumbers(reader, candidates);
  const voucherIdsByBillId = matchBillsToVouchers(candidates, vouchers);
  return candidates
    .filter(bill => voucherIdsByBillId.has(bill.billId) || isLinkedHere(bill))
    .map(({ billId }) => ({
      billId,
      voucherId: voucherIdsByBillId.get(billId),
    }));
}

/**
 * Links the selected bills of the firm to their vouchers in this workbook. A link
 * lasts as long as its voucher exists, so a sale that is later corrected or cancelled in Tally is
 * not counted again as a POS bill.
 */
export async function linkBillsToTally(
  { account, books, companyId, workbookId }: CompanyContext,
  selection: BillSelection,
): Promise<void> {
  const bills = await account.database.read(reader =>
    selectLinkableBills(reader, companyId, selection),
  );
  const changes = await books.read(reader =>
    findLinkChanges(reader, workbookId, bills),
  );
  if (changes.length === 0) {
    return;
  }
  await account.database.write(async writer => {
    for (const { billId, voucherId } of changes) {
      await updateTallyLink(
        writer,
        billId,
        voucherId === undefined ? null : { workbookId, voucherId },
      );
    }
  });
}
