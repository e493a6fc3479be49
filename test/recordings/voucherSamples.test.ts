import { formatIsoDate } from '../../src/accounting/dates';
import { sumBy } from '../../src/accounting/money';
import { toPaise, toQuantity } from '../builders/buildBooks';
import { convertSample, readSample } from './samples';

async function listEntries(sampleName) {
  return (await convertSample(sampleName)).vouchers.flatMap(
    voucher => voucher.entries,
  );
}

it.each([
  [
    'credit-note-day-voucher-window-response',
    'creditNote',
    '2025-04-29',
    {
      'Shape Buyer 1': -1180,
      'Sales - Local': 1000,
      CGST: 90,
      'State Tax': 90,
    },
  ],
  [
    'debit-note-day-voucher-window-response',
    'debitNote',
    '2025-04-28',
    {
      'Chem Supplier 1': 1180,
      'Purchase - Local': -1000,
      CGST: -90,
      'State Tax': -90,
    },
  ],
  [
    'register-window-sales-day-live',
    'sales',
    '2025-04-20',
    { 'Lab Customer One': 24, 'Lab Sales': -24 },
  ],
  [
    'register-window-taxed-sales-day-live',
    'sales',
    '2025-04-21',
    {
      'Lab Customer One': 118,
      'Lab Sales': -100,
      'Lab Output CGST': -9,
      'Lab Output SGST': -9,
    },
  ],
  [
    'vouchers-forex-composite',
    'sales',
    '2026-09-15',
    { 'FX Party 01': 8600, 'FX Sales': -8600 },
  ],
  [
    'optional-voucher-live',
    'receipt',
    '2026-04-01',
    { 'BRIDGE PROBE PARTY OPT': -9999, Cash: 9999 },
  ],
])(
  '%s has one exported voucher, a %s of %s',
  async (sampleName, type, date, postings) => {
    const { vouchers } = await convertSample(sampleName);

    expect(
      vouchers.map(voucher => [
        voucher.type,
        formatIsoDate(voucher.date),
        voucher.entries.map(entry => [entry.ledgerId, entry.amount / 100]),
      ]),
    ).toEqual([[type, date, Object.entries(postings)]]);
  },
);

it.each([
  ['register-window-sales-day-live', 2, 12],
  ['register-window-taxed-sales-day-live', 1, 100],
])('%s sells %i at %i', async (sampleName, quantity, rate) => {
  const { vouchers } = await convertSample(sampleName);

  expect(vouchers[0].inventoryLines).toMatchObject([
    {
      itemId: 'Lab Item 11',
      direction: 'out',
      stockQuantity: toQuantity(quantity),
      rate,
      amount: toPaise(quantity * rate),
    },
  ]);
});

it('reads a cancelled purchase with no lines', async () => {
  const { vouchers } = await convertSample(
    'cancelled-purchase-day-voucher-window-response',
  );

  expect(vouchers).toMatchObject([
    { type: 'purchase', number: '9', cancelled: true, entries: [] },
  ]);
});

it.each([
  ['vouchers-ageing-corpus-live', 8, 119_996],
  ['vouchers-agst-ref-reopen-live', 24, 45_450],
  ['vouchers-gst-credit-periods-live', 40, 176_258.2],
  ['vouchers-settle-then-reopen-live', 19, 28_650],
])(
  '%s has %i bill allocations and debits of %d',
  async (sampleName, billCount, debitTotal) => {
    const entries = await listEntries(sampleName);

    expect(entries.filter(entry => entry.billRef)).toHaveLength(billCount);
    expect(sumBy(entries, entry => Math.max(entry.amount, 0))).toBe(
      toPaise(debitTotal),
    );
  },
);

it.each([
  ['vouchers-ageing-corpus-live', 'AGE-INV-07', '2026-03-01'],
  ['vouchers-gst-credit-periods-live', 'GST-INV-0001', '2025-04-16'],
  ['vouchers-gst-credit-periods-live', 'GST-INV-0003', '2025-04-16'],
  ['vouchers-gst-credit-periods-live', 'GST-INV-0004', '2025-05-02'],
  ['vouchers-gst-credit-periods-live', 'GST-INV-0005', '2025-06-03'],
  ['vouchers-gst-credit-periods-live', 'GST-INV-0006', undefined],
  ['vouchers-settle-then-reopen-live', 'RO-INV-004', '2026-08-31'],
])('in %s the bill %s is due on %s', async (sampleName, billRef, expected) => {
  const { dueDate } = (await listEntries(sampleName)).find(
    entry => entry.billRef === billRef,
  );

  expect(dueDate && formatIsoDate(dueDate)).toBe(expected);
});

it.each([
  ['vouchers-agst-ref-reopen-live', 'SET-INV-001', [1137.5, -1137.5]],
  ['vouchers-settle-then-reopen-live', 'RO-INV-001', [1000, -1000, 400]],
  ['vouchers-forex-bill-allocation', 'FX-USD-ON-INR-1', [8600, -3520]],
])(
  'in %s the bill %s has the amounts %j',
  async (sampleName, billRef, expected) => {
    const entries = (await listEntries(sampleName)).filter(
      entry => entry.billRef === billRef,
    );

    expect(entries.map(entry => entry.amount / 100)).toEqual(expected);
  },
);

it('reads vouchers of a renamed type and of its child as purchases', async () => {
  const { vouchers } = await convertSample(
    'vouchers-renamed-purchase-class',
    await readSample('voucher-types-reads-lab'),
  );

  expect(
    vouchers.map(({ type, typeName, entries }) => [
      type,
      typeName,
      entries[0].amount / 100,
    ]),
  ).toEqual([
    ['purchase', 'PURCHASE A/C', 1000],
    ['purchase', 'PURCHASE A/C', 2500],
    ['purchase', 'Purchase Local', 750],
  ]);
});
