import type { Company } from '@lekhapal/workbook';
import { getFinancialYear, type Period } from '../accounting/periods';
import {
  selectCompany,
  selectLatestVoucherDate,
} from '../database/books/companyQueries';
import type { CompanyContext } from './companyContext';

export interface CompanyOverview extends Company {
  /** The financial year of the latest voucher dated up to today. */
  defaultPeriod: Period;
}

export function getCompanyOverview(
  company: CompanyContext,
): Promise<CompanyOverview> {
  return company.books.read(async reader => {
    const details = await selectCompany(reader);
    const latestDate = await selectLatestVoucherDate(
      reader,
      company.account.runtime.getToday(),
    );
    return {
      ...details,
      defaultPeriod: getFinancialYear(
        latestDate ?? details.booksFrom,
        details.fyStart,
      ),
    };
  });
}
