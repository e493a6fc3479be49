import { serializeBooks } from '@lekhapal/workbook';
import { createLocalJWKSet } from 'jose';
import { buildApp } from '../../server/src/app';
import { parseServerConfig } from '../../server/src/config';
import { createAuthApi } from '../../src/api/authApi';
import { refreshLicence } from '../../src/services/licence/refreshLicence';
import { closeSession } from '../../src/services/session/closeSession';
import { SESSION_TOKEN_KEY } from '../../src/services/session/storedSession';
import { syncCompany } from '../../src/services/sync/syncCompany';
import { buildBooks } from '../builders/buildBooks';
import { TEST_CLIENT_ID } from '../fakes/googleSignIn';
import { openTestAccount } from '../openTestCompany';
import { setUpFakeGoogle } from '../setUpFakeGoogle';
import { setUpLicenceDatabase } from '../setUpLicenceDatabase';

const TRANSPORT_HEADER =
  /^(accept|accept-encoding|connection|content-length|content-type|host|user-agent)$/;
const JWT = /^ey[\w-]+\.[\w-]+\.[\w-]+$/;

const database = setUpLicenceDatabase();
const fixture = setUpFakeGoogle({ getTimestamp: Date.now });
let app;

beforeEach(async () => {
  app = await buildApp(
    parseServerConfig({
      DATABASE_URL: database.url,
      GOOGLE_CLIENT_ID: TEST_CLIENT_ID,
      LOG_LEVEL: 'silent',
    }),
    createLocalJWKSet(await fixture.google.issuer.getPublicKeys()),
  );
});
afterEach(() => app.close());

/** Resolves to everything that the server received, once it has answered the sign-out. */
function recordRequestsUntilSignOut() {
  const requests = [];
  return new Promise(resolve =>
    app.addHook('onResponse', async ({ method, url, headers, body }, reply) => {
      requests.push({
        summary: `${method} ${url} ${reply.statusCode}`,
        headers: Object.entries(headers).filter(
          ([name]) => !TRANSPORT_HEADER.test(name),
        ),
        body,
      });
      if (method === 'DELETE') {
        resolve(requests);
      }
    }),
  );
}

it('sends the licence server no accounting data and no access token from sign-in to sign-out', async () => {
  const requests = recordRequestsUntilSignOut();
  const authApi = createAuthApi(
    await app.listen({ host: '127.0.0.1', port: 0 }),
  );
  const file = fixture.createFile({ sheets: serializeBooks(buildBooks({})) });

  const account = await openTestAccount({ ...fixture.dependencies, authApi });
  const { runtime } = account;
  const sessionToken =
    await runtime.dependencies.secretStorage.getSecret(SESSION_TOKEN_KEY);
  await syncCompany(account, file.id, { trigger: 'manual' });
  await refreshLicence(runtime);
  await closeSession(runtime, 'signedOut');

  const sessionHeaders = [['authorization', `Bearer ${sessionToken}`]];
  expect(await requests).toEqual([
    {
      summary: 'POST /auth/session 200',
      headers: [],
      body: { idToken: expect.stringMatching(JWT) },
    },
    { summary: 'GET /licence 200', headers: sessionHeaders },
    { summary: 'DELETE /auth/session 204', headers: sessionHeaders },
  ]);
});
