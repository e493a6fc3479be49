import { parseWorkbook } from '../parseWorkbook';
import {
  approveSignIn,
  createFakeGoogleConfig,
} from '../../dev/exporter/fakeGoogleConfig';
import { createFakeCompany } from '../../dev/tally/fakeCompany';
import { startFakeTally } from '../../dev/tally/startFakeTally';
import { runExporter } from '../../exporter/src/cli/runExporter';
import { formatIsoDate } from '../../src/accounting/dates';
import { TEST_USER } from '../fakes/signIn';
import { setUpFakeGoogle } from '../setUpFakeGoogle';
import {
  createTemporaryDirectory,
  removeDirectory,
} from './temporaryDirectory';
import { buildTradingBooks } from './tradingBooks';

/** Sleeping advances the clock that the fake Google server shares, so its quotas apply. */
function createDependencies(fixture) {
  return {
    google: createFakeGoogleConfig(fixture.google.url),
    stateDirectory: fixture.directory,
    lockPort: 0,
    getTimestamp: () => fixture.timestamp,
    sleep: async durationMs => {
      fixture.timestamp += durationMs;
    },
    openBrowser: jest.fn(url => approveSignIn(url, TEST_USER.email)),
  };
}

/** Starts a fake Tally with one open company and a fake Google before each test. It is 2026-10-01. */
export function setUpExporter() {
  const fixture = setUpFakeGoogle();
  beforeEach(async () => {
    fixture.directory = await createTemporaryDirectory();
    fixture.tally = await startFakeTally();
    fixture.openCompany(buildTradingBooks());
    fixture.exporterDependencies = createDependencies(fixture);
  });
  afterEach(async () => {
    await fixture.tally.close();
    await removeDirectory(fixture.directory);
  });

  return Object.assign(fixture, {
    openCompany(books) {
      fixture.company = createFakeCompany(books);
      fixture.tally.companies = [fixture.company];
    },
    clearRequests() {
      fixture.tally.requests.length = 0;
      fixture.google.requests.length = 0;
    },
    async runCommand(args = [], dependencyOverrides = {}) {
      fixture.clearRequests();
      const lines = { info: [], error: [] };
      const logger = {
        info: line => lines.info.push(line),
        error: line => lines.error.push(line),
      };
      const sourceArgs = args.includes('--xml')
        ? []
        : ['--tally-url', fixture.tally.url];
      const exitCode = await runExporter([...sourceArgs, ...args], {
        ...fixture.exporterDependencies,
        logger,
        ...dependencyOverrides,
      });
      return {
        exitCode,
        output: lines.info.join('\n'),
        errorOutput: lines.error.join('\n'),
      };
    },
    async exportBooks(args = []) {
      expect(await fixture.runCommand(args)).toMatchObject({
        exitCode: 0,
        errorOutput: '',
      });
    },
    getFile: (fileIndex = 0) => fixture.google.files.listFiles()[fileIndex],
    getSheets: fileIndex =>
      fixture.google.files.getSheets(fixture.getFile(fileIndex).id),
    getDriveBooks: fileIndex =>
      parseWorkbook(fixture.getSheets(fileIndex)).books,
    /** The months whose full vouchers the last run requested. */
    listRequestedMonths: () =>
      fixture.tally.requests
        .filter(isFullVoucherRequest)
        .map(request => formatIsoDate(request.period.from).slice(0, 7)),
    /** For each write of the last run, the titles of the sheets whose cells it changed. */
    listWrittenTitles: () =>
      fixture.google.requests
        .filter(request => request.operation === 'spreadsheets.batchUpdate')
        .map(({ body }) =>
          body.requests
            .filter(request => request.updateCells)
            .map(
              ({ updateCells }) =>
                fixture
                  .getFile()
                  .sheets.find(
                    sheet => sheet.sheetId === updateCells.range.sheetId,
                  ).title,
            ),
        ),
  });
}

export function isFullVoucherRequest(request) {
  return request.tags.includes('ALLLEDGERENTRIES');
}

export function isVoucherListRequest(request) {
  return request.type === 'Voucher' && !isFullVoucherRequest(request);
}
