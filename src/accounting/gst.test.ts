import { getInclusiveRate, getTaxAmount } from './gst';

it.each([
  [100_10, 2.5, 2_50],
  [100_20, 2.5, 2_51],
  [-100_20, 2.5, -2_51],
  [-1, 2.5, 0],
])(
  'rounds the tax on %i paise at %d percent half away from zero',
  (amount, rate, expected) => {
    expect(getTaxAmount(amount, rate)).toBe(expected);
  },
);

it.each([
  [100, 18, 118_00],
  [84.7458, 18, 100_00],
  [1.005, 0, 1_01],
])('adds GST to a rate of %d at %d percent', (rate, gstRate, expected) => {
  expect(getInclusiveRate(rate, gstRate)).toBe(expected);
});
