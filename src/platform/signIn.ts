export const GOOGLE_SCOPES = [
  'https://www.googleapis.com/auth/drive.metadata.readonly',
  'https://www.googleapis.com/auth/spreadsheets.readonly',
];

export interface GoogleUser {
  /** Google's stable account id: the `sub` claim of the ID token. */
  id: string;
  email: string;
  name: string | null;
}

export type SignInResult =
  | {
      status: 'signedIn';
      user: GoogleUser;
      idToken: string;
      grantedScopes: string[];
    }
  | { status: 'cancelled' };

export interface SignInProvider {
  /** Shows the account chooser and asks for `GOOGLE_SCOPES`. */
  signIn(): Promise<SignInResult>;
  /** Returns null if the user has to sign in again, and rejects when offline. Concurrent calls are allowed. */
  getAccessToken(): Promise<string | null>;
  /** Discards a token that Google rejected, so that `getAccessToken` obtains a new one. */
  clearAccessToken(accessToken: string): Promise<void>;
  /** Keeps the consent: revoking it would also disconnect the exporter. */
  signOut(): Promise<void>;
}
