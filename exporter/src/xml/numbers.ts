import { type Paise, PAISE_PER_RUPEE } from '@lekhapal/workbook';
import Big from 'big.js';
import { negateAmount } from '../../../src/accounting/money';
import { createValueError, findChild, type XmlElement } from './element';

/** A comma must be a group separator, so `12,50` does not match. */
const UNSIGNED_NUMBER_PATTERN =
  /^(\d{1,13}|\d{1,3}(,\d{2,3}){0,4},\d{3}|(?=\.))(\.\d{1,20})?$/;
const MINUS_SIGN_PATTERN = /^(-|\(-\))\s*/;
/** Tally writes `?` for a rupee sign that the encoding lacks. */
const RUPEE_SYMBOL_PATTERN = /(I?₹|Rs\.?|INR|\?) ?/;
const CURRENCY_SYMBOL_PATTERN = /[^\d\s.,()-]+\.?/;

/** Parses `1,23,456.50`, `-5` or `(-)5`. */
export function parseNumber(text: string): number | undefined {
  const unsignedText = text.trim().replace(MINUS_SIGN_PATTERN, '');
  if (!UNSIGNED_NUMBER_PATTERN.test(unsignedText)) {
    return undefined;
  }
  const magnitude = Number(unsignedText.replaceAll(',', ''));
  return unsignedText === text.trim() ? magnitude : 0 - magnitude;
}

/** Parses an amount in the base currency, which follows the `=` of `-$448.44 @ ₹82.99/$ = -₹37216.04`. */
export function parseRupees(text: string): number | undefined {
  const equalsIndex = text.lastIndexOf('=');
  const symbolPattern =
    equalsIndex < 0 ? RUPEE_SYMBOL_PATTERN : CURRENCY_SYMBOL_PATTERN;
  return parseNumber(text.slice(equalsIndex + 1).replace(symbolPattern, ''));
}

export function isForeignAmount(element: XmlElement, tag: string): boolean {
  return findChild(element, tag)?.text.includes('=') ?? false;
}

/** Returns an amount with debit positive. Tally writes a debit as negative. */
export function getAmount(element: XmlElement, tag: string): Paise | undefined {
  const field = findChild(element, tag);
  if (!field) {
    return undefined;
  }
  const rupees = parseRupees(field.text);
  const paise =
    rupees === undefined
      ? NaN
      : new Big(rupees).times(PAISE_PER_RUPEE).round().toNumber();
  if (!Number.isSafeInteger(paise)) {
    throw createValueError(field, 'an amount');
  }
  return negateAmount(paise);
}

/** Returns a number that no report sums, or undefined if it is unreadable. */
export function getNumber(
  element: XmlElement,
  tag: string,
): number | undefined {
  return parseNumber(findChild(element, tag)?.text.replace('%', '') ?? '');
}
