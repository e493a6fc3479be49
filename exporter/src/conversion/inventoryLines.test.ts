import { QUANTITY_SCALE } from '@lekhapal/workbook';
import { buildRateDetails } from '../../../dev/tally/voucherObjects';
import { parseIsoDate } from '../../../src/accounting/dates';
import { getItemBalances } from '../../../src/services/stock/itemBalances';
import {
  buildEntry,
  buildInwardLine,
  buildOutwardLine,
  convertObjects,
  convertVoucher,
  renderItem,
  renderVoucher,
} from '../../../test/exporter/tallyFiles';
import { openTestCompany } from '../../../test/openTestCompany';

const TRACKED = { BATCHALLOCATIONS: [{ TRACKINGNUMBER: 'T-1' }] };

function renderMovement(typeName, day, ...lines) {
  return renderVoucher(typeName, {
    DATE: `202604${day}`,
    ALLINVENTORYENTRIES: lines,
  });
}

/** Returns `direction quantity value` for each line, in row order. */
async function listStockEffects(...objects) {
  const { vouchers } = await convertObjects(...objects);
  return vouchers
    .flatMap(voucher => voucher.inventoryLines)
    .map(
      line =>
        `${line.direction} ${line.stockQuantity / QUANTITY_SCALE} ${line.stockValue / 100}`,
    );
}

async function convertSaleLine(fields, ...masters) {
  return (
    await convertVoucher(
      ...masters,
      renderMovement('Sales', 10, buildOutwardLine(10, 1000, fields)),
    )
  ).inventoryLines[0];
}

describe('an item line', () => {
  it.each([
    ['Purchase', buildInwardLine, 'in 2 50'],
    ['Receipt Note', buildInwardLine, 'in 2 50'],
    ['Material In', buildInwardLine, 'in 2 50'],
    ['Sales', buildOutwardLine, 'out 2 50'],
    ['Delivery Note', buildOutwardLine, 'out 2 50'],
    ['Journal', buildOutwardLine, 'out 2 50'],
    ['Debit Note', buildOutwardLine, 'in -2 -50'],
    ['Rejections Out', buildOutwardLine, 'in -2 -50'],
    ['Credit Note', buildInwardLine, 'out -2 -50'],
    ['Rejections In', buildInwardLine, 'out -2 -50'],
    ['Sales', buildInwardLine, 'out -2 -50'],
  ])('of a %s built by %p moves %s', async (typeName, buildLine, expected) => {
    expect(
      await listStockEffects(renderMovement(typeName, 10, buildLine(2, 50))),
    ).toEqual([expected]);
  });

  it('of a return prints positive figures', async () => {
    expect(
      (
        await convertVoucher(
          renderMovement('Credit Note', 10, buildInwardLine(2, 50)),
        )
      ).inventoryLines,
    ).toMatchObject([{ quantity: 20_000, amount: 5000 }]);
  });

  it('moves ACTUALQTY and prints BILLEDQTY', async () => {
    expect(await convertSaleLine({ ACTUALQTY: ' 11 Nos' })).toMatchObject({
      stockQuantity: 110_000,
      quantity: 100_000,
      amount: 100_000,
    });
  });

  it('with no quantity moves only value', async () => {
    expect(
      await convertSaleLine({ ACTUALQTY: '', BILLEDQTY: '' }),
    ).toMatchObject({ stockQuantity: 0, quantity: 0, stockValue: 100_000 });
  });

  it('has its printed details', async () => {
    const fields = {
      RATE: '125.00/Nos',
      DISCOUNT: ' 20',
      GSTHSNNAME: '0731',
      BASICUSERDESCRIPTION: ['Zinc', 'M8'],
    };

    expect(await convertSaleLine(fields)).toMatchObject({
      rate: 125,
      discountPercent: 20,
      hsn: '0731',
      description: 'Zinc\nM8',
    });
  });

  it.each([
    ['CGST, SGST and IGST', buildRateDetails(18)],
    ['CGST and SGST', buildRateDetails(18).slice(0, 2)],
  ])('with rates for %s has the whole rate once', async (_, rateDetails) => {
    expect((await convertSaleLine({ RATEDETAILS: rateDetails })).gstRate).toBe(
      18,
    );
  });

  it("with no stored rate has its item's rate on the voucher's date", async () => {
    const gstDetails = [
      ['20170701', 28],
      ['20260601', 18],
    ].map(([date, rate]) => ({
      APPLICABLEFROM: date,
      STATEWISEDETAILS: [{ RATEDETAILS: buildRateDetails(rate) }],
    }));

    expect(
      (
        await convertSaleLine(
          { RATEDETAILS: buildRateDetails(0) },
          renderItem('Bolt', { GSTDETAILS: gstDetails }),
        )
      ).gstRate,
    ).toBe(28);
  });

  it('creates its missing item, with a warning', async () => {
    expect(
      await convertObjects(
        renderMovement(
          'Sales',
          10,
          buildOutwardLine(1, 1, { STOCKITEMNAME: 'Nut' }),
        ),
      ),
    ).toMatchObject({
      stockItems: [{ name: 'Bolt' }, { name: 'Nut', unit: 'Nos' }],
      warnings: [expect.stringContaining('"Nut" has no master')],
    });
  });

  it('with an unreadable quantity is an error that names the voucher', () =>
    expect(convertSaleLine({ ACTUALQTY: 'many' })).rejects.toThrow(
      /Sales 1 of 10-Apr-26: "many" is not a quantity of "Bolt"/,
    ));

  const line = buildOutwardLine(2, 50);
  const allocatingEntries = [
    buildEntry('Sales', 0, { INVENTORYALLOCATIONS: [line] }),
  ];

  it.each([
    [{ ALLINVENTORYENTRIES: [line], ALLLEDGERENTRIES: allocatingEntries }],
    [{ ALLINVENTORYENTRIES: [line], INVENTORYENTRIESOUT: [line] }],
    [
      {
        ALLINVENTORYENTRIES: [],
        ALLLEDGERENTRIES: allocatingEntries,
        LEDGERENTRIES: allocatingEntries,
      },
    ],
    [{ INVENTORYENTRIES: [line] }],
    [{ INVENTORYENTRIESIN: [], INVENTORYENTRIESOUT: [line] }],
  ])('is read once, whichever lists hold it (%#)', async fields => {
    expect(await listStockEffects(renderVoucher('Journal', fields))).toEqual([
      'out 2 50',
    ]);
  });
});

