import { MILLISECONDS_PER_DAY } from '../../accounting/dates';
import type { Licence } from '../../platform/authApi';

export const TRIAL_DAY_COUNT = 30;
const WARNING_DAY_COUNT = 7;

type LicenceState = 'trial' | 'trialEnded' | 'paid' | 'paidEnded';

export interface LicenceStatus {
  state: LicenceState;
  isActive: boolean;
  isEndingSoon: boolean;
  /** The later of the end of the trial and the end of the paid period. */
  endTimestamp: number;
  /** A partial day counts as one. Zero after `endTimestamp`. */
  remainingDayCount: number;
}

/** The current time is no earlier than `licence.serverTime`, whatever `deviceTimestamp` is. */
export function computeLicenceStatus(
  licence: Licence,
  deviceTimestamp: number,
): LicenceStatus {
  const timestamp = Math.max(deviceTimestamp, Date.parse(licence.serverTime));
  const trialEnd =
    Date.parse(licence.trialStart) + TRIAL_DAY_COUNT * MILLISECONDS_PER_DAY;
  const paidEnd = licence.paidUntil ? Date.parse(licence.paidUntil) : 0;
  const endTimestamp = Math.max(trialEnd, paidEnd);
  const period = paidEnd > trialEnd ? 'paid' : 'trial';
  const remainingMs = Math.max(0, endTimestamp - timestamp);
  const remainingDayCount = Math.ceil(remainingMs / MILLISECONDS_PER_DAY);
  const isActive = remainingDayCount > 0;
  return {
    state: isActive ? period : `${period}Ended`,
    isActive,
    isEndingSoon: isActive && remainingDayCount <= WARNING_DAY_COUNT,
    endTimestamp,
    remainingDayCount,
  };
}
