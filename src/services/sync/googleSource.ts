import { ApiError } from '../../api/apiError';
import { createDriveApi } from '../../api/driveApi';
import type { RequestPolicy } from '../../api/requestPolicy';
import { createSheetsApi } from '../../api/sheetsApi';
import type { AppDependencies } from '../../platform/dependencies';
import type { WorkbookSource } from './workbookSource';

export function createGoogleSource(
  dependencies: Pick<AppDependencies, 'serviceUrls' | 'signIn'>,
  workbookId: string,
  policy: RequestPolicy,
): WorkbookSource {
  const drive = createDriveApi(dependencies, policy);
  const sheets = createSheetsApi(dependencies, policy);
  return {
    workbookId,
    async getModifiedTime() {
      const file = await drive.getFile(workbookId);
      // A trashed workbook is still readable, but the exporter no longer updates it.
      if (file.trashed) {
        throw new ApiError('notFound');
      }
      return file.modifiedTime;
    },
    getSheetGrids: () => sheets.getSheetGrids(workbookId),
    getValues: ranges => sheets.getValues(workbookId, ranges),
  };
}
