import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { pressText } from '../../../test/pressText';
import { renderScreen } from '../../../test/renderApp';
import { MAY, openJournal, TRADER_JOURNAL } from '../../../test/reportFigures';

async function openScreen(name, params = {}, journal = TRADER_JOURNAL) {
  const { runtime } = renderScreen(await openJournal(journal), name, params);
  return runtime.dependencies;
}

describe('Trial Balance', () => {
  it('drills down to a statement and keeps the period', async () => {
    await openScreen('TrialBalance', { period: MAY });

    await pressText('Cash-in-Hand');
    await pressText('Cash');

    expect(
      await screen.findByRole('button', { name: 'Opening Balance' }),
    ).toHaveTextContent(/₹1,700\.00 Dr/);
  });

  it('shows opening balances in the detailed view', async () => {
    await openScreen('TrialBalance');

    await pressText('Detailed');

    expect(await screen.findByText('Opening ₹1,300.00 Dr')).toBeOnTheScreen();
  });

  it('lists the ledgers of subgroups in the ledger-wise view', async () => {
    await openScreen('TrialBalance');

    await pressText('Ledger-wise');

    expect(await screen.findByText('Sharma')).toBeOnTheScreen();
  });

  it('finds a ledger that is not listed', async () => {
    await openScreen('TrialBalance');

    fireEvent.press(await screen.findByLabelText('Search this report'));
    fireEvent.changeText(screen.getByPlaceholderText('Search'), 'gup');

    expect(await screen.findByText('Gupta')).toBeOnTheScreen();
  });

  it('says so if there are no balances', async () => {
    await openScreen('TrialBalance', {}, {});

    expect(
      await screen.findByText('No balances in this period'),
    ).toBeOnTheScreen();
  });
});

describe('Profit & Loss', () => {
  it('shows the profit of the chosen period', async () => {
    await openScreen('ProfitAndLoss', { period: MAY });

    await pressText('1-May-26 – 31-May-26');
    await pressText('This financial year');

    expect(await screen.findByText('₹670.00')).toBeOnTheScreen();
  });

  it('opens the opening stock on the day before the period', async () => {
    await openScreen('ProfitAndLoss', { period: MAY });

    await pressText('Opening Stock');

    expect(
      await screen.findByRole('button', { name: 'Bolt' }),
    ).toHaveTextContent(/₹150\.00.*10 Nos/);
  });
});

describe('Balance Sheet', () => {
  it('opens Profit & Loss from the current period', async () => {
    await openScreen('BalanceSheet');

    await pressText('Current Period');

    expect(await screen.findByText('Net Profit')).toBeOnTheScreen();
  });

  it('opens the opening balances from their difference', async () => {
    await openScreen(
      'BalanceSheet',
      {},
      { ledgers: { Cash: { group: 'Cash-in-Hand', openingBalance: 50 } } },
    );

    await pressText('Difference in opening balances');

    expect(await screen.findByText('Opening ₹50.00 Cr')).toBeOnTheScreen();
  });
});

describe('Stock Summary', () => {
  it("drills down from a group to an item's vouchers", async () => {
    const items = {
      Bolt: { group: 'Hardware', openingQuantity: 10, openingValue: 100 },
    };
    await openScreen(
      'StockSummary',
      { period: MAY },
      { ...TRADER_JOURNAL, items },
    );

    await pressText('Hardware');
    await pressText('Bolt');

    expect(
      await screen.findByRole('button', { name: 'Sharma' }),
    ).toHaveTextContent(/Outward 5 Nos₹500\.00/);
  });
});

it.each([
  ['TrialBalance', {}, 'Grand Total,2435,2435'],
  ['ProfitAndLoss', {}, 'Net Profit,,,670'],
  ['BalanceSheet', {}, 'Total Assets,,,2195,Dr'],
  ['GroupSummary', { groupId: 'Sundry Debtors' }, 'Sharma,500'],
  ['LedgerStatement', { ledgerId: 'Cash' }, 'Closing Balance,,,,,1620,Dr'],
  ['StockSummary', {}, 'Bolt,5,Nos,75'],
  ['ItemMovement', { itemId: 'Bolt' }, '5,Nos,75'],
])('shares %s as CSV', async (name, params, expected) => {
  const { shareSheet } = await openScreen(name, params);

  await pressButton('Share');
  await pressText('Share CSV');

  await waitFor(() =>
    expect(shareSheet.shares[0].file.content).toContain(expected),
  );
});

it.each([
  ['GroupSummary', { groupId: 'Deleted' }],
  ['LedgerStatement', { ledgerId: 'Deleted' }],
  ['ItemMovement', { itemId: 'Deleted' }],
])('%s explains that its subject was deleted', async (name, params) => {
  await openScreen(name, params);

  expect(await screen.findByText(/is no longer in Tally/)).toBeOnTheScreen();
});
