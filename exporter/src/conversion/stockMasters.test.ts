import { buildRateDetails } from '../../../dev/tally/voucherObjects';
import {
  convertObjects,
  renderItem,
  renderMaster,
} from '../../../test/exporter/tallyFiles';

describe('a stock item', () => {
  it('has OPENINGBALANCE as its quantity and OPENINGVALUE negated', async () => {
    const { stockItems } = await convertObjects(
      renderItem('Bolt', {
        OPENINGBALANCE: ' 45 Nos',
        OPENINGVALUE: '-900.00',
      }),
    );

    expect(stockItems).toMatchObject([
      { openingQuantity: 450_000, openingValue: 90_000 },
    ]);
  });

  it('has no balance from its undated CLOSINGVALUE', async () => {
    const { stockBalances } = await convertObjects(
      renderItem('Bolt', {
        CLOSINGBALANCE: ' 5 Nos',
        CLOSINGVALUE: '-9.00',
      }),
    );

    expect(stockBalances).toEqual([]);
  });

  it("inherits today's HSN and GST rate from a stock group above it", async () => {
    const { stockItems } = await convertObjects(
      renderMaster('STOCKGROUP', 'Hardware', '', {
        GSTDETAILS: [
          {
            APPLICABLEFROM: '20170701',
            HSNCODE: '7318',
            STATEWISEDETAILS: [{ RATEDETAILS: buildRateDetails(18) }],
          },
          {
            APPLICABLEFROM: '20300101',
            HSNCODE: '7319',
            STATEWISEDETAILS: [{ RATEDETAILS: buildRateDetails(5) }],
          },
        ],
      }),
      renderMaster('STOCKGROUP', 'Fasteners', 'Hardware'),
      renderItem('Bolt', {
        PARENT: 'Fasteners',
        GSTDETAILS: [
          {
            APPLICABLEFROM: '20170701',
            SRCOFGSTDETAILS: 'As per Company/Stock Group',
          },
        ],
      }),
    );

    expect(stockItems).toMatchObject([{ hsn: '7318', gstRate: 18 }]);
  });

  it('creates its missing stock group, with a warning', async () => {
    expect(
      await convertObjects(renderItem('Bolt', { PARENT: 'Fasteners' })),
    ).toMatchObject({
      stockGroups: [{ name: 'Fasteners' }],
      warnings: [expect.stringContaining('"Fasteners" has no master')],
    });
  });
});
