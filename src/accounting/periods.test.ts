import { formatIsoDate, parseIsoDate } from './dates';
import { getFinancialYear, getPresetPeriod } from './periods';

const formatBounds = period => [
  formatIsoDate(period.from),
  formatIsoDate(period.to),
];

it.each([
  ['today', '2027-01-07', '2027-01-07'],
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['thisQuarter', '2027-01-01', '2027-03-31'],
  ['thisFinancialYear', '2026-04-01', '2027-03-31'],
  ['lastFinancialYear', '2025-04-01', '2026-03-31'],
])('resolves %s on 2027-01-07 to %s through %s', (preset, from, to) => {
  const period = getPresetPeriod(
    preset,
    parseIsoDate('2027-01-07'),
    parseIsoDate('2020-04-01'),
  );

  expect(formatBounds(period)).toEqual([from, to]);
});

it.each([
  ['2026-03-31', '2020-04-01', '2025-04-01', '2026-03-31'],
  ['2026-04-01', '2020-04-01', '2026-04-01', '2027-03-31'],
  ['2026-03-31', '2020-01-01', '2026-01-01', '2026-12-31'],
])(
  'finds the financial year of %s when the first one starts on %s',
  (date, fyStart, from, to) => {
    expect(
      formatBounds(getFinancialYear(parseIsoDate(date), parseIsoDate(fyStart))),
    ).toEqual([from, to]);
  },
);
