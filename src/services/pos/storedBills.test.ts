import {
  LOCAL_SALE,
  openDocumentCompany,
} from '../../../test/documents/documentBooks';
import {
  advanceDays,
  saveTestBill,
  syncVouchers,
} from '../../../test/pos/posBills';
import { createFakeDependencies } from '../../../test/fakes/dependencies';
import { signInTestUser } from '../../../test/signInTestUser';
import { ACCOUNT_MIGRATIONS } from '../../database/account/migrations';
import { applyMigrations } from '../../database/migrate';
import { createDemoWorkbook } from '../../demo/createDemoWorkbook';
import { signOut } from '../../store/sessionThunks';
import { createAppStore } from '../../store/store';
import { DEMO_ACCOUNT_ID } from '../accountContext';
import { removeCompany } from '../companies/removeCompany';
import { getCompanyContext } from '../companyContext';
import { openDemoCompany } from '../demo/openDemoCompany';
import { createRuntime } from '../runtime';
import { deleteBill, getBill } from './storedBills';

let company;
let bill;
beforeEach(async () => {
  company = await openDocumentCompany([]);
  bill = await saveTestBill(company);
});

/** Returns the company as a new process on the same phone opens it. */
async function restartApp() {
  await company.account.database.close();
  const runtime = createRuntime(company.account.runtime.dependencies);
  return getCompanyContext(await signInTestUser(runtime), company);
}

function signOutWith(localData) {
  return createAppStore(company.account.runtime).dispatch(
    signOut(company.account, localData),
  );
}

it('keeps a bill through a sync', async () => {
  await syncVouchers(company, [LOCAL_SALE]);

  expect(await getBill(company, bill.billId)).toEqual(bill);
});

it('keeps a bill when the company is removed and downloaded again', async () => {
  await removeCompany(company.account, company.workbookId);

  expect(await getBill(await syncVouchers(company, []), bill.billId)).toEqual(
    bill,
  );
});

it('keeps a bill of the demo when its books are generated for a later day', async () => {
  const runtime = createRuntime(
    createFakeDependencies({
      loadDemoWorkbook: async today => createDemoWorkbook(today),
    }),
  );
  const demo = getCompanyContext(
    runtime.getAccount(DEMO_ACCOUNT_ID),
    await openDemoCompany(runtime),
  );
  const demoBill = await saveTestBill(demo);
  advanceDays(demo, 1);

  await openDemoCompany(runtime);

  expect(await getBill(demo, demoBill.billId)).toEqual(demoBill);
});

it('keeps a bill through a restart', async () => {
  expect(await getBill(await restartApp(), bill.billId)).toEqual(bill);
});

it('keeps a bill through a migration of its table', async () => {
  await company.account.database.read(connection =>
    applyMigrations(connection, [
      ...ACCOUNT_MIGRATIONS,
      ['ALTER TABLE pos_bills ADD COLUMN note TEXT'],
    ]),
  );

  expect(await getBill(company, bill.billId)).toEqual(bill);
});

it('keeps a bill through a sign-out that keeps data', async () => {
  await signOutWith('keep');

  expect(await getBill(await restartApp(), bill.billId)).toEqual(bill);
});

it('deletes a bill in a sign-out that deletes data', async () => {
  await signOutWith('delete');

  expect(await getBill(await restartApp(), bill.billId)).toBeNull();
});

it('does not reuse the id of a deleted bill', async () => {
  await deleteBill(company, bill.billId);

  await saveTestBill(company);

  expect(await getBill(company, bill.billId)).toBeNull();
});
