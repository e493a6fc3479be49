import type { i18n as I18n } from 'i18next';
import { selectCompany } from '../../database/books/companyQueries';
import type { PrintContext } from '../../documents/printContext';
import type { CompanyContext } from '../companyContext';
import { getPrintConfig } from './storedPrintConfig';

/** Messages and reports follow the app's language. Vouchers and the confirmation letter are in English. */
export interface DocumentContext extends PrintContext {
  i18n: I18n;
}

export async function getDocumentContext(
  company: CompanyContext,
): Promise<DocumentContext> {
  return {
    company: await company.books.read(selectCompany),
    config: await getPrintConfig(company),
    isSample: company.account.isDemo,
    i18n: company.account.runtime.i18n,
  };
}
