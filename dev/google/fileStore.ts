import { randomUUID } from 'node:crypto';
import type { WorkbookSheets } from '@lekhapal/workbook';
import { createSheet, type FakeSheet, trimRows } from './fakeSheet';
import { createStandardError } from './googleError';

/** A spreadsheet in Drive. Tests assign its fields to rename, trash or unshare it. */
export interface FakeFile {
  readonly id: string;
  /** The OAuth client that created the file, which alone reaches it with `drive.file`. */
  readonly creatorClientId?: string;
  readonly createdAt: number;
  readonly editTimestamps: number[];
  name: string;
  properties: Record<string, string>;
  trashed: boolean;
  readerIds: string[];
  sheets: readonly FakeSheet[];
}

interface NewFile {
  id?: string;
  ownerId: string;
  name: string;
  properties?: Record<string, string>;
  sheets?: WorkbookSheets;
  creatorClientId?: string;
}

export interface FileStore {
  createFile(newFile: NewFile): FakeFile;
  /** Throws Google's 404 error for an unknown `fileId`. */
  getFile(fileId: string): FakeFile;
  /** Returns the files of all users in order of creation. */
  listFiles(): FakeFile[];
  deleteFile(fileId: string): void;
  /** Returns a copy of the values, as the Sheets API gives them. */
  getSheets(fileId: string): WorkbookSheets;
  /** Replaces every sheet, as an edit that the modified time trails. */
  setSheets(fileId: string, sheets: WorkbookSheets): void;
  recordEdit(file: FakeFile): void;
  getModifiedTimestamp(file: FakeFile): number;
}

function createSheets(sheets: WorkbookSheets): FakeSheet[] {
  return Object.entries(sheets).map(([title, rows], index) =>
    createSheet(index, title, rows),
  );
}

export function createFileStore(
  getTimestamp: () => number,
  modifiedTimeLagMs: number,
): FileStore {
  const files = new Map<string, FakeFile>();

  function getFile(fileId: string): FakeFile {
    const file = files.get(fileId);
    if (file === undefined) {
      throw createStandardError('notFound');
    }
    return file;
  }

  function recordEdit(file: FakeFile): void {
    file.editTimestamps.push(getTimestamp());
  }

  return {
    createFile(newFile) {
      const file: FakeFile = {
        id: newFile.id ?? randomUUID(),
        creatorClientId: newFile.creatorClientId,
        createdAt: getTimestamp(),
        editTimestamps: [],
        name: newFile.name,
        properties: newFile.properties ?? {},
        trashed: false,
        readerIds: [newFile.ownerId],
        sheets: createSheets(newFile.sheets ?? { Sheet1: [] }),
      };
      files.set(file.id, file);
      return file;
    },
    getFile,
    listFiles: () => [...files.values()],
    deleteFile(fileId) {
      files.delete(fileId);
    },
    getSheets: fileId =>
      Object.fromEntries(
        getFile(fileId).sheets.map(sheet => [
          sheet.title,
          trimRows(sheet.rows),
        ]),
      ),
    setSheets(fileId, sheets) {
      const file = getFile(fileId);
      file.sheets = createSheets(sheets);
      recordEdit(file);
    },
    recordEdit,
    getModifiedTimestamp({ createdAt, editTimestamps }) {
      const reportedEdits = editTimestamps.filter(
        timestamp => timestamp + modifiedTimeLagMs <= getTimestamp(),
      );
      // Adding the edit count gives each edit a distinct time, also under a fixed clock.
      return (reportedEdits.at(-1) ?? createdAt) + reportedEdits.length;
    },
  };
}
