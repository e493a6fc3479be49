import { createLocalJWKSet } from 'jose';
import { setUpLicenceDatabase } from '../../test/setUpLicenceDatabase';
import { buildApp } from './app';
import { parseServerConfig } from './config';

const PROXY = '127.0.0.1';
const PRIVATE_ADDRESS = '10.0.0.1';

const database = setUpLicenceDatabase();
let app;

async function startApp(environment = {}) {
  await app?.close();
  app = await buildApp(
    parseServerConfig({
      DATABASE_URL: database.url,
      GOOGLE_CLIENT_ID: 'our-client',
      LOG_LEVEL: 'silent',
      RATE_LIMIT_PER_MINUTE: '1',
      ...environment,
    }),
    createLocalJWKSet({ keys: [] }),
  );
}

beforeEach(() => startApp());
afterEach(() => app.close());

async function getStatus(remoteAddress, forwardedFor, url = '/licence') {
  const headers = { 'x-forwarded-for': forwardedFor };
  return (await app.inject({ url, remoteAddress, headers })).statusCode;
}

it('limits one client behind the proxy', async () => {
  await getStatus(PROXY, '203.0.113.1');

  expect(await getStatus(PROXY, '203.0.113.1')).toBe(429);
});

it('counts two clients behind the proxy separately', async () => {
  await getStatus(PROXY, '203.0.113.1');

  expect(await getStatus(PROXY, '203.0.113.2')).toBe(401);
});

it.each(['203.0.113.1', PRIVATE_ADDRESS])(
  'ignores the X-Forwarded-For of the client %s behind the proxy',
  async clientAddress => {
    await getStatus(PROXY, `198.51.100.1, ${clientAddress}`);

    expect(await getStatus(PROXY, `198.51.100.2, ${clientAddress}`)).toBe(429);
  },
);

it.each(['203.0.113.1', PRIVATE_ADDRESS])(
  'ignores the X-Forwarded-For of the direct client %s',
  async clientAddress => {
    await getStatus(clientAddress, '198.51.100.1');

    expect(await getStatus(clientAddress, '198.51.100.2')).toBe(429);
  },
);

it('counts two clients behind a proxy in TRUSTED_PROXIES separately', async () => {
  await startApp({ TRUSTED_PROXIES: '10.0.0.0/24' });
  await getStatus(PRIVATE_ADDRESS, '203.0.113.1');

  expect(await getStatus(PRIVATE_ADDRESS, '203.0.113.2')).toBe(401);
});

it('exempts the health check', async () => {
  await getStatus(PROXY, '203.0.113.1', '/health');

  expect(await getStatus(PROXY, '203.0.113.1', '/health')).toBe(200);
});
