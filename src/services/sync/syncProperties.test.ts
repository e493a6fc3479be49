import fc from 'fast-check';
import {
  periodArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/builders/booksArbitrary';
import { openTestCompany } from '../../../test/openTestCompany';
import { bookVersionsArbitrary } from '../../../test/sync/bookVersionsArbitrary';
import { dumpBooks } from '../../../test/sync/dumpBooks';
import {
  createUpdatedOutcome,
  syncExport,
} from '../../../test/sync/syncSheets';
import { getBalanceSheet } from '../financial/balanceSheet';
import { getProfitAndLoss } from '../financial/profitAndLoss';
import { getTrialBalance } from '../financial/trialBalance';
import { getPartyWiseReport } from '../outstanding/partyWiseReport';
import { getStockSummary } from '../stock/stockSummary';

async function syncVersions([firstVersion, ...laterVersions]) {
  const company = await openTestCompany(firstVersion);
  for (const books of laterVersions) {
    await syncExport(company, books);
  }
  return company;
}

/** The checkpoint holds the modified time, which differs for every sync. */
async function dumpWithoutCheckpoint(company) {
  return { ...(await dumpBooks(company)), sync_checkpoint: null };
}

function getReports(company, period) {
  return Promise.all([
    getTrialBalance(company, { period }),
    getProfitAndLoss(company, { period }),
    getBalanceSheet(company, { period }),
    getStockSummary(company, { period }),
    getPartyWiseReport(company, { asOfDate: period.to, side: 'receivable' }),
    getPartyWiseReport(company, { asOfDate: period.to, side: 'payable' }),
  ]);
}

it('stores the same rows after any sequence of syncs as after a fresh import', async () => {
  const property = fc.asyncProperty(bookVersionsArbitrary, async versions => {
    const synced = await syncVersions(versions);
    const imported = await openTestCompany(versions.at(-1));

    expect(await dumpWithoutCheckpoint(synced)).toEqual(
      await dumpWithoutCheckpoint(imported),
    );
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
});

it('shows the same reports after any sequence of syncs as after a fresh import', async () => {
  const property = fc.asyncProperty(
    bookVersionsArbitrary,
    periodArbitrary,
    async (versions, period) => {
      const synced = await syncVersions(versions);
      const imported = await openTestCompany(versions.at(-1));

      expect(await getReports(synced, period)).toEqual(
        await getReports(imported, period),
      );
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('changes nothing when it reads the same workbook again', async () => {
  const property = fc.asyncProperty(bookVersionsArbitrary, async versions => {
    const company = await syncVersions(versions);
    const expectedDump = await dumpWithoutCheckpoint(company);

    const { outcome } = await syncExport(company, versions.at(-1), 'manual');

    expect(outcome).toEqual(createUpdatedOutcome());
    expect(await dumpWithoutCheckpoint(company)).toEqual(expectedDump);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
