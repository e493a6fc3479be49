import { importVoucher, LOCAL_SALE } from '../../test/documents/documentBooks';

const JOURNAL = {
  ledgers: {
    Machinery: 'Fixed Assets',
    'Trade Discount': 'Sales Accounts',
    TDS: 'Duties & Taxes',
  },
};

async function getTotals(voucher) {
  return (await importVoucher(voucher, JOURNAL)).totals;
}

it.each([
  ['sales', { Sharma: 1180, Sales: -1000, CGST: -90, SGST: -90 }],
  ['creditNote', { Sharma: -1180, Sales: 1000, CGST: 90, SGST: 90 }],
  ['purchase', { Gupta: -1180, Purchases: 1000, CGST: 90, SGST: 90 }],
  ['debitNote', { Gupta: 1180, Purchases: -1000, CGST: -90, SGST: -90 }],
])('gives a %s voucher positive amounts', async (type, entries) => {
  expect(await getTotals({ type, entries })).toMatchObject({
    totalAmount: 1180_00,
    taxableAmount: 1000_00,
    cgstAmount: 90_00,
    sgstAmount: 90_00,
    igstAmount: 0,
  });
});

it.each([
  [
    'leaves out round-off',
    'sales',
    { Sharma: 118, Sales: -99.66, IGST: -17.94, 'Round Off': -0.4 },
    99_66,
  ],
  [
    'leaves out untaxed freight',
    'sales',
    { Sharma: 1100, Sales: -1000, Freight: -100 },
    1000_00,
  ],
  [
    'includes taxed freight',
    'sales',
    [
      ['Sharma', 1100],
      ['Sales', -1000],
      ['Freight', -100, { gstRate: 18 }],
    ],
    1100_00,
  ],
  [
    'deducts a trade discount',
    'sales',
    { Sharma: 900, Sales: -1000, 'Trade Discount': 100 },
    900_00,
  ],
  [
    'is the expense on a bill for one',
    'purchase',
    { Gupta: -1080, Rent: 1000, IGST: 180, TDS: -100 },
    1000_00,
  ],
])('the taxable value %s', async (_, type, entries, expected) => {
  expect((await getTotals({ type, entries })).taxableAmount).toBe(expected);
});

it('counts items that are posted to a fixed asset as taxable', async () => {
  const totals = await getTotals({
    type: 'purchase',
    entries: { Gupta: -1500, Purchases: 1000, Machinery: 500 },
    items: [{ item: 'Bolt', quantity: 15, rate: 100 }],
  });

  expect(totals.taxableAmount).toBe(1500_00);
});

it.each([
  [
    'a sale paid partly in cash',
    { entries: { Cash: 400, Sharma: 600, Sales: -1000 } },
  ],
  [
    'a receipt net of a credit note',
    {
      type: 'receipt',
      entries: [
        ['Bank', 1000],
        ['Sharma', -1200],
        ['Sharma', 200],
      ],
    },
  ],
  [
    'a stock journal',
    {
      type: 'stock',
      entries: [],
      items: [
        { item: 'Bolt', quantity: 10, rate: 100, direction: 'out' },
        { item: 'Kit', quantity: 1, rate: 1000, direction: 'in' },
      ],
    },
  ],
  [
    'a sale with freight paid in cash for the buyer',
    { entries: { Sharma: 1000, Sales: -900, Cash: -100 } },
  ],
])('totals %s', async (_, voucher) => {
  expect((await getTotals(voucher)).totalAmount).toBe(1000_00);
});

it.each([
  [
    'Sharma',
    { type: 'receipt', party: 'Bank', entries: { Bank: 5, Sharma: -5 } },
  ],
  ['Rent', { type: 'payment', party: 'Cash', entries: { Cash: -5, Rent: 5 } }],
  ['Gupta', { type: 'journal', entries: { Rent: 5, Gupta: -5 } }],
  ['Cash', { type: 'sales', entries: { Discount: 1, Cash: 4, Sales: -5 } }],
  [
    'Sharma',
    {
      type: 'sales',
      party: 'Cash',
      entries: { Cash: 1, Sharma: 4, Sales: -5 },
    },
  ],
])('takes %s as the main ledger of %j', async (expected, voucher) => {
  expect((await getTotals(voucher)).mainLedgerId).toBe(expected);
});

it('keeps the party of a cancelled voucher and none of its amounts', async () => {
  expect(await getTotals({ ...LOCAL_SALE, cancelled: true })).toMatchObject({
    mainLedgerId: 'Sharma',
    totalAmount: 0,
    taxableAmount: 0,
    cgstAmount: 0,
  });
});
