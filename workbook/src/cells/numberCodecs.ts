import type { WorkbookIssueCode } from '../issues';
import { QUANTITY_SCALE } from '../types';
import { CellError, type CellCodec, type FilledCell } from './codec';
import { parseDecimalText } from './decimalText';

export const PAISE_PER_RUPEE = 100;

/** One lakh crore rupees in paise. A cell's floating-point number is still exact to the paisa there. */
const MAX_SCALED_MAGNITUDE = 1e14;

/** The error that a formula such as `=0.1+0.2` may leave, as a fraction of the smallest unit. */
const FORMULA_TOLERANCE = 1e-3;

export function parseNumber(
  cell: FilledCell,
  errorCode: WorkbookIssueCode,
): number {
  const value =
    typeof cell === 'number' ? cell : parseDecimalText(String(cell));
  if (!Number.isFinite(value)) {
    throw new CellError({ code: errorCode });
  }
  return value;
}

/** Reads integers in units of 1 / `scale`. It refuses extra decimals, because rounding changes a figure. */
function createFixedPointCodec(
  scale: number,
  errorCode: WorkbookIssueCode,
): CellCodec<number> {
  const decimalCount = String(scale).length - 1;
  return {
    parse(cell) {
      const scaled = parseNumber(cell, errorCode) * scale;
      if (scaled > MAX_SCALED_MAGNITUDE || scaled < -MAX_SCALED_MAGNITUDE) {
        throw new CellError({ code: 'numberTooLarge' });
      }
      // Adding zero converts negative zero to zero.
      const rounded = Math.round(scaled) + 0;
      if (rounded !== scaled && !isWithinTolerance(scaled, rounded)) {
        throw new CellError({ code: 'tooManyDecimals', limit: decimalCount });
      }
      return rounded;
    },
    format: value => value / scale,
  };
}

function isWithinTolerance(scaled: number, rounded: number): boolean {
  const tolerance = FORMULA_TOLERANCE + Math.abs(scaled) * Number.EPSILON;
  return Math.abs(scaled - rounded) <= tolerance;
}

export const amountCodec = createFixedPointCodec(
  PAISE_PER_RUPEE,
  'invalidAmount',
);

export const quantityCodec = createFixedPointCodec(
  QUANTITY_SCALE,
  'invalidNumber',
);

/** A price in rupees, with any number of decimals. */
export const unitPriceCodec: CellCodec<number> = {
  parse(cell) {
    const value = parseNumber(cell, 'invalidAmount');
    if (Math.abs(value) * PAISE_PER_RUPEE > MAX_SCALED_MAGNITUDE) {
      throw new CellError({ code: 'numberTooLarge' });
    }
    return value;
  },
  format: value => value,
};

export const wholeNumberCodec: CellCodec<number> = {
  parse(cell) {
    const value = parseNumber(cell, 'invalidWholeNumber');
    if (!Number.isSafeInteger(value) || value < 0) {
      throw new CellError({ code: 'invalidWholeNumber' });
    }
    return value;
  },
  format: value => value,
};

/** Also reads `30 Days`, as Tally shows a credit period. */
export const dayCountCodec: CellCodec<number> = {
  parse: cell => wholeNumberCodec.parse(String(cell).replace(/days?$/i, '')),
  format: value => value,
};
