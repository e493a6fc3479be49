import { gstRateCodec } from './percentCodecs';

describe('GST rates', () => {
  it.each([
    [18, 18],
    ['18%', 18],
    ['18 %', 18],
    [0, 0],
    [2.5, 2.5],
    ['0.18%', 0.18],
  ])('reads %p as written', (cell, expected) => {
    expect(gstRateCodec.parse(cell)).toBe(expected);
  });

  it.each([
    [0.03, 3],
    [0.05, 5],
    [0.12, 12],
    [0.18, 18],
    [0.28, 28],
    [0.4, 40],
    [0.0025, 0.25],
    [0.001, 0.1],
    [0.015, 1.5],
  ])('reads the percent-formatted cell %p as %p', (cell, expected) => {
    expect(gstRateCodec.parse(cell)).toBe(expected);
  });

  it.each([0.1, 0.25, 1])('does not scale the real rate %p', rate => {
    expect(gstRateCodec.parse(rate)).toBe(rate);
  });

  it('refuses a fraction for which neither reading is a GST rate', () => {
    expect(() => gstRateCodec.parse(0.5)).toThrow('ambiguousRate');
  });

  it.each([-5, 118, 'GST', '%'])('refuses %p', cell => {
    expect(() => gstRateCodec.parse(cell)).toThrow('invalidRate');
  });

  it.each([0.05, 0.125, 0.5])(
    'reads back the written rate %p unscaled',
    rate => {
      expect(gstRateCodec.parse(gstRateCodec.format(rate))).toBe(rate);
    },
  );
});
