import type { Company, EpochDay } from '@lekhapal/workbook';
import { getFinancialYear, type Period } from './periods';

/** Where income and expense ledgers start from zero. What precedes it belongs to Profit & Loss A/c. */
export interface RevenueClose {
  /** The first day whose entries stay in those ledgers. */
  startDate: EpochDay;
  /** True if their opening balances, which are dated `booksFrom`, stay in them too. */
  keepsOpeningBalances: boolean;
}

/** Leaves only the amounts of `period` itself, as Profit & Loss shows them. */
export function getPeriodClose(period: Period, company: Company): RevenueClose {
  return {
    startDate: period.from,
    keepsOpeningBalances:
      period.from <= company.booksFrom && company.booksFrom <= period.to,
  };
}

const yearStarts = new Map<string, EpochDay>();

/** Cached, because moment takes a quarter of the time of a whole statement page. */
function getYearStart(date: EpochDay, fyStart: EpochDay): EpochDay {
  const key = `${date}:${fyStart}`;
  const yearStart = yearStarts.get(key) ?? getFinancialYear(date, fyStart).from;
  yearStarts.set(key, yearStart);
  return yearStart;
}

/** Closes the financial years before the one that contains `period.from`. */
export function getYearClose(period: Period, company: Company): RevenueClose {
  const from = getYearStart(period.from, company.fyStart);
  return getPeriodClose({ from, to: period.to }, company);
}
