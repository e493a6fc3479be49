import { createDriveApi, type DriveFile } from '../../api/driveApi';
import { FOREGROUND_REQUEST_POLICY } from '../../api/requestPolicy';
import type { AccountContext } from '../accountContext';

/** Returns the company workbooks in the account's Drive, ordered by name. The demo has no Drive. */
export async function listDriveWorkbooks(
  account: AccountContext,
): Promise<DriveFile[]> {
  if (account.isDemo) {
    return [];
  }
  const drive = createDriveApi(
    account.runtime.dependencies,
    FOREGROUND_REQUEST_POLICY,
  );
  const files = await drive.listWorkbookFiles();
  return files.sort((first, second) => first.name.localeCompare(second.name));
}
