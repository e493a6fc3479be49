import type { Company, Paise } from '@lekhapal/workbook';
import Big from 'big.js';
import {
  getTaxAmount,
  type GstAmounts,
  roundToPaise,
  sumTaxes,
  type TaxedAmounts,
} from '../gst';
import { findGstState } from '../gstStates';
import { PAISE_PER_RUPEE, sumBy } from '../money';
import type { BillDetails, BillLine, BillParty } from './billDetails';
import { type LineNumbers, parseLineNumbers } from './lineNumbers';

/** `intrastate` charges CGST and SGST, and `interstate` charges IGST. */
type TaxMode = 'none' | 'intrastate' | 'interstate';

export interface BillAmounts {
  /** In the order of the bill's lines. */
  lineAmounts: TaxedAmounts[];
  /** Its `totalAmount` is rounded to the rupee. */
  totals: TaxedAmounts;
}

const ZERO_NUMBERS: LineNumbers = {
  quantity: 0,
  rate: 0,
  discountPercent: 0,
  gstRate: 0,
};

/** A walk-in customer, and a party whose state is unknown, buy within the seller's state. */
export function getTaxMode(
  seller: Pick<Company, 'gstin' | 'state'>,
  party: Pick<BillParty, 'gstin' | 'state'> | null,
): TaxMode {
  if (!seller.gstin) {
    return 'none';
  }
  const sellerState = findGstState(seller);
  const partyState = party && findGstState(party);
  return sellerState && partyState && sellerState.code !== partyState.code
    ? 'interstate'
    : 'intrastate';
}

export function excludeTax(inclusiveValue: Big, gstRate: number): Big {
  return inclusiveValue.times(100).div(new Big(gstRate).plus(100));
}

function getGstAmounts(
  taxableAmount: Paise,
  gstRate: number,
  taxMode: TaxMode,
): GstAmounts {
  const halfRateAmount =
    taxMode === 'intrastate' ? getTaxAmount(taxableAmount, gstRate / 2) : 0;
  return {
    taxableAmount,
    cgstAmount: halfRateAmount,
    sgstAmount: halfRateAmount,
    igstAmount:
      taxMode === 'interstate' ? getTaxAmount(taxableAmount, gstRate) : 0,
    cessAmount: 0,
  };
}

function getLineAmounts(
  line: BillLine,
  ratesIncludeTax: boolean,
  taxMode: TaxMode,
): TaxedAmounts {
  const numbers = parseLineNumbers(line) ?? ZERO_NUMBERS;
  const gstRate = taxMode === 'none' ? 0 : numbers.gstRate;
  const value = new Big(numbers.quantity)
    .times(numbers.rate)
    .times(PAISE_PER_RUPEE)
    .times(new Big(100).minus(numbers.discountPercent))
    .div(100);
  const taxableValue = ratesIncludeTax ? excludeTax(value, gstRate) : value;
  const amounts = getGstAmounts(roundToPaise(taxableValue), gstRate, taxMode);
  return {
    ...amounts,
    // The customer pays a quoted inclusive price, even if its rounded parts sum to a paisa more or less.
    totalAmount: ratesIncludeTax
      ? roundToPaise(value)
      : amounts.taxableAmount + sumTaxes(amounts),
  };
}

/** A line that breaks a rule counts as zero, so that the totals of an unfinished form can be shown. */
export function getBillAmounts(
  { lines, ratesIncludeTax }: Pick<BillDetails, 'lines' | 'ratesIncludeTax'>,
  taxMode: TaxMode,
): BillAmounts {
  const lineAmounts = lines.map(line =>
    getLineAmounts(line, ratesIncludeTax, taxMode),
  );
  const sumLines = (name: keyof TaxedAmounts): Paise =>
    sumBy(lineAmounts, amounts => amounts[name]);
  return {
    lineAmounts,
    totals: {
      taxableAmount: sumLines('taxableAmount'),
      cgstAmount: sumLines('cgstAmount'),
      sgstAmount: sumLines('sgstAmount'),
      igstAmount: sumLines('igstAmount'),
      cessAmount: 0,
      totalAmount:
        Math.round(sumLines('totalAmount') / PAISE_PER_RUPEE) * PAISE_PER_RUPEE,
    },
  };
}

/** Returns the lines between the taxable value and the total, without those that are zero. */
export function getBillCharges(
  totals: TaxedAmounts,
): { name: string; amount: Paise }[] {
  return [
    { name: 'CGST', amount: totals.cgstAmount },
    { name: 'SGST', amount: totals.sgstAmount },
    { name: 'IGST', amount: totals.igstAmount },
    { name: 'Round Off', amount: getRoundOffAmount(totals) },
  ].filter(charge => charge.amount !== 0);
}

export function getRoundOffAmount(totals: TaxedAmounts): Paise {
  return totals.totalAmount - totals.taxableAmount - sumTaxes(totals);
}
