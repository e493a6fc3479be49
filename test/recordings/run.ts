import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { Command } from 'commander';

const [recordingsDirectory] = new Command('npm run test:recordings --')
  .argument(
    '<directory>',
    'responses recorded from Tally, in samples/ and outstanding-company/',
  )
  .parse().args;

const { status } = spawnSync('jest --selectProjects recordings', {
  shell: true,
  stdio: 'inherit',
  env: {
    ...process.env,
    TALLY_RECORDINGS_DIRECTORY: resolve(recordingsDirectory),
  },
});
process.exitCode = status ?? 1;
