import { existsSync, promises as fs } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { createDocumentFiles } from './documentFiles';

let cacheDirectory;
let timestamp;
let files;

function createFileSystem() {
  return {
    dirs: { CacheDir: cacheDirectory },
    exists: async path => existsSync(path),
    ls: fs.readdir,
    mkdir: path => fs.mkdir(path, { recursive: true }),
    mv: fs.rename,
    unlink: path => fs.rm(path, { recursive: true }),
    writeFile: fs.writeFile,
  };
}

/** Like the library, picks its own file name and rejects concurrent calls. */
function createPdfGenerator() {
  let isConverting = false;
  return async ({ html }) => {
    if (isConverting) {
      throw new Error('Another PDF conversion is currently in progress');
    }
    isConverting = true;
    const filePath = join(await fs.mkdtemp(`${cacheDirectory}/PDF_`), '1.pdf');
    await fs.writeFile(filePath, html);
    isConverting = false;
    return { filePath };
  };
}

const readText = file => fs.readFile(file.path, 'utf8');

beforeEach(async () => {
  cacheDirectory = await fs.mkdtemp(join(tmpdir(), 'lekhapal-cache-'));
  timestamp = 1000;
  files = createDocumentFiles(createFileSystem(), createPdfGenerator(), {
    getTimestamp: () => timestamp,
  });
});

afterEach(() => fs.rm(cacheDirectory, { recursive: true }));

it('gives a PDF the requested file name', async () => {
  const file = await files.renderPdf('Invoice-142.pdf', 'invoice');

  expect(basename(await fs.realpath(file.path))).toBe('Invoice-142.pdf');
});

it('renders concurrently requested PDFs one at a time', async () => {
  const pdfs = await Promise.all(
    ['a', 'b', 'c'].map(html => files.renderPdf(`${html}.pdf`, html)),
  );

  expect(await Promise.all(pdfs.map(readText))).toEqual(['a', 'b', 'c']);
});

it('keeps an earlier file with the same name and timestamp', async () => {
  const firstFile = await files.writeCsvFile('Stock.csv', 'first');
  await files.writeCsvFile('Stock.csv', 'second');

  expect(await readText(firstFile)).toBe('first');
});

it('deletes only the files older than the timestamp', async () => {
  const oldFile = await files.writeCsvFile('Old.csv', '');
  timestamp = 2000;
  const newFile = await files.writeCsvFile('New.csv', '');

  await files.deleteFilesOlderThan(2000);

  expect([oldFile.path, newFile.path].filter(existsSync)).toEqual([
    newFile.path,
  ]);
});

it('accepts a deletion before any file was written', async () => {
  await expect(files.deleteFilesOlderThan(2000)).resolves.toBeUndefined();
});
