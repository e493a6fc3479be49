import type { GoogleUser } from '../../platform/signIn';
import { type AccountContext, DEMO_ACCOUNT_ID } from '../accountContext';
import type { AppRuntime } from '../runtime';

export type Session =
  | { status: 'signedIn'; user: GoogleUser }
  | { status: 'demo' }
  | { status: 'signedOut' }
  /** The licence server or Google refused the session. The account's data is kept. */
  | { status: 'expired' };

const SESSION_KEY = 'session';

/** The key of the licence server's token in secret storage. */
export const SESSION_TOKEN_KEY = 'sessionToken';

export async function getSession(runtime: AppRuntime): Promise<Session> {
  const json = await runtime.dependencies.keyValueStorage.getItem(SESSION_KEY);
  return json === null ? { status: 'signedOut' } : JSON.parse(json);
}

export function saveSession(
  runtime: AppRuntime,
  session: Session,
): Promise<void> {
  return runtime.dependencies.keyValueStorage.setItem(
    SESSION_KEY,
    JSON.stringify(session),
  );
}

export function getSessionAccountId(session: Session): string | null {
  switch (session.status) {
    case 'signedIn':
      return session.user.id;
    case 'demo':
      return DEMO_ACCOUNT_ID;
    default:
      return null;
  }
}

export async function getSignedInUser(
  runtime: AppRuntime,
): Promise<GoogleUser | null> {
  const session = await getSession(runtime);
  return session.status === 'signedIn' ? session.user : null;
}

/** Returns the account that headless tasks serve, which is never the demo. */
export async function getSignedInAccount(
  runtime: AppRuntime,
): Promise<AccountContext | null> {
  const user = await getSignedInUser(runtime);
  return user && runtime.getAccount(user.id);
}
