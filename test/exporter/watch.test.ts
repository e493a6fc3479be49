import { parseExportStatus } from '@lekhapal/workbook';
import { createFakeCompany, deleteVoucher } from '../../dev/tally/fakeCompany';
import { startFakeTally } from '../../dev/tally/startFakeTally';
import { MILLISECONDS_PER_DAY } from '../../src/accounting/dates';
import { findFreePort } from './findFreePort';
import { setUpExporter } from './setUpExporter';
import { buildTradingBooks, buildUnbalancedBooks } from './tradingBooks';

const INTERVAL_MS = 5 * 60_000;

const fixture = setUpExporter();

/** Runs one of `steps` in each pause between checks, and stops at the pause after the last. */
function runWatch(...steps) {
  const sleep = async durationMs => {
    fixture.timestamp += durationMs;
    if (durationMs !== INTERVAL_MS) {
      return;
    }
    if (steps.length === 0) {
      throw new Error('Stopped by the test');
    }
    await steps.shift()();
  };
  return fixture.runCommand(['--watch'], { sleep });
}

it('exports a change at the next check', async () => {
  await runWatch(() => deleteVoucher(fixture.company, 'receipt'));

  expect(fixture.getDriveBooks().vouchers).toHaveLength(4);
});

it.each([
  ['were exported', buildTradingBooks],
  ['have no voucher yet', () => ({ ...buildTradingBooks(), vouchers: [] })],
  ['were refused', buildUnbalancedBooks],
])(
  'requests only the company list for unchanged books that %s',
  async (_, buildBooks) => {
    fixture.openCompany(buildBooks());

    await runWatch(fixture.clearRequests);

    expect([
      ...fixture.tally.requests,
      ...fixture.google.requests,
    ]).toMatchObject([{ type: 'Company' }]);
  },
);

it('exports refused books once they are corrected', async () => {
  fixture.openCompany(buildUnbalancedBooks());

  await runWatch(() => deleteVoucher(fixture.company, 'march-sale'));

  expect(fixture.getDriveBooks().vouchers).toHaveLength(4);
});

it('exports a company again after a restored copy overwrote its workbook', async () => {
  const copy = createFakeCompany(buildTradingBooks({ name: 'Backup' }));
  deleteVoucher(copy, 'receipt');

  await runWatch(
    () => {
      fixture.tally.companies = [copy];
    },
    () => {
      fixture.tally.companies = [fixture.company];
    },
  );

  expect(fixture.getDriveBooks().vouchers).toHaveLength(5);
});

it('renews exportedAt on a new day', async () => {
  await runWatch(() => {
    fixture.timestamp += MILLISECONDS_PER_DAY;
  });

  expect(parseExportStatus(fixture.getSheets()).exportedAt).toContain(
    '2026-10-02',
  );
});

it('waits for Tally to start', async () => {
  await fixture.tally.close();

  await runWatch(async () => {
    fixture.tally = await startFakeTally({
      port: Number(new URL(fixture.tally.url).port),
    });
    fixture.tally.companies = [fixture.company];
  });

  expect(fixture.getDriveBooks().vouchers).toHaveLength(5);
});

it('exports a change that was made during a Google outage', async () => {
  await runWatch(
    () => {
      fixture.google.setInterceptor(({ operation }) =>
        operation === 'oauth.token' ? undefined : 'serverError',
      );
      deleteVoucher(fixture.company, 'receipt');
    },
    () => fixture.google.setInterceptor(null),
  );

  expect(fixture.getDriveBooks().vouchers).toHaveLength(4);
});

it('reports a persistent error once', async () => {
  fixture.tally.companies = [];

  const { errorOutput } = await runWatch(
    () => {},
    () => {},
  );

  expect(errorOutput.match(/No company is loaded/g)).toHaveLength(1);
});

it('refuses a second exporter while it runs', async () => {
  fixture.exporterDependencies.lockPort = await findFreePort();
  let secondResult;

  await runWatch(async () => {
    secondResult = await fixture.runCommand();
  });

  expect(secondResult).toMatchObject({
    exitCode: 6,
    errorOutput: expect.stringContaining(
      'Another Lekhapal exporter is running',
    ),
  });
});
