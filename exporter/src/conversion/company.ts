import type { Company, EpochDay } from '@lekhapal/workbook';
import { parseIsoDate } from '../../../src/accounting/dates';
import { getFinancialYear, type Period } from '../../../src/accounting/periods';
import type { BankDetails, CompanyRecord } from '../records/types';
import type { ConversionContext } from './context';
import { isUnderGroup } from './ledgers';

const DEFAULT_YEAR_START = parseIsoDate('2000-04-01');

/** Returns the company's financial year that contains `date`. */
export function getCompanyYear(company: CompanyRecord, date: EpochDay): Period {
  return getFinancialYear(
    date,
    company.financialYearStart ?? DEFAULT_YEAR_START,
  );
}

/** Invoices print these, so with several accounts the owner chooses one in the app. */
function findOnlyBankAccount(
  context: ConversionContext,
): BankDetails | undefined {
  const accounts = context.ledgers.masters.filter(
    ledger =>
      ledger.bankDetails &&
      ['Bank Accounts', 'Bank OD A/c'].some(name =>
        isUnderGroup(ledger, name, context),
      ),
  );
  return accounts.length === 1 ? accounts[0].bankDetails : undefined;
}

export function convertCompany(
  company: CompanyRecord,
  booksFrom: EpochDay,
  context: ConversionContext,
): Company {
  return {
    companyId: company.guid ?? company.name,
    name: company.name,
    fyStart: getCompanyYear(company, booksFrom).from,
    booksFrom,
    inventoryIntegrated:
      company.isInventoryIntegrated ?? context.stockItems.masters.length > 0,
    address: company.address,
    state: company.state,
    gstin: company.gstin,
    pan: company.pan,
    email: company.email,
    phone: company.phone,
    ...findOnlyBankAccount(context),
  };
}
