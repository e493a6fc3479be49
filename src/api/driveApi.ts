import {
  SPREADSHEET_MIME_TYPE,
  WORKBOOK_DRIVE_PROPERTY,
  WORKBOOK_NAME_PREFIX,
} from '@lekhapal/workbook';
import type { AppDependencies } from '../platform/dependencies';
import { createGoogleClient } from './googleClient';
import type { RequestPolicy } from './requestPolicy';

export interface DriveFile {
  id: string;
  name: string;
  /** An RFC 3339 timestamp that trails an edit by up to several minutes. */
  modifiedTime: string;
  /** Sheets still serves a file that is in the trash. */
  trashed: boolean;
}

interface DriveApi {
  /** Returns every company workbook that the user can read, except those in the trash. */
  listWorkbookFiles(): Promise<DriveFile[]>;
  getFile(fileId: string): Promise<DriveFile>;
}

interface ListedFile extends DriveFile {
  properties?: Record<string, string>;
}

interface FileListPage {
  files: ListedFile[];
  nextPageToken?: string;
}

const FILE_FIELDS = 'id,name,modifiedTime,trashed';
const WORKBOOK_QUERY = [
  `mimeType='${SPREADSHEET_MIME_TYPE}'`,
  'trashed=false',
  `(properties has { key='${WORKBOOK_DRIVE_PROPERTY.key}' and value='${WORKBOOK_DRIVE_PROPERTY.value}' } or name contains '${WORKBOOK_NAME_PREFIX}')`,
].join(' and ');

/** Narrows `WORKBOOK_QUERY`, whose `name contains` matches the start of any word of a name. */
function isWorkbookFile({ name, properties }: ListedFile): boolean {
  return (
    properties?.[WORKBOOK_DRIVE_PROPERTY.key] ===
      WORKBOOK_DRIVE_PROPERTY.value ||
    name.trim().toLowerCase().startsWith(WORKBOOK_NAME_PREFIX.toLowerCase())
  );
}

export function createDriveApi(
  { serviceUrls, signIn }: Pick<AppDependencies, 'serviceUrls' | 'signIn'>,
  policy: RequestPolicy,
): DriveApi {
  const client = createGoogleClient(serviceUrls.drive, signIn, policy);

  function fetchPage(pageToken: string | undefined): Promise<FileListPage> {
    return client.getJson('/drive/v3/files', {
      q: WORKBOOK_QUERY,
      fields: `nextPageToken,files(${FILE_FIELDS},properties)`,
      supportsAllDrives: true,
      includeItemsFromAllDrives: true,
      pageToken,
    });
  }

  return {
    async listWorkbookFiles() {
      const files: DriveFile[] = [];
      let pageToken: string | undefined;
      do {
        const page = await fetchPage(pageToken);
        files.push(...page.files.filter(isWorkbookFile));
        pageToken = page.nextPageToken;
      } while (pageToken);
      return files;
    },
    getFile: fileId =>
      client.getJson(`/drive/v3/files/${encodeURIComponent(fileId)}`, {
        fields: FILE_FIELDS,
        supportsAllDrives: true,
      }),
  };
}
