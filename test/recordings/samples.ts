import { readFile } from 'node:fs/promises';
import { findDescendants } from '../../exporter/src/xml/element';
import { parseIsoDate } from '../../src/accounting/dates';
import { convertFiles, renderFile, renderLedger } from '../exporter/tallyFiles';
import { getRecordingPath, listElements } from './recordingFiles';

function getSamplePath(sampleName) {
  return getRecordingPath('samples', `${sampleName}.xml`);
}

export function readSample(sampleName) {
  return readFile(getSamplePath(sampleName));
}

export function listSampleElements(sampleName, tag) {
  return listElements(getSamplePath(sampleName), tag);
}

/** Converts a sample with `otherContents`. No sample has its vouchers' ledgers, so this adds them under Suspense A/c. */
export async function convertSample(sampleName, ...otherContents) {
  const ledgerNames = (await listSampleElements(sampleName, 'VOUCHER'))
    .flatMap(voucher =>
      findDescendants(voucher, 'ALLLEDGERENTRIES.LIST', 'LEDGERNAME'),
    )
    .map(field => field.text);
  const ledgersFile = renderFile(
    ...ledgerNames.map(name => renderLedger(name, 'Suspense A/c')),
  );
  return convertFiles(
    [ledgersFile, await readSample(sampleName), ...otherContents],
    { booksFrom: parseIsoDate('2025-04-01') },
  );
}
