import type { Paise } from '@lekhapal/workbook';
import { formatAmount, groupDigits } from '../accounting/money';

/** `1,200.00`, or `(-)0.40` as Tally prints a deduction. */
export function formatLineAmount(amount: Paise): string {
  return formatAmount(amount).replace('-', '(-)');
}

/** `1,200.50` or `0.125`: a rate has two to four decimals. */
export function formatRate(rupeeRate: number): string {
  return rupeeRate
    .toFixed(4)
    .replace(/0{1,2}$/, '')
    .replace(/\d+/, groupDigits);
}

/** An unknown percentage prints as an empty cell. */
export function formatPercent(percent?: number | null): string {
  return typeof percent === 'number' ? `${percent}%` : '';
}
