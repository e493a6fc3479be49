import { setUpLicenceDatabase } from '../../test/setUpLicenceDatabase';
import { createSession, renewSession } from './database/sessions';
import {
  deleteUserRecords,
  listLicences,
  setPaidUntil,
} from './operatorCommands';

const EMAIL = 'owner@example.com';
const database = setUpLicenceDatabase();
let sessionToken;

beforeEach(async () => {
  ({ sessionToken } = await createSession(database.pool, {
    id: '42',
    email: EMAIL,
  }));
});

function getLicence() {
  return renewSession(database.pool, sessionToken);
}

it('lists licences with dates in Indian time', async () => {
  await database.pool.query(
    "UPDATE licences SET trial_start = '2026-03-31T20:00Z'",
  );

  expect(await listLicences(database.pool)).toBe(
    `userId\ttrialStart\tpaidUntil\temail\n42\t2026-04-01\tnone\t${EMAIL}`,
  );
});

describe('setPaidUntil', () => {
  it.each(['42', EMAIL, ' Owner@Example.com '])(
    'sets the end of the day in India for the user "%s"',
    async user => {
      await setPaidUntil(database.pool, user, '2028-03-31');

      expect((await getLicence()).paidUntil).toEqual(
        new Date('2028-03-31T23:59:59+05:30'),
      );
    },
  );

  it('clears paidUntil for "none"', async () => {
    await setPaidUntil(database.pool, EMAIL, '2028-03-31');

    await setPaidUntil(database.pool, EMAIL, 'none');

    expect((await getLicence()).paidUntil).toBeNull();
  });

  it.each(['2028-02-30', '31/03/2028', '2028-3-1', ''])(
    'rejects the date "%s"',
    async date => {
      await expect(setPaidUntil(database.pool, EMAIL, date)).rejects.toThrow(
        'YYYY-MM-DD',
      );
    },
  );

  it('rejects an unknown user', async () => {
    await expect(setPaidUntil(database.pool, '43', 'none')).rejects.toThrow(
      'No user',
    );
  });

  it('rejects an email address that two users have', async () => {
    await createSession(database.pool, { id: '43', email: EMAIL });

    await expect(setPaidUntil(database.pool, EMAIL, 'none')).rejects.toThrow(
      'Several users',
    );
  });
});

it('ends the sessions of a deleted user', async () => {
  await deleteUserRecords(database.pool, EMAIL);

  expect(await getLicence()).toBeNull();
});
