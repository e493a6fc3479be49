import { formatAmountInWords } from './amountInWords';

it.each([
  [0, 'INR Zero Only'],
  [2, 'INR Two paise Only'],
  [20, 'INR Twenty paise Only'],
  [118_00, 'INR One Hundred Eighteen Only'],
  [117_60, 'INR One Hundred Seventeen and Sixty paise Only'],
  [1_00_001_00, 'INR One Lakh One Only'],
  [
    12_34_56_789_00,
    'INR Twelve Crore Thirty Four Lakh Fifty Six Thousand Seven Hundred Eighty Nine Only',
  ],
  [250_00_00_000_00, 'INR Two Hundred Fifty Crore Only'],
  [-5_00, 'INR Minus Five Only'],
])('writes %i paise as "%s"', (amount, expected) => {
  expect(formatAmountInWords(amount)).toBe(expected);
});
