import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { getRecordingPath } from './recordingFiles';

it('has a test for every sample response', () => {
  const testSource = ['masterSamples.test.ts', 'voucherSamples.test.ts']
    .map(fileName => readFileSync(join(__dirname, fileName), 'utf8'))
    .join('');
  const responseNames = readdirSync(getRecordingPath('samples'))
    .map(fileName => basename(fileName, '.xml'))
    .filter(name => !name.endsWith('-request'));

  expect(responseNames.length).toBeGreaterThan(0);
  expect(
    responseNames.filter(name => !testSource.includes(`'${name}'`)),
  ).toEqual([]);
});
