import { computeLicenceStatus } from './licenceStatus';

const LICENCE = {
  userId: '1',
  trialStart: '2026-04-01T10:00Z',
  paidUntil: null,
  serverTime: '2026-04-01T10:00Z',
};

it.each([
  ['2026-04-01T10:00Z', null, 'trial', 30],
  ['2026-05-01T09:59Z', null, 'trial', 1],
  ['2026-05-01T10:00Z', null, 'trialEnded', 0],
  ['2026-04-21T10:00Z', '2026-04-10T10:00Z', 'trial', 10],
  ['2026-04-21T10:00Z', '2026-06-01T10:00Z', 'paid', 41],
  ['2026-05-31T10:00Z', '2026-06-01T10:00Z', 'paid', 1],
  ['2026-06-01T10:00Z', '2026-06-01T10:00Z', 'paidEnded', 0],
])(
  'at %s with paidUntil %s gives %s with %i days left',
  (time, paidUntil, state, remainingDayCount) => {
    const status = computeLicenceStatus(
      { ...LICENCE, paidUntil },
      Date.parse(time),
    );

    expect(status).toMatchObject({
      state,
      remainingDayCount,
      isActive: remainingDayCount > 0,
    });
  },
);

it.each([
  ['2026-04-23T10:00Z', false],
  ['2026-04-24T10:00Z', true],
  ['2026-05-02T10:00Z', false],
])('at %s sets isEndingSoon to %s', (time, isEndingSoon) => {
  expect(computeLicenceStatus(LICENCE, Date.parse(time))).toMatchObject({
    isEndingSoon,
  });
});
