import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseWorkbookJson } from '@lekhapal/workbook';
import { parseWorkbook } from '../parseWorkbook';
import { findFreePort } from './findFreePort';
import { createFakeCompany, deleteVoucher } from '../../dev/tally/fakeCompany';
import {
  isFullVoucherRequest,
  isVoucherListRequest,
  setUpExporter,
} from './setUpExporter';
import { BASE_MASTERS_FILE, renderFile, renderSale } from './tallyFiles';
import { buildTradingBooks } from './tradingBooks';

const fixture = setUpExporter();

async function expectFailure(args, exitCode, message) {
  expect(await fixture.runCommand(args)).toMatchObject({
    exitCode,
    errorOutput: expect.stringMatching(message),
  });
}

async function readOutputBooks(path) {
  return parseWorkbook(parseWorkbookJson(await readFile(path, 'utf8'))).books;
}

it('lists the options and exit codes with --help', async () => {
  expect(await fixture.runCommand(['--help'])).toMatchObject({
    exitCode: 0,
    output: expect.stringMatching(/--watch.*Exit codes/s),
  });
});

it.each([
  ['--unknown', /unknown option/],
  ['--books-from 31-31-2026', /Write a date such as/],
  [
    '--books-from 2026-06-01',
    /first day of a financial year, such as 2026-04-01/,
  ],
  ['--interval 0', /above 0/],
  ['--tally-url ftp://localhost', /Write an address/],
  ['--xml a.xml', /--xml needs --books-from/],
  ['--xml a.xml --watch', /cannot be used with/],
  ['--xml a.xml --output ./a.xml', /not one of the --xml files/],
])('exits with 2 for %s', (commandLine, message) =>
  expectFailure(commandLine.split(' '), 2, message),
);

describe('with a running Tally', () => {
  it('says how to open Tally or turn its port on', async () => {
    await expectFailure(
      ['--tally-url', `127.0.0.1:${await findFreePort()}`],
      3,
      /If Tally is closed.*its port is off.*Connectivity/,
    );
  });

  it('says to close a dialog that blocks Tally', async () => {
    fixture.tally.interceptRequest = () => 'dialog';

    await expectFailure(['--timeout', '0.2'], 3, /Close any dialog/);
  });

  it('says that no company is loaded', async () => {
    fixture.tally.companies = [];

    await expectFailure([], 3, /No company is loaded/);
  });

  it('lists the open companies when --company is not one of them', async () => {
    await expectFailure(
      ['--company', 'Absent'],
      3,
      /"Absent" is not open.*"Test Traders"/,
    );
  });

  it('reports a company that is closed during the read', async () => {
    fixture.tally.interceptRequest = request => {
      fixture.tally.companies = isVoucherListRequest(request)
        ? []
        : fixture.tally.companies;
    };

    await expectFailure([], 3, /Tally refused a request/);
  });

  it('says that another program has the port', async () => {
    await expectFailure(
      ['--tally-url', fixture.google.url],
      3,
      /did not answer as Tally does/,
    );
  });

  it.each([
    ['vouchers', isFullVoucherRequest],
    ['opening balances', request => request.tags.includes('OPENINGBALANCE')],
    ['closing balances', request => request.tags.includes('CLOSINGBALANCE')],
  ])(
    'refuses %s that Tally sends for another period',
    async (_, isAffected) => {
      fixture.tally.interceptRequest = request =>
        isAffected(request) ? 'ignoredDates' : undefined;

      await expectFailure([], 3, /answered for other dates/);
    },
  );

  it('fails for books that change during every read', async () => {
    fixture.tally.interceptRequest = () =>
      deleteVoucher(fixture.company, 'receipt');

    await expectFailure([], 3, /kept changing/);
  });

  it('writes --output without contacting Google', async () => {
    const outputPath = join(fixture.directory, 'books.json');

    await fixture.exportBooks(['--output', outputPath]);

    expect((await readOutputBooks(outputPath)).vouchers).toHaveLength(5);
    expect(fixture.google.requests).toEqual([]);
  });

  it('asks which of several companies goes to --output', async () => {
    fixture.tally.companies.push(
      createFakeCompany(
        buildTradingBooks({ companyId: 'other', name: 'Other' }),
      ),
    );

    await expectFailure(
      ['--output', join(fixture.directory, 'books.json')],
      2,
      /--company/,
    );
  });
});

describe('with --xml', () => {
  let vouchersPath;
  let args;

  beforeEach(async () => {
    const mastersPath = join(fixture.directory, 'All Masters (बही).xml');
    vouchersPath = join(fixture.directory, 'DayBook.xml');
    await writeFile(mastersPath, BASE_MASTERS_FILE);
    await writeFile(vouchersPath, renderFile(renderSale(500)));
    args = [
      '--xml',
      vouchersPath,
      mastersPath,
      '--company',
      'From Files',
      '--books-from',
      '1-Apr-26',
    ];
  });

  it('creates the directory of --output', async () => {
    const outputPath = join(fixture.directory, 'New Directory', 'books.json');

    await fixture.exportBooks([...args, '--output', outputPath]);

    expect((await readOutputBooks(outputPath)).company.name).toBe('From Files');
  });

  it('keeps an existing --output file when the XML is invalid', async () => {
    const outputPath = join(fixture.directory, 'books.json');
    await writeFile(outputPath, 'earlier');
    await writeFile(vouchersPath, '<ENVELOPE><BODY>');

    await expectFailure(
      [...args, '--output', outputPath],
      1,
      /DayBook\.xml, line 1/,
    );
    expect(await readFile(outputPath, 'utf8')).toBe('earlier');
  });

  it('names a file that does not exist', async () => {
    await expectFailure(
      [...args, '--xml', 'C:\\Tally Data\\Absent.xml'],
      1,
      /Cannot read the file C:\\Tally Data\\Absent\.xml/,
    );
  });

  it('does not replace a workbook in Drive by default', async () => {
    await fixture.exportBooks(args);
    await writeFile(vouchersPath, renderFile(renderSale(1), renderSale(2)));

    await expectFailure(args, 2, /Add --replace/);
    expect(fixture.getDriveBooks().vouchers).toHaveLength(1);
  });

  it('replaces a workbook in Drive with --replace', async () => {
    await fixture.exportBooks(args);
    await writeFile(vouchersPath, renderFile(renderSale(1), renderSale(2)));

    await fixture.exportBooks([...args, '--replace']);

    expect(fixture.getDriveBooks().vouchers).toHaveLength(2);
  });
});
