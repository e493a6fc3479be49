import {
  indentName,
  listCsvLines,
  MAY,
  openJournal,
} from '../../../test/reportFigures';
import { createI18n } from '../../i18n/createI18n';
import { getStockSummary } from './stockSummary';
import { buildStockSummaryTable } from './stockTables';

const JOURNAL = {
  stockGroups: { Wires: 'Electricals', Copper: 'Wires', Unused: 'Electricals' },
  items: {
    'Copper Cable': { group: 'Copper', openingQuantity: 10, openingValue: 300 },
    Fan: { group: 'Electricals', openingQuantity: 2, openingValue: 40 },
    'Copper Bolt': { openingQuantity: 5, openingValue: 5 },
  },
  vouchers: [
    {
      date: '2026-06-01',
      type: 'sales',
      entries: {},
      items: [{ item: 'Copper Cable', quantity: 4, rate: 50 }],
    },
  ],
};

async function getSummary(request) {
  return getStockSummary(await openJournal(JOURNAL), {
    period: MAY,
    ...request,
  });
}

describe('getStockSummary', () => {
  it.each([
    [
      'two levels of groups and the items without a group',
      {},
      [
        ['Electricals', 340],
        ['  Wires', 300],
        ['Copper Bolt', 5],
      ],
    ],
    [
      "one group's subgroups and items",
      { groupName: 'Electricals' },
      [
        ['Wires', 300],
        ['  Copper', 300],
        ['Fan', 40],
      ],
    ],
    [
      'the matches at every level',
      { searchText: 'copper' },
      [
        ['Copper', 300],
        ['Copper Bolt', 5],
        ['Copper Cable', 300],
      ],
    ],
    [
      'only the matches below the group',
      { groupName: 'Wires', searchText: 'copper' },
      [
        ['Copper', 300],
        ['Copper Cable', 300],
      ],
    ],
  ])('lists %s', async (_name, request, expected) => {
    const { rows } = await getSummary(request);

    expect(rows.map(row => [indentName(row), row.closingValue / 100])).toEqual(
      expected,
    );
  });

  it('gives a table with every item when expanded', async () => {
    const summary = await getSummary({ isExpanded: true });

    expect(
      listCsvLines(buildStockSummaryTable(createI18n(['en']), summary)),
    ).toEqual([
      'Particulars,Quantity,Unit,Closing Value',
      'Electricals,,,340',
      'Wires,,,300',
      'Copper,,,300',
      'Copper Cable,10,Nos,300',
      'Fan,2,Nos,40',
      'Copper Bolt,5,Nos,5',
      'Grand Total,,,345',
    ]);
  });
});
