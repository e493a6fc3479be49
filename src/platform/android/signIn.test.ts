import { createGoogleSignIn } from './signIn';

const USER = { id: '108', email: 'owner@example.com', name: 'Owner' };

function createResponse(idToken) {
  return { type: 'success', data: { user: USER, idToken, scopes: ['email'] } };
}

function createProvider(overrides = {}) {
  const google = {
    configure() {},
    hasPlayServices: async () => true,
    signOut: async () => null,
    signIn: async () => createResponse('id-token'),
    signInSilently: async () => createResponse('id-token'),
    ...overrides,
  };
  return createGoogleSignIn(google, 'client-id');
}

it('reports the scopes that the user granted', async () => {
  expect(await createProvider().signIn()).toEqual({
    status: 'signedIn',
    user: USER,
    idToken: 'id-token',
    grantedScopes: ['email'],
  });
});

it('does not reuse the ID token of an earlier sign-in', async () => {
  let storedIdToken = 'expired';
  const provider = createProvider({
    signOut: async () => (storedIdToken = null),
    signIn: async () => createResponse(storedIdToken ?? 'new'),
  });

  expect(await provider.signIn()).toMatchObject({ idToken: 'new' });
});

it('reports a dismissed chooser as cancelled', async () => {
  const provider = createProvider({
    signIn: async () => ({ type: 'cancelled', data: null }),
  });

  expect(await provider.signIn()).toEqual({ status: 'cancelled' });
});

it('rejects a sign-in without an ID token', async () => {
  const provider = createProvider({ signIn: async () => createResponse(null) });

  await expect(provider.signIn()).rejects.toThrow('webClientId');
});

it('returns no access token when Google requires a sign-in', async () => {
  const provider = createProvider({
    signInSilently: async () => ({ type: 'noSavedCredentialFound' }),
  });

  expect(await provider.getAccessToken()).toBeNull();
});

it.each([
  'Cannot attempt recovery auth because app is not in foreground. NeedPermission',
  'Failed authentication recovery attempt, probably user-rejected.',
])('returns no access token after a revoked consent: %s', async message => {
  const provider = createProvider({
    getTokens: () => Promise.reject(new Error(message)),
  });

  expect(await provider.getAccessToken()).toBeNull();
});

it('rejects a token request while offline', async () => {
  const provider = createProvider({
    getTokens: () => Promise.reject(new Error('NetworkError')),
  });

  await expect(provider.getAccessToken()).rejects.toThrow('NetworkError');
});

it('serialises concurrent token requests', async () => {
  let pendingCount = 0;
  const provider = createProvider({
    async getTokens() {
      const accessToken = ++pendingCount === 1 ? 'exclusive' : 'concurrent';
      await new Promise(setImmediate);
      pendingCount--;
      return { accessToken };
    },
  });

  const tokens = await Promise.all([
    provider.getAccessToken(),
    provider.getAccessToken(),
  ]);

  expect(tokens).toEqual(['exclusive', 'exclusive']);
});
