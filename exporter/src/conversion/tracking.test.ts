import { parseIsoDate } from '../../../src/accounting/dates';
import { getItemBalances } from '../../../src/services/stock/itemBalances';
import {
  buildInwardLine,
  buildOutwardLine,
  convertObjects,
  listStockEffects,
  renderMovement,
} from '../../../test/exporter/tallyFiles';
import { openTestCompany } from '../../../test/openTestCompany';

const TRACKED = { BATCHALLOCATIONS: [{ TRACKINGNUMBER: 'T-1' }] };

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

  it('has nothing to match in a note with no quantity', async () => {
    expect(
      await listStockEffects(
        renderMovement('Delivery Note', 10, buildOutwardLine(0, 0, TRACKED)),
        renderMovement('Sales', 11, buildOutwardLine(0, 50, TRACKED)),
      ),
    ).toEqual(['out 0 0', 'out 0 50']);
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
