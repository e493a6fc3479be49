import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

export interface VerifiedUser {
  id: string;
  email: string | null;
}

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** Any other error means that the keys could not be fetched, which is not the client's fault. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

/** Returns null unless `idToken` is an unexpired Google ID token for `audience`. */
export async function verifyIdToken(
  idToken: string,
  getSigningKey: JWTVerifyGetKey,
  audience: string,
): Promise<VerifiedUser | null> {
  try {
    const { payload } = await jwtVerify<{ sub: string; email?: string }>(
      idToken,
      getSigningKey,
      {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience,
        requiredClaims: ['sub', 'exp'],
      },
    );
    return { id: payload.sub, email: payload.email ?? null };
  } catch (error) {
    if (INVALID_TOKEN_ERRORS.some(errorClass => error instanceof errorClass)) {
      return null;
    }
    throw error;
  }
}
