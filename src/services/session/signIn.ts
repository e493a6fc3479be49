import { ApiError, isApiError } from '../../api/apiError';
import { GOOGLE_SCOPES } from '../../platform/signIn';
import { saveLicence } from '../licence/cachedLicence';
import { logError } from '../logError';
import type { AppRuntime } from '../runtime';
import { saveSession, SESSION_TOKEN_KEY } from './storedSession';

export type SignInFailure =
  'consentMissing' | 'offline' | 'serverUnavailable' | 'failed';

export type SignInOutcome = 'signedIn' | 'cancelled' | SignInFailure;

async function openSession(runtime: AppRuntime): Promise<SignInOutcome> {
  const { authApi, secretStorage } = runtime.dependencies;
  const result = await runtime.dependencies.signIn.signIn();
  if (result.status === 'cancelled') {
    return 'cancelled';
  }
  if (!GOOGLE_SCOPES.every(scope => result.grantedScopes.includes(scope))) {
    return 'consentMissing';
  }
  const { sessionToken, licence } = await authApi.createSession(result.idToken);
  await saveLicence(runtime.getAccount(result.user.id), licence);
  await secretStorage.setSecret(SESSION_TOKEN_KEY, sessionToken);
  await saveSession(runtime, { status: 'signedIn', user: result.user });
  return 'signedIn';
}

function classifyFailure(error: unknown): SignInFailure {
  if (!(error instanceof ApiError)) {
    logError('Sign-in', error);
  }
  if (isApiError(error, 'offline')) {
    return 'offline';
  }
  return isApiError(error, 'rateLimited', 'serverError')
    ? 'serverUnavailable'
    : 'failed';
}

/** Signs in to Google, exchanges the ID token for a session and stores it with the licence. */
export function signIn(runtime: AppRuntime): Promise<SignInOutcome> {
  return openSession(runtime).catch(classifyFailure);
}
