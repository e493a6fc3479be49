import { buildDetails, buildLine, SHARMA } from '../../../test/pos/posBills';
import { createI18n } from '../../i18n/createI18n';
import { createBillSchema } from './billSchema';

function validate(changes) {
  return createBillSchema(createI18n(['en'])).validateSync(
    buildDetails(changes),
  );
}

it.each([
  ['no items', { lines: [] }, 'Add at least one item.'],
  ['201 items', { lines: Array(201).fill(buildLine()) }, 'at most 200 items'],
  ['a decimal comma', { lines: [buildLine({ rate: '12,50' })] }, 'as in 12.50'],
  [
    'a line above 100 crore',
    { lines: [buildLine({ quantity: '100000', rate: '100000' })] },
    'at most ₹1,00,00,00,000',
  ],
  [
    'credit to an unnamed customer',
    { paymentMode: 'credit', walkInName: ' ' },
    'needs a name or a party',
  ],
  ['a short mobile number', { walkInMobileNumber: '98765' }, '10 digits'],
])('refuses a bill with %s', (_name, changes, expectedMessage) => {
  expect(() => validate(changes)).toThrow(expectedMessage);
});

it('accepts credit to a party', () => {
  expect(validate({ paymentMode: 'credit', party: SHARMA }).party).toEqual(
    SHARMA,
  );
});

it.each([
  ['+91 98765-43210', '+919876543210'],
  [' ', ''],
])(
  'converts the mobile number %j to %j',
  (walkInMobileNumber, expectedNumber) => {
    expect(validate({ walkInMobileNumber }).walkInMobileNumber).toBe(
      expectedNumber,
    );
  },
);
