import Big from 'big.js';
import { getInclusiveRate } from '../gst';
import { PAISE_PER_RUPEE } from '../money';
import { excludeTax } from './billAmounts';
import type { BillLine } from './billDetails';
import {
  findNumberError,
  LINE_NUMBER_RULES,
  parseTypedNumber,
} from './lineNumbers';

function roundRate(rate: Big): number {
  return rate.round(LINE_NUMBER_RULES.rate.maxDecimalCount).toNumber();
}

/** Returns the rate of a valid line in rupees, without tax. */
export function getExclusiveRate(
  line: BillLine,
  ratesIncludeTax: boolean,
): number {
  const rate = parseTypedNumber(line.rate);
  return ratesIncludeTax
    ? roundRate(excludeTax(new Big(rate), parseTypedNumber(line.gstRate)))
    : rate;
}

/** Returns the item's last sale rate as the text of the rate field, or '' if it was never sold. */
export function getDefaultRate(
  { lastSaleRate, gstRate }: Pick<BillLine, 'lastSaleRate' | 'gstRate'>,
  ratesIncludeTax: boolean,
): string {
  if (lastSaleRate === null) {
    return '';
  }
  const rate =
    ratesIncludeTax && !findNumberError('gstRate', gstRate)
      ? getInclusiveRate(lastSaleRate, parseTypedNumber(gstRate)) /
        PAISE_PER_RUPEE
      : roundRate(new Big(lastSaleRate));
  // 19.5 becomes 19.50.
  return String(rate).replace(/\.\d$/, '$&0');
}

/** Returns the rate after the switch has moved to `ratesIncludeTax`. A default keeps its price; a typed rate keeps its text. */
export function getRateAfterTaxSwitch(
  line: BillLine,
  ratesIncludeTax: boolean,
): string {
  return line.rate === getDefaultRate(line, !ratesIncludeTax)
    ? getDefaultRate(line, ratesIncludeTax)
    : line.rate;
}

/** Adds `step` to a typed quantity, unless the result is not positive. An invalid quantity counts as 0. */
export function stepQuantity(quantity: string, step: 1 | -1): string {
  const value = findNumberError('quantity', quantity)
    ? 0
    : parseTypedNumber(quantity);
  return value + step > 0 ? new Big(value).plus(step).toString() : quantity;
}
