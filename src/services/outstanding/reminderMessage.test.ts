import { buildBooks } from '../../../test/builders/buildBooks';
import { buildOutstandingBooks } from '../../../test/builders/partyBooks';
import { createPartyVoucher } from '../../../test/builders/partyVouchers';
import { openTestCompany } from '../../../test/openTestCompany';
import { composeReminder } from './reminderMessage';

async function getReminder(books, ledgerId) {
  return composeReminder(await openTestCompany(books), ledgerId);
}

it("lists a debtor's open bills and requests payment", async () => {
  const reminder = await getReminder(buildOutstandingBooks(), 'Sharma');

  expect(reminder.split('\n')).toEqual([
    '*Test Traders*',
    'Dear Sharma,',
    'Your outstanding balance as of 15-Sep-26 is *₹1,500.00*.',
    '',
    '• S-1, 1-Jun-26: ₹1,000.00 (106 days)',
    '• S-2, 5-Sep-26: ₹500.00 (10 days)',
    '',
    'Overdue: *₹1,000.00*',
    expect.stringContaining('Kindly arrange the payment'),
    expect.stringContaining('test@upi'),
  ]);
});

it.each([
  ['Gupta', '*₹700.00* payable to you'],
  ['Verma', 'an advance of *₹300.00* received from you'],
])(
  'states the credit balance of %s without requesting payment',
  async (ledgerId, expected) => {
    const reminder = await getReminder(buildOutstandingBooks(), ledgerId);

    expect(reminder).toContain(expected);
    expect(reminder).not.toMatch(/payment|UPI/);
  },
);

it('gives an opening balance a minimum age', async () => {
  const books = buildBooks({
    company: { booksFrom: '2026-08-06' },
    ledgers: { Sharma: { group: 'Sundry Debtors', openingBalance: 100 } },
  });

  expect(await getReminder(books, 'Sharma')).toContain(
    '• Opening balance, 6-Aug-26: ₹100.00 (40+ days)',
  );
});

it('counts the bills after the tenth instead of listing them', async () => {
  const books = buildBooks({
    ledgers: { Sharma: 'Sundry Debtors' },
    vouchers: Array(12).fill(
      createPartyVoucher('sales', 'Sharma', '2026-09-14', 100),
    ),
  });

  expect(await getReminder(books, 'Sharma')).toContain(
    '• 10, 14-Sep-26: ₹100.00 (1 day)\nand 2 more bills\n',
  );
});
