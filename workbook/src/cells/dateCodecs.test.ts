import { dateCodec, formatIsoDate, timestampCodec } from './dateCodecs';

describe('dates', () => {
  it.each([
    46117,
    46117.99,
    '46117',
    20260405,
    '20260405',
    '2026-04-05',
    '2026/4/5',
    '2026-04-05 23:30:00',
    '5-Apr-26',
    '05-APR-2026',
    '5 April 2026',
    'April 5, 2026',
    '05/04/2026',
    '5-4-26',
    '05.04.2026',
  ])('reads %p as 5 April 2026', cell => {
    expect(formatIsoDate(dateCodec.parse(cell))).toBe('2026-04-05');
  });

  it('reads the leap day', () => {
    expect(formatIsoDate(dateCodec.parse('29/02/2028'))).toBe('2028-02-29');
  });

  it.each([
    ['a day that does not exist', '29/02/2026'],
    ['a month-first date', '04/25/2026'],
    ['an unknown month', '5-Apl-26'],
    ['a date with no year', '5-Apr'],
    ['a year alone', 2026],
    ['a mistyped year', '05/04/0026'],
    ['six digits', 260405],
    ['day-first digits', '05042026'],
    ['zero', 0],
    ['a time in another zone', '2026-04-04T18:30:00Z'],
    ['a boolean', true],
  ])('refuses %s', (_, cell) => {
    expect(() => dateCodec.parse(cell)).toThrow('invalidDate');
  });
});

describe('timestamps', () => {
  it('keeps an ISO 8601 timestamp', () => {
    expect(timestampCodec.parse('2026-04-05T10:30:00+05:30')).toBe(
      '2026-04-05T10:30:00+05:30',
    );
  });

  it('reads a date as its start', () => {
    expect(timestampCodec.parse(46117)).toBe('2026-04-05T00:00:00.000Z');
  });
});
