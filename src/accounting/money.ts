import { type Paise, PAISE_PER_RUPEE } from '@lekhapal/workbook';

export { PAISE_PER_RUPEE };

const PAISE_PER_LAKH = 100_000 * PAISE_PER_RUPEE;
const LAKHS_PER_CRORE = 100;

/** Inserts Indian separators into a string of digits: `1234567` becomes `12,34,567`. */
export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

/** Sums integers, and throws if the total is too large to be exact. */
export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  const total = items.reduce((sum, item) => sum + getValue(item), 0);
  if (!Number.isSafeInteger(total)) {
    throw new RangeError(
      `The sum of ${items.length} values is not a safe integer`,
    );
  }
  return total;
}

/** Reverses the sign. Unlike unary minus, it never returns negative zero. */
export function negateAmount(amount: Paise): Paise {
  return 0 - amount;
}

function getSignPrefix(amount: Paise): string {
  return amount < 0 ? '-' : '';
}

/** `12,34,567.50` or `-500.00` */
export function formatAmount(amount: Paise): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${getSignPrefix(amount)}${groupDigits(digits.slice(0, -2))}.${digits.slice(-2)}`;
}

/** `₹12,34,567.50` or `-₹500.00` */
export function formatRupees(amount: Paise): string {
  return `${getSignPrefix(amount)}₹${formatAmount(Math.abs(amount))}`;
}

/** `₹1,200.00 Dr`, `₹300.00 Cr` or `₹0.00` */
export function formatBalance(balance: Paise): string {
  const rupees = formatRupees(Math.abs(balance));
  if (balance === 0) {
    return rupees;
  }
  return `${rupees} ${balance > 0 ? 'Dr' : 'Cr'}`;
}

/** `₹1.2 Cr`, `₹12.4 L` or `₹45,200` */
export function formatAbbreviatedRupees(amount: Paise): string {
  const prefix = `${getSignPrefix(amount)}₹`;
  const magnitude = Math.abs(amount);
  if (magnitude < PAISE_PER_LAKH) {
    return prefix + groupDigits((magnitude / PAISE_PER_RUPEE).toFixed(0));
  }
  const lakhs = magnitude / PAISE_PER_LAKH;
  const lakhsText = lakhs.toFixed(1);
  if (Number(lakhsText) < LAKHS_PER_CRORE) {
    return `${prefix}${lakhsText} L`;
  }
  return `${prefix}${(lakhs / LAKHS_PER_CRORE).toFixed(1)} Cr`;
}
