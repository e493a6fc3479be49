import {
  buildEditedSheets,
  buildSheets,
} from '../../../test/builders/handMadeWorkbook';
import { getParseErrors, parseWorkbook } from '../../../test/parseWorkbook';

function parseFirstVoucher(cellsBySheet) {
  return parseWorkbook(buildEditedSheets(cellsBySheet)).books.vouchers[0];
}

function addPartition(voucherRows, entryRows) {
  const { Vouchers, Entries } = buildSheets();
  return buildSheets({
    'Vouchers 2026-05': [Vouchers[0], ...voucherRows],
    'Entries 2026-05': [Entries[0], ...entryRows],
  });
}

describe('ids', () => {
  it.each([
    [7, '7'],
    ['__proto__', '__proto__'],
    ['constructor', 'constructor'],
  ])('joins the voucher %p with the entries of %p', (id, voucherId) => {
    const sheets = buildEditedSheets({
      Vouchers: { id },
      Entries: { voucherId },
      Inventory: { voucherId },
    });
    sheets.Entries[2][0] = voucherId;

    expect(parseWorkbook(sheets).books.vouchers[0].entries).toHaveLength(2);
  });

  it.each([
    ['Vouchers', 'partyLedgerId', 'unknownLedger'],
    ['Entries', 'ledgerId', 'unknownLedger'],
    ['Inventory', 'itemId', 'unknownItem'],
    ['Inventory', 'voucherId', 'unknownVoucher'],
  ])('refuses an unknown id in %s.%s', (sheet, column, code) => {
    const sheets = buildEditedSheets({ [sheet]: { [column]: 'valueOf' } });

    expect(getParseErrors(sheets)).toEqual([
      { code, sheet, row: 2, column, value: 'valueOf' },
    ]);
  });

  it('refuses a voucher id that another partition has', () => {
    const sheets = addPartition([['v1', 'S-2', 'sales', '2026-05-01']], []);

    expect(getParseErrors(sheets)).toMatchObject([
      { code: 'duplicateId', sheet: 'Vouchers 2026-05', value: 'v1' },
    ]);
  });

  it("refuses an entry outside its voucher's partition", () => {
    const sheets = addPartition([], [['v1', 'sales', 0]]);

    expect(getParseErrors(sheets)).toMatchObject([
      { code: 'unknownVoucher', sheet: 'Entries 2026-05' },
    ]);
  });
});

describe('entries', () => {
  it('gives the number and the difference of an unbalanced voucher', () => {
    expect(
      getParseErrors(buildEditedSheets({ Entries: { amount: 900.01 } })),
    ).toEqual([
      {
        code: 'unbalancedVoucher',
        sheet: 'Vouchers',
        row: 2,
        column: 'number',
        value: 'S-1',
        difference: 1,
      },
    ]);
  });

  it('gives the id of an unbalanced voucher that has no number', () => {
    const sheets = buildEditedSheets({
      Vouchers: { number: '' },
      Entries: { amount: 1 },
    });

    expect(getParseErrors(sheets)).toMatchObject([
      { code: 'unbalancedVoucher', value: 'v1' },
    ]);
  });

  it('accepts an unbalanced voucher that is cancelled', () => {
    expect(
      getParseErrors(
        buildEditedSheets({
          Vouchers: { Canceled: 'Y' },
          Entries: { amount: 1 },
        }),
      ),
    ).toEqual([]);
  });

  it('reports an empty amount without also calling its voucher unbalanced', () => {
    expect(
      getParseErrors(buildEditedSheets({ Entries: { amount: '' } })),
    ).toMatchObject([{ code: 'missingValue', column: 'amount' }]);
  });

  it('warns about a voucher whose entries were deleted', () => {
    const sheets = buildSheets({
      Entries: [['voucherId', 'ledgerId', 'amount']],
    });

    expect(parseWorkbook(sheets).warnings).toMatchObject([
      { code: 'voucherWithoutEntries', value: 'S-1' },
    ]);
  });
});

describe('inventory lines', () => {
  it.each([
    ['sales', '', 'out', 1],
    ['purchase', '', 'in', 1],
    ['creditNote', '', 'out', -1],
    ['debitNote', '', 'in', -1],
    ['creditNote', 'Out', 'out', -1],
    ['creditNote', 'In', 'in', 1],
    ['stock', 'Out', 'out', 1],
  ])(
    'moves a %s line with direction %p %s with sign %p',
    (type, directionCell, direction, sign) => {
      const voucher = parseFirstVoucher({
        Vouchers: { type },
        Inventory: { direction: directionCell },
      });

      expect(voucher.inventoryLines).toMatchObject([
        { direction, stockQuantity: sign * 100_000, stockValue: sign * 90_000 },
      ]);
    },
  );

  it('uses stockQuantity and stockValue as written, zero included', () => {
    const voucher = parseFirstVoucher({
      Vouchers: { type: 'debitNote' },
      Inventory: { stockQuantity: 0, stockValue: 250 },
    });

    expect(voucher.inventoryLines).toMatchObject([
      { stockQuantity: 0, stockValue: 25_000 },
    ]);
  });

  it('requires a direction on a type that has no default', () => {
    expect(
      getParseErrors(buildEditedSheets({ Vouchers: { type: 'journal' } })),
    ).toMatchObject([
      { code: 'missingValue', sheet: 'Inventory', row: 2, column: 'direction' },
    ]);
  });

  it.each([
    [0.1, 900, 10],
    [0.1, 999, 0.1],
    [0.07, 930, 7],
    [1, 990, 1],
    ['0.1%', 900, 0.1],
  ])(
    'reads the discount %p on 1,000 rupees reduced to %p as %p percent',
    (discountPct, amount, expected) => {
      expect(
        parseFirstVoucher({ Inventory: { discountPct, amount } })
          .inventoryLines[0].discountPercent,
      ).toBe(expected);
    },
  );
});

describe('print details', () => {
  it('normalises the keys, numbers and dates of a JSON cell', () => {
    const eway =
      '{"Valid Until": "6-Apr-26", "distanceKm": 120, "mode": null, "unknown": {}}';

    expect(parseFirstVoucher({ Vouchers: { eway } }).printDetails).toEqual({
      eway: { validUntil: '2026-04-06', distanceKm: '120' },
    });
  });

  it.each(['By road', '[]', '{"orderDate": "soon"}', '{"carrier": {}}'])(
    'only warns about the JSON cell %p',
    dispatch => {
      expect(
        parseWorkbook(buildEditedSheets({ Vouchers: { dispatch } })).warnings,
      ).toEqual([
        {
          code: 'unreadableDetails',
          sheet: 'Vouchers',
          row: 2,
          column: 'dispatch',
          value: dispatch,
        },
      ]);
    },
  );
});
