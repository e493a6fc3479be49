import { getNumberOrder } from './numberOrder';

it.each([
  ['2', '10'],
  ['', '0'],
  ['009', '10'],
  ['INV-9', 'inv-10'],
  ['25-26/99', '25-26/100'],
  ['25-26/100', '26-27/1'],
  ['12', '12A'],
  ['999999999', '1000000000'],
])('sorts "%s" before "%s"', (first, second) => {
  expect(getNumberOrder(first) < getNumberOrder(second)).toBe(true);
});

it('ignores case and leading zeros', () => {
  expect(getNumberOrder('inv-007')).toBe(getNumberOrder('INV-7'));
});
