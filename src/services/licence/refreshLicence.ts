import { ApiError } from '../../api/apiError';
import type { AuthApi, Licence } from '../../platform/authApi';
import type { AppRuntime } from '../runtime';
import { closeSession } from '../session/closeSession';
import {
  getSignedInAccount,
  SESSION_TOKEN_KEY,
} from '../session/storedSession';
import { saveLicence } from './cachedLicence';

export type LicenceRefreshOutcome =
  | 'refreshed'
  /** The cached licence stays in force. */
  | 'unreachable'
  /** The session is now stored as expired. */
  | 'refused'
  /** Nobody is signed in, or the session changed during the request. */
  | 'skipped';

async function fetchLicence(
  authApi: AuthApi,
  sessionToken: string | null,
): Promise<Licence | 'unreachable' | 'refused'> {
  if (sessionToken === null) {
    return 'refused';
  }
  try {
    return await authApi.getLicence(sessionToken);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return error.kind === 'unauthenticated' ? 'refused' : 'unreachable';
  }
}

/** Replaces the signed-in account's cached licence with the server's. */
export async function refreshLicence(
  runtime: AppRuntime,
): Promise<LicenceRefreshOutcome> {
  const { authApi, secretStorage } = runtime.dependencies;
  const account = await getSignedInAccount(runtime);
  if (account === null) {
    return 'skipped';
  }
  const sessionToken = await secretStorage.getSecret(SESSION_TOKEN_KEY);
  const result = await fetchLicence(authApi, sessionToken);
  if (sessionToken !== (await secretStorage.getSecret(SESSION_TOKEN_KEY))) {
    return 'skipped';
  }
  if (result === 'unreachable') {
    return result;
  }
  if (result === 'refused') {
    await closeSession(runtime, 'expired');
    return result;
  }
  await saveLicence(account, result);
  return 'refreshed';
}
