import {
  addMonths,
  formatDate,
  getLocalDate,
  getLocalMidnight,
  parseIsoDate,
} from './dates';

it.each(['2026-04-05T00:00:00', '2026-04-05T23:59:59'])(
  'takes the calendar date of the local time %s',
  localTime => {
    expect(formatDate(getLocalDate(new Date(localTime).getTime()))).toBe(
      '5-Apr-26',
    );
  },
);

it('starts a date at local midnight', () => {
  expect(getLocalMidnight(parseIsoDate('2026-04-05'))).toBe(
    new Date(2026, 3, 5).getTime(),
  );
});

it('ends on the last day of a shorter month', () => {
  expect(formatDate(addMonths(parseIsoDate('2026-03-31'), -1))).toBe(
    '28-Feb-26',
  );
});

it('rejects a date that does not exist', () => {
  expect(() => parseIsoDate('2026-02-30')).toThrow('got "2026-02-30"');
});
