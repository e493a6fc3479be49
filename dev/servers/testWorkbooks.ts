import { randomUUID } from 'node:crypto';
import {
  type Books,
  type EpochDay,
  serializeBooks,
  WORKBOOK_DRIVE_PROPERTY,
  WORKBOOK_NAME_PREFIX,
  type WorkbookSheets,
} from '@lekhapal/workbook';
import { getYear } from '../../src/accounting/dates';
import { generateBooks } from '../../src/demo/generateBooks';
import type { FileStore } from '../google/fileStore';
import { EXPIRED_OWNER, FIRM_OWNER } from '../signIn/testLogins';

interface TestWorkbook {
  fileId: string;
  ownerId: string;
  books: Books;
}

interface TestFirm {
  ownerId: string;
  name: string;
  seed: number;
}

const SPLIT_FIRM = {
  ownerId: FIRM_OWNER.id,
  name: 'Mehta Electricals',
  seed: 11,
};
const OTHER_FIRMS = [
  { ownerId: FIRM_OWNER.id, name: 'Asha Trading Co.', seed: 12 },
  { ownerId: EXPIRED_OWNER.id, name: 'Iyer & Sons', seed: 13 },
];
const RECEIPT_INCREMENT = 100_00;

function generateWorkbook(
  { ownerId, name, seed }: TestFirm,
  lastDate: EpochDay,
): TestWorkbook {
  const books = generateBooks({ seed, today: lastDate });
  const company = { ...books.company, companyId: `test-firm-${seed}`, name };
  return {
    // A stable id keeps a downloaded company valid when the dev servers restart.
    fileId: `${company.companyId}-${getYear(company.fyStart)}`,
    ownerId,
    books: { ...books, company },
  };
}

function serializeExport(books: Books): WorkbookSheets {
  return serializeBooks(books, {
    revision: randomUUID(),
    exportedAt: new Date().toISOString(),
    exportState: 'complete',
  });
}

/** The workbooks of the split firm are generated separately, so balances do not carry from one to the next. */
export function createTestWorkbooks(
  files: FileStore,
  today: EpochDay,
): TestWorkbook[] {
  const newestWorkbook = generateWorkbook(SPLIT_FIRM, today);
  const workbooks = [
    newestWorkbook,
    generateWorkbook(SPLIT_FIRM, newestWorkbook.books.company.fyStart - 1),
    ...OTHER_FIRMS.map(firm => generateWorkbook(firm, today)),
  ];
  for (const { fileId, ownerId, books } of workbooks) {
    const { name, fyStart } = books.company;
    files.createFile({
      id: fileId,
      ownerId,
      name: `${WORKBOOK_NAME_PREFIX} - ${name} (${getYear(fyStart)})`,
      properties: {
        [WORKBOOK_DRIVE_PROPERTY.key]: WORKBOOK_DRIVE_PROPERTY.value,
      },
      sheets: serializeExport(books),
    });
  }
  return workbooks;
}

/**
 * Adds 100 rupees to the last receipt up to `today` and returns a description of the edit. A hand
 * edit leaves Company and Manifest as they were.
 */
export function editLastReceipt(
  files: FileStore,
  { fileId, books }: TestWorkbook,
  today: EpochDay,
  editKind: 'handEdit' | 'exportedEdit',
): string {
  const receipt = books.vouchers.findLast(
    ({ type, date, cancelled }) =>
      type === 'receipt' && date <= today && !cancelled,
  );
  const debit = receipt?.entries.find(entry => entry.amount > 0);
  const credit = receipt?.entries.find(entry => entry.amount < 0);
  const { name } = files.getFile(fileId);
  if (!receipt || !debit || !credit) {
    return `${name}: no receipt`;
  }
  debit.amount += RECEIPT_INCREMENT;
  credit.amount -= RECEIPT_INCREMENT;

  const { Company, Manifest } = files.getSheets(fileId);
  files.setSheets(fileId, {
    ...serializeExport(books),
    ...(editKind === 'handEdit' && { Company, Manifest }),
  });
  return `${name}: added ₹100 to receipt ${receipt.number}`;
}
