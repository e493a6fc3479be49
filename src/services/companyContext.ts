import type { Database } from '../database/database';
import type { AccountContext } from './accountContext';

/** Identifies an imported workbook. The split years of one firm share a `companyId`. */
export interface CompanyReference {
  workbookId: string;
  companyId: string;
}

/** The first argument of every report and document service. */
export interface CompanyContext extends CompanyReference {
  account: AccountContext;
  books: Database;
}

export function getCompanyContext(
  account: AccountContext,
  { workbookId, companyId }: CompanyReference,
): CompanyContext {
  return {
    account,
    workbookId,
    companyId,
    books: account.getBooksDatabase(workbookId),
  };
}
