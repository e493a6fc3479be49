import { WORKBOOK_NAME_PREFIX } from '@lekhapal/workbook';
import { createDriveApi, type DriveFile } from '../../api/driveApi';
import { FOREGROUND_REQUEST_POLICY } from '../../api/requestPolicy';
import type { AccountContext } from '../accountContext';

const NAME_PREFIX_PATTERN = new RegExp(`^${WORKBOOK_NAME_PREFIX} - `);

/**
 * Returns the company workbooks in the account's Drive, ordered by name and without the exporter's
 * name prefix. The demo has no Drive.
 */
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
  return files
    .map(file => ({
      ...file,
      name: file.name.replace(NAME_PREFIX_PATTERN, ''),
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
}
