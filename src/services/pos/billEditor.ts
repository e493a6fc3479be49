import { Mutex } from 'async-mutex';
import { getBillAmounts, getTaxMode } from '../../accounting/pos/billAmounts';
import {
  type BillDetails,
  isBlankBill,
} from '../../accounting/pos/billDetails';
import {
  type PosBill,
  selectBill,
} from '../../database/account/posBillQueries';
import {
  type BillContent,
  deleteBillRow,
  insertDraft,
  markBillSaved,
  updateBillContent,
} from '../../database/account/posBillWrites';
import type { SqlWriter } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import { BillError } from './billError';
import {
  getNumberSeries,
  type NumberSeries,
  reserveBillNumber,
} from './billNumbers';
import { createBillSchema } from './billSchema';
import { getPosCompany, getSeller } from './posCompany';
import { requireWritableBill } from './storedBills';
import { linkBillsToTally } from './tallyLinks';

/** Writes the one bill of an open form. Its calls run in order, so overlapping ones never make a second bill. */
export interface BillEditor {
  /** Stores unvalidated `details`, or deletes the draft if they are blank. Does nothing once the bill has a number. */
  saveDraft(details: BillDetails): Promise<void>;
  /** Numbers the bill if it has no number yet, and returns its id. Rejects with a `ValidationError` or a `BillError`. */
  saveBill(details: BillDetails): Promise<number>;
}

async function createBillContent(
  company: CompanyContext,
  details: BillDetails,
): Promise<BillContent> {
  const { runtime } = company.account;
  const taxMode = getTaxMode(await getSeller(company), details.party);
  const lines =
    taxMode === 'none'
      ? details.lines.map(line => ({ ...line, gstRate: '' }))
      : details.lines;
  return {
    ...getBillAmounts(details, taxMode),
    details: { ...details, lines },
    date: runtime.getToday(),
    updatedAt: runtime.dependencies.clock.getTimestamp(),
  };
}

/** Returns the id of the bill, or null if it is not stored now. */
async function writeDraft(
  company: CompanyContext,
  billId: number | null,
  details: BillDetails,
): Promise<number | null> {
  const { account, companyId } = company;
  const content = await createBillContent(company, details);
  return account.database.write(async writer => {
    const bill =
      billId === null ? null : await selectBill(writer, companyId, billId);
    if (bill === null) {
      return isBlankBill(details)
        ? null
        : insertDraft(writer, companyId, content);
    }
    if (bill.status !== 'draft') {
      return billId;
    }
    if (isBlankBill(details)) {
      await deleteBillRow(writer, bill.billId);
      return null;
    }
    await updateBillContent(writer, bill.billId, content);
    return billId;
  });
}

/** A draft gets the next number and today's date. A saved bill keeps both. */
async function finalizeBill(
  writer: SqlWriter,
  billId: number,
  content: BillContent,
  series: NumberSeries,
): Promise<void> {
  const bill = await requireWritableBill(writer, series.companyId, billId);
  if (bill.status === 'cancelled') {
    throw new BillError('cancelled');
  }
  if (bill.status === 'draft') {
    await markBillSaved(
      writer,
      billId,
      await reserveBillNumber(writer, series),
    );
    await updateBillContent(writer, billId, content);
  } else {
    await updateBillContent(writer, billId, { ...content, date: bill.date });
  }
}

async function writeBill(
  company: CompanyContext,
  billId: number | null,
  details: BillDetails,
): Promise<number> {
  const { database, runtime } = company.account;
  const validDetails = await createBillSchema(runtime.i18n).validate(details);
  const content = await createBillContent(company, validDetails);
  const series = await getNumberSeries(company);
  return database.write(async writer => {
    const savedBillId =
      billId ?? (await insertDraft(writer, company.companyId, content));
    await finalizeBill(writer, savedBillId, content, series);
    return savedBillId;
  });
}

/** `bill` is the draft or saved bill to edit, or null for a new one. */
export function createBillEditor(
  company: CompanyContext,
  bill: PosBill | null,
): BillEditor {
  const mutex = new Mutex();
  let billId = bill?.billId ?? null;
  let isDraft = bill === null || bill.status === 'draft';
  return {
    saveDraft: details =>
      mutex.runExclusive(async () => {
        if (isDraft) {
          billId = await writeDraft(company, billId, details);
        }
      }),
    saveBill: details =>
      mutex.runExclusive(async () => {
        billId = await writeBill(company, billId, details);
        isDraft = false;
        // An edit can make the total equal that of the bill's voucher.
        await linkBillsToTally(await getPosCompany(company), { billId });
        return billId;
      }),
  };
}
