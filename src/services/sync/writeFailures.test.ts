import { buildDocumentBooks } from '../../../test/documents/documentBooks';
import { createMemorySqlite } from '../../../test/fakes/nodeSqlite';
import {
  openTestAccount,
  openTestCompany,
  TEST_WORKBOOK_ID,
} from '../../../test/openTestCompany';
import {
  ENTERED_BILL,
  saveTestBill,
  syncVouchers,
} from '../../../test/pos/posBills';
import { dumpBooks } from '../../../test/sync/dumpBooks';
import {
  buildSalesBooks,
  EDITED_SALES,
  getPartyBalance,
  THREE_SALES,
} from '../../../test/sync/salesBooks';
import { syncExport } from '../../../test/sync/syncSheets';
import { listFirms } from '../companies/firms';
import { getCompanyContext } from '../companyContext';
import { getBill } from '../pos/storedBills';
import { deleteOrphanedFiles } from './booksFiles';
import { getSyncStatus } from './syncStatus';

const DISK_FULL_MESSAGE = 'database or disk is full (code 13 SQLITE_FULL)';
const OLD_BOOKS = buildSalesBooks(THREE_SALES);
const NEW_BOOKS = buildSalesBooks(EDITED_SALES, {
  items: { Bolt: { openingQuantity: 1, openingValue: 10 } },
  ledgerBalances: [{ ledger: 'Sharma', date: '2026-09-15', amount: 750 }],
});

/** Returns a driver that awaits its `beforeWrite(sql)` before each statement that returns no rows. */
function createInterceptedSqlite() {
  const sqlite = createMemorySqlite();
  const driver = {
    ...sqlite,
    beforeWrite: null,
    async openDatabase(fileName) {
      const connection = await sqlite.openDatabase(fileName);
      return {
        ...connection,
        async execute(sql, parameters) {
          await driver.beforeWrite?.(sql);
          return connection.execute(sql, parameters);
        },
      };
    },
    getBooksFileNames: () =>
      sqlite.getFileNames().filter(name => name.startsWith('books-')),
  };
  return driver;
}

function fillDiskAfter(sqlite, allowedWriteCount) {
  let writeCount = 0;
  sqlite.beforeWrite = sql => {
    if (sql !== 'ROLLBACK' && writeCount++ >= allowedWriteCount) {
      throw new Error(DISK_FULL_MESSAGE);
    }
  };
}

/** Returns the count of a sync's writes before its last transaction, which only logs it. */
async function countBookWrites(trigger) {
  const sqlite = createInterceptedSqlite();
  const company = await openTestCompany(OLD_BOOKS, { sqlite });
  const statements = [];
  sqlite.beforeWrite = sql => statements.push(sql);
  await syncExport(company, NEW_BOOKS, trigger);
  return statements.lastIndexOf('BEGIN');
}

/** Starts an import that never gets past its indexes, and returns the account after a restart. */
async function crashDuringImport(account, sqlite) {
  await new Promise(resolve => {
    sqlite.beforeWrite = sql =>
      sql.includes('INDEX vouchers_by_id') && new Promise(resolve);
    syncExport(
      { account, workbookId: TEST_WORKBOOK_ID },
      NEW_BOOKS,
      'download',
    );
  });
  sqlite.beforeWrite = null;
  return openTestAccount({ sqlite });
}

let sqlite;

beforeEach(() => {
  sqlite = createInterceptedSqlite();
});

