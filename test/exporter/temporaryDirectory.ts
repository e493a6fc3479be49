import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function createTemporaryDirectory() {
  return mkdtemp(join(tmpdir(), 'lekhapal exporter '));
}

export function removeDirectory(directory) {
  return rm(directory, { recursive: true, force: true });
}

export async function runInTemporaryDirectory(task) {
  const directory = await createTemporaryDirectory();
  try {
    return await task(directory);
  } finally {
    await removeDirectory(directory);
  }
}
