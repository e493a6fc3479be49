import { GOOGLE_SCOPES } from '../../src/platform/signIn';

export const TEST_CLIENT_ID = 'test-app.apps.example.com';

/** A `SignInProvider` that is signed in as `user`, with tokens that the fake Google server `google` accepts. */
export function createFakeGoogleSignIn(google, user, scopes = GOOGLE_SCOPES) {
  const grant = { userId: user.id, clientId: TEST_CLIENT_ID, scopes };
  let isSignedIn = true;
  let accessToken = null;
  return {
    async signIn() {
      isSignedIn = true;
      const idToken = await google.issuer.issueIdToken(user, TEST_CLIENT_ID);
      return { status: 'signedIn', user, idToken, grantedScopes: scopes };
    },
    async getAccessToken() {
      accessToken ??= google.issuer.issueAccessToken(grant);
      return isSignedIn ? accessToken : null;
    },
    async clearAccessToken(rejectedToken) {
      if (rejectedToken === accessToken) {
        accessToken = null;
      }
    },
    async signOut() {
      isSignedIn = false;
    },
  };
}
