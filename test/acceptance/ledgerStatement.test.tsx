import { screen } from '@testing-library/react-native';
import { renderScreen } from '../renderApp';
import { openJournal } from '../reportFigures';

it('acceptance check 4: an opening of 1,000 Dr, a sale of 500 and a receipt of 300 close at 1,200 Dr', async () => {
  const company = await openJournal({
    ledgers: { Sharma: { group: 'Sundry Debtors', openingBalance: 1000 } },
    vouchers: [
      {
        date: '2026-04-05',
        type: 'sales',
        entries: { Sharma: 500, Sales: -500 },
      },
      {
        date: '2026-05-01',
        type: 'receipt',
        entries: { Cash: 300, Sharma: -300 },
      },
    ],
  });

  renderScreen(company, 'LedgerStatement', { ledgerId: 'Sharma' });

  await screen.findByText('Closing Balance');
  expect(screen.root).toHaveTextContent(/Closing Balance₹1,200\.00 Dr/);
});
