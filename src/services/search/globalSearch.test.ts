import { buildBooks } from '../../../test/builders/buildBooks';
import { createPartyVoucher } from '../../../test/builders/partyVouchers';
import { openTestCompany } from '../../../test/openTestCompany';
import { searchCompany } from './globalSearch';

/** Outnumbers the candidates that Fuse ranks, so that the prefilter has to find the right ones. */
const SIMILAR_NAMES = Array.from(
  { length: 200 },
  (_, index) => `Shah ${index} Traders`,
);
const PARTY_NAMES = [
  ...SIMILAR_NAMES,
  'Sharma Traders and Contractors',
  'Agarwal Hardware Stores',
  'R.K. Agencies',
  'श्री गणेश इलेक्ट्रिकल्स',
  "D'Souza 100% Cotton",
];

let company;

function createVoucher(type, date, number) {
  return createPartyVoucher(type, 'R.K. Agencies', date, 100, {
    id: `${type} ${number}`,
    number,
  });
}

beforeAll(async () => {
  company = await openTestCompany(
    buildBooks({
      ledgers: Object.fromEntries(
        PARTY_NAMES.map(name => [name, 'Sundry Debtors']),
      ),
      items: { 'Copper Wire 2.5 mm': {} },
      vouchers: [
        createVoucher('sales', '2026-05-01', 'INV/0742/26-27'),
        createVoucher('sales', '2026-05-02', 'INV/7420/26-27'),
        createVoucher('sales', '2026-05-03', 'INV/103742/26-27'),
        createVoucher('receipt', '2026-06-01', '742'),
        createVoucher('payment', '2026-06-02', 'URGENT'),
      ],
    }),
  );
});

async function findIds(searchText) {
  const hits = await searchCompany(company, searchText);
  return hits.map(hit => hit.id);
}

it.each([
  ['SHARMA', 'Sharma Traders and Contractors'],
  ['traders sharma', 'Sharma Traders and Contractors'],
  ['shrma tradrs', 'Sharma Traders and Contractors'],
  ['agrawal', 'Agarwal Hardware Stores'],
  ['rk', 'R.K. Agencies'],
  ['गणेश', 'श्री गणेश इलेक्ट्रिकल्स'],
  ['गनेश', 'श्री गणेश इलेक्ट्रिकल्स'],
  ["d'souza", "D'Souza 100% Cotton"],
  ['%', "D'Souza 100% Cotton"],
  ['coper wire 2.5', 'Copper Wire 2.5 mm'],
  ['balnce sheet', 'balanceSheet'],
  ['p&l', 'profitAndLoss'],
  ['बिक्री', 'salesRegister'],
])('ranks first for %j: %s', async (searchText, expected) => {
  expect((await findIds(searchText))[0]).toBe(expected);
});

it.each([
  ['742', ['receipt 742', 'sales INV/0742/26-27']],
  ['inv/0742/26-27', ['sales INV/0742/26-27']],
  ['inv 742', ['sales INV/0742/26-27']],
  ['reciept 742', ['receipt 742']],
  ['urgent', ['payment URGENT']],
])('finds the vouchers for %j', async (searchText, expected) => {
  const hits = await searchCompany(company, searchText);

  expect(hits.filter(hit => hit.kind === 'voucher').map(hit => hit.id)).toEqual(
    expected,
  );
});

it.each([
  ['26', 'SE/26-27/#', 26],
  ['27', 'SE/26-27/#', 27],
  ['27', '#/2026-27', 27],
  ['sales 26', 'SE/26-27/#', 26],
  ['26-27/26', 'SE/26-27/#', 26],
])(
  'finds only one invoice for %j in the series %s',
  async (searchText, series, expectedSerial) => {
    const serials = [...Array(100).keys(), 10226];
    const vouchers = serials.map(serial =>
      createVoucher('sales', '2026-05-01', series.replace('#', serial)),
    );
    const books = buildBooks({
      ledgers: { 'R.K. Agencies': 'Sundry Debtors' },
      vouchers,
    });

    const hits = await searchCompany(await openTestCompany(books), searchText);

    expect(hits.map(hit => hit.number)).toEqual([
      series.replace('#', expectedSerial),
    ]);
  },
);

it.each(['zzzzzz', '_', '[*', '\\', 'x'.repeat(100), '9/'.repeat(50)])(
  'finds nothing for %j',
  async searchText => {
    expect(await findIds(searchText)).toEqual([]);
  },
);

it('lists the reports for a blank text', async () => {
  expect(await findIds(' ')).toEqual(
    expect.arrayContaining(['receivables', 'dayBook']),
  );
});
