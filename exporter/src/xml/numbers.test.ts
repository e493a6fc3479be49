import { parseRupees } from './numbers';

it.each([
  ['-1180.00', -1180],
  [' 24', 24],
  ['(-)5', -5],
  ['.50', 0.5],
  ['-1,23,456.50', -123456.5],
  ['-$448.44 @ ₹82.99/$ = -₹37216.04', -37216.04],
  ['$ 100.00 @ I₹ 86/$  = I₹ 8600.00', 8600],
  ['-€10.00 @ Rs. 90.50/€ = -Rs. 905.00', -905],
  ['-$10.00 @ ? 80/$ = -? 800.00', -800],
  ['10.00 AED @ 22.50 INR/ AED = 225.00 INR', 225],
])('reads the amount %s', (text, expected) => {
  expect(parseRupees(text)).toBe(expected);
});

it.each([
  'abc',
  '12,50',
  '1.2.3',
  '1e5',
  '--5',
  '-',
  '.',
  '$100.00 @ ₹80/$',
  '500 Dr',
])('refuses the amount %s', text => {
  expect(parseRupees(text)).toBeUndefined();
});
