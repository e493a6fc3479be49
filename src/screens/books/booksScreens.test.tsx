import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBooks } from '../../../test/builders/buildBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { renderScreen } from '../../../test/renderApp';
import { parseIsoDate } from '../../accounting/dates';

const books = buildBooks({
  ledgers: {
    Sharma: { groupId: 'Sundry Debtors', mobileNumbers: ['+919876543210'] },
    Verma: 'Sundry Debtors',
  },
  vouchers: [
    {
      date: '2026-04-05',
      type: 'sales',
      entries: { Sharma: 500, Sales: -500 },
    },
    { date: '2026-09-05', type: 'sales', entries: { Verma: 200, Sales: -200 } },
    {
      date: '2026-09-07',
      type: 'receipt',
      entries: { Bank: 300, Sharma: -300 },
    },
  ],
});

async function openScreen(name, params) {
  renderScreen(await openTestCompany(books), name, params);
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

it.each([
  ['DayBook', {}],
  ['Register', { kind: 'sales' }],
])('offers to call the party that filters %s', async (name, params) => {
  await openScreen(name, { ...params, ledgerId: 'Sharma' });

  expect(await screen.findByLabelText('Call Sharma')).toBeOnTheScreen();
});

describe('Day Book', () => {
  it.each([
    ['All types', 'Receipt', '1 voucher'],
    ['All ledgers', 'Bank', '1 voucher'],
    ['1-Apr-26 – 31-Mar-27', 'This month', '2 vouchers'],
  ])('narrows "%s" to "%s"', async (chipLabel, optionLabel, expectedCount) => {
    await openScreen('DayBook');

    await pressText(chipLabel);
    await pressText(optionLabel);

    expect(await screen.findByText(expectedCount)).toBeOnTheScreen();
  });

  it('hides the rows that do not match a search', async () => {
    await openScreen('DayBook');
    await screen.findByText('Verma');

    fireEvent.press(screen.getByLabelText('Search this report'));
    fireEvent.changeText(screen.getByPlaceholderText('Search'), 'sharma');

    await waitFor(() =>
      expect(screen.queryByText('Verma')).not.toBeOnTheScreen(),
    );
  });

  it('refuses a custom period that ends before it starts', async () => {
    await openScreen('DayBook');
    await pressText('1-Apr-26 – 31-Mar-27');
    await pressText('Custom');

    await pressText('To: 31-Mar-27');
    fireEvent(
      screen.getByTestId('DatePicker'),
      'select',
      parseIsoDate('2026-03-01'),
    );

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  it('shows a failed load as an error and not as an empty list', async () => {
    const company = await openTestCompany(books);
    await company.books.write(writer =>
      writer.execute('DROP TABLE voucher_daily_totals'),
    );
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    renderScreen(company, 'DayBook');

    expect(await screen.findByText('Could not open this')).toBeOnTheScreen();
  });
});

it('opens the vouchers of a month from the Sales register', async () => {
  await openScreen('Register', { kind: 'sales' });

  await pressText('September 2026');

  expect(await screen.findByText('5-Sep-26 · Sales 2')).toBeOnTheScreen();
});

it('opens the statement of an account from the Cash/Bank book', async () => {
  await openScreen('CashBankBook');

  await pressText('Bank');

  expect(await screen.findByText('7-Sep-26 · Receipt 1')).toBeOnTheScreen();
});

it('opens the Sales register for this month up to today from Home', async () => {
  await openScreen('Home');

  await pressText('Sales this month');

  expect(await screen.findByText('1-Sep-26 – 15-Sep-26')).toBeOnTheScreen();
});
