import { createHash } from 'node:crypto';

const DIGEST_LENGTH = 32;

/** Returns a hexadecimal digest of the JSON form of `value`. */
export function computeDigest(value: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify(value))
    .digest('hex')
    .slice(0, DIGEST_LENGTH);
}
