import {
  EDITED_SALES,
  getPartyBalance,
  THREE_SALES,
} from '../../../test/sync/salesBooks';
import { setUpSyncedCompany } from '../../../test/sync/setUpSyncedCompany';
import { createUpdatedOutcome } from '../../../test/sync/syncSheets';

const REQUEST_INDEXES = [0, 1, 2, 3, 4, 5];

/** Deletes May's partition and changes April's. */
const LATER_SALES = [{ ...THREE_SALES[0], amount: 1000 }, THREE_SALES[2]];

const fixture = setUpSyncedCompany();

function runBeforeRequest(requestIndex, action) {
  fixture.google.setInterceptor(async (_request, index) => {
    if (index === requestIndex) {
      await action();
    }
  });
}

beforeEach(() => fixture.exportSales(EDITED_SALES));

it("sends no Sheets request automatically while Drive's modified time is unchanged", async () => {
  await fixture.runSync('foreground');

  expect(fixture.google.requests.map(request => request.operation)).toEqual([
    'files.get',
  ]);
});

it("applies an export automatically once Drive's modified time has moved", async () => {
  fixture.advancePastDriveLag();

  await fixture.runSync('foreground');

  expect(await getPartyBalance(fixture.company)).toBe(750);
});

describe.each(['manual', 'download'])('a %s sync', trigger => {
  it.each(REQUEST_INDEXES)(
    'applies nothing if an export starts before request %i',
    async requestIndex => {
      runBeforeRequest(requestIndex, () =>
        fixture.exportSales(LATER_SALES, 'writing'),
      );

      await expect(fixture.runSync(trigger)).rejects.toHaveProperty(
        'failure.kind',
        'exportInProgress',
      );
      expect(await getPartyBalance(fixture.company)).toBe(700);
    },
  );

  it.each(REQUEST_INDEXES)(
    'applies the whole of an export that completes before request %i',
    async requestIndex => {
      runBeforeRequest(requestIndex, () => fixture.exportSales(LATER_SALES));

      await fixture.runSync(trigger);

      expect(await getPartyBalance(fixture.company)).toBe(1400);
    },
  );

  it('lets reports read the old books until it is complete', async () => {
    let balanceDuringSync;
    runBeforeRequest(5, async () => {
      balanceDuringSync = await getPartyBalance(fixture.company);
    });

    await fixture.runSync(trigger);

    expect(balanceDuringSync).toBe(700);
  });
});

it.each([
  ['manual', 3],
  ['background', 1],
])(
  'ends a %s sync after %i attempts if the workbook keeps changing',
  async (trigger, expectedCount) => {
    fixture.advancePastDriveLag();
    fixture.google.setInterceptor(() => {
      fixture.exportSales(EDITED_SALES);
    });

    await expect(fixture.runSync(trigger)).rejects.toHaveProperty(
      'failure.kind',
      'exportInProgress',
    );
    expect(
      fixture.google.requests.filter(
        request => request.operation === 'files.get',
      ),
    ).toHaveLength(expectedCount);
  },
);

it('runs simultaneous syncs of one company one after the other', async () => {
  const results = await Promise.all([
    fixture.runSync('manual'),
    fixture.runSync('manual'),
  ]);

  expect(results.map(result => result.outcome)).toEqual([
    createUpdatedOutcome({ changedCount: 1 }),
    createUpdatedOutcome(),
  ]);
});

it('imports the workbook again if its file was lost', async () => {
  await fixture.company.books.deleteFile();

  await fixture.runSync('foreground');

  expect(await getPartyBalance(fixture.company)).toBe(750);
});
