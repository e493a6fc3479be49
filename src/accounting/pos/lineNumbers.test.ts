import { findNumberError, parseTypedNumber } from './lineNumbers';

it.each([
  ['1,25,000.50', 125000.5],
  [' 12 ', 12],
  ['.5', 0.5],
  ['5.', 5],
  ['₹ 99/-', 99],
  ['Rs. 40', 40],
  ['18 %', 18],
  ['१२.५', 12.5],
  ['', 0],
])('reads %j as %d', (text, expectedValue) => {
  expect(parseTypedNumber(text)).toBe(expectedValue);
});

it.each([
  ['quantity', ' ', 'required'],
  ['quantity', '0', 'zero'],
  ['quantity', '1.00001', 'tooManyDecimals'],
  ['rate', '12,50', 'notNumber'],
  ['rate', '1e3', 'notNumber'],
  ['rate', '1.2.3', 'notNumber'],
  ['rate', '-5', 'negative'],
  ['rate', '9'.repeat(30), 'tooLarge'],
  ['rate', '0', null],
  ['discountPercent', '101', 'tooLarge'],
  ['discountPercent', '', null],
])('validates the %s %j as %s', (name, text, expectedCode) => {
  expect(findNumberError(name, text)).toBe(expectedCode);
});
