import { parseIsoDate } from '../../src/accounting/dates';
import { createDriveApi } from '../../src/api/driveApi';
import { getCompanyContext } from '../../src/services/companyContext';
import { getLedgerStatement } from '../../src/services/financial/ledgerStatement';
import { syncCompany } from '../../src/services/sync/syncCompany';
import { openTestAccount } from '../openTestCompany';
import { TEST_REQUEST_POLICY } from '../setUpFakeGoogle';

const DRIVE_LAG_MS = 5 * 60_000;
const WHOLE_PERIOD = {
  from: parseIsoDate('2025-04-01'),
  to: parseIsoDate('2027-03-31'),
};

/** Returns a function that syncs the signed-in app with each workbook in the fake Drive, and returns their companies. */
export async function installApp(fixture) {
  const account = await openTestAccount(fixture.dependencies);
  return async function syncPhone() {
    fixture.timestamp += DRIVE_LAG_MS;
    const companies = [];
    for (const file of await createDriveApi(
      fixture.dependencies,
      TEST_REQUEST_POLICY,
    ).listWorkbookFiles()) {
      const { company } = await syncCompany(account, file.id, {
        trigger: 'foreground',
      });
      companies.push(getCompanyContext(account, company));
    }
    return companies;
  };
}

/** Returns Sharma's statement in rupees, with a `[number, amount]` for each row. */
export async function getSharmaStatement(company) {
  const { balance, rows } = await getLedgerStatement(company, {
    ledgerId: 'Sharma',
    period: WHOLE_PERIOD,
  });
  return {
    name: balance.name,
    closingBalance: balance.closingBalance / 100,
    rows: rows.map(row => [row.voucherNumber, row.amount / 100]),
  };
}
