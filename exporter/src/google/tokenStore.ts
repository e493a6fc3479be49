import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readStateFile, writePrivateFile } from '../privateFiles';

function getTokenPath(stateDirectory: string): string {
  return join(stateDirectory, 'google-token.json');
}

export async function readRefreshToken(
  stateDirectory: string,
): Promise<string | undefined> {
  return (
    await readStateFile<{ refreshToken: string }>(getTokenPath(stateDirectory))
  )?.refreshToken;
}

export function saveRefreshToken(
  stateDirectory: string,
  refreshToken: string,
): Promise<void> {
  return writePrivateFile(
    getTokenPath(stateDirectory),
    JSON.stringify({ refreshToken }),
  );
}

export function deleteRefreshToken(stateDirectory: string): Promise<void> {
  return rm(getTokenPath(stateDirectory), { force: true });
}
