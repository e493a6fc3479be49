import { randomUUID } from 'node:crypto';
import { Pool } from 'pg';
import { dropDatabase, prepareDatabase } from '../dev/servers/postgres';

/** Creates a PostgreSQL database for the test file and empties it before each test. Returns `{url, pool}`. */
export function setUpLicenceDatabase() {
  const databaseName = `lekhapal_test_${randomUUID()}`;
  const database = {};
  beforeAll(async () => {
    database.url = await prepareDatabase(databaseName);
    database.pool = new Pool({ connectionString: database.url, max: 1 });
    // Dropping the database can terminate a connection that is still closing.
    database.pool.on('error', () => {});
  });
  beforeEach(() => database.pool.query('DELETE FROM users'));
  afterAll(async () => {
    await database.pool?.end();
    await dropDatabase(databaseName);
  });
  return database;
}
