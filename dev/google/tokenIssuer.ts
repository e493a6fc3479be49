import { randomUUID } from 'node:crypto';
import { exportJWK, generateKeyPair, type JSONWebKeySet, SignJWT } from 'jose';
import type { GoogleUser } from '../../src/platform/signIn';

export const TOKEN_LIFETIME_SECONDS = 3600;

/** A user's consent to one OAuth client. */
export interface Grant {
  userId: string;
  clientId: string;
  scopes: readonly string[];
}

export interface TokenIssuer {
  getPublicKeys(): Promise<JSONWebKeySet>;
  issueIdToken(user: GoogleUser, audience: string): Promise<string>;
  issueAccessToken(grant: Grant): string;
  issueRefreshToken(grant: Grant): string;
  /** Returns undefined for an unknown or expired token. */
  findAccessGrant(accessToken: string): Grant | undefined;
  findRefreshGrant(refreshToken: string): Grant | undefined;
  expireAccessTokens(): void;
  /** Invalidates every access token and refresh token of the user. */
  revokeGrants(userId: string): void;
}

const ALGORITHM = 'RS256';
const KEY_ID = randomUUID();

let keyPair: ReturnType<typeof generateKeyPair> | undefined;

/** Generates one key pair per process, on first use, because RSA key generation is slow. */
function getKeyPair(): ReturnType<typeof generateKeyPair> {
  keyPair ??= generateKeyPair(ALGORITHM);
  return keyPair;
}

export function createTokenIssuer(getTimestamp: () => number): TokenIssuer {
  const accessGrants = new Map<string, Grant & { expiresAt: number }>();
  const refreshGrants = new Map<string, Grant>();
  return {
    async getPublicKeys() {
      const key = await exportJWK((await getKeyPair()).publicKey);
      return { keys: [{ ...key, kid: KEY_ID, alg: ALGORITHM, use: 'sig' }] };
    },
    async issueIdToken({ id, email, name }, audience) {
      const issuedAt = Math.floor(getTimestamp() / 1000);
      return new SignJWT({ email, email_verified: true, name })
        .setProtectedHeader({ alg: ALGORITHM, kid: KEY_ID })
        .setIssuer('https://accounts.google.com')
        .setSubject(id)
        .setAudience(audience)
        .setIssuedAt(issuedAt)
        .setExpirationTime(issuedAt + TOKEN_LIFETIME_SECONDS)
        .sign((await getKeyPair()).privateKey);
    },
    issueAccessToken(grant) {
      const token = `fake-access-${randomUUID()}`;
      const expiresAt = getTimestamp() + TOKEN_LIFETIME_SECONDS * 1000;
      accessGrants.set(token, { ...grant, expiresAt });
      return token;
    },
    issueRefreshToken(grant) {
      const token = `fake-refresh-${randomUUID()}`;
      refreshGrants.set(token, grant);
      return token;
    },
    findAccessGrant(accessToken) {
      const grant = accessGrants.get(accessToken);
      return grant && grant.expiresAt > getTimestamp() ? grant : undefined;
    },
    findRefreshGrant: refreshToken => refreshGrants.get(refreshToken),
    expireAccessTokens: () => accessGrants.clear(),
    revokeGrants(userId) {
      for (const grants of [accessGrants, refreshGrants]) {
        for (const [token, grant] of grants) {
          if (grant.userId === userId) {
            grants.delete(token);
          }
        }
      }
    },
  };
}
