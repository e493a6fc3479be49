import { deleteVoucher, saveVoucher } from '../../dev/tally/fakeCompany';
import { getSharmaStatement, installApp } from './phone';
import { setUpExporter } from './setUpExporter';
import { buildSale } from './tradingBooks';

const FIRST_EXPORT_REQUEST_COUNT = 9;
const UPDATE_REQUEST_COUNT = 8;

const fixture = setUpExporter();

function listIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

/** Google applies the request at `lastIndex` and receives none after it, as when the process is killed. */
async function runKilledExport(lastIndex) {
  fixture.google.setInterceptor((_, index) => {
    if (index >= lastIndex) {
      return index === lastIndex ? 'disconnectAfterApply' : 'disconnect';
    }
  });
  const { exitCode } = await fixture.runCommand();

  expect(exitCode).toBe(4);
  fixture.google.setInterceptor(null);
}

/** Changes one month, empties one and adds one. Sharma goes from 1,400 to 2,000. */
function changeThreeMonths() {
  saveVoucher(fixture.company, buildSale('march-sale', '2026-03-10', 400));
  deleteVoucher(fixture.company, 'june-sale');
  saveVoucher(fixture.company, buildSale('new-sale', '2026-09-01', 900));
}

describe('a first export', () => {
  it('makes as many requests as are interrupted below', async () => {
    await fixture.exportBooks();

    expect(fixture.google.requests).toHaveLength(FIRST_EXPORT_REQUEST_COUNT);
  });

  it.each(listIndexes(FIRST_EXPORT_REQUEST_COUNT))(
    'killed at request %i is completed by the next run, in one file',
    async index => {
      const syncPhone = await installApp(fixture);
      await runKilledExport(index);

      await fixture.exportBooks();

      const statements = await Promise.all(
        (await syncPhone()).map(getSharmaStatement),
      );
      expect(statements).toMatchObject([{ closingBalance: 1400 }]);
    },
  );
});

describe('an update', () => {
  let syncPhone;
  let company;

  beforeEach(async () => {
    syncPhone = await installApp(fixture);
    await fixture.exportBooks();
    [company] = await syncPhone();
  });

  it('makes as many requests as are interrupted below', async () => {
    changeThreeMonths();

    await fixture.exportBooks();

    expect(fixture.google.requests).toHaveLength(UPDATE_REQUEST_COUNT);
  });

  it.each(listIndexes(UPDATE_REQUEST_COUNT - 1))(
    'killed at request %i leaves the old books on the phone',
    async index => {
      changeThreeMonths();
      await runKilledExport(index);

      const outcome = await syncPhone().then(
        () => 'synced',
        error => error.failure.kind,
      );

      expect(['synced', 'exportInProgress']).toContain(outcome);
      const { closingBalance } = await getSharmaStatement(company);

      expect(closingBalance).toBe(1400);
    },
  );

  it.each(listIndexes(UPDATE_REQUEST_COUNT))(
    'killed at request %i is repaired by the next run',
    async index => {
      changeThreeMonths();
      await runKilledExport(index);

      await fixture.exportBooks();
      await syncPhone();

      const { closingBalance } = await getSharmaStatement(company);

      expect(closingBalance).toBe(2000);
    },
  );

  it('is repaired even if Tally has returned to the books that the old Manifest describes', async () => {
    const expectedBooks = fixture.getDriveBooks();
    const backup = structuredClone(fixture.company);
    changeThreeMonths();
    await runKilledExport(UPDATE_REQUEST_COUNT - 2);
    fixture.tally.companies = [backup];

    await fixture.exportBooks();

    expect(fixture.getDriveBooks()).toEqual(expectedBooks);
  });
});
