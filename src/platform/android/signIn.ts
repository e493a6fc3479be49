import type { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Mutex } from 'async-mutex';
import {
  GOOGLE_SCOPES,
  type SignInProvider,
  type SignInResult,
} from '../signIn';

type GoogleClient = typeof GoogleSignin;

/** `getTokens` rejects with the same code for a revoked consent and for a network failure. */
const REVOKED_CONSENT_MESSAGE =
  /Cannot attempt recovery auth|Failed authentication recovery/;

async function signIn(google: GoogleClient): Promise<SignInResult> {
  await google.hasPlayServices();
  // While an account is signed in, Google skips the chooser and returns its stored ID token.
  await google.signOut();
  const response = await google.signIn();
  if (response.type === 'cancelled') {
    return { status: 'cancelled' };
  }
  const { user, idToken, scopes } = response.data;
  if (idToken === null) {
    throw new Error('Google returned no idToken: check webClientId');
  }
  return {
    status: 'signedIn',
    user: { id: user.id, email: user.email, name: user.name },
    idToken,
    grantedScopes: scopes,
  };
}

async function getAccessToken(google: GoogleClient): Promise<string | null> {
  const response = await google.signInSilently();
  if (response.type === 'noSavedCredentialFound') {
    return null;
  }
  try {
    const { accessToken } = await google.getTokens();
    return accessToken;
  } catch (error) {
    if (REVOKED_CONSENT_MESSAGE.test((error as Error).message)) {
      return null;
    }
    throw error;
  }
}

export function createGoogleSignIn(
  google: GoogleClient,
  webClientId: string,
): SignInProvider {
  // The library rejects a pending call when the same method is called again.
  const mutex = new Mutex();
  google.configure({ webClientId, scopes: GOOGLE_SCOPES });

  return {
    signIn: () => signIn(google),
    getAccessToken: () => mutex.runExclusive(() => getAccessToken(google)),
    async clearAccessToken(accessToken) {
      await mutex.runExclusive(() =>
        google.clearCachedAccessToken(accessToken),
      );
    },
    async signOut() {
      await google.signOut();
    },
  };
}
