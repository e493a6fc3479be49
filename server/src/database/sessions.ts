import { createHash, randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import type { VerifiedUser } from '../idToken';
import { type Licence, LICENCE_COLUMNS } from './licences';

const TOKEN_BYTE_COUNT = 32;
const IS_EXPIRED = "sessions.last_used_at <= now() - interval '90 days'";

/** The app takes the current time to be no earlier than `serverTime`. */
interface TimestampedLicence extends Licence {
  serverTime: Date;
}

function hashToken(sessionToken: string): Buffer {
  return createHash('sha256').update(sessionToken).digest();
}

/** Starts the trial on a user's first session. One statement, so concurrent calls make one licence. */
export async function createSession(
  pool: Pool,
  user: VerifiedUser,
): Promise<{ sessionToken: string; licence: TimestampedLicence }> {
  const sessionToken = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const { rows } = await pool.query<TimestampedLicence>(
    `WITH saved_user AS (
       INSERT INTO users (id, email) VALUES ($1, $2)
       ON CONFLICT (id) DO UPDATE SET email = excluded.email
       RETURNING id
     ), expired_sessions AS (
       DELETE FROM sessions WHERE user_id = $1 AND ${IS_EXPIRED}
     ), new_session AS (
       INSERT INTO sessions (token_hash, user_id, last_used_at)
       SELECT $3, id, now() FROM saved_user
     )
     INSERT INTO licences (user_id, trial_start) SELECT id, now() FROM saved_user
     -- DO NOTHING would return no row for an existing licence.
     ON CONFLICT (user_id) DO UPDATE SET trial_start = licences.trial_start
     RETURNING ${LICENCE_COLUMNS}, now() AS "serverTime"`,
    [user.id, user.email, hashToken(sessionToken)],
  );
  return { sessionToken, licence: rows[0] };
}

/** Restarts the session's idle period and returns its licence, or null for an unknown or expired token. */
export async function renewSession(
  pool: Pool,
  sessionToken: string,
): Promise<TimestampedLicence | null> {
  const { rows } = await pool.query<TimestampedLicence>(
    `UPDATE sessions SET last_used_at = now() FROM licences
     WHERE sessions.token_hash = $1 AND NOT ${IS_EXPIRED}
       AND licences.user_id = sessions.user_id
     RETURNING ${LICENCE_COLUMNS}, now() AS "serverTime"`,
    [hashToken(sessionToken)],
  );
  return rows[0] ?? null;
}

export async function deleteSession(
  pool: Pool,
  sessionToken: string,
): Promise<void> {
  await pool.query('DELETE FROM sessions WHERE token_hash = $1', [
    hashToken(sessionToken),
  ]);
}
