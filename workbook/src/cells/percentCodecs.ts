import { CellError, type CellCodec } from './codec';
import { parseNumber } from './numberCodecs';

export interface Percentage {
  value: number;
  /** True for a value up to 1 with no percent sign: a spreadsheet stores a typed `18%` as 0.18. */
  mayBeFraction: boolean;
}

const GST_RATES = [0.1, 0.25, 1, 1.5, 3, 5, 6, 7.5, 12, 18, 28, 40];
const RATE_TOLERANCE = 1e-9;

function isInFractionRange(value: number): boolean {
  return value > 0 && value <= 1;
}

export const percentageCodec: CellCodec<Percentage> = {
  parse(cell) {
    const hasPercentSign = typeof cell === 'string' && cell.endsWith('%');
    const value = parseNumber(
      hasPercentSign ? cell.slice(0, -1) : cell,
      'invalidRate',
    );
    return {
      value,
      mayBeFraction: !hasPercentSign && isInFractionRange(value),
    };
  },
  format: ({ value }) => (isInFractionRange(value) ? `${value}%` : value),
};

function findGstRate(value: number): number | undefined {
  return GST_RATES.find(rate => Math.abs(rate - value) < RATE_TOLERANCE);
}

/** No GST rate is 100 times another, so 0.25 is a rate, 0.18 is 18%, and 0.5 is refused. */
export const gstRateCodec: CellCodec<number> = {
  parse(cell) {
    const { value, mayBeFraction } = percentageCodec.parse(cell);
    if (value < 0 || value > 100) {
      throw new CellError({ code: 'invalidRate' });
    }
    const rate = mayBeFraction
      ? (findGstRate(value) ?? findGstRate(value * 100))
      : value;
    if (rate === undefined) {
      throw new CellError({ code: 'ambiguousRate' });
    }
    return rate;
  },
  format: value => percentageCodec.format({ value, mayBeFraction: false }),
};
