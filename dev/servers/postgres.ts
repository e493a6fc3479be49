import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { Client, escapeIdentifier } from 'pg';

/** Any database of a running server, with a role that may create databases. */
const POSTGRES_URL =
  process.env.DATABASE_URL ??
  'postgres://lekhapal:lekhapal@localhost:5432/postgres';

function throwConnectionError(cause: NodeJS.ErrnoException): never {
  throw new Error(
    `Cannot connect to PostgreSQL (${cause.message || cause.code}). Set DATABASE_URL, or ` +
      'start a local server and create the default role with the password "lekhapal":\n' +
      '  sudo -u postgres createuser --createdb --pwprompt lekhapal',
  );
}

async function runWithClient(
  operation: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: POSTGRES_URL,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect().catch(throwConnectionError);
    await operation(client);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, applies the server's migrations and returns its URL. */
export async function prepareDatabase(databaseName: string): Promise<string> {
  await runWithClient(async client => {
    const { rowCount } = await client.query(
      'SELECT 1 FROM pg_database WHERE datname = $1',
      [databaseName],
    );
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
    }
  });
  const databaseUrl = new URL(POSTGRES_URL);
  databaseUrl.pathname = databaseName;
  await promisify(exec)('npm run migrate --workspace server', {
    env: { ...process.env, DATABASE_URL: databaseUrl.href },
  });
  return databaseUrl.href;
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runWithClient(client =>
    client.query(
      `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
    ),
  );
}
