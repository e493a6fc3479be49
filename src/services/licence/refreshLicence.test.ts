import { openTestAccount } from '../../../test/openTestCompany';
import { endTrial, signInTestUser } from '../../../test/signInTestUser';
import { ApiError } from '../../api/apiError';
import { closeSession } from '../session/closeSession';
import {
  getSession,
  saveSession,
  SESSION_TOKEN_KEY,
} from '../session/storedSession';
import { refreshLicenceInBackground } from './backgroundRefresh';
import { isSharingAllowed } from './cachedLicence';
import { refreshLicence } from './refreshLicence';

let account;
let runtime;
let authApi;

beforeEach(async () => {
  account = await openTestAccount();
  runtime = account.runtime;
  authApi = runtime.dependencies.authApi;
});

it('allows sharing again after a payment', async () => {
  await endTrial(runtime);
  authApi.paidUntil = Date.parse('2030-01-01');

  await refreshLicence(runtime);

  expect(await isSharingAllowed(account)).toBe(true);
});

it.each(['offline', 'rateLimited', 'serverError', 'permissionDenied'])(
  'keeps the session and the cached licence after the failure %s',
  async failure => {
    authApi.failure = failure;

    await refreshLicence(runtime);

    expect(await getSession(runtime)).toMatchObject({ status: 'signedIn' });
    expect(await isSharingAllowed(account)).toBe(true);
  },
);

it('expires the session after a 401', async () => {
  authApi.sessionTokens.clear();

  await refreshLicence(runtime);

  expect(await getSession(runtime)).toEqual({ status: 'expired' });
});

it('expires a session whose token is missing from secret storage', async () => {
  await runtime.dependencies.secretStorage.removeSecret(SESSION_TOKEN_KEY);

  await refreshLicence(runtime);

  expect(await getSession(runtime)).toEqual({ status: 'expired' });
});

it('ignores a 401 for a session that was replaced during the request', async () => {
  authApi.getLicence = async () => {
    await closeSession(runtime, 'signedOut');
    await signInTestUser(runtime);
    throw new ApiError('unauthenticated', 401);
  };

  await refreshLicence(runtime);

  expect(await getSession(runtime)).toMatchObject({ status: 'signedIn' });
});

it('skips the demo', async () => {
  await saveSession(runtime, { status: 'demo' });

  expect(await refreshLicence(runtime)).toBe('skipped');
});

it.each([
  ['unauthenticated', 'Sign in to Lekhapal again'],
  ['offline', undefined],
])(
  'in the background after the failure %s shows the notification %s',
  async (failure, title) => {
    authApi.failure = failure;

    await refreshLicenceInBackground(runtime);

    const { visibleNotifications } = runtime.dependencies.notifications;
    expect(visibleNotifications.get('sync')?.title).toBe(title);
  },
);
