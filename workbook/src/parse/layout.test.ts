import { catchIssues } from '../../../test/parseWorkbook';
import { getWorkbookLayout } from './layout';

const MASTER_TITLES = ['Company', 'Groups', 'Ledgers'];

it('groups sheets into partitions by their suffix, however it is spelled', () => {
  const titles = [
    ...MASTER_TITLES,
    'Vouchers 2026-05',
    'ENTRIES_2026_05',
    'Inventory2026-05',
    'Entries',
    'Vouchers',
  ];

  expect(getWorkbookLayout(titles).partitions).toEqual([
    { name: '', titles: ['Vouchers', 'Entries'] },
    {
      name: '2026-05',
      titles: ['Vouchers 2026-05', 'ENTRIES_2026_05', 'Inventory2026-05'],
    },
  ]);
});

it.each([
  [['Sheet1'], ['Company', 'Groups', 'Ledgers', 'Vouchers', 'Entries']],
  [[...MASTER_TITLES, 'Vouchers 2026-04'], ['Entries 2026-04']],
  [[...MASTER_TITLES, 'Vouchers', 'Entries', 'Entries 2'], ['Vouchers 2']],
])('reports the sheets that %p lacks', (titles, expectedTitles) => {
  expect(catchIssues(() => getWorkbookLayout(titles))).toEqual(
    expectedTitles.map(sheet => ({ code: 'missingSheet', sheet })),
  );
});

it('refuses two spellings of one title', () => {
  const titles = [
    ...MASTER_TITLES,
    'Vouchers',
    'Entries',
    'StockItems',
    'Stock Items',
  ];

  expect(catchIssues(() => getWorkbookLayout(titles))).toEqual([
    { code: 'duplicateSheet', sheet: 'Stock Items', value: 'StockItems' },
  ]);
});
