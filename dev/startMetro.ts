import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const METRO_STATUS_URL = 'http://localhost:8081/status';
const POLL_INTERVAL_MS = 250;

function isMetroListening(): Promise<boolean> {
  return fetch(METRO_STATUS_URL).then(
    response => response.ok,
    () => false,
  );
}

/** Resolves once Metro answers, or has exited with its own message: the preview works without it. */
export async function startMetro(): Promise<void> {
  const cliPath = path.join(
    require.resolve('react-native/package.json'),
    '../cli.js',
  );
  const metro = spawn(
    process.execPath,
    [cliPath, 'start', '--no-interactive'],
    { stdio: 'inherit' },
  );
  process.once('exit', () => metro.kill());
  while (metro.exitCode === null && !(await isMetroListening())) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}
