import { inspect } from 'node:util';
import {
  setUpFakeGoogle,
  TEST_REQUEST_POLICY,
} from '../../test/setUpFakeGoogle';
import { createGoogleClient } from './googleClient';
import { BACKGROUND_REQUEST_POLICY } from './requestPolicy';

const fixture = setUpFakeGoogle();

function sendRequest(policy = TEST_REQUEST_POLICY) {
  const { google, dependencies } = fixture;
  return createGoogleClient(google.url, dependencies.signIn, policy).getJson(
    '/drive/v3/files',
    { fields: 'files' },
  );
}

describe('error classification', () => {
  it.each([
    ['disconnect', 'offline'],
    ['unauthenticated', 'unauthenticated'],
    ['scopeInsufficient', 'consentMissing'],
    ['permissionDenied', 'permissionDenied'],
    ['notFound', 'notFound'],
    ['quotaExceeded', 'rateLimited'],
    ['driveRateLimit', 'rateLimited'],
    ['serverError', 'serverError'],
  ])('reports the fault %s as %s', async (fault, kind) => {
    fixture.google.setInterceptor(() => fault);

    await expect(sendRequest()).rejects.toMatchObject({ kind });
  });

  it('reports a timeout as offline', async () => {
    fixture.google.setInterceptor(() => 'timeout');

    await expect(
      sendRequest({ timeoutMs: 50, retryDelaysMs: [] }),
    ).rejects.toMatchObject({ kind: 'offline' });
  });

  it('reports a failure to obtain an access token as offline', async () => {
    fixture.dependencies.signIn.getAccessToken = () =>
      Promise.reject(new Error('NetworkError'));

    await expect(sendRequest()).rejects.toMatchObject({ kind: 'offline' });
  });

  it('reports a missing access token as unauthenticated', async () => {
    await fixture.dependencies.signIn.signOut();

    await expect(sendRequest()).rejects.toMatchObject({
      kind: 'unauthenticated',
    });
  });

  it('keeps the access token out of the error', async () => {
    const accessToken = await fixture.dependencies.signIn.getAccessToken();
    fixture.google.setInterceptor(() => 'notFound');

    const error = await sendRequest().catch(reason => reason);

    expect(inspect(error, { depth: null })).not.toContain(accessToken);
  });
});

describe('retries', () => {
  it('renews an expired access token', async () => {
    await sendRequest();
    fixture.google.issuer.expireAccessTokens();

    expect(await sendRequest()).toEqual({ files: [] });
  });

  it.each(['quotaExceeded', 'driveRateLimit', 'serverError'])(
    'succeeds after two responses with the fault %s',
    async fault => {
      fixture.google.setInterceptor((_, index) =>
        index < 2 ? fault : undefined,
      );

      expect(await sendRequest()).toEqual({ files: [] });
    },
  );

  it.each([
    [1, 'disconnect'],
    [1, 'permissionDenied'],
    [2, 'unauthenticated'],
    [3, 'serverError'],
  ])(
    'stops after %i requests with the fault %s',
    async (requestCount, fault) => {
      fixture.google.setInterceptor(() => fault);

      await Promise.allSettled([sendRequest()]);

      expect(fixture.google.requests).toHaveLength(requestCount);
    },
  );

  it('does not retry a temporary failure in the background', async () => {
    fixture.google.setInterceptor(() => 'quotaExceeded');

    await Promise.allSettled([sendRequest(BACKGROUND_REQUEST_POLICY)]);

    expect(fixture.google.requests).toHaveLength(1);
  });
});
