import type { FastifyRequest } from 'fastify';
import type { FakeFile } from './fileStore';
import { createStandardError } from './googleError';
import { SCOPES } from './scopes';
import type { Grant, TokenIssuer } from './tokenIssuer';

export interface Caller extends Grant {
  canAccessFile(file: FakeFile): boolean;
}

/**
 * Checks the bearer token. `drive.file` allows every operation on the files that its client
 * created; `readScope`, which a write has none of, allows the operation on all the user's files.
 */
export function authorizeRequest(
  issuer: TokenIssuer,
  request: FastifyRequest,
  readScope?: string,
): Caller {
  const accessToken = request.headers.authorization?.replace(/^Bearer /, '');
  const grant = issuer.findAccessGrant(accessToken ?? '');
  if (grant === undefined) {
    throw createStandardError('unauthenticated');
  }
  const hasReadScope = grant.scopes.some(scope => scope === readScope);
  if (!hasReadScope && !grant.scopes.includes(SCOPES.driveFile)) {
    throw createStandardError('scopeInsufficient');
  }
  return {
    ...grant,
    canAccessFile: file =>
      file.readerIds.includes(grant.userId) &&
      (hasReadScope || file.creatorClientId === grant.clientId),
  };
}
