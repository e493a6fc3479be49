import {
  LAST_FINANCIAL_YEAR,
  listCsvLines,
  MAY,
  openJournal,
  THIS_YEAR,
  TRADER_JOURNAL,
} from '../../../test/reportFigures';
import { createI18n } from '../../i18n/createI18n';
import { getItemMovement, getItemMovementPage } from './itemMovement';
import { buildItemMovementTable } from './stockTables';

describe('item movement', () => {
  it('lists the vouchers between the opening and the closing stock', async () => {
    const request = { itemId: 'Bolt', period: LAST_FINANCIAL_YEAR };

    const movement = await getItemMovement(
      await openJournal(TRADER_JOURNAL),
      request,
    );

    expect(
      listCsvLines(
        buildItemMovementTable(createI18n(['en']), request, movement),
      ),
    ).toEqual([
      'Date,Particulars,Voucher Type,Voucher No.,Inward,Unit,Inward Value,Outward,Unit,Outward Value,Balance,Unit,Value',
      ',Opening Stock,,,,,,,,,10,Nos,100',
      '2025-06-01,Gupta,Purchase,1,10,Nos,200,,,,20,Nos,',
      '2025-07-01,Cash,Sales,1,,,,5,Nos,300,15,Nos,',
      ',Current Total,,,10,Nos,200,5,Nos,300,,,',
      ',Closing Stock,,,,,,,,,15,Nos,225',
    ]);
  });

  it('totals only the movements of the period', async () => {
    const { balance } = await getItemMovement(
      await openJournal(TRADER_JOURNAL),
      { itemId: 'Bolt', period: MAY },
    );

    expect(balance).toMatchObject({
      openingValue: 150_00,
      inwardValue: 0,
      outwardValue: 500_00,
      closingValue: 75_00,
    });
  });

  it('counts the rows that a search hides in the running quantity', async () => {
    const request = { itemId: 'Bolt', period: THIS_YEAR, searchText: 'sharma' };

    const { rows } = await getItemMovementPage(
      await openJournal(TRADER_JOURNAL),
      request,
      null,
    );

    expect(rows).toMatchObject([
      { particulars: 'Sharma', runningBalance: 5_0000 },
    ]);
  });

  it('shows both directions of a stock journal in one row', async () => {
    const items = [
      { item: 'Bolt', quantity: 3, amount: 30, direction: 'in' },
      { item: 'Bolt', quantity: 2, amount: 20, direction: 'out' },
    ];
    const company = await openJournal({
      vouchers: [{ date: '2026-05-01', type: 'stock', entries: {}, items }],
    });

    const { rows } = await getItemMovement(company, {
      itemId: 'Bolt',
      period: MAY,
    });

    expect(rows).toMatchObject([
      {
        inwardQuantity: 3_0000,
        outwardQuantity: 2_0000,
        runningBalance: 1_0000,
      },
    ]);
  });

  it('returns null for an unknown item', async () => {
    expect(
      await getItemMovement(await openJournal({}), {
        itemId: 'Deleted',
        period: MAY,
      }),
    ).toBeNull();
  });
});
