import { getClosingValue } from './stockValuation';

const NO_OFFSET = { quantityOffset: 0, valueOffset: 0 };

function createPosition(quantity, inwardValue, inwardQuantity) {
  return {
    quantity,
    inwardValue,
    inwardQuantity,
    lastMovementDate: null,
    tallyDate: null,
    tallyQuantity: null,
    tallyValue: null,
  };
}

describe('getClosingValue', () => {
  it.each([
    ['rounds down below a half', 1, 10, 3, 3],
    ['rounds a half up', 1, 5, 2, 3],
    ['rounds a negative half away from zero', -1, 5, 2, -3],
    ['divides by a negative quantity', -3, -5, -2, -8],
    ['does not round the rate first', 3000, 100, 3000, 100],
    ['returns zero for a zero divisor', -22, 500, 0, 0],
    ['returns positive zero for a tiny negative value', -1, 1, 3, 0],
    [
      'stays exact when the product exceeds 2^53',
      4_000_000_001,
      1_000_000_000_000_001,
      8_000_000_002,
      500_000_000_000_001,
    ],
  ])('%s', (_name, quantity, inwardValue, inwardQuantity, expected) => {
    const position = createPosition(quantity, inwardValue, inwardQuantity);

    expect(getClosingValue(position, NO_OFFSET)).toBe(expected);
  });
});
