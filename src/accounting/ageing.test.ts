import { ageBill, createSlabs, DEFAULT_SLAB_BOUNDS } from './ageing';

const AS_OF_DATE = 20_000;

it.each([
  [-1, 0],
  [30, 0],
  [31, 1],
  [180, 3],
  [181, 4],
])('puts a bill aged %i days in the slab at index %i', (age, expected) => {
  const date = AS_OF_DATE - age;
  const bill = {
    reference: 'A',
    date,
    dueDate: date,
    amount: 100,
    voucherId: 'v1',
  };

  const { slabIndex } = ageBill(bill, {
    asOfDate: AS_OF_DATE,
    slabs: createSlabs(DEFAULT_SLAB_BOUNDS),
  });

  expect(slabIndex).toBe(expected);
});

it('creates adjacent slabs, of which the last is open-ended', () => {
  expect(createSlabs([15, 45])).toEqual([
    { minAge: 0, maxAge: 15 },
    { minAge: 16, maxAge: 45 },
    { minAge: 46, maxAge: null },
  ]);
});
