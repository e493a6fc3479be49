import fc from 'fast-check';
import { buildLine } from '../../../test/pos/posBills';
import { getBillAmounts, getRoundOffAmount, getTaxMode } from './billAmounts';

function getTotals(
  lines,
  { taxMode = 'intrastate', ratesIncludeTax = false } = {},
) {
  return getBillAmounts(
    { lines: lines.map(buildLine), ratesIncludeTax },
    taxMode,
  ).totals;
}

it('charges CGST 2.50 and SGST 2.50 on a line of 100.10 at 5%', () => {
  expect(getTotals([{ rate: '100.10', gstRate: '5' }])).toMatchObject({
    cgstAmount: 2_50,
    sgstAmount: 2_50,
    igstAmount: 0,
  });
});

it('charges IGST at the full rate on an interstate bill', () => {
  expect(
    getTotals([{ rate: '100.10', gstRate: '5' }], { taxMode: 'interstate' }),
  ).toMatchObject({ cgstAmount: 0, sgstAmount: 0, igstAmount: 5_01 });
});

it.each([false, true])(
  'charges no tax without a GSTIN when ratesIncludeTax is %s',
  ratesIncludeTax => {
    expect(getTotals([{}], { taxMode: 'none', ratesIncludeTax })).toMatchObject(
      { taxableAmount: 100_00, totalAmount: 100_00 },
    );
  },
);

it.each([
  [{ quantity: '1', rate: '1.005' }, 1_01],
  [{ quantity: '0.5', rate: '0.05' }, 3],
  [{ quantity: '3', rate: '33.33', discountPercent: '12.5' }, 87_49],
  [{ discountPercent: '100' }, 0],
])('rounds the line %j once, half away from zero', (line, expectedAmount) => {
  expect(getTotals([line]).taxableAmount).toBe(expectedAmount);
});

it('accepts a GST rate that the form does not offer', () => {
  expect(getTotals([{ rate: '10000', gstRate: '0.25' }]).cgstAmount).toBe(
    12_50,
  );
});

it.each([
  ['117.60', 118_00, 40],
  ['117.50', 118_00, 50],
  ['117.49', 117_00, -49],
])(
  'rounds a total of %s to the rupee',
  (rate, expectedTotal, expectedRoundOff) => {
    const totals = getTotals([{ rate, gstRate: '0' }]);

    expect([totals.totalAmount, getRoundOffAmount(totals)]).toEqual([
      expectedTotal,
      expectedRoundOff,
    ]);
  },
);

it('takes the tax out of a rate that includes it', () => {
  expect(getTotals([{}], { ratesIncludeTax: true })).toMatchObject({
    taxableAmount: 84_75,
    cgstAmount: 7_63,
    sgstAmount: 7_63,
    totalAmount: 100_00,
  });
});

it('totals inclusive prices in whole rupees exactly', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9999 }),
      fc.integer({ min: 1, max: 200 }),
      (price, lineCount) => {
        const lines = Array(lineCount).fill({ rate: String(price) });

        expect(getTotals(lines, { ratesIncludeTax: true }).totalAmount).toBe(
          price * lineCount * 100,
        );
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

it('counts an unfinished line as zero', () => {
  expect(getTotals([{}, { rate: '' }]).totalAmount).toBe(118_00);
});

it.each([
  ['a walk-in customer', null, 'intrastate'],
  ['a party of the same state', { state: 'MAHARASHTRA' }, 'intrastate'],
  ['a party with no state', {}, 'intrastate'],
  ['a party of another state', { state: 'Karnataka' }, 'interstate'],
  [
    "a party with only another state's GSTIN",
    { gstin: '29ABCPS1234F1Z5' },
    'interstate',
  ],
])('selects the tax mode for %s', (_name, party, expectedMode) => {
  expect(getTaxMode({ gstin: '27AAACT1234A1Z5' }, party)).toBe(expectedMode);
});
