import { randomUUID } from 'node:crypto';
import { createAuthApi } from '../../src/api/authApi';
import { createDriveApi } from '../../src/api/driveApi';
import { GOOGLE_SCOPES } from '../../src/platform/signIn';
import { listFirms } from '../../src/services/companies/firms';
import { getLicenceStatus } from '../../src/services/licence/cachedLicence';
import { refreshLicence } from '../../src/services/licence/refreshLicence';
import { syncCompany } from '../../src/services/sync/syncCompany';
import { createFakeKeyValueStorage } from '../../test/fakes/storage';
import { openTestAccount } from '../../test/openTestCompany';
import { TEST_REQUEST_POLICY } from '../../test/setUpFakeGoogle';
import { createDevSignIn } from '../signIn/devSignIn';
import { EXPIRED_OWNER, FIRM_OWNER, TEST_LOGINS } from '../signIn/testLogins';
import { DEV_PATHS } from './addresses';
import { dropDatabase } from './postgres';
import { startDevServers } from './startDevServers';

const databaseName = `lekhapal_test_${randomUUID()}`;
let servers;

beforeAll(async () => {
  servers = await startDevServers({
    ports: { google: 0, licenceServer: 0 },
    databaseName,
  });
});
afterEach(() => sendControl(DEV_PATHS.reconnect));
afterAll(async () => {
  await servers.close();
  await dropDatabase(databaseName);
});

function sendControl(path) {
  return fetch(servers.urls.google + path, { method: 'POST' });
}

function signInAs(user) {
  const { google, licenceServer } = servers.urls;
  const chooseAccount = async () => ({ user, grantedScopes: GOOGLE_SCOPES });
  return openTestAccount({
    signIn: createDevSignIn(google, createFakeKeyValueStorage(), chooseAccount),
    authApi: createAuthApi(licenceServer),
    serviceUrls: { drive: google, sheets: google },
  });
}

function listFiles({ runtime }) {
  return createDriveApi(
    runtime.dependencies,
    TEST_REQUEST_POLICY,
  ).listWorkbookFiles();
}

async function syncAllWorkbooks(account) {
  const files = await listFiles(account);
  return Promise.all(
    files.map(({ id }) => syncCompany(account, id, { trigger: 'manual' })),
  );
}

it.each([
  ['Two firms, one with split years', 3, 'trial'],
  ['No workbooks', 0, 'trial'],
  ['Trial ended', 1, 'trialEnded'],
])(
  'gives the login "%s" %i workbooks and the state %s',
  async (description, fileCount, state) => {
    const { user } = TEST_LOGINS.find(
      login => login.description === description,
    );

    const account = await signInAs(user);

    expect(await listFiles(account)).toHaveLength(fileCount);
    expect(await getLicenceStatus(account)).toMatchObject({ state });
  },
);

it('serves split years that the app groups under one firm', async () => {
  const account = await signInAs(FIRM_OWNER);

  await syncAllWorkbooks(account);

  const firms = await listFirms(account);
  expect(firms.map(firm => [firm.name, firm.workbooks.length]).sort()).toEqual([
    ['Asha Trading Co.', 1],
    ['Mehta Electricals', 2],
  ]);
});

it.each(['handEdit', 'exportedEdit'])(
  'changes one voucher with the control %s',
  async control => {
    const account = await signInAs(EXPIRED_OWNER);
    await syncAllWorkbooks(account);

    await sendControl(DEV_PATHS[control]);

    const [{ outcome }] = await syncAllWorkbooks(account);
    expect(outcome).toMatchObject({
      addedCount: 0,
      changedCount: 1,
      deletedCount: 0,
    });
  },
);

it('makes both servers unreachable with the disconnect control', async () => {
  const account = await signInAs(FIRM_OWNER);

  await sendControl(DEV_PATHS.disconnect);

  await expect(listFiles(account)).rejects.toMatchObject({ kind: 'offline' });
  expect(await refreshLicence(account.runtime)).toBe('unreachable');
});
