import {
  formatIsoDate,
  MILLISECONDS_PER_DAY,
  serializeBooks,
} from '@lekhapal/workbook';
import { createFakeDependencies } from '../../../test/fakes/dependencies';
import {
  buildSalesBooks,
  getPartyBalance,
} from '../../../test/sync/salesBooks';
import { selectLatestVoucherDate } from '../../database/books/companyQueries';
import { DEMO_ACCOUNT_ID } from '../accountContext';
import { getCompanyContext } from '../companyContext';
import { getLedgerContact, setMobileOverride } from '../contacts/ledgerContact';
import { createRuntime } from '../runtime';
import { syncCompany } from '../sync/syncCompany';
import { openDemoCompany } from './openDemoCompany';

let saleAmount;
let runtime;
let company;

beforeEach(async () => {
  saleAmount = 100;
  const loadDemoWorkbook = jest.fn(async today =>
    serializeBooks(
      buildSalesBooks([
        { id: 'sale', date: formatIsoDate(today), amount: saleAmount },
      ]),
    ),
  );
  runtime = createRuntime(createFakeDependencies({ loadDemoWorkbook }));
  company = getCompanyContext(
    runtime.getAccount(DEMO_ACCOUNT_ID),
    await openDemoCompany(runtime),
  );
});

function syncOnForeground() {
  return syncCompany(company.account, company.workbookId, {
    trigger: 'foreground',
  });
}

it('does not generate the sample again on the same day', async () => {
  await syncOnForeground();

  expect(runtime.dependencies.loadDemoWorkbook).toHaveBeenCalledTimes(1);
});

it('brings the sample up to a new day', async () => {
  runtime.dependencies.clock.advanceTime(MILLISECONDS_PER_DAY);
  const today = runtime.getToday();

  await syncOnForeground();

  expect(
    await company.books.read(reader => selectLatestVoucherDate(reader, today)),
  ).toBe(today);
});

it('imports a different workbook when the demo is opened again', async () => {
  saleAmount = 300;

  await openDemoCompany(runtime);

  expect(await getPartyBalance(company)).toBe(300);
});

it("keeps the visitor's own rows when the demo is opened again", async () => {
  await setMobileOverride(company, 'Sharma', '+915550100009');

  await openDemoCompany(runtime);

  expect(await getLedgerContact(company, 'Sharma')).toHaveProperty(
    'mobileNumbers',
    ['+915550100009'],
  );
});
