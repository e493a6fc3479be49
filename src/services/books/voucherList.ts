import type { VoucherType } from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import {
  type ListedVoucher,
  type MonthlyVoucherSums,
  selectListedVouchers,
  selectMonthlyVoucherSums,
  type VoucherAmounts,
  type VoucherFilter,
  type VoucherOrder,
  type VoucherRange,
  type VoucherSums,
} from '../../database/books/voucherListQueries';
import type { VoucherSortKey } from '../../database/books/voucherRowQueries';
import type { CompanyContext } from '../companyContext';
import { PAGE_ROW_COUNT } from '../financial/runningRows';
import type { Page } from '../page';

function getVouchers(
  company: CompanyContext,
  filter: VoucherFilter,
  range: VoucherRange,
): Promise<ListedVoucher[]> {
  return company.books.read(reader =>
    selectListedVouchers(reader, filter, range),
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

export function getMonthlyVoucherSums(
  company: CompanyContext,
  filter: Omit<VoucherFilter, 'voucherType'>,
  voucherTypes?: readonly VoucherType[],
): Promise<MonthlyVoucherSums[]> {
  return company.books.read(reader =>
    selectMonthlyVoucherSums(reader, filter, voucherTypes),
  );
}

/** Adds up `rows`. The amounts of `deductedType` are subtracted. */
export function addVoucherSums(
  rows: MonthlyVoucherSums[],
  deductedType?: VoucherType,
): VoucherSums {
  function sumAmount(name: keyof VoucherAmounts): number {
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

export async function getVoucherSums(
  company: CompanyContext,
  filter: VoucherFilter,
): Promise<VoucherSums> {
  return addVoucherSums(
    await getMonthlyVoucherSums(
      company,
      filter,
      filter.voucherType && [filter.voucherType],
    ),
  );
}
