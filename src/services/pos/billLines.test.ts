import {
  buildDocumentBooks,
  LOCAL_SALE,
  openDocumentCompany,
} from '../../../test/documents/documentBooks';
import { importTestCompany } from '../../../test/openTestCompany';
import {
  advanceDays,
  buildLine,
  saveTestBill,
} from '../../../test/pos/posBills';
import { createBillLine, getBillableItemPage } from './billLines';

function buildSale(date, item) {
  return {
    ...LOCAL_SALE,
    id: date,
    date,
    items: [{ item: 'Bolt', quantity: 8, amount: 1000, ...item }],
  };
}

async function createBoltLine(company, ratesIncludeTax = false) {
  const { rows } = await getBillableItemPage(company, 'bolt', null);
  return createBillLine(company, rows[0], ratesIncludeTax);
}

const PURCHASE = {
  ...buildSale('2026-08-01', { rate: 60 }),
  type: 'purchase',
  entries: { Gupta: -1000, Purchases: 1000 },
};

it.each([
  [
    'the latest sale',
    [LOCAL_SALE, buildSale('2026-06-01', { rate: 125.5 })],
    '125.50',
  ],
  ['a sale and not a later purchase', [LOCAL_SALE, PURCHASE], '100'],
  [
    'a sale and not a post-dated one',
    [LOCAL_SALE, buildSale('2026-12-01', { rate: 125 })],
    '100',
  ],
  ['the amount of a sale with no rate', [buildSale('2026-06-01', {})], '125'],
  ['nothing for an item that was never sold', [], ''],
])('takes the default rate from %s', async (_name, vouchers, expectedRate) => {
  const line = await createBoltLine(await openDocumentCompany(vouchers));

  expect(line.rate).toBe(expectedRate);
});

it('takes the default rate from a POS bill after the last sale in Tally', async () => {
  const company = await openDocumentCompany([LOCAL_SALE]);
  await saveTestBill(company, {
    ratesIncludeTax: true,
    lines: [buildLine({ rate: '130' })],
  });

  expect((await createBoltLine(company, true)).rate).toBe('130');
});

it('takes the default rate from a sale in Tally after the last POS bill', async () => {
  const company = await openDocumentCompany([
    buildSale('2026-09-16', { rate: 125 }),
  ]);
  await saveTestBill(company);
  advanceDays(company, 1);

  expect((await createBoltLine(company)).rate).toBe('125');
});

it("offers the items of the firm's newest workbook while an earlier year is open", async () => {
  const earlierYear = await openDocumentCompany([]);
  await importTestCompany(
    earlierYear.account,
    buildDocumentBooks([], {
      company: { booksFrom: '2026-09-01' },
      items: { Washer: {} },
    }),
    'newest-workbook',
  );

  const { rows } = await getBillableItemPage(earlierYear, '', null);

  expect(rows.map(item => item.name)).toEqual(['Bolt', 'Washer']);
});
