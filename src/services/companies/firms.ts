import {
  type DownloadedWorkbook,
  selectDownloadedWorkbooks,
} from '../../database/account/workbookQueries';
import type { AccountContext } from '../accountContext';
import { type CompanyContext, getCompanyContext } from '../companyContext';

/** One Tally company, with a workbook for each part into which its years were split. */
export interface Firm {
  companyId: string;
  /** The name in the newest workbook. */
  name: string;
  /** Newest first. */
  workbooks: DownloadedWorkbook[];
}

/** Returns the downloaded firms, ordered by name. */
export async function listFirms(account: AccountContext): Promise<Firm[]> {
  const workbooks = await account.database.read(selectDownloadedWorkbooks);
  const firms = new Map<string, Firm>();
  for (const workbook of workbooks) {
    const { companyId, name } = workbook;
    const firm = firms.get(companyId) ?? { companyId, name, workbooks: [] };
    firm.workbooks.push(workbook);
    firms.set(companyId, firm);
  }
  return Array.from(firms.values()).sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}

/** Returns the firm's newest downloaded books, or null if the phone has none. */
export async function getNewestCompany(
  account: AccountContext,
  companyId: string,
): Promise<CompanyContext | null> {
  const workbooks = await account.database.read(selectDownloadedWorkbooks);
  const newest = workbooks.find(workbook => workbook.companyId === companyId);
  return newest ? getCompanyContext(account, newest) : null;
}
