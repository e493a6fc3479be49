import { createLocalJWKSet } from 'jose';
import { createTokenIssuer } from '../../dev/google/tokenIssuer';
import { TEST_CLIENT_ID } from '../../test/fakes/googleSignIn';
import { TEST_USER } from '../../test/fakes/signIn';
import { setUpLicenceDatabase } from '../../test/setUpLicenceDatabase';
import { buildApp } from './app';
import { parseServerConfig } from './config';

const database = setUpLicenceDatabase();
const issuer = createTokenIssuer(Date.now);
let app;

async function startApp(environment = {}, getSigningKey) {
  await app?.close();
  app = await buildApp(
    parseServerConfig({
      DATABASE_URL: database.url,
      GOOGLE_CLIENT_ID: TEST_CLIENT_ID,
      LOG_LEVEL: 'silent',
      ...environment,
    }),
    getSigningKey ?? createLocalJWKSet(await issuer.getPublicKeys()),
  );
}

beforeEach(() => startApp());
afterEach(() => app.close());

function postSession(body) {
  return app.inject({ method: 'POST', url: '/auth/session', body });
}

async function requestSession(user = TEST_USER) {
  return postSession({
    idToken: await issuer.issueIdToken(user, TEST_CLIENT_ID),
  });
}

async function signIn(user) {
  return (await requestSession(user)).json();
}

function sendWithSession(method, url, { sessionToken }) {
  return app.inject({
    method,
    url,
    headers: { authorization: `Bearer ${sessionToken}` },
  });
}

function getLicence(session) {
  return sendWithSession('GET', '/licence', session);
}

function ageSessions(dayCount) {
  return database.pool.query(
    'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $1)',
    [dayCount],
  );
}

async function countRows(table) {
  return (await database.pool.query(`SELECT 1 FROM ${table}`)).rowCount;
}

describe('POST /auth/session', () => {
  it('starts the trial at the first sign-in', async () => {
    const { licence } = await signIn();

    expect(licence).toEqual({
      userId: TEST_USER.id,
      trialStart: licence.serverTime,
      paidUntil: null,
      serverTime: expect.stringMatching(/^\d{4}-.+Z$/),
    });
  });

  it('keeps trialStart at a later sign-in with a changed email address', async () => {
    const first = await signIn();

    const second = await signIn({ ...TEST_USER, email: 'new@example.com' });

    expect(second.licence.trialStart).toBe(first.licence.trialStart);
  });

  it('makes one licence for 50 concurrent first sign-ins', async () => {
    const sessions = await Promise.all(
      Array.from({ length: 50 }, () => signIn()),
    );

    const trialStarts = new Set(
      sessions.map(({ licence }) => licence.trialStart),
    );
    expect(trialStarts.size).toBe(1);
    expect(await countRows('licences')).toBe(1);
  });

  it('stores only the hash of the session token', async () => {
    const { sessionToken } = await signIn();

    const { rowCount } = await database.pool.query(
      "SELECT 1 FROM sessions WHERE token_hash = sha256(convert_to($1, 'UTF8'))",
      [sessionToken],
    );
    expect(rowCount).toBe(1);
  });

  it("deletes the user's expired sessions", async () => {
    await signIn();
    await ageSessions(91);

    await signIn();

    expect(await countRows('sessions')).toBe(1);
  });

  async function forgeIdToken() {
    const genuine = await issuer.issueIdToken(TEST_USER, TEST_CLIENT_ID);
    const other = await issuer.issueIdToken({ id: 'other' }, TEST_CLIENT_ID);
    return genuine.replace(genuine.split('.')[1], other.split('.')[1]);
  }

  it.each([
    ['a forged token', forgeIdToken],
    [
      'an expired token',
      () => createTokenIssuer(() => 0).issueIdToken(TEST_USER, TEST_CLIENT_ID),
    ],
    [
      'a token for another audience',
      () => issuer.issueIdToken(TEST_USER, 'other-client'),
    ],
  ])('responds with 401 to %s', async (_, createIdToken) => {
    const response = await postSession({ idToken: await createIdToken() });

    expect(response.statusCode).toBe(401);
  });

  it.each([
    [400, 'without idToken', {}],
    [400, 'whose idToken is an object', { idToken: {} }],
    [413, 'over 16 KB', { idToken: 'x'.repeat(16 * 1024) }],
  ])('responds with %i to a body %s', async (status, _, body) => {
    expect((await postSession(body)).statusCode).toBe(status);
  });

  it("responds with 503 while Google's keys are unreachable", async () => {
    await startApp({}, () => Promise.reject(new TypeError('fetch failed')));

    expect((await requestSession()).statusCode).toBe(503);
  });
});

describe('GET /licence', () => {
  it("returns the licence of the session's user", async () => {
    await signIn();
    const session = await signIn({ id: 'second-user' });

    expect((await getLicence(session)).json()).toEqual({
      ...session.licence,
      serverTime: expect.any(String),
    });
  });

  it('forbids caching', async () => {
    const response = await getLicence(await signIn());

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it.each([
    ['no token', {}],
    ['an unknown token', { authorization: 'Bearer unknown' }],
  ])('responds with 401 to %s', async (_, headers) => {
    await signIn();

    expect((await app.inject({ url: '/licence', headers })).statusCode).toBe(
      401,
    );
  });

  it.each([
    [200, 89],
    [401, 90],
  ])('responds with %i after %i days without use', async (status, dayCount) => {
    const session = await signIn();
    await ageSessions(dayCount);

    expect((await getLicence(session)).statusCode).toBe(status);
  });

  it('restarts the idle period at each use', async () => {
    const session = await signIn();
    await ageSessions(60);
    await getLicence(session);
    await ageSessions(60);

    expect((await getLicence(session)).statusCode).toBe(200);
  });
});

describe('DELETE /auth/session', () => {
  it('ends the session', async () => {
    const session = await signIn();

    await sendWithSession('DELETE', '/auth/session', session);

    expect((await getLicence(session)).statusCode).toBe(401);
  });

  it("keeps the session on the user's other phone", async () => {
    const otherSession = await signIn();

    await sendWithSession('DELETE', '/auth/session', await signIn());

    expect((await getLicence(otherSession)).statusCode).toBe(200);
  });
});

describe('database outage', () => {
  it.each(['/health', '/licence'])(
    'responds to %s with 503 and no detail',
    async url => {
      const missingDatabaseUrl = database.url.replace(
        'lekhapal_test',
        'missing',
      );
      await startApp({ DATABASE_URL: missingDatabaseUrl });

      const response = await app.inject({ url });

      expect(response.statusCode).toBe(503);
      expect(response.json()).toEqual({ message: 'Service unavailable' });
    },
  );

  it('recovers after PostgreSQL terminates its connections', async () => {
    const session = await signIn();
    await database.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    );
    // The first request can still take the terminated connection from the pool.
    await getLicence(session);

    expect((await getLicence(session)).statusCode).toBe(200);
  });
});
