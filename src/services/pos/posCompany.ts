import type { Company } from '@lekhapal/workbook';
import type { BillScope } from '../../database/account/posBillQueries';
import { selectCompany } from '../../database/books/companyQueries';
import { getNewestCompany } from '../companies/firms';
import type { CompanyContext } from '../companyContext';

/** Billing uses the firm's newest books, also while those of an earlier year are open. */
export async function getPosCompany(
  company: CompanyContext,
): Promise<CompanyContext> {
  return (
    (await getNewestCompany(company.account, company.companyId)) ?? company
  );
}

export async function getSeller(company: CompanyContext): Promise<Company> {
  const { books } = await getPosCompany(company);
  return books.read(selectCompany);
}

export function getBillScope({
  account,
  companyId,
}: CompanyContext): BillScope {
  return { companyId, walkInLabel: account.runtime.i18n.t('pos:walkIn') };
}
