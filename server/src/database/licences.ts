import type { Pool } from 'pg';

export interface Licence {
  userId: string;
  trialStart: Date;
  paidUntil: Date | null;
}

export interface UserLicence extends Licence {
  email: string | null;
}

export const LICENCE_COLUMNS = `licences.user_id AS "userId",
  licences.trial_start AS "trialStart",
  licences.paid_until AS "paidUntil"`;

/** Returns the licences of the users with that id or email address, or all for null. */
export async function selectUserLicences(
  pool: Pool,
  userIdOrEmail: string | null,
): Promise<UserLicence[]> {
  const { rows } = await pool.query<UserLicence>(
    `SELECT users.email, ${LICENCE_COLUMNS}
     FROM licences JOIN users ON users.id = licences.user_id
     WHERE $1::text IS NULL OR users.id = $1 OR lower(users.email) = lower($1)
     ORDER BY licences.trial_start, users.id`,
    [userIdOrEmail],
  );
  return rows;
}

export async function updatePaidUntil(
  pool: Pool,
  userId: string,
  paidUntil: Date | null,
): Promise<void> {
  await pool.query('UPDATE licences SET paid_until = $2 WHERE user_id = $1', [
    userId,
    paidUntil,
  ]);
}

/** Also deletes the user's licence and sessions. */
export async function deleteUser(pool: Pool, userId: string): Promise<void> {
  await pool.query('DELETE FROM users WHERE id = $1', [userId]);
}
