import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

interface MobileCell {
  /** Distinct E.164 numbers, in the order written. */
  mobileNumbers: string[];
  hasUnreadablePart: boolean;
}

const INDIA_PREFIX = '+91';
const INDIAN_NUMBER = /^(?:\+91|0091|91)?0?([1-9]\d{9})$/;
const FOREIGN_NUMBER = /^(?:\+|00)?([1-9]\d{7,14})$/;

/** One digit too few or too many. Read as a foreign number, it could be a stranger's. */
const MISTYPED_INDIAN_NUMBER = /^(\d{1,10}|[6-9]\d{10})$/;

/** Punctuation between two numbers, or a word such as `or` or a contact's name. */
const NUMBER_SEPARATOR = /[,;:/|&\na-z]+/i;

/** Includes the dashes and bidirectional marks of a number copied from a phone's contacts. */
const DIGIT_SEPARATOR = /[\s\-.()'\u200e-\u2015\u202a-\u202e]+/;

/** A regular expression reads these, because libphonenumber is too slow to call for every ledger. */
function parseIndianNumber(digits: string): string | null {
  const match = INDIAN_NUMBER.exec(digits);
  return match && INDIA_PREFIX + match[1];
}

function parseForeignNumber(digits: string): string | null {
  const match = FOREIGN_NUMBER.exec(digits);
  if (!match || MISTYPED_INDIAN_NUMBER.test(digits)) {
    return null;
  }
  const phoneNumber = parsePhoneNumberFromString(`+${match[1]}`);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Reads Indian numbers that only spaces separate. Returns none unless every digit group is used. */
function parseAdjacentNumbers(digitGroups: string[]): string[] {
  const mobileNumbers: string[] = [];
  let pendingDigits = '';
  for (const digitGroup of digitGroups) {
    pendingDigits += digitGroup;
    const mobileNumber = parseIndianNumber(pendingDigits);
    if (mobileNumber) {
      mobileNumbers.push(mobileNumber);
      pendingDigits = '';
    }
  }
  return pendingDigits === '' ? mobileNumbers : [];
}

function parseCellPart(part: string): string[] {
  const digitGroups = part.split(DIGIT_SEPARATOR);
  const digits = digitGroups.join('');
  const mobileNumber = parseIndianNumber(digits) ?? parseForeignNumber(digits);
  return mobileNumber ? [mobileNumber] : parseAdjacentNumbers(digitGroups);
}

/** Reads phone numbers as people store them. A number with no country code is Indian. */
export function parseMobileCell(text: string): MobileCell {
  const numbersByPart = text
    .replace(/^(\d{10,})\.0$/, '$1') // A numeric column that a script saved as text.
    .split(NUMBER_SEPARATOR)
    .filter(part => /\d/.test(part))
    .map(parseCellPart);
  const mobileNumbers = [...new Set(numbersByPart.flat())];
  const hasUnreadablePart =
    mobileNumbers.length === 0
      ? text.trim() !== ''
      : numbersByPart.some(numbers => numbers.length === 0);
  return { mobileNumbers, hasUnreadablePart };
}

/**
 * Converts a number typed into a form to E.164. Returns null unless `text` is digits only: 10 for
 * an Indian number, or 11 to 15 that start with an assigned country code.
 */
export function parseTypedMobileNumber(text: string): string | null {
  const digits = text.trim();
  if (!/^[1-9]\d{9,14}$/.test(digits)) {
    return null;
  }
  return (
    parseIndianNumber(digits) ??
    parsePhoneNumberFromString(`+${digits}`)?.number ??
    null
  );
}
