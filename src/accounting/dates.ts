import {
  type EpochDay,
  formatIsoDate,
  MILLISECONDS_PER_DAY,
} from '@lekhapal/workbook';
import moment from 'moment';

export { formatIsoDate, MILLISECONDS_PER_DAY };

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

function convertToMoment(date: EpochDay): moment.Moment {
  return moment.utc(date * MILLISECONDS_PER_DAY);
}

function convertToEpochDay(utcMoment: moment.Moment): EpochDay {
  return Math.floor(utcMoment.valueOf() / MILLISECONDS_PER_DAY);
}

/** Caches per date, because moment is too slow to call for every row of a report. */
function createDateFormatter(format: string): (date: EpochDay) => string {
  const cache = new Map<EpochDay, string>();
  return date => {
    const text = cache.get(date) ?? convertToMoment(date).format(format);
    cache.set(date, text);
    return text;
  };
}

/** `5-Apr-26`, as Tally shows it. */
export const formatDate = createDateFormatter('D-MMM-YY');

/** `April 2026` */
export const formatMonth = createDateFormatter('MMMM YYYY');

/** `Apr` */
export const formatShortMonth = createDateFormatter('MMM');

/** `5 Apr, 2:30 PM`, in the device's time zone. */
export function formatTimestamp(timestamp: number): string {
  return moment(timestamp).format('D MMM, h:mm A');
}

export function parseIsoDate(text: string): EpochDay {
  const parsed = moment.utc(text, ISO_DATE_FORMAT, true);
  if (!parsed.isValid()) {
    throw new RangeError(
      `Expected a date as ${ISO_DATE_FORMAT}, got "${text}"`,
    );
  }
  return convertToEpochDay(parsed);
}

/** Returns the calendar date of `timestamp` in the device's time zone. */
export function getLocalDate(timestamp: number): EpochDay {
  return convertToEpochDay(moment(timestamp).utc(true));
}

/** Returns the timestamp at which `date` starts in the device's time zone. */
export function getLocalMidnight(date: EpochDay): number {
  return moment(formatIsoDate(date)).valueOf();
}

export function addMonths(date: EpochDay, monthCount: number): EpochDay {
  return convertToEpochDay(convertToMoment(date).add(monthCount, 'months'));
}

export function getMonthStart(date: EpochDay): EpochDay {
  return convertToEpochDay(convertToMoment(date).startOf('month'));
}

export function getQuarterStart(date: EpochDay): EpochDay {
  return convertToEpochDay(convertToMoment(date).startOf('quarter'));
}

export function getYear(date: EpochDay): number {
  return convertToMoment(date).year();
}
