import { TEST_REQUEST_POLICY } from '../../../test/setUpFakeGoogle';
import { dumpBooks } from '../../../test/sync/dumpBooks';
import { EDITED_SALES, getPartyBalance } from '../../../test/sync/salesBooks';
import { setUpSyncedCompany } from '../../../test/sync/setUpSyncedCompany';
import { formatSyncFailure } from './describeSyncFailure';
import { getSyncStatus } from './syncStatus';

const REQUEST_INDEXES = [0, 1, 2, 3, 4, 5];
const SHORT_TIMEOUT_POLICY = { ...TEST_REQUEST_POLICY, timeoutMs: 300 };

const fixture = setUpSyncedCompany();

beforeEach(() => fixture.exportSales(EDITED_SALES));

async function getShownMessage() {
  const { failure } = await getSyncStatus(fixture.company);
  return formatSyncFailure(fixture.account.runtime.i18n, failure);
}

describe.each(['manual', 'download'])('a %s sync', trigger => {
  it('sends one Drive request and five Sheets requests', async () => {
    await fixture.runSync(trigger);

    expect(fixture.google.requests.map(request => request.operation)).toEqual([
      'files.get',
      'spreadsheets.get',
      'values.batchGet',
      'spreadsheets.get',
      'values.batchGet',
      'values.batchGet',
    ]);
  });

  describe.each([
    { fault: 'disconnect', advice: "Check the phone's internet" },
    {
      fault: 'timeout',
      advice: "Check the phone's internet",
      policy: SHORT_TIMEOUT_POLICY,
    },
    { fault: 'unauthenticated', advice: 'Sign in again' },
    { fault: 'scopeInsufficient', advice: 'allow access' },
    { fault: 'permissionDenied', advice: 'Ask its owner to share it' },
    { fault: 'notFound', advice: "Restore it from Drive's trash" },
    { fault: 'quotaExceeded', advice: 'Wait a minute' },
    { fault: 'serverError', advice: 'Try again in a few minutes' },
  ])('with the fault $fault', ({ fault, advice, policy }) => {
    it.each(REQUEST_INDEXES)(
      'keeps the old books and says what to do, from request %i',
      async failingIndex => {
        const expectedDump = await dumpBooks(fixture.company);
        fixture.google.setInterceptor((_request, index) =>
          index >= failingIndex ? fault : undefined,
        );

        await expect(fixture.runSync(trigger, { policy })).rejects.toThrow(
          'Sync failed',
        );

        expect(await dumpBooks(fixture.company)).toEqual(expectedDump);
        expect(await getShownMessage()).toContain(advice);
      },
    );
  });
});

it.each(['unauthenticated', 'quotaExceeded', 'serverError'])(
  'completes after a single %s response',
  async fault => {
    fixture.google.setInterceptor((_request, index) =>
      index === 4 ? fault : undefined,
    );

    await fixture.runSync('manual');

    expect(await getPartyBalance(fixture.company)).toBe(750);
  },
);

it.each([0, 1, 2, 3, 4])(
  'keeps the old books if a sheet is deleted at request %i',
  async deletionIndex => {
    const { files } = fixture.google;
    const sheets = files.getSheets(fixture.company.workbookId);
    delete sheets['Entries 2026-05'];
    fixture.google.setInterceptor((_request, index) => {
      if (index === deletionIndex) {
        files.setSheets(fixture.company.workbookId, sheets);
      }
    });

    await expect(fixture.runSync('manual')).rejects.toThrow('Sync failed');

    expect(await getPartyBalance(fixture.company)).toBe(700);
    expect(await getShownMessage()).toContain('run the desktop export again');
  },
);

it('treats a workbook in the trash as deleted', async () => {
  fixture.google.files.getFile(fixture.company.workbookId).trashed = true;

  await expect(fixture.runSync('manual')).rejects.toHaveProperty(
    'failure.kind',
    'notFound',
  );
});

it('clears the failure with the next successful sync', async () => {
  fixture.google.setInterceptor((_request, index) =>
    index === 0 ? 'notFound' : undefined,
  );
  await expect(fixture.runSync('foreground')).rejects.toThrow('Sync failed');

  await fixture.runSync('foreground');

  expect(await getSyncStatus(fixture.company)).toHaveProperty('failure', null);
});
