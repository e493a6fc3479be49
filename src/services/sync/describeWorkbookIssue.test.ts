import { buildEditedSheets } from '../../../test/builders/handMadeWorkbook';
import { getParseErrors } from '../../../test/parseWorkbook';
import { createI18n } from '../../i18n/createI18n';
import { describeWorkbookIssue } from './describeWorkbookIssue';

function describeFirstError(cellsBySheet, language = 'en') {
  const [issue] = getParseErrors(buildEditedSheets(cellsBySheet));
  return describeWorkbookIssue(createI18n([language]), issue);
}

it.each([
  [
    'en',
    'Sheet “Entries”, row 2, column “amount”: “12,50” is not a valid amount. Write it like 1,250.50.',
  ],
  [
    'hi',
    'शीट “Entries”, पंक्ति 2, कॉलम “amount”: “12,50” सही रकम नहीं है। इसे 1,250.50 की तरह लिखें।',
  ],
])('names the sheet, row, column and value in %s', (language, expected) => {
  expect(describeFirstError({ Entries: { amount: '12,50' } }, language)).toBe(
    expected,
  );
});

it('gives the number and the difference of an unbalanced voucher', () => {
  expect(describeFirstError({ Entries: { amount: 800 } })).toContain(
    'voucher “S-1” differ by ₹100.00 Cr',
  );
});

it('lists the accepted values', () => {
  expect(describeFirstError({ Inventory: { direction: 'up' } })).toContain(
    'Write one of: in, out.',
  );
});

it('shows a value that looks like a template as text', () => {
  const amount = '{{limit}} $t(workbook:location.row)';

  expect(describeFirstError({ Entries: { amount } })).toContain(amount);
});

it('names a limit that has no location', () => {
  const message = describeWorkbookIssue(createI18n(['en']), {
    code: 'tooManyVouchers',
    limit: 300_000,
  });

  expect(message).toMatch(/^This company has more than 3,00,000 vouchers/);
});
