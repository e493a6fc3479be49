import { openTestAccount } from '../../../test/openTestCompany';
import { closeSession } from './closeSession';
import { getSignedInAccount, SESSION_TOKEN_KEY } from './storedSession';

let runtime;

beforeEach(async () => {
  ({ runtime } = await openTestAccount());
});

it('ends the session on the server', async () => {
  await closeSession(runtime, 'signedOut');

  expect(runtime.dependencies.authApi.sessionTokens.size).toBe(0);
});

it('removes the session token from secret storage', async () => {
  await closeSession(runtime, 'signedOut');

  const { secretStorage } = runtime.dependencies;
  expect(await secretStorage.getSecret(SESSION_TOKEN_KEY)).toBeNull();
});

it('signs out of Google', async () => {
  await closeSession(runtime, 'signedOut');

  expect(await runtime.dependencies.signIn.getAccessToken()).toBeNull();
});

it('signs out while the server does not respond', async () => {
  runtime.dependencies.authApi.deleteSession = () => new Promise(() => {});

  await closeSession(runtime, 'signedOut');

  expect(await getSignedInAccount(runtime)).toBeNull();
});

it.each(['sync', 'shareQueue'])(
  "cancels the account's %s notification",
  async topic => {
    const { notifications } = runtime.dependencies;
    await notifications.showNotification({ topic, title: 'Sharma Traders' });

    await closeSession(runtime, 'signedOut');

    expect(notifications.visibleNotifications.size).toBe(0);
  },
);
