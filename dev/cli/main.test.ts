import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serializeBooks } from '@lekhapal/workbook';
import { buildBooks } from '../../test/builders/buildBooks';
import { TRADER_JOURNAL } from '../../test/reportFigures';

const directory = mkdtempSync(path.join(tmpdir(), 'lekhapal-cli-'));
const SHEETS = serializeBooks(buildBooks(TRADER_JOURNAL));
const MAY_OPTIONS = ['--from', '2026-05-01', '--to', '2026-05-31'];

function runCli(command, options, fileContent = JSON.stringify(SHEETS)) {
  const workbookPath = path.join(directory, 'workbook.json');
  writeFileSync(workbookPath, fileContent);
  return spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      path.join(__dirname, 'main.ts'),
      command,
      workbookPath,
      ...MAY_OPTIONS,
      ...options,
    ],
    { encoding: 'utf8' },
  );
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('development CLI', () => {
  it.each([
    [
      'trial-balance',
      [],
      {
        rows: expect.arrayContaining([
          expect.objectContaining({
            name: 'Sales',
            openingBalance: -400_00,
            closingBalance: -900_00,
          }),
        ]),
      },
    ],
    [
      'profit-and-loss',
      [],
      {
        openingStock: 150_00,
        closingStock: 75_00,
        grossProfit: 395_00,
        netProfit: 345_00,
      },
    ],
    ['balance-sheet', [], { totalAssets: 2195_00, totalLiabilities: 2195_00 }],
    [
      'ledger',
      ['--name', 'Sales'],
      {
        openingBalance: -400_00,
        closingBalance: -900_00,
        rows: [
          {
            date: '2026-05-10',
            voucherNumber: '3',
            amount: -500_00,
            runningBalance: -900_00,
          },
        ],
      },
    ],
    [
      'stock-summary',
      [],
      { rows: [{ name: 'Bolt', closingQuantity: 5, closingValue: 75_00 }] },
    ],
  ])('prints %s as JSON', (command, options, expected) => {
    expect(JSON.parse(runCli(command, options).stdout)).toMatchObject(expected);
  });

  it("exits 1 with the app's message for an invalid workbook", () => {
    const fileContent = JSON.stringify(SHEETS).replace(
      '"2026-05-10"',
      '"soon"',
    );

    expect(runCli('trial-balance', [], fileContent)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/Vouchers 2026-05.*soon/),
    });
  });

  it.each([
    [['--name', 'Sale'], 'No ledger has the name "Sale"\n'],
    [
      ['--name', 'Sales', '--to', '2026-04-01'],
      '--from 2026-05-01 is after --to 2026-04-01\n',
    ],
  ])('exits 1 for the options %j', (options, stderr) => {
    expect(runCli('ledger', options)).toMatchObject({ status: 1, stderr });
  });
});
