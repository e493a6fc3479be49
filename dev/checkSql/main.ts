import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { program } from 'commander';
import { findInvalidStatements } from './findInvalidStatements';

function readStatements(logDirectory: string): string[] {
  const lines = readdirSync(logDirectory).flatMap(fileName =>
    readFileSync(path.join(logDirectory, fileName), 'utf8').split('\n'),
  );
  return [...new Set(lines)].filter(Boolean).map(line => JSON.parse(line));
}

function checkStatements(sqlitePath: string, logDirectory: string): void {
  const statements = readStatements(logDirectory);
  if (statements.length === 0) {
    program.error(`No statements were recorded in ${logDirectory}`);
  }
  const invalidStatements = findInvalidStatements(sqlitePath, statements);
  for (const { sql, message } of invalidStatements) {
    console.error(`${message}\n${sql}\n`);
  }
  if (invalidStatements.length > 0) {
    program.error(
      `${sqlitePath} rejects ${invalidStatements.length} of ${statements.length} statements`,
    );
  }
  console.log(`${sqlitePath} accepts all ${statements.length} statements`);
}

program
  .description('Checks that an old SQLite accepts the SQL that the tests ran.')
  .argument('<sqlite3>', 'the path of the sqlite3 shell')
  .argument('<log-directory>', 'the SQL_LOG_DIRECTORY of a test run')
  .action(checkStatements)
  .parse();
