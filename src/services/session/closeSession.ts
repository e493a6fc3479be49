import { logError } from '../logError';
import type { AppRuntime } from '../runtime';
import { saveSession, SESSION_TOKEN_KEY } from './storedSession';

async function discardSessionToken(runtime: AppRuntime): Promise<void> {
  const { authApi, secretStorage } = runtime.dependencies;
  const sessionToken = await secretStorage.getSecret(SESSION_TOKEN_KEY);
  if (sessionToken === null) {
    return;
  }
  await secretStorage.removeSecret(SESSION_TOKEN_KEY);
  // Not awaited, and a failure is ignored: the server expires a token that is no longer used.
  authApi.deleteSession(sessionToken).catch(() => {});
}

/** Ends the session on this phone, also offline. Deletes no account data. */
export async function closeSession(
  runtime: AppRuntime,
  status: 'signedOut' | 'expired',
): Promise<void> {
  const { notifications, signIn } = runtime.dependencies;
  await saveSession(runtime, { status });
  await Promise.all([
    discardSessionToken(runtime),
    signIn.signOut(),
    // These name the account's companies and parties.
    notifications.cancelNotification('sync'),
    notifications.cancelNotification('shareQueue'),
  ]).catch(error => logError('Session clean-up', error));
}
