import { serializeBooks } from '@lekhapal/workbook';
import { getCompanyContext } from '../../src/services/companyContext';
import { createGoogleSource } from '../../src/services/sync/googleSource';
import { syncWorkbook } from '../../src/services/sync/syncWorkbook';
import { openTestAccount } from '../openTestCompany';
import { setUpFakeGoogle, TEST_REQUEST_POLICY } from '../setUpFakeGoogle';
import { buildSalesBooks, THREE_SALES } from './salesBooks';

const LONGER_THAN_DRIVE_LAG_MS = 10 * 60_000;

/**
 * Before each test, puts `THREE_SALES` into the fake Google server and imports them over HTTP. Adds
 * `account`, `company` and helpers to the fixture of `setUpFakeGoogle`.
 */
export function setUpSyncedCompany() {
  const fixture = setUpFakeGoogle();
  let revision = 0;

  /** Writes `books` as the exporter does: under a new revision, on trimmed grids. */
  function exportBooks(workbookId, books, exportState = 'complete') {
    const { files } = fixture.google;
    files.setSheets(
      workbookId,
      serializeBooks(books, { revision: String(++revision), exportState }),
    );
    for (const sheet of files.getFile(workbookId).sheets) {
      sheet.rowCount = sheet.rows.length;
    }
  }

  fixture.exportSales = (sales, exportState) =>
    exportBooks(
      fixture.company.workbookId,
      buildSalesBooks(sales),
      exportState,
    );

  fixture.advancePastDriveLag = () => {
    fixture.timestamp += LONGER_THAN_DRIVE_LAG_MS;
  };

  fixture.runSync = (
    trigger,
    {
      workbookId = fixture.company.workbookId,
      policy = TEST_REQUEST_POLICY,
    } = {},
  ) =>
    syncWorkbook(
      fixture.account,
      createGoogleSource(fixture.dependencies, workbookId, policy),
      { trigger },
    );

  fixture.downloadBooks = async books => {
    const file = fixture.createFile({});
    exportBooks(file.id, books);
    fixture.advancePastDriveLag();
    const { company } = await fixture.runSync('download', {
      workbookId: file.id,
    });
    return getCompanyContext(fixture.account, company);
  };

  beforeEach(async () => {
    fixture.account = await openTestAccount(fixture.dependencies);
    fixture.company = await fixture.downloadBooks(buildSalesBooks(THREE_SALES));
    fixture.google.requests.length = 0;
  });
  return fixture;
}
