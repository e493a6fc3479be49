import { serializeBooks } from '@lekhapal/workbook';
import { buildBooks } from '../../test/builders/buildBooks';
import { TEST_USER } from '../../test/fakes/signIn';
import { openTestCompany, TEST_WORKBOOK_ID } from '../../test/openTestCompany';
import { DEMO_ACCOUNT_ID } from '../services/accountContext';
import { listFirms } from '../services/companies/firms';
import { saveLastCompany } from '../services/companies/lastCompany';
import { refreshLicence } from '../services/licence/refreshLicence';
import { getSignedInAccount } from '../services/session/storedSession';
import {
  enterDemo,
  exitDemo,
  requireSignIn,
  restoreSession,
  signInWithGoogle,
  signOut,
  verifySession,
} from './sessionThunks';
import { createAppStore } from './store';

let account;
let dependencies;
let store;

async function restartApp() {
  store = createAppStore(account.runtime);
  await store.dispatch(restoreSession());
}

function getActiveWorkbookId() {
  return store.getState().company.activeCompany?.workbookId;
}

beforeEach(async () => {
  const books = buildBooks({});
  ({ account } = await openTestCompany(books, {
    loadDemoWorkbook: async () => serializeBooks(books),
  }));
  dependencies = account.runtime.dependencies;
  await saveLastCompany(account, { workbookId: TEST_WORKBOOK_ID });
  await restartApp();
});

it('restores the account and its last company offline', async () => {
  dependencies.authApi.failure = 'offline';

  await restartApp();

  expect(store.getState().session.accountId).toBe(TEST_USER.id);
  expect(getActiveWorkbookId()).toBe(TEST_WORKBOOK_ID);
});

it('ends a session that the server refused during a headless task', async () => {
  dependencies.authApi.sessionTokens.clear();
  await refreshLicence(account.runtime);

  await store.dispatch(verifySession());

  expect(store.getState().session).toMatchObject({
    accountId: null,
    isExpired: true,
  });
});

it.each([
  ['a 401', () => verifySession()],
  ['a refusal by Google', () => requireSignIn()],
  ['a sign-out that keeps data', () => signOut(account, 'keep')],
])('opens the same company at the sign-in after %s', async (_, createThunk) => {
  dependencies.authApi.sessionTokens.clear();
  await store.dispatch(createThunk());
  expect(getActiveWorkbookId()).toBeUndefined();

  await store.dispatch(signInWithGoogle());

  expect(getActiveWorkbookId()).toBe(TEST_WORKBOOK_ID);
});

it('has no company at the sign-in after a sign-out that deletes data', async () => {
  await store.dispatch(signOut(account, 'delete'));

  await store.dispatch(signInWithGoogle());

  expect(await listFirms(account)).toEqual([]);
});

it('shows a second account nothing of the first', async () => {
  await store.dispatch(signOut(account, 'keep'));
  dependencies.signIn.user = {
    id: 'second-user',
    email: 'second@example.com',
    name: null,
  };

  await store.dispatch(signInWithGoogle());

  expect(getActiveWorkbookId()).toBeUndefined();
  expect(await listFirms(await getSignedInAccount(account.runtime))).toEqual(
    [],
  );
});

describe('demo', () => {
  beforeEach(async () => {
    await store.dispatch(signOut(account, 'keep'));
    await store.dispatch(enterDemo(() => {}));
  });

  it('stays open after a restart', async () => {
    await restartApp();

    expect(store.getState().session.accountId).toBe(DEMO_ACCOUNT_ID);
    expect(getActiveWorkbookId()).toBeDefined();
  });

  it('stays closed after Exit demo and a restart', async () => {
    await store.dispatch(exitDemo());

    await restartApp();

    expect(store.getState().session.accountId).toBeNull();
  });

  it('is not served by headless tasks', async () => {
    expect(await getSignedInAccount(account.runtime)).toBeNull();
  });
});
