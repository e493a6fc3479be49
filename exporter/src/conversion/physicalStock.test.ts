import {
  buildInwardLine,
  buildOutwardLine,
  listStockEffects,
  renderItem,
  renderMovement,
  renderVoucher,
} from '../../../test/exporter/tallyFiles';

function buildGodownLine(godownName, quantity) {
  return buildInwardLine(quantity, 0, {
    BATCHALLOCATIONS: [{ GODOWNNAME: godownName }],
  });
}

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

  it('in one godown leaves the stock of the others', async () => {
    const item = renderItem('Bolt', {
      OPENINGBALANCE: ' 15 Nos',
      BATCHALLOCATIONS: [
        { GODOWNNAME: 'Main', OPENINGBALANCE: ' 10 Nos' },
        { GODOWNNAME: 'Shop', OPENINGBALANCE: ' 5 Nos' },
      ],
    });

    expect(
      await listStockEffects(
        item,
        renderMovement('Purchase', 10, buildGodownLine('Shop', 2)),
        renderMovement('Physical Stock', 11, buildGodownLine('Main', 9)),
        renderMovement('Physical Stock', 12, buildGodownLine('Shop', 4)),
      ),
    ).toEqual(['in 2 0', 'out 1 0', 'out 3 0']);
  });

  it('in a godown also replaces opening stock whose godown is not known', async () => {
    expect(
      await listStockEffects(
        openingStock,
        renderMovement('Physical Stock', 10, buildGodownLine('Main', 9)),
      ),
    ).toEqual(['out 1 0']);
  });

  it('adds the counts of one item on two lines', async () => {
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
