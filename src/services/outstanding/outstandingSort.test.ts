import { sortOutstandingRows } from './outstandingSort';

const ROWS = [
  { ledgerId: '1', name: 'Verma', amount: -200, age: 10 },
  { ledgerId: '2', name: 'anand', amount: -100, age: 20 },
  { ledgerId: '3', name: 'Gupta', amount: -300, age: 30 },
];

it.each([
  ['amount', ['Gupta', 'Verma', 'anand']],
  ['age', ['Gupta', 'anand', 'Verma']],
  ['name', ['anand', 'Gupta', 'Verma']],
])('sorts by %s', (sortKey, expected) => {
  expect(sortOutstandingRows(ROWS, sortKey).map(row => row.name)).toEqual(
    expected,
  );
});
