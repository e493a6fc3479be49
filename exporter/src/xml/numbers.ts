import {
  type Paise,
  PAISE_PER_RUPEE,
  parseDecimalText,
} from '@lekhapal/workbook';
import Big from 'big.js';
import { negateAmount } from '../../../src/accounting/money';
import { createValueError, findChild, type XmlElement } from './element';

/** Tally writes the rupee sign as `I₹`, or as `?` in an encoding that lacks it. */
const RUPEE_SYMBOL_PATTERN = /I₹|\?/;
const CURRENCY_SYMBOL_PATTERN = /[^\d\s.,()-]+\.?/;

/** Parses `1,23,456.50`, `-5` or `(-)5`. The workbook's `Dr` and `Cr` are refused, because Tally's signs are the reverse. */
export function parseNumber(text: string): number | undefined {
  const value = /[cd]r/i.test(text) ? NaN : parseDecimalText(text);
  return Number.isFinite(value) ? value : undefined;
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
