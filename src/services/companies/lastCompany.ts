import { selectDownloadedWorkbooks } from '../../database/account/workbookQueries';
import type { AccountContext } from '../accountContext';
import type { CompanyReference } from '../companyContext';

const SETTING_NAME = 'lastWorkbookId';

export function saveLastCompany(
  account: AccountContext,
  { workbookId }: CompanyReference,
): Promise<void> {
  return account.settings.setValue(SETTING_NAME, workbookId);
}

/** Returns the company that was open last, or null if the phone does not have it. */
export async function getLastCompany(
  account: AccountContext,
): Promise<CompanyReference | null> {
  const lastWorkbookId = await account.settings.getValue<string>(SETTING_NAME);
  const workbooks = await account.database.read(selectDownloadedWorkbooks);
  const workbook = workbooks.find(
    ({ workbookId }) => workbookId === lastWorkbookId,
  );
  return workbook
    ? { workbookId: workbook.workbookId, companyId: workbook.companyId }
    : null;
}
