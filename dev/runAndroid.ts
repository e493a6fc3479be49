// Forwards the local servers' ports to the connected phone or emulator, then builds and starts the
// debug app. Arguments are passed to `react-native run-android`, which forwards Metro's port itself.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { DEV_SERVER_PORTS } from './servers/addresses';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function runCommand(command: string, commandArguments: string[]): number {
  return spawnSync(command, commandArguments, { stdio: 'inherit' }).status ?? 1;
}

const sdkDirectory =
  process.env.ANDROID_HOME ||
  exitWithError('Set ANDROID_HOME to the Android SDK directory.');
const adbPath = join(sdkDirectory, 'platform-tools', 'adb');

for (const port of Object.values(DEV_SERVER_PORTS)) {
  if (runCommand(adbPath, ['reverse', `tcp:${port}`, `tcp:${port}`]) !== 0) {
    exitWithError(
      `${adbPath} could not forward port ${port}. Connect one device, or select one with ANDROID_SERIAL.`,
    );
  }
}

// `npm run dev` starts Metro.
process.exitCode = runCommand(process.execPath, [
  'node_modules/react-native/cli.js',
  'run-android',
  '--no-packager',
  '--active-arch-only',
  ...process.argv.slice(2),
]);
