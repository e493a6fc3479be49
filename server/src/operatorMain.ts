import { Command } from 'commander';
import type { Pool } from 'pg';
import { parseDatabaseConfig } from './config';
import { createPool } from './database/pool';
import { exitWithError } from './exitWithError';
import {
  deleteUserRecords,
  listLicences,
  setPaidUntil,
} from './operatorCommands';

async function runCommand(
  command: (pool: Pool) => Promise<string>,
): Promise<void> {
  const pool = createPool(parseDatabaseConfig(process.env).DATABASE_URL);
  try {
    console.log(await command(pool));
  } finally {
    await pool.end();
  }
}

const program = new Command('licences').description(
  'Manage the licences in the database at DATABASE_URL.',
);

program
  .command('list')
  .description('print every licence as a tab-separated table')
  .action(() => runCommand(listLicences));

program
  .command('set-paid-until')
  .description('set the last paid day of a licence')
  .argument('<user>', 'userId or email address')
  .argument('<date>', 'YYYY-MM-DD in Indian time, inclusive, or "none"')
  .action((user: string, date: string) =>
    runCommand(pool => setPaidUntil(pool, user, date)),
  );

program
  .command('delete-user')
  .description('delete all records of a user; a later sign-in starts a trial')
  .argument('<user>', 'userId or email address')
  .action((user: string) => runCommand(pool => deleteUserRecords(pool, user)));

program.parseAsync().catch(exitWithError);
