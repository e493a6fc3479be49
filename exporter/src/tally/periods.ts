import type { EpochDay } from '@lekhapal/workbook';
import type { Period } from '../../../src/accounting/periods';
import { getCompanyYear } from '../conversion/company';
import type { CompanySession } from './companySession';

export function containsDate({ from, to }: Period, date: EpochDay): boolean {
  return date >= from && date <= to;
}

/** Splits `range` at the boundaries of the months or years that `getEnclosingPeriod` returns. */
export function splitPeriod(
  range: Period,
  getEnclosingPeriod: (date: EpochDay) => Period,
): Period[] {
  const periods: Period[] = [];
  let from = range.from;
  while (from <= range.to) {
    const to = Math.min(getEnclosingPeriod(from).to, range.to);
    periods.push({ from, to });
    from = to + 1;
  }
  return periods;
}

/** Returns the financial years from `booksFrom`, which can shorten the first, to the one that contains `lastDate`. */
export function listFinancialYears(
  { company, booksFrom }: CompanySession,
  lastDate: EpochDay,
): Period[] {
  const getYear = (date: EpochDay): Period => getCompanyYear(company, date);
  return splitPeriod(
    { from: booksFrom, to: getYear(Math.max(booksFrom, lastDate)).to },
    getYear,
  );
}
