import type { Paise } from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import {
  PAYMENT_MODES,
  type PaymentMode,
} from '../../accounting/pos/billDetails';
import {
  type BillFilter,
  type BillSums,
  type PosBill,
  selectBills,
  selectBillSums,
} from '../../database/account/posBillQueries';
import type { RowRange } from '../../database/books/masterQueries';
import type { CompanyContext } from '../companyContext';
import type { Page } from '../page';
import {
  ALL_ROWS,
  createOffsetPage,
  getPageRange,
} from '../reports/offsetPage';
import { getBillScope } from './posCompany';

/** Leaves out drafts and cancelled bills. */
export interface BillListTotals {
  billCount: number;
  totalAmount: Paise;
  /** The part of `totalAmount` that is not in Tally yet. */
  pendingAmount: Paise;
  payments: { paymentMode: PaymentMode; amount: Paise }[];
}

function getBills(
  company: CompanyContext,
  filter: BillFilter,
  range: RowRange,
): Promise<PosBill[]> {
  return company.account.database.read(reader =>
    selectBills(reader, getBillScope(company), filter, range),
  );
}

/** Returns drafts first, and then the newest bill first. */
export async function getBillPage(
  company: CompanyContext,
  filter: BillFilter,
  cursor: number | null,
): Promise<Page<PosBill, number>> {
  const range = getPageRange(cursor);
  const page = createOffsetPage(await getBills(company, filter, range), range);
  if (cursor !== null || filter.status !== undefined) {
    return page;
  }
  const drafts = await getBills(
    company,
    { ...filter, status: 'draft' },
    ALL_ROWS,
  );
  return { ...page, rows: drafts.concat(page.rows) };
}

/** Returns the bills other than drafts, oldest first. */
export async function getNumberedBills(
  company: CompanyContext,
  filter: BillFilter,
): Promise<PosBill[]> {
  const bills = await getBills(company, filter, ALL_ROWS);
  return bills.filter(bill => bill.status !== 'draft').reverse();
}

function sumAmounts(rows: BillSums[]): Paise {
  return sumBy(rows, row => row.totalAmount);
}

export async function getBillListTotals(
  company: CompanyContext,
  filter: BillFilter,
): Promise<BillListTotals> {
  const sums = await company.account.database.read(reader =>
    selectBillSums(reader, getBillScope(company), filter),
  );
  const rows = sums.filter(
    ({ status }) => status === 'saved' || status === 'inTally',
  );
  return {
    billCount: sumBy(rows, row => row.billCount),
    totalAmount: sumAmounts(rows),
    pendingAmount: sumAmounts(rows.filter(row => row.status === 'saved')),
    payments: PAYMENT_MODES.map(paymentMode => ({
      paymentMode,
      amount: sumAmounts(rows.filter(row => row.paymentMode === paymentMode)),
    })),
  };
}
