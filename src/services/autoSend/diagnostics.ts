import Papa from 'papaparse';
import type { DiagnosticEntry } from '../../platform/autoSend';
import { getDeviceStatus } from '../bot/botState';
import type { AppRuntime } from '../runtime';

const FILE_NAME = 'Lekhapal-diagnostics.csv';

/** Returns permissions, versions and counts. No entry holds a name, a number or a message. */
export async function getDiagnostics(
  runtime: AppRuntime,
): Promise<DiagnosticEntry[]> {
  const statusEntries = Object.entries(await getDeviceStatus(runtime)).map(
    ([name, value]) => ({ name: `device.${name}`, value: String(value) }),
  );
  return [
    ...(await runtime.dependencies.autoSend.getDiagnostics()),
    ...statusEntries,
  ];
}

/** Shares no accounting data, so it needs no licence. */
export async function shareDiagnostics(runtime: AppRuntime): Promise<void> {
  const { fileCache, shareSheet } = runtime.dependencies;
  const csvText = Papa.unparse(await getDiagnostics(runtime));
  await shareSheet.shareFile(await fileCache.writeCsvFile(FILE_NAME, csvText));
}
