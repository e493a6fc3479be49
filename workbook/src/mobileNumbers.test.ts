import { parseMobileCell, parseTypedMobileNumber } from './mobileNumbers';

describe('parseMobileCell', () => {
  it.each([
    '9876543210',
    '+91 98765-43210',
    '09876543210',
    '919876543210',
    '0091 98765 43210',
    '(+91) 98765.43210',
    '9876543210.0',
    'Mob: 9876543210 (Ramesh)',
    '\u202a+91 98765\u00a043210\u202c',
    '9876543210, +919876543210',
  ])('reads one number in %p', text => {
    expect(parseMobileCell(text)).toEqual({
      mobileNumbers: ['+919876543210'],
      hasUnreadablePart: false,
    });
  });

  it.each([
    '9123456789, 9876543210',
    '9123456789/9876543210',
    '9123456789 or 09876543210',
    '91234 56789 98765 43210',
    '9123456789 919876543210',
    '+91 91234-56789\n+91 98765-43210',
  ])('reads two numbers in %p', text => {
    expect(parseMobileCell(text).mobileNumbers).toEqual([
      '+919123456789',
      '+919876543210',
    ]);
  });

  it.each([
    ['+971 50 123 4567', '+971501234567'],
    ['971501234567', '+971501234567'],
    ['+65 8123 4567', '+6581234567'],
  ])('reads the foreign number %p', (text, expected) => {
    expect(parseMobileCell(text).mobileNumbers).toEqual([expected]);
  });

  it.each([
    'N/A',
    '987654321',
    '79876543210',
    '98765O3210',
    '0000000000',
    '9.87654E+09',
    '+91 98765 4321',
  ])('finds no number in %p', text => {
    expect(parseMobileCell(text)).toEqual({
      mobileNumbers: [],
      hasUnreadablePart: true,
    });
  });

  it('keeps the readable number beside an unreadable one', () => {
    expect(parseMobileCell('9876543210/11')).toEqual({
      mobileNumbers: ['+919876543210'],
      hasUnreadablePart: true,
    });
  });

  it('treats an empty cell as readable', () => {
    expect(parseMobileCell('')).toEqual({
      mobileNumbers: [],
      hasUnreadablePart: false,
    });
  });
});

describe('parseTypedMobileNumber', () => {
  it.each([
    ['9876543210', '+919876543210'],
    [' 9123456789 ', '+919123456789'],
    ['919876543210', '+919876543210'],
    ['12025550123', '+12025550123'],
    ['491234567890123', '+491234567890123'],
  ])('converts %p to %p', (text, expected) => {
    expect(parseTypedMobileNumber(text)).toBe(expected);
  });

  it.each([
    ['letters', '12ab'],
    ['nine digits', '987654321'],
    ['sixteen digits', '9198765432101234'],
    ['a space', '98765 43210'],
    ['a trunk prefix', '09876543210'],
    ['an unassigned country code', '99912345678'],
    ['empty text', ''],
  ])('refuses %s', (_, text) => {
    expect(parseTypedMobileNumber(text)).toBeNull();
  });
});