describe.each(['manual', 'download'])('a %s sync on a full disk', trigger => {
  it('keeps the old books and reports the cause, whichever write fails', async () => {
    const company = await openTestCompany(OLD_BOOKS, { sqlite });
    const expectedDump = await dumpBooks(company);
    const writeCount = await countBookWrites(trigger);
    expect(writeCount).toBeGreaterThan(30);

    for (let allowedCount = 0; allowedCount < writeCount; allowedCount++) {
      fillDiskAfter(sqlite, allowedCount);
      await expect(syncExport(company, NEW_BOOKS, trigger)).rejects.toThrow(
        'diskFull',
      );

      expect(await dumpBooks(company)).toEqual(expectedDump);
      expect(await getSyncStatus(company)).toHaveProperty(
        'failure.kind',
        'diskFull',
      );
    }
  });

  it('succeeds once there is space again', async () => {
    const company = await openTestCompany(OLD_BOOKS, { sqlite });
    fillDiskAfter(sqlite, (await countBookWrites(trigger)) - 10);
    await expect(syncExport(company, NEW_BOOKS, trigger)).rejects.toThrow(
      'diskFull',
    );

    sqlite.beforeWrite = null;
    await syncExport(company, NEW_BOOKS, trigger);

    expect(await getPartyBalance(company)).toBe(750);
  });
});

it('unlinks a POS bill on pull to refresh if the sync that deleted its voucher could not', async () => {
  const company = await openTestCompany(buildDocumentBooks([]), { sqlite });
  const { billId } = await saveTestBill(company);
  await syncVouchers(company, [ENTERED_BILL]);
  sqlite.beforeWrite = sql =>
    sql.includes('UPDATE pos_bills') &&
    Promise.reject(new Error(DISK_FULL_MESSAGE));
  await expect(syncVouchers(company, [])).rejects.toThrow('diskFull');
  sqlite.beforeWrite = null;

  await syncVouchers(company, []);

  expect(await getBill(company, billId)).toHaveProperty('status', 'saved');
});

it('deletes the file of a failed import', async () => {
  fillDiskAfter(sqlite, await countBookWrites('download'));

  await expect(openTestCompany(NEW_BOOKS, { sqlite })).rejects.toThrow(
    'diskFull',
  );

  expect(sqlite.getBooksFileNames()).toEqual([]);
});

it('deletes the previous file after a complete import', async () => {
  await syncExport(
    await openTestCompany(OLD_BOOKS, { sqlite }),
    NEW_BOOKS,
    'download',
  );

  expect(sqlite.getBooksFileNames()).toHaveLength(1);
});

describe('after a crash during an import', () => {
  it('does not list a company that was never complete', async () => {
    const account = await crashDuringImport(
      await openTestAccount({ sqlite }),
      sqlite,
    );

    expect(await listFirms(account)).toEqual([]);
  });

  it('deletes the orphaned file and keeps the active one', async () => {
    const company = await openTestCompany(OLD_BOOKS, { sqlite });
    const expectedFileNames = sqlite.getBooksFileNames();
    const account = await crashDuringImport(company.account, sqlite);

    await deleteOrphanedFiles(account);

    expect(sqlite.getBooksFileNames()).toEqual(expectedFileNames);
  });

  it('imports again in spite of the orphaned file', async () => {
    const oldCompany = await openTestCompany(OLD_BOOKS, { sqlite });
    const company = getCompanyContext(
      await crashDuringImport(oldCompany.account, sqlite),
      oldCompany,
    );

    await syncExport(company, NEW_BOOKS, 'download');

    expect(await getPartyBalance(company)).toBe(750);
  });
});

describe("a workbook that now holds another company's books", () => {
  const OTHER_BOOKS = buildSalesBooks(EDITED_SALES, {
    company: { companyId: 'mehta', name: 'Mehta Steel' },
  });

  it('is never listed under the previous company, whichever write fails', async () => {
    const company = await openTestCompany(OLD_BOOKS, { sqlite });

    for (
      let allowedCount = 0;
      (await getPartyBalance(company)) === 700;
      allowedCount++
    ) {
      fillDiskAfter(sqlite, allowedCount);
      await expect(syncExport(company, OTHER_BOOKS)).rejects.toThrow(
        'diskFull',
      );
    }

    expect(await listFirms(company.account)).toMatchObject([
      { companyId: 'mehta' },
    ]);
  });

  it('is left to the foreground, which switches the open screens with it', async () => {
    const company = await openTestCompany(OLD_BOOKS);

    await expect(
      syncExport(company, OTHER_BOOKS, 'background'),
    ).rejects.toHaveProperty('failure.kind', 'needsForeground');
  });
});
