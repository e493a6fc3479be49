import type { GoogleUser } from '../../src/platform/signIn';

interface TestLogin {
  user: GoogleUser;
  description: string;
  /** Each start of the dev servers sets `trialStart` to this many days ago. */
  trialAgeDays: number;
}

export const FIRM_OWNER: GoogleUser = {
  id: '900000000000000000001',
  email: 'asha@example.com',
  name: 'Asha Mehta',
};

export const EXPIRED_OWNER: GoogleUser = {
  id: '900000000000000000003',
  email: 'tara@example.com',
  name: 'Tara Iyer',
};

export const TEST_LOGINS: TestLogin[] = [
  {
    user: FIRM_OWNER,
    description: 'Two firms, one with split years',
    trialAgeDays: 6,
  },
  {
    user: {
      id: '900000000000000000002',
      email: 'nitin@example.com',
      name: 'Nitin Rao',
    },
    description: 'No workbooks',
    trialAgeDays: 0,
  },
  {
    user: EXPIRED_OWNER,
    description: 'Trial ended',
    trialAgeDays: 31,
  },
];
