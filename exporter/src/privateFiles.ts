import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { getErrorCode } from './exportError';

/** Replaces `path` atomically with a file that only the current user can read. */
export async function writePrivateFile(
  path: string,
  content: string | Iterable<string>,
): Promise<void> {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 }).catch(error => {
    // Windows refuses to create a drive's root directory, such as D:\, although it exists.
    if (getErrorCode(error) !== 'EPERM') {
      throw error;
    }
  });
  try {
    await writeFile(temporaryPath, content, { mode: 0o600 });
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Reads a JSON file that the exporter wrote. Returns undefined if it is missing or corrupt. */
export async function readStateFile<Content>(
  path: string,
): Promise<Content | undefined> {
  try {
    return JSON.parse(await readFile(path, 'utf8'));
  } catch (error) {
    if (error instanceof SyntaxError || getErrorCode(error) === 'ENOENT') {
      return undefined;
    }
    throw error;
  }
}
