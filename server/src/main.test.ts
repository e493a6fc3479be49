import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { setUpLicenceDatabase } from '../../test/setUpLicenceDatabase';

const database = setUpLicenceDatabase();

function runEntry(fileName, commandArguments, environment) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', `server/src/${fileName}`, ...commandArguments],
    {
      env: {
        DATABASE_URL: database.url,
        HOST: '127.0.0.1',
        PORT: '0',
        ...environment,
      },
    },
  );
}

it('refuses to start without GOOGLE_CLIENT_ID', async () => {
  await expect(runEntry('main.ts', [])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('GOOGLE_CLIENT_ID'),
  });
});

it('exits with status 0 on SIGTERM while it holds a database connection', async () => {
  const execution = runEntry('main.ts', [], { GOOGLE_CLIENT_ID: 'our-client' });
  const [logLine] = await once(execution.child.stdout, 'data');
  await fetch(`${/http:[^"]+/.exec(logLine)[0]}/health`);

  execution.child.kill('SIGTERM');
  await execution;

  expect(execution.child.exitCode).toBe(0);
});

it('runs the operator command with DATABASE_URL alone', async () => {
  const { stdout } = await runEntry('operatorMain.ts', ['list']);

  expect(stdout).toBe('userId\ttrialStart\tpaidUntil\temail\n');
});
