import type { Paise } from '@lekhapal/workbook';
import Big from 'big.js';
import { PAISE_PER_RUPEE } from './money';

export interface GstAmounts {
  taxableAmount: Paise;
  cgstAmount: Paise;
  sgstAmount: Paise;
  igstAmount: Paise;
  cessAmount: Paise;
}

export interface TaxedAmounts extends GstAmounts {
  totalAmount: Paise;
}

/** Tally can round each tax to the rupee. */
export const MAX_ROUNDING_DIFFERENCE = PAISE_PER_RUPEE;

/** Rounds half away from zero. Adding 0 turns negative zero into zero. */
export function roundToPaise(paise: Big): Paise {
  return paise.round(0, Big.roundHalfUp).toNumber() + 0;
}

export function getTaxAmount(taxableAmount: Paise, ratePercent: number): Paise {
  return roundToPaise(new Big(taxableAmount).times(ratePercent).div(100));
}

/** Returns `rupeeRate` × (1 + `gstRate` / 100). */
export function getInclusiveRate(rupeeRate: number, gstRate: number): Paise {
  const rate = new Big(rupeeRate).times(PAISE_PER_RUPEE);
  return roundToPaise(rate.plus(rate.times(gstRate).div(100)));
}

export function sumTaxes(amounts: GstAmounts): Paise {
  return (
    amounts.cgstAmount +
    amounts.sgstAmount +
    amounts.igstAmount +
    amounts.cessAmount
  );
}
