/** Every time is an ISO 8601 timestamp. */
export interface Licence {
  userId: string;
  trialStart: string;
  paidUntil: string | null;
  /** The server's clock when it read the licence. */
  serverTime: string;
}

export interface NewSession {
  sessionToken: string;
  licence: Licence;
}

/** The licence server. It receives only the ID token and the session token. Calls reject with an `ApiError`. */
export interface AuthApi {
  createSession(idToken: string): Promise<NewSession>;
  getLicence(sessionToken: string): Promise<Licence>;
  deleteSession(sessionToken: string): Promise<void>;
}