describe('an invoice with a tracking number', () => {
  it("moves only its unmatched quantity, and its value replaces the note's", async () => {
    expect(
      await listStockEffects(
        renderMovement('Delivery Note', 10, buildOutwardLine(4, 400, TRACKED)),
        renderMovement('Sales', 11, buildOutwardLine(5, 550, TRACKED)),
      ),
    ).toEqual(['out 4 400', 'out 1 150']);
  });

  it('moves nothing when its note comes later', async () => {
    expect(
      await listStockEffects(
        renderMovement('Sales', 10, buildOutwardLine(4, 400, TRACKED)),
        renderMovement('Delivery Note', 11, buildOutwardLine(4, 400, TRACKED)),
      ),
    ).toEqual(['out 0 0', 'out 4 400']);
  });

  it('does not match a note of the other side', async () => {
    expect(
      await listStockEffects(
        renderMovement('Receipt Note', 10, buildInwardLine(4, 400, TRACKED)),
        renderMovement('Sales', 11, buildOutwardLine(4, 440, TRACKED)),
      ),
    ).toEqual(['in 4 400', 'out 4 440']);
  });

  it('that is a debit note matches a rejection', async () => {
    expect(
      await listStockEffects(
        renderMovement('Rejections Out', 10, buildOutwardLine(4, 400, TRACKED)),
        renderMovement('Debit Note', 11, buildOutwardLine(4, 400, TRACKED)),
      ),
    ).toEqual(['in -4 -400', 'in 0 0']);
  });

  it('matches only its tracked batch', async () => {
    const batches = [
      { TRACKINGNUMBER: 'T-1', ACTUALQTY: ' 2 Nos', AMOUNT: 200 },
      {
        TRACKINGNUMBER: '\x04 Not Applicable',
        ACTUALQTY: ' 3 Nos',
        AMOUNT: 300,
      },
    ];

    expect(
      await listStockEffects(
        renderMovement('Delivery Note', 10, buildOutwardLine(9, 900, TRACKED)),
        renderMovement(
          'Sales',
          11,
          buildOutwardLine(5, 500, { BATCHALLOCATIONS: batches }),
        ),
      ),
    ).toEqual(['out 9 900', 'out 3 300']);
  });

  it.each([
    ['2026-04-12', 1_041_250],
    ['2026-04-13', 981_053],
    ['2026-04-14', 1_040_421],
  ])(
    "gives the closing value of Tally's worked example on %s",
    async (date, expected) => {
      const company = await openTestCompany(
        await convertObjects(
          renderMovement(
            'Receipt Note',
            10,
            buildInwardLine(100, 12_000, TRACKED),
          ),
          renderMovement('Purchase', 11, buildInwardLine(50, 6250, TRACKED)),
          renderMovement('Sales', 12, buildOutwardLine(15, 3000)),
          renderMovement(
            'Rejections Out',
            13,
            buildOutwardLine(5, 600, TRACKED),
          ),
          renderMovement('Purchase', 14, buildInwardLine(47, 6345, TRACKED)),
        ),
      );

      expect(await getItemBalances(company, parseIsoDate(date))).toMatchObject([
        { closingValue: expected },
      ]);
    },
  );
});

describe('Physical Stock', () => {
  const openingStock = renderItem('Bolt', { OPENINGBALANCE: ' 10 Nos' });

  it.each([
    [7, 'out 3 0'],
    [12, 'out -2 0'],
    [0, 'out 10 0'],
  ])('that counts %i of 10 moves %s', async (count, expected) => {
    expect(
      await listStockEffects(
        openingStock,
        renderMovement('Physical Stock', 10, buildInwardLine(count, 70)),
      ),
    ).toEqual([expected]);
  });

  it('compares with the book quantity in row order, not file order', async () => {
    expect(
      await listStockEffects(
        openingStock,
        renderMovement('Physical Stock', 12, buildOutwardLine(1, 0)),
        renderVoucher('Physical Stock', {
          DATE: '20260411',
          VOUCHERNUMBER: '10',
          ALLINVENTORYENTRIES: [buildInwardLine(5, 0)],
        }),
        renderVoucher('Sales', {
          DATE: '20260411',
          VOUCHERNUMBER: '2',
          ALLINVENTORYENTRIES: [buildOutwardLine(4, 0)],
        }),
      ),
    ).toEqual(['out 4 0', 'out 1 0', 'out 4 0']);
  });

  it('adds the counts of one item in two godowns', async () => {
    expect(
      await listStockEffects(
        openingStock,
        renderMovement(
          'Physical Stock',
          10,
          buildInwardLine(6, 0),
          buildInwardLine(3, 0),
        ),
      ),
    ).toEqual(['out 4 0', 'out -3 0']);
  });
});
