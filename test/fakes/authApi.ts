import { ApiError, type ApiErrorKind } from '../../src/api/apiError';
import type { AuthApi, Licence } from '../../src/platform/authApi';
import type { Clock } from '../../src/platform/device';
import { TEST_USER } from './signIn';

/** A licence server with one user. Tests assign its fields. */
interface FakeAuthApi extends AuthApi {
  /** A timestamp. The first session sets it if it is null. */
  trialStart: number | null;
  paidUntil: number | null;
  /** Rejects every call with this kind of error. */
  failure: ApiErrorKind | null;
  sessionTokens: Set<string>;
}

export function createFakeAuthApi(clock: Clock): FakeAuthApi {
  let sessionCount = 0;

  function throwIfFailing(): void {
    if (authApi.failure !== null) {
      throw new ApiError(authApi.failure);
    }
  }

  function buildLicence(): Licence {
    authApi.trialStart ??= clock.getTimestamp();
    const { trialStart, paidUntil } = authApi;
    return {
      userId: TEST_USER.id,
      trialStart: new Date(trialStart).toISOString(),
      paidUntil: paidUntil === null ? null : new Date(paidUntil).toISOString(),
      serverTime: new Date(clock.getTimestamp()).toISOString(),
    };
  }

  const authApi: FakeAuthApi = {
    trialStart: null,
    paidUntil: null,
    failure: null,
    sessionTokens: new Set(),
    async createSession() {
      throwIfFailing();
      sessionCount += 1;
      const sessionToken = `test-session-token-${sessionCount}`;
      authApi.sessionTokens.add(sessionToken);
      return { sessionToken, licence: buildLicence() };
    },
    async getLicence(sessionToken) {
      throwIfFailing();
      if (!authApi.sessionTokens.has(sessionToken)) {
        throw new ApiError('unauthenticated', 401);
      }
      return buildLicence();
    },
    async deleteSession(sessionToken) {
      throwIfFailing();
      authApi.sessionTokens.delete(sessionToken);
    },
  };
  return authApi;
}
