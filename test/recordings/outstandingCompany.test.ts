import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { formatIsoDate, parseDateText } from '@lekhapal/workbook';
import { getText } from '../../exporter/src/xml/element';
import { toPaise } from '../builders/buildBooks';
import {
  createTemporaryDirectory,
  removeDirectory,
} from '../exporter/temporaryDirectory';
import { getRecordingPath, listElements } from './recordingFiles';

const PERIOD_ARGS = ['--from', '2025-04-01', '--to', '2026-06-30'];

let outputDirectory;
let workbookPath;

function getCompanyPath(fileName) {
  return getRecordingPath('outstanding-company', fileName);
}

function runScript(scriptName, ...args) {
  return execFileSync('npm', ['run', '-s', scriptName, '--', ...args], {
    encoding: 'utf8',
  });
}

function runReport(command, ...args) {
  return JSON.parse(runScript('cli', command, workbookPath, ...args));
}

/** Tally writes a debit as negative. */
function convertTallyAmount(text = '0') {
  return toPaise(0 - Number(text));
}

async function readTallyBills(fileName) {
  const [bills, amounts, dueDates] = await Promise.all(
    ['BILLFIXED', 'BILLCL', 'BILLDUE'].map(tag =>
      listElements(getCompanyPath(fileName), tag),
    ),
  );
  return bills.map((bill, index) => ({
    partyName: getText(bill, 'BILLPARTY'),
    bill: {
      reference: getText(bill, 'BILLREF'),
      date: formatIsoDate(parseDateText(getText(bill, 'BILLDATE'))),
      dueDate: formatIsoDate(parseDateText(dueDates[index].text)),
      amount: convertTallyAmount(amounts[index].text),
    },
  }));
}

beforeAll(async () => {
  outputDirectory = await createTemporaryDirectory();
  workbookPath = join(outputDirectory, 'workbook.json');
  const xmlPaths = ['vouchers.xml', 'ledgers.xml', 'groups.xml'].map(
    getCompanyPath,
  );
  runScript(
    'export',
    '--xml',
    ...xmlPaths,
    '--company',
    'Recorded',
    '--books-from',
    '2025-04-01',
    '--output',
    workbookPath,
  );
});

afterAll(() => removeDirectory(outputDirectory));

describe('the Trial Balance', () => {
  let closingBalances;

  beforeAll(() => {
    const { rows } = runReport('trial-balance', ...PERIOD_ARGS);
    closingBalances = Object.fromEntries(
      rows.map(row => [row.name, row.closingBalance]),
    );
  });

  it("has Tally's closing balance for each of the 16 ledgers", async () => {
    const tallyBalances = (
      await listElements(getCompanyPath('ledgers.xml'), 'LEDGER')
    )
      .map(ledger => [
        ledger.attributes.NAME,
        convertTallyAmount(getText(ledger, 'CLOSINGBALANCE')),
      ])
      .filter(([name]) => name !== 'Profit & Loss A/c');

    expect(tallyBalances).toHaveLength(16);
    expect(
      tallyBalances.map(([name]) => [name, closingBalances[name]]),
    ).toEqual(tallyBalances);
  });

  it('has a difference in opening balances of 53,333 Cr', () => {
    expect(closingBalances['Difference in opening balances']).toBe(
      toPaise(-53_333),
    );
  });
});

it('has a net profit of 55,500', () => {
  expect(runReport('profit-and-loss', ...PERIOD_ARGS).netProfit).toBe(
    toPaise(55_500),
  );
});

describe('Outstanding', () => {
  let parties;

  function getBills(partyCode) {
    return parties.find(party => party.name.includes(partyCode)).bills;
  }

  beforeAll(() => {
    parties = runReport('outstanding', '--as-of', '2026-06-30').parties;
  });

  it.each(['P01', 'P04', 'P09', 'P10', 'P11'])(
    "has the bills of %s as in Tally's reports",
    async partyCode => {
      const tallyRows = [
        ...(await readTallyBills('report-bills-receivable.xml')),
        ...(await readTallyBills('report-bills-payable.xml')),
      ];

      expect(getBills(partyCode)).toEqual(
        tallyRows
          .filter(row => row.partyName.includes(partyCode))
          .map(row => row.bill),
      );
    },
  );

  it.each([
    [
      'P02',
      [
        ['OL-INV-101', 6000],
        ['1', 1000],
      ],
    ],
    ['P03', [['4', 7500]]],
    ['P05', [['OL-INV-301', 7500]]],
    ['P06', [['OL-BILL-401', -6200]]],
    ['P07', [['Opening balance', 33_333]]],
    ['P08', [['Opening balance', 20_000]]],
  ])('leaves %s with %j after FIFO', (partyCode, expectedBills) => {
    expect(
      getBills(partyCode).map(bill => [bill.reference, bill.amount / 100]),
    ).toEqual(expectedBills);
  });
});
