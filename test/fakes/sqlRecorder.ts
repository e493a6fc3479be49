import { appendFileSync } from 'node:fs';
import path from 'node:path';

const directory = process.env.SQL_LOG_DIRECTORY;
const recordedStatements = new Set<string>();

/** If `SQL_LOG_DIRECTORY` is set, writes each distinct statement there for dev/checkSql/main.ts. */
export function recordStatement(sql: string): void {
  if (directory && !recordedStatements.has(sql)) {
    recordedStatements.add(sql);
    appendFileSync(
      path.join(directory, `${process.pid}.jsonl`),
      `${JSON.stringify(sql)}\n`,
    );
  }
}
