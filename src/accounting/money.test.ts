import {
  formatAbbreviatedRupees,
  formatAmount,
  formatBalance,
  negateAmount,
  sumBy,
} from './money';

it.each([
  [0, '0.00'],
  [2, '0.02'],
  [99_999, '999.99'],
  [100_000, '1,000.00'],
  [12_345_678_900, '12,34,56,789.00'],
  [-50_050, '-500.50'],
])('formats %d paise as %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

it.each([
  [120_000, '₹1,200.00 Dr'],
  [-30_000, '₹300.00 Cr'],
  [0, '₹0.00'],
])('formats the balance %d as %s', (balance, expected) => {
  expect(formatBalance(balance)).toBe(expected);
});

it.each([
  [4_520_040, '₹45,200'],
  [124_000_000, '₹12.4 L'],
  [999_999_999, '₹1.0 Cr'],
  [-1_200_000_000, '-₹1.2 Cr'],
])('abbreviates %d paise as %s', (amount, expected) => {
  expect(formatAbbreviatedRupees(amount)).toBe(expected);
});

it('negates zero to positive zero', () => {
  expect(negateAmount(0)).toBe(0);
});

it('rejects a sum beyond the safe integer range', () => {
  expect(() => sumBy([Number.MAX_SAFE_INTEGER, 1], value => value)).toThrow(
    RangeError,
  );
});
