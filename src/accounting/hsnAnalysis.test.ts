import fc from 'fast-check';
import { analyzeByHsn } from './hsnAnalysis';
import { sumBy } from './money';

/** `lines` are `[hsn, gstRate, paise]`. */
function analyzeLines(lines, totals) {
  return analyzeByHsn(
    lines.map(([hsn, gstRate, amount]) => ({ hsn, gstRate, amount })),
    {
      taxableAmount: sumBy(lines, line => line[2]),
      cgstAmount: 0,
      sgstAmount: 0,
      igstAmount: 0,
      cessAmount: 0,
      ...totals,
    },
  );
}

it('gives one HSN at two rates two rows', () => {
  expect(
    analyzeLines(
      [
        ['6109', 5, 100_00],
        ['6109', 12, 200_00],
      ],
      { igstAmount: 29_00 },
    ),
  ).toMatchObject([
    { hsn: '6109', gstRate: 5, igstAmount: 5_00 },
    { hsn: '6109', gstRate: 12, igstAmount: 24_00 },
  ]);
});

it('sums two lines of one item', () => {
  expect(
    analyzeLines(
      [
        ['7318', 18, 100_00],
        ['7318', 18, 200_00],
      ],
      { igstAmount: 54_00 },
    ),
  ).toMatchObject([{ taxableAmount: 300_00, igstAmount: 54_00 }]);
});

it('counts the taxable value once for CGST and SGST', () => {
  expect(
    analyzeLines([['7318', 18, 1000_00]], {
      cgstAmount: 90_00,
      sgstAmount: 90_00,
    }),
  ).toMatchObject([
    { taxableAmount: 1000_00, cgstAmount: 90_00, sgstAmount: 90_00 },
  ]);
});

it('includes a line without an HSN', () => {
  expect(
    analyzeLines(
      [
        ['7318', 18, 100_00],
        [null, 18, 50_00],
      ],
      { igstAmount: 27_00 },
    ),
  ).toMatchObject([
    { hsn: '7318', taxableAmount: 100_00 },
    { hsn: '', taxableAmount: 50_00 },
  ]);
});

it('adds a rounding remainder to the largest taxed row', () => {
  const rows = analyzeLines(
    [
      ['A', 18, 100_00],
      ['B', 18, 202_00],
      ['C', 0, 900_00],
    ],
    { igstAmount: 54_00 },
  );

  expect(rows.map(row => row.igstAmount)).toEqual([18_00, 36_00, 0]);
});

it('spreads a discount on the whole invoice by value', () => {
  const rows = analyzeLines(
    [
      ['A', 18, 100_00],
      ['B', 18, 300_00],
    ],
    { taxableAmount: 360_00, igstAmount: 64_80 },
  );

  expect(rows.map(row => row.taxableAmount)).toEqual([90_00, 270_00]);
});

it('derives a missing rate from the tax that the other rows leave', () => {
  const rows = analyzeLines(
    [
      ['A', 18, 100_00],
      ['B', null, 200_00],
    ],
    { igstAmount: 28_00 },
  );

  expect(rows[1]).toMatchObject({ gstRate: 5, igstAmount: 10_00 });
});

it("shows the charged rate if the item's rate has changed since", () => {
  expect(
    analyzeLines([['A', 5, 1000_00]], { igstAmount: 120_00 }),
  ).toMatchObject([{ gstRate: 12 }]);
});

it('puts cess on the goods with the highest rate', () => {
  const rows = analyzeLines(
    [
      ['A', 18, 900_00],
      ['B', 28, 100_00],
    ],
    { igstAmount: 190_00, cessAmount: 12_00 },
  );

  expect(rows.map(row => row.cessAmount)).toEqual([0, 12_00]);
});

it("sums each column to the voucher's amount, whatever the lines", () => {
  const amount = fc.integer({ min: -1_000_00, max: 10_00_000_00 });
  const line = fc.tuple(
    fc.constantFrom('A', 'B', null),
    fc.constantFrom(0, 5, 18, null),
    amount,
  );
  const totalsArbitrary = fc.record({
    taxableAmount: amount,
    cgstAmount: amount,
    sgstAmount: amount,
    igstAmount: amount,
    cessAmount: amount,
  });
  fc.assert(
    fc.property(
      fc.array(line, { minLength: 1 }),
      totalsArbitrary,
      (lines, totals) => {
        const rows = analyzeLines(lines, totals);

        for (const [column, expected] of Object.entries(totals)) {
          expect(sumBy(rows, row => row[column])).toBe(expected);
        }
      },
    ),
    { seed: 1 },
  );
});
