import { TEST_USER } from '../../../test/fakes/signIn';
import {
  importTestCompany,
  openTestCompany,
} from '../../../test/openTestCompany';
import { signInTestUser } from '../../../test/signInTestUser';
import {
  buildSalesBooks,
  EDITED_SALES,
  getPartyBalance,
  THREE_SALES,
} from '../../../test/sync/salesBooks';
import { syncExport } from '../../../test/sync/syncSheets';
import { getCompanyContext } from '../companyContext';
import { closeSession } from '../session/closeSession';
import { getSyncLog } from '../sync/syncLog';
import { deleteAccountData } from './deleteAccountData';
import { listFirms } from './firms';
import { getLastCompany, saveLastCompany } from './lastCompany';

let dependencies;
let firstCompany;
let secondAccount;

async function listFirstAccountStores() {
  const { sqlite, keyValueStorage } = dependencies;
  return [
    ...sqlite.getFileNames(),
    ...(await keyValueStorage.getAllKeys()),
  ].filter(name => name.includes(TEST_USER.id));
}

beforeEach(async () => {
  firstCompany = await openTestCompany(buildSalesBooks(THREE_SALES));
  const { runtime } = firstCompany.account;
  await saveLastCompany(firstCompany.account, firstCompany);
  await closeSession(runtime, 'signedOut');
  dependencies = runtime.dependencies;
  dependencies.signIn.user = {
    id: '200',
    email: 'second@example.com',
    name: null,
  };
  secondAccount = await signInTestUser(runtime);
});

describe('a second account on the phone', () => {
  it('lists no company of the first', async () => {
    expect(await listFirms(secondAccount)).toEqual([]);
  });

  it("does not start in the first account's last company", async () => {
    expect(await getLastCompany(secondAccount)).toBeNull();
  });

  it("has none of the first account's sync log", async () => {
    expect(await getSyncLog(secondAccount, firstCompany.workbookId)).toEqual(
      [],
    );
  });

  it("cannot open the first account's books by their id", async () => {
    await expect(
      getPartyBalance(getCompanyContext(secondAccount, firstCompany)),
    ).rejects.toThrow('has not been imported');
  });

  it('keeps its own copy of a workbook that both can read', async () => {
    await importTestCompany(secondAccount, buildSalesBooks(EDITED_SALES));

    expect(await getPartyBalance(firstCompany)).toBe(700);
  });
});

describe("deleting an account's data", () => {
  it('leaves none of its files and settings', async () => {
    expect(await listFirstAccountStores()).not.toEqual([]);

    await deleteAccountData(firstCompany.account);

    expect(await listFirstAccountStores()).toEqual([]);
  });

  it('also deletes the cached files of shared reports', async () => {
    await dependencies.fileCache.writeCsvFile('Sharma.csv', '700');

    await deleteAccountData(firstCompany.account);

    expect(dependencies.fileCache.files.size).toBe(0);
  });

  it('also deletes what a running sync writes', async () => {
    await Promise.all([
      syncExport(firstCompany, buildSalesBooks(EDITED_SALES), 'download'),
      deleteAccountData(firstCompany.account),
    ]);

    expect(await listFirstAccountStores()).toEqual([]);
  });

  it('also deletes a first import that has not written anything yet', async () => {
    await Promise.all([
      importTestCompany(
        firstCompany.account,
        buildSalesBooks(THREE_SALES),
        'another-workbook',
      ),
      deleteAccountData(firstCompany.account),
    ]);

    expect(await listFirstAccountStores()).toEqual([]);
  });

  it("keeps the other account's books", async () => {
    const secondCompany = await importTestCompany(
      secondAccount,
      buildSalesBooks(EDITED_SALES),
    );

    await deleteAccountData(firstCompany.account);

    expect(await getPartyBalance(secondCompany)).toBe(750);
  });
});
