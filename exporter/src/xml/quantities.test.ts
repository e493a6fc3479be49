import { toQuantity } from '../../../test/builders/buildBooks';
import { parseQuantity, parseRate, parseUnit } from './quantities';

it.each([
  [' 45 Pair', 'Pair', 45],
  ['-50.000 Kgs', 'Kgs', -50],
  ['(-)5 Nos', 'Nos', -5],
  ['816.667 Kgs', undefined, 816.667],
  ['1,200 Sq. Ft.', 'Sq. Ft.', 1200],
  ['3 M2', 'M2', 3],
  ['4 Bag 50 Kg', 'Bag 50 Kg', 4],
  ['7', 'Nos', 7],
  ['10 Nos = 1 Box', 'Nos', 10],
  ['10 Box 5 Nos', 'Box of 10 Nos', 105],
  ['-1 Box 5 Nos', 'Box of 12 Nos', -17],
  ['2 Box', 'Box of 12 Nos', 24],
  ['5 Nos', 'Box of 12 Nos', 5],
  ['1 Case 2 Box 3 Nos', 'Case of 5 Box of 10 Nos', 73],
  [undefined, 'Nos', 0],
])('reads the quantity %s under the unit %s', (text, unitText, expected) => {
  expect(parseQuantity(text, parseUnit(unitText))).toBe(toQuantity(expected));
});

it.each([
  ['ten Nos', 'Nos'],
  ['10 Box 5 Nos', undefined],
  ['10 Box 5 Kg', 'Box of 10 Nos'],
  ['10 Kg', 'Box of 10 Nos'],
  ['10-5 Box', 'Box of 10 Nos'],
])('refuses the quantity %s under the unit %s', (text, unitText) => {
  expect(parseQuantity(text, parseUnit(unitText))).toBeUndefined();
});

it.each([
  ['12.00/U.', '2 U.', 'U.', 12],
  ['$5.00 = ₹ 415.00/Nos', '2 Nos', 'Nos', 415],
  ['500.00/Box', '20 Nos = 2 Box', 'Nos', 50],
  ['1200.00/Box', '1 Box 6 Nos', 'Box of 12 Nos', 100],
  [undefined, '2 Nos', 'Nos', undefined],
])(
  'reads the rate %s of %s per counted unit',
  (text, quantityText, unitText, expected) => {
    expect(parseRate(text, quantityText, parseUnit(unitText))).toBe(expected);
  },
);
