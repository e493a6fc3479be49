import { importVoucher } from '../../test/documents/documentBooks';

const JOURNAL = {
  ledgers: { Rebate: 'Indirect Expenses', 'Cash Discount': 'Sales Accounts' },
  items: { Rope: { gstRate: 5 } },
};

/** 1,000 at 18% and 1,000 at 5%. */
const ITEMS = [
  { item: 'Bolt', quantity: 10, rate: 100 },
  { item: 'Rope', quantity: 10, rate: 100 },
];

async function getTaxableAmount(entries, items) {
  const { totals } = await importVoucher({ entries, items }, JOURNAL);
  return totals.taxableAmount;
}

it.each([
  [
    'includes freight that the tax covers',
    { Sharma: 2453, Freight: -200, IGST: -253 },
    2200_00,
  ],
  [
    'excludes freight that the tax does not cover',
    { Sharma: 2430, Freight: -200, IGST: -230 },
    2000_00,
  ],
  [
    'deducts a discount given before tax',
    { Sharma: 2007, Rebate: 200, IGST: -207 },
    1800_00,
  ],
  [
    'keeps a discount given after tax',
    { Sharma: 2030, 'Cash Discount': 200, IGST: -230 },
    2000_00,
  ],
  [
    'deducts a discount beside untaxed freight',
    { Sharma: 2057, Rebate: 200, Freight: -50, IGST: -207 },
    1800_00,
  ],
  [
    'ignores a charge that does not explain the tax',
    { Sharma: 2500, Freight: -200, IGST: -300 },
    2000_00,
  ],
])('the taxable value %s', async (_, entries, expected) => {
  expect(await getTaxableAmount({ ...entries, Sales: -2000 }, ITEMS)).toBe(
    expected,
  );
});

it('apportions a charge over the services of an invoice without items', async () => {
  const entries = [
    ['Sharma', 1298],
    ['Sales', -1000, { gstRate: 18 }],
    ['Freight', -100],
    ['IGST', -198],
  ];

  expect(await getTaxableAmount(entries, [])).toBe(1100_00);
});

it('includes a charge that makes the tax a GST slab if no line has a rate', async () => {
  const entries = { Sharma: 1298, Sales: -1000, Freight: -100, IGST: -198 };

  expect(await getTaxableAmount(entries, [])).toBe(1100_00);
});

it('accepts a fractional GST rate', async () => {
  const entries = [
    ['Sharma', 2005.01],
    ['Sales', -1000.01, { gstRate: 0.25 }],
    ['Freight', -1000],
    ['IGST', -5],
  ];

  expect(await getTaxableAmount(entries, [])).toBe(2000_01);
});
