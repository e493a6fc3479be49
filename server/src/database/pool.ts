import { Pool } from 'pg';

/** Shorter than the app's request timeout, so that an outage is a 503 and not a hung request. */
const TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string): Pool {
  return new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
}
