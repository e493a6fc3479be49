import type { VoucherType } from '@lekhapal/workbook';
import type { TaxedAmounts } from '../../accounting/gst';
import { sumBy } from '../../accounting/money';
import {
  selectListedBills,
  selectMonthlyBillSums,
} from '../../database/account/posVoucherQueries';
import {
  type ListedVoucher,
  type MonthlyVoucherSums,
  selectListedVouchers,
  selectMonthlyVoucherSums,
  type VoucherFilter,
  type VoucherOrder,
  type VoucherRange,
  type VoucherSums,
} from '../../database/books/voucherListQueries';
import type { VoucherSortKey } from '../../database/books/voucherRowQueries';
import type { CompanyContext } from '../companyContext';
import type { Page } from '../page';
import { getBillScope } from '../pos/posCompany';
import { PAGE_ROW_COUNT } from '../reports/runningRows';
import { mergeVoucherLists } from './voucherMerge';

export interface VoucherListTotal extends VoucherSums {
  /** The part of the sums that comes from POS bills. */
  posSubtotal: VoucherSums;
}

/** Returns Tally's vouchers together with the POS bills that are not in Tally. */
async function getVouchers(
  company: CompanyContext,
  filter: VoucherFilter,
  range: VoucherRange,
): Promise<ListedVoucher[]> {
  const vouchers = await company.books.read(reader =>
    selectListedVouchers(reader, filter, range),
  );
  if (filter.voucherType && filter.voucherType !== 'sales') {
    return vouchers;
  }
  const bills = await company.account.database.read(reader =>
    selectListedBills(reader, getBillScope(company), filter, range),
  );
  return mergeVoucherLists(vouchers, bills, range.order).slice(
    0,
    range.limit ?? undefined,
  );
}

/** Returns a page of the Day Book or a register. Cancelled vouchers are listed with no amounts. */
export async function getVoucherPage(
  company: CompanyContext,
  filter: VoucherFilter,
  order: VoucherOrder,
  cursor: VoucherSortKey | null,
): Promise<Page<ListedVoucher, VoucherSortKey>> {
  const rows = await getVouchers(company, filter, {
    order,
    after: cursor,
    limit: PAGE_ROW_COUNT,
  });
  return { rows, nextCursor: rows[PAGE_ROW_COUNT - 1] ?? null };
}

export function getAllVouchers(
  company: CompanyContext,
  filter: VoucherFilter,
): Promise<ListedVoucher[]> {
  return getVouchers(company, filter, {
    order: 'oldestFirst',
    after: null,
    limit: null,
  });
}

/** A month's POS bills that are not in Tally have a `sales` row of their own, after Tally's rows. */
export async function getMonthlyVoucherSums(
  company: CompanyContext,
  filter: Omit<VoucherFilter, 'voucherType'>,
  voucherTypes?: readonly VoucherType[],
): Promise<MonthlyVoucherSums[]> {
  const voucherSums = await company.books.read(reader =>
    selectMonthlyVoucherSums(reader, filter, voucherTypes),
  );
  if (voucherTypes && !voucherTypes.includes('sales')) {
    return voucherSums;
  }
  const billSums = await company.account.database.read(reader =>
    selectMonthlyBillSums(reader, getBillScope(company), filter),
  );
  return voucherSums.concat(billSums);
}

/** Adds up `rows`. The amounts of `deductedType` are subtracted. */
export function addVoucherSums(
  rows: MonthlyVoucherSums[],
  deductedType?: VoucherType,
): VoucherSums {
  function sumAmount(name: keyof TaxedAmounts): number {
    return sumBy(rows, row =>
      row.voucherType === deductedType ? -row[name] : row[name],
    );
  }
  return {
    voucherCount: sumBy(rows, row => row.voucherCount),
    totalAmount: sumAmount('totalAmount'),
    taxableAmount: sumAmount('taxableAmount'),
    cgstAmount: sumAmount('cgstAmount'),
    sgstAmount: sumAmount('sgstAmount'),
    igstAmount: sumAmount('igstAmount'),
    cessAmount: sumAmount('cessAmount'),
  };
}

export function sumWithPosSubtotal(
  rows: MonthlyVoucherSums[],
): VoucherListTotal {
  return {
    ...addVoucherSums(rows),
    posSubtotal: addVoucherSums(rows.filter(row => row.isPos)),
  };
}

export async function getVoucherListTotal(
  company: CompanyContext,
  filter: VoucherFilter,
): Promise<VoucherListTotal> {
  return sumWithPosSubtotal(
    await getMonthlyVoucherSums(
      company,
      filter,
      filter.voucherType && [filter.voucherType],
    ),
  );
}
