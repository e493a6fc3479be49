import { serializeBooks } from '@lekhapal/workbook';
import { openTestCompany } from '../../../test/openTestCompany';
import {
  buildSalesBooks,
  EDITED_SALES,
  getPartyBalance,
  THREE_SALES,
} from '../../../test/sync/salesBooks';
import { syncSheets } from '../../../test/sync/syncSheets';
import { MAX_CHANGED_VOUCHER_COUNT } from './voucherDiff';

const VOUCHER_COUNT = MAX_CHANGED_VOUCHER_COUNT + 1;
const LARGE_SHEETS = serializeBooks(
  buildSalesBooks(
    Array.from({ length: VOUCHER_COUNT }, (_, index) => ({
      id: `sale-${index}`,
      date: '2026-07-01',
      amount: 1,
    })),
  ),
);

let company;

beforeEach(async () => {
  company = await openTestCompany(buildSalesBooks(THREE_SALES));
});

it('imports the workbook again if too many vouchers changed', async () => {
  const { outcome } = await syncSheets(company, LARGE_SHEETS);

  expect(outcome).toEqual({ status: 'imported', voucherCount: VOUCHER_COUNT });
  expect(await getPartyBalance(company)).toBe(VOUCHER_COUNT);
});

it('leaves too many changed vouchers to the foreground', async () => {
  await expect(
    syncSheets(company, LARGE_SHEETS, 'background'),
  ).rejects.toHaveProperty('failure.kind', 'needsForeground');
});

it('leaves a download that is too large for the background task to the foreground', async () => {
  const sheets = serializeBooks(buildSalesBooks(EDITED_SALES));
  sheets['Entries 2026-05'] = sheets['Entries 2026-05'].concat(
    Array(200_000).fill([]),
  );

  await expect(
    syncSheets(company, sheets, 'background'),
  ).rejects.toHaveProperty('failure.kind', 'needsForeground');
});
