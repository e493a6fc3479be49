import { checkVoucherCount } from './limits';

it('accepts 300,000 vouchers', () => {
  expect(() => checkVoucherCount(300_000)).not.toThrow();
});

it('refuses one more, and names the limit and the remedy', () => {
  expect(() => checkVoucherCount(300_001)).toThrow(
    /3,00,000 vouchers.*--books-from/,
  );
});
