import { parseDecimalText } from '@lekhapal/workbook';
import type { BillLine } from './billDetails';

export const LINE_NUMBER_RULES = {
  quantity: {
    isRequired: true,
    allowsZero: false,
    maxValue: 10_000_000,
    maxDecimalCount: 4,
  },
  rate: {
    isRequired: true,
    allowsZero: true,
    maxValue: 1_000_000_000,
    maxDecimalCount: 4,
  },
  discountPercent: {
    isRequired: false,
    allowsZero: true,
    maxValue: 100,
    maxDecimalCount: 2,
  },
  gstRate: {
    isRequired: false,
    allowsZero: true,
    maxValue: 100,
    maxDecimalCount: 2,
  },
} as const;

/** The limit of quantity × rate, in rupees. It keeps every sum of paise an exact integer. */
export const MAX_LINE_VALUE = 1_000_000_000;

export type LineNumberName = keyof typeof LINE_NUMBER_RULES;
export type LineNumbers = Record<LineNumberName, number>;

type NumberErrorCode =
  | 'required'
  | 'notNumber'
  | 'negative'
  | 'zero'
  | 'tooLarge'
  | 'tooManyDecimals';

const LINE_NUMBER_NAMES = Object.keys(LINE_NUMBER_RULES) as LineNumberName[];
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Reads `1,250.50`, `₹ 99/-`, `18%` or `१२`. Returns 0 for blank text, and NaN for unreadable text. */
export function parseTypedNumber(text: string): number {
  const latinText = text
    .replace(/[०-९]/g, digit => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .trim();
  return latinText === '' ? 0 : parseDecimalText(latinText.replace(/%$/, ''));
}

export function findNumberError(
  name: LineNumberName,
  text: string,
): NumberErrorCode | null {
  const rule = LINE_NUMBER_RULES[name];
  const value = parseTypedNumber(text);
  const violations: [NumberErrorCode, boolean][] = [
    ['required', rule.isRequired && text.trim() === ''],
    ['notNumber', Number.isNaN(value)],
    ['negative', value < 0],
    ['zero', value === 0 && !rule.allowsZero],
    ['tooLarge', value > rule.maxValue],
    ['tooManyDecimals', Number(value.toFixed(rule.maxDecimalCount)) !== value],
  ];
  return violations.find(([, isViolated]) => isViolated)?.[0] ?? null;
}

export function exceedsMaxLineValue({ quantity, rate }: BillLine): boolean {
  return parseTypedNumber(quantity) * parseTypedNumber(rate) > MAX_LINE_VALUE;
}

/** Returns the first of the line's numbers that breaks a rule. */
export function findInvalidNumberName(
  line: BillLine,
): LineNumberName | undefined {
  return LINE_NUMBER_NAMES.find(
    name =>
      findNumberError(name, line[name]) ||
      (name === 'rate' && exceedsMaxLineValue(line)),
  );
}

/** Returns null if the line breaks a rule. */
export function parseLineNumbers(line: BillLine): LineNumbers | null {
  if (findInvalidNumberName(line)) {
    return null;
  }
  return {
    quantity: parseTypedNumber(line.quantity),
    rate: parseTypedNumber(line.rate),
    discountPercent: parseTypedNumber(line.discountPercent),
    gstRate: parseTypedNumber(line.gstRate),
  };
}
