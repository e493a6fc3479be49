import type { Company, EpochDay, Paise } from '@lekhapal/workbook';
import type { i18n as I18n } from 'i18next';
import { getPeriodClose, getYearClose } from '../../accounting/revenueClose';
import type { BalanceQuery } from '../../database/books/balanceQueries';
import { selectCompany } from '../../database/books/companyQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import type { ReportRequest } from '../reports/reportRequest';
import type { ReportBasis, RowFilter } from './balanceRows';
import { readStockValue } from './stockValue';

/** The choices of Trial Balance and Group Summary. */
export interface BalanceViewOptions {
  /** Adds the opening balance and the period's debits and credits to each row. */
  hasMovement?: boolean;
  includesEmptyRows?: boolean;
}

/** What the parts of one financial report share while it is read. */
export interface ReportContext extends BalanceQuery, RowFilter {
  reader: SqlReader;
  i18n: I18n;
  companyDetails: Company;
  basis: ReportBasis;
  /** Reads each date once, because a date in the middle of a year revalues the items. */
  readStockValue(date: EpochDay): Promise<Paise>;
}

/** Runs `readReport` on one consistent state of the books. */
export function runReport<Report>(
  company: CompanyContext,
  basis: ReportBasis,
  {
    period,
    searchText = '',
    hasMovement = false,
    includesEmptyRows = false,
  }: ReportRequest & BalanceViewOptions,
  readReport: (context: ReportContext) => Promise<Report>,
): Promise<Report> {
  return company.books.read(async reader => {
    const companyDetails = await selectCompany(reader);
    const getClose = basis === 'profitAndLoss' ? getPeriodClose : getYearClose;
    const stockValues = new Map<EpochDay, Paise>();
    return readReport({
      reader,
      i18n: company.account.runtime.i18n,
      companyDetails,
      basis,
      period,
      close: getClose(period, companyDetails),
      hasMovement,
      includesEmptyRows,
      searchText: searchText.trim(),
      async readStockValue(date) {
        const value =
          stockValues.get(date) ??
          (await readStockValue(reader, companyDetails, date));
        stockValues.set(date, value);
        return value;
      },
    });
  });
}
