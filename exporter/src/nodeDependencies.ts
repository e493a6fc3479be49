import { setTimeout as sleep } from 'node:timers/promises';
import envPaths from 'env-paths';
import open from 'open';
import type { ExporterDependencies, GoogleConfig } from './dependencies';

/** Below the ranges that Windows and Linux assign to outgoing connections. */
const LOCK_PORT = 29_471;

/** `applicationName` names the state directory, which is under `%LOCALAPPDATA%` on Windows. */
export function createNodeDependencies(
  applicationName: string,
  google: GoogleConfig,
): ExporterDependencies {
  return {
    google,
    stateDirectory: envPaths(applicationName, { suffix: '' }).data,
    lockPort: LOCK_PORT,
    logger: console,
    getTimestamp: Date.now,
    sleep,
    openBrowser: open,
  };
}
