import {
  GOOGLE_SCOPES,
  type GoogleUser,
  type SignInProvider,
} from '../../src/platform/signIn';

export const TEST_USER: GoogleUser = {
  id: '100000000000000000001',
  email: 'owner@example.com',
  name: 'Test Owner',
};

interface FakeSignIn extends SignInProvider {
  /** The account that the next sign-in chooses. Null cancels it. */
  user: GoogleUser | null;
  grantedScopes: string[];
  isSignedIn: boolean;
}

/** Signs in without a dialog. */
export function createFakeSignIn({
  user = TEST_USER,
  grantedScopes = GOOGLE_SCOPES,
} = {}): FakeSignIn {
  const provider: FakeSignIn = {
    user,
    grantedScopes,
    isSignedIn: false,
    async signIn() {
      if (provider.user === null) {
        return { status: 'cancelled' };
      }
      provider.isSignedIn = true;
      return {
        status: 'signedIn',
        user: provider.user,
        idToken: 'test-id-token',
        grantedScopes: provider.grantedScopes,
      };
    },
    getAccessToken: async () =>
      provider.isSignedIn ? 'test-access-token' : null,
    async clearAccessToken() {},
    async signOut() {
      provider.isSignedIn = false;
    },
  };
  return provider;
}
