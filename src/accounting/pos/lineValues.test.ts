import { buildLine } from '../../../test/pos/posBills';
import { getRateAfterTaxSwitch, stepQuantity } from './lineValues';

it('adds the tax to a default rate when rates start to include it', () => {
  expect(
    getRateAfterTaxSwitch(buildLine({ lastSaleRate: 100, rate: '100' }), true),
  ).toBe('118');
});

it('keeps a typed rate when rates start to include tax', () => {
  expect(
    getRateAfterTaxSwitch(buildLine({ lastSaleRate: 100, rate: '120' }), true),
  ).toBe('120');
});

it.each([
  ['1', 1, '2'],
  ['1.1', -1, '0.1'],
  ['1', -1, '1'],
  ['', 1, '1'],
])('steps the quantity %j by %d to %j', (quantity, step, expectedQuantity) => {
  expect(stepQuantity(quantity, step)).toBe(expectedQuantity);
});
