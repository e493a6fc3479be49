import { hashRows } from './rowHash';

it('gives equal rows the same hash', () => {
  expect(hashRows([[1, 'a', null, 2.5]])).toBe(hashRows([[1, 'a', null, 2.5]]));
});

it.each([
  [
    'swapped sides',
    [
      [1, 500],
      [2, -500],
    ],
    [
      [1, -500],
      [2, 500],
    ],
  ],
  ['swapped rows', [[1], [2]], [[2], [1]]],
  ['amounts 2^32 apart', [[5]], [[5 + 2 ** 32]]],
  ['different fractions', [[12.5]], [[12.25]]],
  ['null and zero', [[null]], [[0]]],
  ['text moved between columns', [['ab', 'c']], [['a', 'bc']]],
  ['different Devanagari text', [['नकद']], [['नगद']]],
])('distinguishes %s', (_name, first, second) => {
  expect(hashRows(first)).not.toBe(hashRows(second));
});

it('distinguishes 10,000 round amounts of one voucher', () => {
  const hashes = Array.from({ length: 10_000 }, (_, index) =>
    hashRows([
      [1, index * 100_00],
      [2, -index * 100_00],
    ]),
  );

  expect(new Set(hashes).size).toBe(hashes.length);
});
