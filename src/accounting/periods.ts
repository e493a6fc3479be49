import type { EpochDay } from '@lekhapal/workbook';
import {
  addMonths,
  formatDate,
  getMonthStart,
  getQuarterStart,
  getYear,
} from './dates';

/** A date range that includes both ends. */
export interface Period {
  from: EpochDay;
  to: EpochDay;
}

export const PERIOD_PRESETS = [
  'today',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'thisFinancialYear',
  'lastFinancialYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function createPeriod(from: EpochDay, monthCount: number): Period {
  return { from, to: addMonths(from, monthCount) - 1 };
}

/** Returns the calendar month that contains `date`. */
export function getMonth(date: EpochDay): Period {
  return createPeriod(getMonthStart(date), 1);
}

/** Returns the financial year that contains `date`. `fyStart` is the first day of any financial year. */
export function getFinancialYear(date: EpochDay, fyStart: EpochDay): Period {
  const anniversary = addMonths(
    fyStart,
    12 * (getYear(date) - getYear(fyStart)),
  );
  return createPeriod(
    anniversary <= date ? anniversary : addMonths(anniversary, -12),
    12,
  );
}

export function getPresetPeriod(
  preset: PeriodPreset,
  today: EpochDay,
  fyStart: EpochDay,
): Period {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'thisMonth':
      return getMonth(today);
    case 'lastMonth':
      return getMonth(getMonthStart(today) - 1);
    case 'thisQuarter':
      return createPeriod(getQuarterStart(today), 3);
    case 'thisFinancialYear':
      return getFinancialYear(today, fyStart);
    case 'lastFinancialYear':
      return getFinancialYear(addMonths(today, -12), fyStart);
  }
}

/** `1-Apr-26 – 31-Mar-27`, or one date for a period of one day. */
export function formatPeriod({ from, to }: Period): string {
  return from === to
    ? formatDate(from)
    : `${formatDate(from)} – ${formatDate(to)}`;
}
