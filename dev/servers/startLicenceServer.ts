import type { FastifyInstance } from 'fastify';
import { createRemoteJWKSet } from 'jose';
import { buildApp } from '../../server/src/app';
import { parseServerConfig } from '../../server/src/config';
import { createPool } from '../../server/src/database/pool';
import { JWKS_PATH } from '../google/oauthRoutes';
import { TEST_LOGINS } from '../signIn/testLogins';
import { DEV_CLIENT_ID } from './devRoutes';
import { attachNetwork, type SimulatedNetwork } from './simulatedNetwork';

interface LicenceServerOptions {
  port: number;
  databaseUrl: string;
  googleUrl: string;
  network: SimulatedNetwork;
}

async function resetTestTrials(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  for (const { user, trialAgeDays } of TEST_LOGINS) {
    await pool.query(
      `WITH saved_user AS (INSERT INTO users (id, email) VALUES ($1, $2) ON CONFLICT DO NOTHING)
       INSERT INTO licences (user_id, trial_start) VALUES ($1, now() - make_interval(days => $3))
       ON CONFLICT (user_id) DO UPDATE SET trial_start = excluded.trial_start, paid_until = NULL`,
      [user.id, user.email, trialAgeDays],
    );
  }
  await pool.end();
}

/** The licence server's dev entry: the release app, with the fake issuer's keys in place of Google's. */
export async function startLicenceServer({
  port,
  databaseUrl,
  googleUrl,
  network,
}: LicenceServerOptions): Promise<FastifyInstance> {
  await resetTestTrials(databaseUrl);
  const app = await buildApp(
    parseServerConfig({
      DATABASE_URL: databaseUrl,
      GOOGLE_CLIENT_ID: DEV_CLIENT_ID,
      LOG_LEVEL: 'error',
    }),
    createRemoteJWKSet(new URL(JWKS_PATH, googleUrl)),
  );
  await attachNetwork(app, network);
  await app.listen({ host: '127.0.0.1', port });
  return app;
}
