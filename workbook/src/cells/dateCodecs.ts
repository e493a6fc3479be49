import moment from 'moment';
import { memoize } from '../memoize';
import type { EpochDay } from '../types';
import { CellError, type CellCodec } from './codec';

export const MILLISECONDS_PER_DAY = 86_400_000;

/** The serial number of 1970-01-01. A spreadsheet counts days from 1899-12-30. */
const EPOCH_SERIAL_NUMBER = 25_569;

/** Dates outside 1950 to 2099 are mistyped years, or numbers that are not dates. */
const MIN_DATE = Date.UTC(1950, 0, 1) / MILLISECONDS_PER_DAY;
const MAX_DATE = Date.UTC(2099, 11, 31) / MILLISECONDS_PER_DAY;

/** Every accepted date has a five-digit serial number, so `20260405` is never read as one. */
const SERIAL_NUMBER = /^\d{5}(\.\d+)?$/;

/** A time with a zone does not match, because its calendar date depends on the reader's zone. */
const LOCAL_TIME_SUFFIX = /[T ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?(\s?[ap]m)?$/i;

/** Matched after each run of separators is replaced by one space. */
const DATE_FORMATS = [
  { pattern: /^\d{8}$/, format: 'YYYYMMDD' },
  { pattern: /^\d{4} \d\d? \d\d?$/, format: 'YYYY M D' },
  { pattern: /^\d\d? \d\d? (\d\d){1,2}$/, format: 'D M YYYY' },
  { pattern: /^\d\d? [a-z]{3,9} (\d\d){1,2}$/i, format: 'D MMM YYYY' },
  { pattern: /^[a-z]{3,9} \d\d? \d{4}$/i, format: 'MMM D YYYY' },
];

/** Returns NaN for an unreadable date. */
function convertToEpochDay(text: string): number {
  if (SERIAL_NUMBER.test(text)) {
    return Math.floor(Number(text)) - EPOCH_SERIAL_NUMBER;
  }
  const dateText = text
    .replace(LOCAL_TIME_SUFFIX, '')
    .replace(/[\s,./-]+/g, ' ');
  const dateFormat = DATE_FORMATS.find(({ pattern }) => pattern.test(dateText));
  if (!dateFormat) {
    return NaN;
  }
  // Strict mode would need a format for each padding, year length and month name length.
  const parsed = moment.utc(dateText, dateFormat.format, 'en');
  const isFullyParsed = parsed.parsingFlags().unusedTokens.length === 0;
  return isFullyParsed ? parsed.valueOf() / MILLISECONDS_PER_DAY : NaN;
}

/** Reads a serial number or a written date. A numeric date that ends with the year is day first. */
export const parseDateText = memoize((text: string): EpochDay | null => {
  const date = convertToEpochDay(text.trim());
  return date >= MIN_DATE && date <= MAX_DATE ? date : null;
});

/** `2026-04-05` */
export const formatIsoDate = memoize((date: EpochDay): string =>
  new Date(date * MILLISECONDS_PER_DAY).toISOString().slice(0, 10),
);

export const dateCodec: CellCodec<EpochDay> = {
  parse(cell) {
    const date = parseDateText(String(cell));
    if (date === null) {
      throw new CellError({ code: 'invalidDate' });
    }
    return date;
  },
  format: formatIsoDate,
};

/** Keeps an ISO 8601 timestamp, and reads any other date as its start in UTC. */
export const timestampCodec: CellCodec<string> = {
  parse(cell) {
    const text = String(cell);
    const isTimestamp =
      /^\d{4}-\d\d-\d\dT/.test(text) && !Number.isNaN(Date.parse(text));
    return isTimestamp
      ? text
      : `${formatIsoDate(dateCodec.parse(cell))}T00:00:00.000Z`;
  },
  format: value => value,
};
