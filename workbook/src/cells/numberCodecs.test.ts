import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/builders/booksArbitrary';
import {
  amountCodec,
  dayCountCodec,
  quantityCodec,
  unitPriceCodec,
} from './numberCodecs';

describe('amounts', () => {
  it.each([
    [500, 50_000],
    [-12.5, -1250],
    [1.15, 115],
    [0.1 + 0.2, 30],
    [-0, 0],
    ['1,23,456.50', 12_345_650],
    ['123,456.50', 12_345_650],
    ['.5', 50],
    ['₹ 500', 50_000],
    ['Rs. 500/-', 50_000],
    ['Rs.500', 50_000],
    ['INR 500', 50_000],
    ['500 Dr', 50_000],
    ['500 Cr', -50_000],
    ['₹1,200.00 cr.', -120_000],
    ['(500)', -50_000],
    ['(-)500', -50_000],
    ['-₹500', -50_000],
    ['₹ -500', -50_000],
    ['−500', -50_000],
    ['0 Cr', 0],
  ])('reads %p as %p paise', (cell, expected) => {
    expect(amountCodec.parse(cell)).toBe(expected);
  });

  it.each([
    '12,50',
    '0,500',
    '1.234,50',
    '1250,000',
    '1 250',
    '-500 Cr',
    '(500) Dr',
    '$500',
    '1.2E+05',
    '0x10',
    '5 lakh',
    '#REF!',
    '-',
    '₹',
    true,
    NaN,
  ])('refuses the unreadable amount %p', cell => {
    expect(() => amountCodec.parse(cell)).toThrow('invalidAmount');
  });

  it.each([9.009, 0.001, '1.234'])('refuses to round %p to the paisa', cell => {
    expect(() => amountCodec.parse(cell)).toThrow('tooManyDecimals');
  });

  it.each([1e13, -1e300, '90,07,19,92,54,74,099.31'])(
    'refuses %p, which is too large to be exact',
    cell => {
      expect(() => amountCodec.parse(cell)).toThrow('numberTooLarge');
    },
  );

  it('reads back every amount that it writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e14, max: 1e14 }), paise => {
        expect(amountCodec.parse(amountCodec.format(paise))).toBe(paise);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 2000 },
    );
  });
});

describe('quantities', () => {
  it('keeps four decimal places', () => {
    expect(quantityCodec.parse('1,250.1255')).toBe(12_501_255);
  });

  it('refuses a unit, which may not be the unit of the item', () => {
    expect(() => quantityCodec.parse('10 Box')).toThrow('invalidNumber');
  });
});

it('keeps every decimal place of a unit price', () => {
  expect(unitPriceCodec.parse('84.7458')).toBe(84.7458);
});

describe('credit days', () => {
  it.each([30, '30', '30 Days'])('reads %p', cell => {
    expect(dayCountCodec.parse(cell)).toBe(30);
  });

  it.each([-1, 1.5, '2 months'])('refuses %p', cell => {
    expect(() => dayCountCodec.parse(cell)).toThrow('invalidWholeNumber');
  });
});
