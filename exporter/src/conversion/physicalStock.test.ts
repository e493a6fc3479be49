import {
  buildInwardLine,
  buildOutwardLine,
  listStockEffects,
  renderItem,
  renderMovement,
  renderVoucher,
} from '../../../test/exporter/tallyFiles';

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
