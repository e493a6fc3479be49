import { createI18n } from '../../i18n/createI18n';
import { createMobileNumberSchema } from './mobileNumberSchema';

const schema = createMobileNumberSchema(createI18n(['en']));

it.each([
  ['9876543210', '+919876543210'],
  ['919876543210', '+919876543210'],
  ['09876543210', '+919876543210'],
  [' 98765 43210 ', '+919876543210'],
  ['\u202a+91 98765-43210\u202c', '+919876543210'],
  ['971501234567', '+971501234567'],
  ['00971501234567', '+971501234567'],
])('converts %j to %s', (mobileNumber, expected) => {
  expect(schema.validateSync({ mobileNumber })).toEqual({
    mobileNumber: expected,
  });
});

it.each(['12ab', '987654321O', '9876543210, 9876543211'])(
  'rejects the characters of %j',
  mobileNumber => {
    expect(() => schema.validateSync({ mobileNumber })).toThrow(
      'Use digits only.',
    );
  },
);

it.each(['', '987654321', '+91 9876 5432', '009198765432', '9876543210987654'])(
  'rejects the length of %j',
  mobileNumber => {
    expect(() => schema.validateSync({ mobileNumber })).toThrow(
      'Enter 10 digits',
    );
  },
);
