import type { Clock } from '../../src/platform/device';

export const DEFAULT_TODAY = '2026-09-15';

interface FakeClock extends Clock {
  advanceTime(milliseconds: number): void;
}

/** Starts at noon of `isoDate` in the local time zone, and moves only through `advanceTime`. */
export function createFakeClock(isoDate: string = DEFAULT_TODAY): FakeClock {
  let timestamp = new Date(`${isoDate}T12:00:00`).getTime();
  return {
    getTimestamp: () => timestamp,
    advanceTime(milliseconds) {
      timestamp += milliseconds;
    },
  };
}
