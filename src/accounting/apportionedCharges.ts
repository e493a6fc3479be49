import type { Paise } from '@lekhapal/workbook';
import { type GstAmounts, MAX_ROUNDING_DIFFERENCE, sumTaxes } from './gst';
import type { TaxableLine } from './hsnAnalysis';
import { sumBy } from './money';

const GST_SLABS = [3, 5, 12, 18, 28, 40];

/** Returns the average rate of `lines` by value, or every slab if no line has a rate. */
function getPossibleRates(lines: TaxableLine[]): number[] {
  if (!lines.some(line => line.gstRate)) {
    return GST_SLABS;
  }
  const weightedSum = lines.reduce(
    (sum, line) => sum + line.amount * (line.gstRate ?? 0),
    0,
  );
  return [weightedSum / sumBy(lines, line => line.amount)];
}

/**
 * Tally can apportion a charge or a discount over the lines of an invoice and tax it at their rates.
 * Its entry has no rate, so only the tax shows it. Returns the sum of the `charges` that
 * `totals.taxableAmount` has to include to give the tax in `totals`: none of them, all, one, or all
 * but one. Returns 0 if none of those sums does.
 */
export function getApportionedAmount(
  charges: Paise[],
  lines: TaxableLine[],
  totals: GstAmounts,
): Paise {
  const taxAmount = sumTaxes(totals) - totals.cessAmount;
  if (charges.length === 0 || taxAmount === 0) {
    return 0;
  }
  const rates = getPossibleRates(lines);
  const explainsTax = (amount: Paise): boolean =>
    rates.some(rate => {
      const expectedTax = ((totals.taxableAmount + amount) * rate) / 100;
      return Math.abs(expectedTax - taxAmount) <= MAX_ROUNDING_DIFFERENCE;
    });
  const chargeTotal = sumBy(charges, charge => charge);
  const totalsWithoutOne = charges.map(charge => chargeTotal - charge);
  const amounts = [0, chargeTotal].concat(charges, totalsWithoutOne);
  return amounts.find(explainsTax) ?? 0;
}
