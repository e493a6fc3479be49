import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BASE_MASTERS_FILE } from './tallyFiles';
import { runInTemporaryDirectory } from './temporaryDirectory';

const EXPORTER_DIRECTORY = join(__dirname, '../../exporter');

it('builds one file that runs with Node alone, outside the checkout', () =>
  runInTemporaryDirectory(async directory => {
    execFileSync(
      process.execPath,
      ['build.mjs', join(directory, 'exporter.mjs')],
      { cwd: EXPORTER_DIRECTORY, stdio: 'pipe' },
    );
    await writeFile(
      join(directory, 'Master.xml'),
      `\ufeff${BASE_MASTERS_FILE}`,
      'utf16le',
    );

    const commandLine =
      'exporter.mjs --xml Master.xml --company Bundled --books-from 2026-04-01 --output books.json';
    execFileSync(process.execPath, commandLine.split(' '), { cwd: directory });

    const sheets = JSON.parse(
      await readFile(join(directory, 'books.json'), 'utf8'),
    );
    expect(sheets.Ledgers.map(row => row[1])).toEqual([
      'name',
      'Sharma',
      'Sales',
      'Cash',
    ]);
  }));
