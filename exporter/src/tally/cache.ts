import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { computeDigest } from '../digest';
import { readStateFile, writePrivateFile } from '../privateFiles';
import type { CompanyRecord } from '../records/types';

/** Increase this when parsing changes, so that records parsed by an earlier release are requested again. */
const CACHE_VERSION = 1;

interface CacheEntryDefinition<Value> {
  name: string;
  /** Returns everything that `value` was derived from. The entry is valid while this stays equal. */
  getInputs(value: Value): unknown;
  loadValue(): Promise<Value>;
}

export async function getCachedValue<Value>(
  cacheDirectory: string,
  { name, getInputs, loadValue }: CacheEntryDefinition<Value>,
): Promise<Value> {
  const path = join(cacheDirectory, `${name}.json`);
  const getDigest = (value: Value): string =>
    computeDigest([CACHE_VERSION, getInputs(value)]);
  const entry = await readStateFile<{ digest: string; value: Value }>(path);
  if (entry && entry.digest === getDigest(entry.value)) {
    return entry.value;
  }
  const value = await loadValue();
  await writePrivateFile(
    path,
    JSON.stringify({ digest: getDigest(value), value }),
  );
  return value;
}

/** A lower counter means a restored backup, after which Tally reuses ids for different content. */
export async function clearCacheAfterRestore(
  cacheDirectory: string,
  company: CompanyRecord,
): Promise<void> {
  const path = join(cacheDirectory, 'counters.json');
  const counters = [company.voucherAlterId ?? 0, company.masterAlterId ?? 0];
  const previousCounters = await readStateFile<number[]>(path);
  if (previousCounters?.some((counter, index) => counter > counters[index])) {
    await rm(cacheDirectory, { recursive: true });
  }
  await writePrivateFile(path, JSON.stringify(counters));
}
