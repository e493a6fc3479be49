import { type Quantity, QUANTITY_SCALE } from '@lekhapal/workbook';
import { parseNumber, parseRupees } from './numbers';

/** A stock item's unit. Quantities count the smallest part of a compound unit, so that sums are exact. */
export interface Unit {
  name?: string;
  /** For `Box of 10 Nos`: Box is 10 and Nos is 1. */
  sizesByName: Map<string, number>;
}

interface QuantityTerm {
  value: number;
  unitName: string;
}

/** The space before the second term of `10 Box 5 Nos`. */
const NEXT_TERM_PATTERN = /(?<![-)\s])\s+(?=\d)/;
const RATE_DECIMAL_COUNT = 4;

/** Parses `Nos`, `Box of 10 Nos` or `Case of 5 Box of 10 Nos`. */
export function parseUnit(text: string | undefined): Unit {
  const parts = text?.split(/ of (\d+(?:\.\d+)?) /) ?? [];
  const sizesByName = new Map<string, number>();
  let size = 1;
  for (let index = parts.length - 1; index >= 0; index -= 2) {
    sizesByName.set(parts[index], size);
    size *= Number(parts[index - 1]);
  }
  return { name: parts.at(-1), sizesByName };
}

/** `value` is NaN if `text` does not start with a number. */
function parseTerm(text: string): QuantityTerm {
  const [, numberText = '', unitName = ''] =
    /^((?:-|\(-\))?\s*[\d.,]+)(.*)$/.exec(text.trim()) ?? [];
  return { value: parseNumber(numberText) ?? NaN, unitName: unitName.trim() };
}

/** Returns the unit of a quantity that has a single term, such as `45 Pair`. */
export function findUnitName(quantityText = ''): string | undefined {
  const { unitName } = parseTerm(quantityText.split('=')[0]);
  return unitName && !NEXT_TERM_PATTERN.test(unitName) ? unitName : undefined;
}

function sumTerms(text: string, unit: Unit): number {
  const { value, unitName } = parseTerm(text);
  const size = unit.sizesByName.get(unitName);
  const isSimple =
    unit.sizesByName.size <= 1 && !NEXT_TERM_PATTERN.test(unitName);
  if (size !== undefined || isSimple || text === '0') {
    return value * (size ?? 1);
  }
  const magnitude = text
    .split(NEXT_TERM_PATTERN)
    .map(parseTerm)
    .reduce(
      (sum, term) =>
        sum +
        Math.abs(term.value) * (unit.sizesByName.get(term.unitName) ?? NaN),
      0,
    );
  return /^\(?-/.test(text) ? -magnitude : magnitude;
}

/** Parses ` 45 Pair`, `(-)5 Nos`, `10 Nos = 1 Box` or `10 Box 5 Nos`. An empty quantity is zero. */
export function parseQuantity(
  text: string | undefined,
  unit: Unit,
): Quantity | undefined {
  if (text === undefined) {
    return 0;
  }
  const quantity = Math.round(
    sumTerms(text.split('=')[0].trim(), unit) * QUANTITY_SCALE,
  );
  return Number.isSafeInteger(quantity) ? quantity : undefined;
}

/** Returns how many of `unit` make one `rateUnitName`, which can be the alternate unit in `quantityText`. */
function getRateUnitSize(
  rateUnitName: string,
  quantityText: string,
  unit: Unit,
): number {
  const [mainText, alternateText = ''] = quantityText.split('=');
  const alternate = parseTerm(alternateText);
  const alternateSize = sumTerms(mainText.trim(), unit) / alternate.value;
  if (alternate.unitName === rateUnitName && Number.isFinite(alternateSize)) {
    return Math.abs(alternateSize);
  }
  return unit.sizesByName.get(rateUnitName) ?? 1;
}

/** Parses `12.00/Nos` or `$5.00 = ₹ 415.00/Nos` into rupees per `unit`. */
export function parseRate(
  text: string | undefined,
  quantityText: string | undefined,
  unit: Unit,
): number | undefined {
  const [rupeesText, rateUnitName = ''] = (text ?? '')
    .slice(Math.max(text?.lastIndexOf('=') ?? 0, 0))
    .split('/');
  const rate =
    (parseRupees(rupeesText) ?? NaN) /
    getRateUnitSize(rateUnitName.trim(), quantityText ?? '', unit);
  return Number.isFinite(rate)
    ? Number(rate.toFixed(RATE_DECIMAL_COUNT))
    : undefined;
}
