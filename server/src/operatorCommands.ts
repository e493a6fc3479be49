import type { Pool } from 'pg';
import {
  deleteUser,
  selectUserLicences,
  updatePaidUntil,
  type UserLicence,
} from './database/licences';

/** The operator's dates are calendar dates in India, which has no daylight saving time. */
const INDIA_UTC_OFFSET_MS = 330 * 60_000;
const TABLE_HEADER = ['userId', 'trialStart', 'paidUntil', 'email'];

function formatDate(time: Date): string {
  const indiaTime = new Date(time.getTime() + INDIA_UTC_OFFSET_MS);
  return indiaTime.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the last second of the date, or null for `none`. */
function parsePaidUntil(text: string): Date | null {
  if (text === 'none') {
    return null;
  }
  const time = new Date(Date.parse(`${text}T23:59:59Z`) - INDIA_UTC_OFFSET_MS);
  if (Number.isNaN(time.getTime()) || formatDate(time) !== text) {
    throw new Error(`Expected a date as YYYY-MM-DD or "none", got "${text}"`);
  }
  return time;
}

function formatTable(licences: UserLicence[]): string {
  const rows = licences.map(({ userId, trialStart, paidUntil, email }) => [
    userId,
    formatDate(trialStart),
    paidUntil ? formatDate(paidUntil) : 'none',
    email,
  ]);
  return [TABLE_HEADER, ...rows].map(row => row.join('\t')).join('\n');
}

async function findUserId(pool: Pool, userIdOrEmail: string): Promise<string> {
  const licences = await selectUserLicences(pool, userIdOrEmail.trim());
  if (licences.length === 0) {
    throw new Error(`No user has the id or email "${userIdOrEmail}"`);
  }
  if (licences.length > 1) {
    throw new Error(
      `Several users have the email "${userIdOrEmail}". Pass one userId:\n${formatTable(licences)}`,
    );
  }
  return licences[0].userId;
}

/** Returns a tab-separated table. */
export async function listLicences(pool: Pool): Promise<string> {
  return formatTable(await selectUserLicences(pool, null));
}

/** Returns the updated licence as a table. */
export async function setPaidUntil(
  pool: Pool,
  userIdOrEmail: string,
  date: string,
): Promise<string> {
  const paidUntil = parsePaidUntil(date);
  const userId = await findUserId(pool, userIdOrEmail);
  await updatePaidUntil(pool, userId, paidUntil);
  return formatTable(await selectUserLicences(pool, userId));
}

export async function deleteUserRecords(
  pool: Pool,
  userIdOrEmail: string,
): Promise<string> {
  const userId = await findUserId(pool, userIdOrEmail);
  await deleteUser(pool, userId);
  return `Deleted user ${userId} with its licence and sessions`;
}
