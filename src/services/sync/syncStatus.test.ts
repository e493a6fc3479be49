import { MILLISECONDS_PER_DAY, serializeBooks } from '@lekhapal/workbook';
import { createFakeClock } from '../../../test/fakes/clock';
import { openTestCompany } from '../../../test/openTestCompany';
import {
  buildSalesBooks,
  EDITED_SALES,
  THREE_SALES,
} from '../../../test/sync/salesBooks';
import { syncExport, syncSheets } from '../../../test/sync/syncSheets';
import { getSyncStatus } from './syncStatus';

const BOOKS = buildSalesBooks(THREE_SALES);

let clock;
let company;

beforeEach(async () => {
  clock = createFakeClock();
  company = await openTestCompany(BOOKS, { clock });
});

it.each([
  [2 * MILLISECONDS_PER_DAY, false],
  [2 * MILLISECONDS_PER_DAY + 1000, true],
])('treats an export that is %i ms old as stale: %s', async (age, expected) => {
  const exportedAt = new Date(clock.getTimestamp() - age).toISOString();

  await syncSheets(company, serializeBooks(BOOKS, { exportedAt }));

  expect(await getSyncStatus(company)).toHaveProperty(
    'isExportStale',
    expected,
  );
});

it('keeps the time of the last successful sync after a failure', async () => {
  const expectedTimestamp = clock.getTimestamp();
  clock.advanceTime(60_000);

  await expect(syncSheets(company, {})).rejects.toThrow('invalidWorkbook');

  expect(await getSyncStatus(company)).toHaveProperty(
    'lastSyncedAt',
    expectedTimestamp,
  );
});

it('keeps the warnings of sheets that a later sync did not read', async () => {
  const ledgers = BOOKS.ledgers.with(0, {
    ...BOOKS.ledgers[0],
    mobileNumbers: ['12ab'],
  });
  await syncExport(company, { ...BOOKS, ledgers });

  await syncExport(company, { ...buildSalesBooks(EDITED_SALES), ledgers });

  expect(await getSyncStatus(company)).toMatchObject({
    warningCount: 1,
    warnings: [
      { code: 'unreadableMobile', sheet: 'Ledgers', row: 2, value: '12ab' },
    ],
  });
});
