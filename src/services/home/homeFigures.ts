import type { EpochDay, Paise } from '@lekhapal/workbook';
import {
  addMonths,
  formatIsoDate,
  getMonthStart,
} from '../../accounting/dates';
import { getMonth, type Period } from '../../accounting/periods';
import { getCashBankBook } from '../books/cashBankBook';
import { getRegister } from '../books/register';
import { addVoucherSums, getMonthlyVoucherSums } from '../books/voucherList';
import type { CompanyContext } from '../companyContext';
import { getCompanyOverview } from '../companyOverview';
import {
  getOutstandingOverview,
  type OutstandingOverview,
} from '../outstanding/outstandingOverview';

const TREND_MONTH_COUNT = 6;

export interface TrendMonth {
  period: Period;
  /** Sales less credit notes. */
  salesAmount: Paise;
  receiptAmount: Paise;
}

/** Each amount equals the total of the report for the period beside it. No period ends after today. */
export interface HomeFigures extends OutstandingOverview {
  cashAndBank: { period: Period; balance: Paise };
  /** `previousAmount` covers the same days of last month. */
  monthSales: { period: Period; amount: Paise; previousAmount: Paise };
  trend: TrendMonth[];
}

function getMonthToDate(date: EpochDay): Period {
  return { from: getMonthStart(date), to: date };
}

async function getNetSales(
  company: CompanyContext,
  period: Period,
): Promise<Paise> {
  const { netTotal } = await getRegister(company, { kind: 'sales', period });
  return netTotal.totalAmount;
}

async function getTrend(
  company: CompanyContext,
  lastDate: EpochDay,
): Promise<TrendMonth[]> {
  const firstDate = getMonthStart(addMonths(lastDate, 1 - TREND_MONTH_COUNT));
  const rows = await getMonthlyVoucherSums(
    company,
    { period: { from: firstDate, to: lastDate } },
    ['sales', 'creditNote', 'receipt'],
  );
  return Array.from({ length: TREND_MONTH_COUNT }, (_, monthIndex) => {
    const { from, to } = getMonth(addMonths(firstDate, monthIndex));
    const monthRows = rows.filter(
      row => row.isoMonthStart === formatIsoDate(from),
    );
    const receiptRows = monthRows.filter(row => row.voucherType === 'receipt');
    const salesRows = monthRows.filter(row => row.voucherType !== 'receipt');
    return {
      period: { from, to: Math.min(to, lastDate) },
      salesAmount: addVoucherSums(salesRows, 'creditNote').totalAmount,
      receiptAmount: addVoucherSums(receiptRows).totalAmount,
    };
  });
}

export async function getHomeFigures(
  company: CompanyContext,
): Promise<HomeFigures> {
  const today = company.account.runtime.getToday();
  const { defaultPeriod } = await getCompanyOverview(company);
  const cashPeriod = { from: Math.min(defaultPeriod.from, today), to: today };
  const cashBankBook = await getCashBankBook(company, { period: cashPeriod });
  const salesPeriod = getMonthToDate(today);
  return {
    ...(await getOutstandingOverview(company)),
    cashAndBank: {
      period: cashPeriod,
      balance: cashBankBook.total.closingBalance,
    },
    monthSales: {
      period: salesPeriod,
      amount: await getNetSales(company, salesPeriod),
      previousAmount: await getNetSales(
        company,
        getMonthToDate(addMonths(today, -1)),
      ),
    },
    // The books of an earlier year show their own last months.
    trend: await getTrend(company, Math.min(today, defaultPeriod.to)),
  };
}
