import { createI18n } from './createI18n';

it('groups the digits of a count in lakhs', () => {
  const { t } = createI18n(['en']);

  expect(t('books:voucherCount', { count: 100_000 })).toBe('1,00,000 vouchers');
});
