import { VOUCHER_TYPES } from '../types';
import {
  booleanCodec,
  createEnumCodec,
  hsnCodec,
  textCodec,
} from './textCodecs';

describe('text', () => {
  it('reads a 15-digit number as its digits', () => {
    expect(textCodec.parse(112_010_036_563_310)).toBe('112010036563310');
  });

  it('refuses a 16-digit number, whose last digit a spreadsheet loses', () => {
    expect(() => textCodec.parse(1_234_567_890_123_450)).toThrow(
      'impreciseDigits',
    );
  });
});

it.each([
  [8544, '8544'],
  [902, '0902'],
  [4_012_000, '04012000'],
  ['902', '902'],
])('reads the HSN code %p as %p', (cell, expected) => {
  expect(hsnCodec.parse(cell)).toBe(expected);
});

describe('booleans', () => {
  it.each([true, 'TRUE', 'Yes', 'y', 1, '1'])('reads %p as true', cell => {
    expect(booleanCodec.parse(cell)).toBe(true);
  });

  it.each([false, 'FALSE', 'No', 'n', 0, '0'])('reads %p as false', cell => {
    expect(booleanCodec.parse(cell)).toBe(false);
  });

  it.each(['x', 2])('refuses %p', cell => {
    expect(() => booleanCodec.parse(cell)).toThrow('invalidBoolean');
  });
});

describe('enums', () => {
  const typeCodec = createEnumCodec(VOUCHER_TYPES);

  it.each(['creditNote', 'Credit Note', 'CREDIT_NOTE'])('reads %p', cell => {
    expect(typeCodec.parse(cell)).toBe('creditNote');
  });

  it.each(['Sales Order', 'constructor'])('refuses %p', cell => {
    expect(() => typeCodec.parse(cell)).toThrow('invalidChoice');
  });
});
