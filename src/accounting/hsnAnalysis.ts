import type { Paise } from '@lekhapal/workbook';
import Big from 'big.js';
import {
  getTaxAmount,
  type GstAmounts,
  MAX_ROUNDING_DIFFERENCE,
  roundToPaise,
} from './gst';
import { sumBy } from './money';

export interface TaxableLine {
  hsn?: string | null;
  /** Absent if the books do not state it, which differs from a rate of 0. */
  gstRate?: number | null;
  amount: Paise;
}

interface HsnRow extends GstAmounts {
  hsn: string;
  /** CGST and SGST are each charged at half of it. */
  gstRate: number;
}

interface HsnGroup {
  hsn: string;
  gstRate: number | null;
  amount: Paise;
}

function sumValues(values: number[]): number {
  return sumBy(values, value => value);
}

/** Adds to the row with the largest weight whatever `shares` lack of `total`. */
function addRemainder(
  shares: Paise[],
  total: Paise,
  weights: Paise[],
): Paise[] {
  const remainder = total - sumValues(shares);
  const largestIndex = weights.reduce(
    (largest, weight, index) =>
      Math.abs(weight) > Math.abs(weights[largest]) ? index : largest,
    0,
  );
  return shares.map((share, index) =>
    index === largestIndex ? share + remainder : share,
  );
}

function splitProportionally(total: Paise, weights: Paise[]): Paise[] {
  const totalWeight = sumValues(weights);
  const shares = weights.map(weight =>
    totalWeight === 0
      ? 0
      : roundToPaise(new Big(total).times(weight).div(totalWeight)),
  );
  return addRemainder(shares, total, weights);
}

/** A discount on the whole invoice makes `taxableAmount` less than the lines, and reduces each group. */
function groupLines(lines: TaxableLine[], taxableAmount: Paise): HsnGroup[] {
  const groupsByKey = new Map<string, HsnGroup>();
  for (const line of lines) {
    const hsn = line.hsn ?? '';
    const gstRate = line.gstRate ?? null;
    const key = `${gstRate} ${hsn}`;
    const amount = (groupsByKey.get(key)?.amount ?? 0) + line.amount;
    groupsByKey.set(key, { hsn, gstRate, amount });
  }
  const groups = [...groupsByKey.values()];
  const amounts = splitProportionally(
    taxableAmount,
    groups.map(group => group.amount),
  );
  return groups.map((group, index) => ({ ...group, amount: amounts[index] }));
}

/** Returns the amounts of the groups that match, and 0 for the others. If none matches, all do. */
function getWeights(
  groups: HsnGroup[],
  isMatch: (group: HsnGroup) => boolean,
): Paise[] {
  const hasMatch = groups.some(isMatch);
  return groups.map(group => (!hasMatch || isMatch(group) ? group.amount : 0));
}

function isRateMissing(group: HsnGroup): boolean {
  return group.gstRate === null;
}

/** Splits one tax, charged at `rateFraction` of each group's GST rate, so that it sums to `total`. */
function splitTax(
  total: Paise,
  groups: HsnGroup[],
  rateFraction: number,
): Paise[] {
  const computedTaxes = groups.map(({ amount, gstRate }) =>
    total === 0 ? 0 : getTaxAmount(amount, (gstRate ?? 0) * rateFraction),
  );
  const difference = total - sumValues(computedTaxes);
  if (Math.abs(difference) <= MAX_ROUNDING_DIFFERENCE) {
    const taxedAmounts = getWeights(groups, group => Boolean(group.gstRate));
    return addRemainder(computedTaxes, total, taxedAmounts);
  }
  if (difference > 0 && groups.some(isRateMissing)) {
    return splitProportionally(
      difference,
      getWeights(groups, isRateMissing),
    ).map((share, index) => share + computedTaxes[index]);
  }
  // A rate taken from the item's master has changed since the invoice.
  return splitProportionally(total, computedTaxes);
}

/** Returns the stated rate if it explains `taxAmount`, and otherwise the rate that does. */
function getChargedRate(
  { amount, gstRate }: HsnGroup,
  taxAmount: Paise,
): number {
  const difference = taxAmount - getTaxAmount(amount, gstRate ?? 0);
  const isExplained =
    gstRate !== null && Math.abs(difference) <= 2 * MAX_ROUNDING_DIFFERENCE;
  return isExplained || amount === 0
    ? (gstRate ?? 0)
    : new Big(taxAmount).times(100).div(amount).round(1).toNumber();
}

/** Groups `lines` by HSN and rate, in order of appearance. Each column sums to its value in `totals`. */
export function analyzeByHsn(
  lines: TaxableLine[],
  totals: GstAmounts,
): HsnRow[] {
  const groups = groupLines(lines, totals.taxableAmount);
  const cgstAmounts = splitTax(totals.cgstAmount, groups, 0.5);
  const sgstAmounts = splitTax(totals.sgstAmount, groups, 0.5);
  const igstAmounts = splitTax(totals.igstAmount, groups, 1);
  // The books hold no cess rate. Cess applies to the goods in the highest GST slab.
  const highestRate = groups.reduce(
    (highest, group) => Math.max(highest, group.gstRate ?? 0),
    0,
  );
  const cessAmounts = splitProportionally(
    totals.cessAmount,
    getWeights(groups, group => group.gstRate === highestRate),
  );
  return groups.map((group, index) => ({
    hsn: group.hsn,
    gstRate: getChargedRate(
      group,
      cgstAmounts[index] + sgstAmounts[index] + igstAmounts[index],
    ),
    taxableAmount: group.amount,
    cgstAmount: cgstAmounts[index],
    sgstAmount: sgstAmounts[index],
    igstAmount: igstAmounts[index],
    cessAmount: cessAmounts[index],
  }));
}
