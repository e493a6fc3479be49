import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serializeBooks } from '@lekhapal/workbook';
import {
  buildDocumentBooks,
  E_INVOICE,
} from '../../../test/documents/documentBooks';
import { readPdfPages } from '../../../test/documents/pdfPages';

const directory = mkdtempSync(path.join(tmpdir(), 'lekhapal-print-'));
const workbookPath = path.join(directory, 'workbook.json');
const outputPath = path.join(directory, 'invoice.pdf');

function runPrint(options) {
  const mainPath = path.join(__dirname, '../main.ts');
  return spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      mainPath,
      'print',
      workbookPath,
      '--output',
      outputPath,
      ...options.split(' '),
    ],
    { encoding: 'utf8' },
  );
}

beforeAll(() =>
  writeFileSync(
    workbookPath,
    JSON.stringify(serializeBooks(buildDocumentBooks([E_INVOICE]))),
  ),
);

afterAll(() => rmSync(directory, { recursive: true }));

it('writes the requested copies without the hidden blocks', () => {
  runPrint('--voucher sale --copies 2 --hide qr --hide ewayPage');

  expect(readPdfPages(readFileSync(outputPath))).toEqual([
    { text: expect.stringContaining('Original'), qrPayload: null },
    { text: expect.stringContaining('Duplicate'), qrPayload: null },
  ]);
});

it.each([
  ['--voucher unknown', 'No voucher has the id "unknown"'],
  ['--voucher sale --copies 5', '1, 2, 3, 4'],
  ['--voucher sale --hide logo', 'Expected one of qr, consignee'],
])('exits 1 for %s', (options, expected) => {
  expect(runPrint(options)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expected),
  });
});
