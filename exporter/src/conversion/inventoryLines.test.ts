import { buildRateDetails } from '../../../dev/tally/voucherObjects';
import {
  buildEntry,
  buildInwardLine,
  buildOutwardLine,
  convertObjects,
  convertVoucher,
  listStockEffects,
  renderItem,
  renderMovement,
  renderVoucher,
} from '../../../test/exporter/tallyFiles';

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
    const { inventoryLines } = await convertVoucher(
      renderMovement('Credit Note', 10, buildInwardLine(2, 50)),
    );

    expect(inventoryLines).toMatchObject([{ quantity: 20_000, amount: 5000 }]);
  });

  it('moves ACTUALQTY and prints BILLEDQTY', async () => {
    expect(await convertSaleLine({ ACTUALQTY: ' 11 Nos' })).toMatchObject({
      stockQuantity: 110_000,
      quantity: 100_000,
      amount: 100_000,
    });
  });

  it('of free goods moves stock and bills no quantity', async () => {
    const freeLine = await convertSaleLine({ BILLEDQTY: '', AMOUNT: '' });

    expect(freeLine).toMatchObject({ stockQuantity: 100_000, quantity: 0 });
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
    const { gstRate } = await convertSaleLine({ RATEDETAILS: rateDetails });

    expect(gstRate).toBe(18);
  });

  it("with no stored rate has its item's rate on the voucher's date", async () => {
    const gstDetails = [
      ['20170701', 28],
      ['20260601', 18],
    ].map(([date, rate]) => ({
      APPLICABLEFROM: date,
      STATEWISEDETAILS: [{ RATEDETAILS: buildRateDetails(rate) }],
    }));

    const { gstRate } = await convertSaleLine(
      { RATEDETAILS: buildRateDetails(0) },
      renderItem('Bolt', { GSTDETAILS: gstDetails }),
    );

    expect(gstRate).toBe(28);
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
