import {
  type Company,
  formatIsoDate,
  SPREADSHEET_MIME_TYPE,
  WORKBOOK_DRIVE_PROPERTY,
  WORKBOOK_NAME_PREFIX,
} from '@lekhapal/workbook';
import { formatDate } from '../../../src/accounting/dates';
import { computeDigest } from '../digest';
import type { GoogleConnection } from './connection';

interface WorkbookFile {
  id: string;
  name: string;
}

const BOOKS_ID_PROPERTY = 'lekhapalBooksId';

/** The years of a split company share its GUID, so the first day is part of a workbook's identity. */
function getBooksId({ companyId, booksFrom }: Company): string {
  return computeDigest([companyId, formatIsoDate(booksFrom)]);
}

export function getFileName({ name, booksFrom }: Company): string {
  return `${WORKBOOK_NAME_PREFIX} - ${name} (${formatDate(booksFrom)})`;
}

/** Returns the oldest match, so that a copy made in Drive is never written. A page can be empty and not the last. */
async function requestWorkbookFile(
  { drive }: GoogleConnection,
  company: Company,
): Promise<WorkbookFile | undefined> {
  let pageToken: string | undefined;
  do {
    const { data } = await drive.files.list({
      q: `properties has { key='${BOOKS_ID_PROPERTY}' and value='${getBooksId(company)}' } and trashed=false`,
      fields: 'nextPageToken,files(id,name)',
      orderBy: 'createdTime',
      supportsAllDrives: true,
      includeItemsFromAllDrives: true,
      pageToken,
    });
    if (data.files?.length) {
      return data.files[0] as WorkbookFile;
    }
    pageToken = data.nextPageToken ?? undefined;
  } while (pageToken);
  return undefined;
}

export function findWorkbookFile(
  google: GoogleConnection,
  company: Company,
): Promise<WorkbookFile | undefined> {
  return google.runOperation(() => requestWorkbookFile(google, company));
}

/** Searches before each attempt, because an attempt whose response was lost may have created the file. */
export function createWorkbookFile(
  google: GoogleConnection,
  company: Company,
): Promise<WorkbookFile> {
  const requestBody = {
    name: getFileName(company),
    mimeType: SPREADSHEET_MIME_TYPE,
    properties: {
      [WORKBOOK_DRIVE_PROPERTY.key]: WORKBOOK_DRIVE_PROPERTY.value,
      [BOOKS_ID_PROPERTY]: getBooksId(company),
    },
  };
  return google.runOperation(async () => {
    const existingFile = await requestWorkbookFile(google, company);
    return (
      existingFile ??
      ((await google.drive.files.create({ requestBody, fields: 'id,name' }))
        .data as WorkbookFile)
    );
  });
}

/** Keeps the file's name equal to the company's, because the app's company list shows it. */
export async function updateFileName(
  google: GoogleConnection,
  file: WorkbookFile,
  company: Company,
): Promise<void> {
  const name = getFileName(company);
  if (file.name !== name) {
    await google.runOperation(() =>
      google.drive.files.update({
        fileId: file.id,
        supportsAllDrives: true,
        requestBody: { name },
      }),
    );
  }
}
