import type { AppRuntime } from '../runtime';
import { saveSession, SESSION_TOKEN_KEY } from './storedSession';

/** Ends the session on this phone, also offline. Deletes no account data. */
export async function closeSession(
  runtime: AppRuntime,
  status: 'signedOut' | 'expired',
): Promise<void> {
  const { authApi, secretStorage, signIn } = runtime.dependencies;
  const sessionToken = await secretStorage.getSecret(SESSION_TOKEN_KEY);
  await saveSession(runtime, { status });
  await secretStorage.removeSecret(SESSION_TOKEN_KEY);
  if (sessionToken !== null) {
    // Not awaited, and a failure is ignored: the server expires a token that is no longer used.
    authApi.deleteSession(sessionToken).catch(() => {});
  }
  await signIn.signOut();
}
