import { createFakeDependencies } from '../../../test/fakes/dependencies';
import { TEST_USER } from '../../../test/fakes/signIn';
import { GOOGLE_SCOPES } from '../../platform/signIn';
import { createRuntime } from '../runtime';
import { signIn } from './signIn';
import { getSession, getSignedInAccount } from './storedSession';

let dependencies;
let runtime;

beforeEach(() => {
  dependencies = createFakeDependencies();
  runtime = createRuntime(dependencies);
});

it('stores a session that a new process finds', async () => {
  await signIn(runtime);

  const account = await getSignedInAccount(createRuntime(dependencies));
  expect(account.accountId).toBe(TEST_USER.id);
});

it('keeps tokens out of key-value storage', async () => {
  await signIn(runtime);

  const { getAllKeys, getItem } = dependencies.keyValueStorage;
  const values = await Promise.all((await getAllKeys()).map(getItem));
  expect(values.join()).not.toContain('token');
});

it('reports a dismissed account chooser as cancelled', async () => {
  dependencies.signIn.user = null;

  expect(await signIn(runtime)).toBe('cancelled');
});

it.each(GOOGLE_SCOPES)('starts no trial if only %s is granted', async scope => {
  dependencies.signIn.grantedScopes = [scope];

  expect(await signIn(runtime)).toBe('consentMissing');
  expect(dependencies.authApi.trialStart).toBeNull();
});

it.each([
  ['offline', 'offline'],
  ['rateLimited', 'serverUnavailable'],
  ['serverError', 'serverUnavailable'],
  ['unauthenticated', 'failed'],
])(
  'stays signed out after the server failure %s and reports %s',
  async (failure, outcome) => {
    dependencies.authApi.failure = failure;

    expect(await signIn(runtime)).toBe(outcome);
    expect(await getSession(runtime)).toEqual({ status: 'signedOut' });
  },
);
