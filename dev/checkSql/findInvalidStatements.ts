import { spawnSync } from 'node:child_process';

interface InvalidStatement {
  sql: string;
  message: string;
}

function isCreateStatement(sql: string): boolean {
  return /^\s*CREATE\b/i.test(sql);
}

function buildCommand(sql: string): string {
  // Several statements can create a temporary table of the same name.
  const temporaryTableName = /^\s*CREATE TEMP TABLE (\w+)/i.exec(sql)?.[1];
  if (temporaryTableName) {
    return `DROP TABLE IF EXISTS ${temporaryTableName}; ${sql.trim()};`;
  }
  return `${isCreateStatement(sql) ? '' : 'EXPLAIN '}${sql.trim()};`;
}

function countLines(text: string): number {
  return text.split('\n').length;
}

/**
 * Compiles `statements` with the sqlite3 shell at `sqlitePath`. The CREATE statements run first, in
 * their order, to build the schema. The others only go through EXPLAIN.
 */
export function findInvalidStatements(
  sqlitePath: string,
  statements: string[],
): InvalidStatement[] {
  const sqlByLineNumber = new Map<number, string>();
  let script = '';
  let lineNumber = 1;
  for (const sql of [
    ...statements.filter(isCreateStatement),
    ...statements.filter(statement => !isCreateStatement(statement)),
  ]) {
    const command = buildCommand(sql);
    sqlByLineNumber.set(lineNumber, sql);
    lineNumber += countLines(command);
    script += `${command}\n`;
  }

  const { error, status, stderr } = spawnSync(sqlitePath, [':memory:'], {
    input: script,
    encoding: 'utf8',
    stdio: ['pipe', 'ignore', 'pipe'],
  });
  if (error) {
    throw error;
  }
  const invalidStatements = [...stderr.matchAll(/near line (\d+): (.*)/g)].map(
    ([, line, message]) => ({
      sql: sqlByLineNumber.get(Number(line)) ?? `line ${line}`,
      message,
    }),
  );
  if (status !== 0 && invalidStatements.length === 0) {
    throw new Error(`${sqlitePath} exited with status ${status}: ${stderr}`);
  }
  return invalidStatements;
}
