import { createRemoteJWKSet } from 'jose';
import { buildApp } from './app';
import { parseServerConfig } from './config';
import { exitWithError } from './exitWithError';

const GOOGLE_JWKS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

async function startServer(): Promise<void> {
  const config = parseServerConfig(process.env);
  const app = await buildApp(config, createRemoteJWKSet(GOOGLE_JWKS_URL));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Closing finishes the requests in progress and then ends the pool, so the process exits.
    process.once(signal, () => app.close());
  }
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch(exitWithError);
