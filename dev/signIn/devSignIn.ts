import { createHttpClient } from '../../src/api/httpClient';
import type { GoogleUser, SignInProvider } from '../../src/platform/signIn';
import type { KeyValueStorage } from '../../src/platform/storage';
import { DEV_PATHS } from '../servers/addresses';

export interface AccountChoice {
  user: GoogleUser;
  grantedScopes: string[];
}

interface Tokens {
  idToken: string;
  accessToken: string;
}

const CHOICE_KEY = 'dev/accountChoice';
const TIMEOUT_MS = 10_000;

/** Signs in to the fake Google server. Like Google Play services, it remembers the account across restarts. */
export function createDevSignIn(
  googleUrl: string,
  storage: KeyValueStorage,
  chooseAccount: () => Promise<AccountChoice | null>,
): SignInProvider {
  const client = createHttpClient(googleUrl, TIMEOUT_MS);
  let accessToken: string | null = null;

  async function requestTokens(choice: AccountChoice): Promise<Tokens> {
    const { data } = await client.post<Tokens>(DEV_PATHS.tokens, choice);
    accessToken = data.accessToken;
    return data;
  }

  return {
    async signIn() {
      const choice = await chooseAccount();
      if (choice === null) {
        return { status: 'cancelled' };
      }
      const { idToken } = await requestTokens(choice);
      await storage.setItem(CHOICE_KEY, JSON.stringify(choice));
      return { status: 'signedIn', idToken, ...choice };
    },
    async getAccessToken() {
      const choiceJson = await storage.getItem(CHOICE_KEY);
      if (choiceJson === null) {
        return null;
      }
      return (
        accessToken ?? (await requestTokens(JSON.parse(choiceJson))).accessToken
      );
    },
    async clearAccessToken() {
      accessToken = null;
    },
    signOut: () => storage.removeItem(CHOICE_KEY),
  };
}
