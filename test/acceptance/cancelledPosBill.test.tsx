import { screen } from '@testing-library/react-native';
import { LOCAL_SALE, openDocumentCompany } from '../documents/documentBooks';
import { THIS_MONTH } from '../pos/posBills';
import { pressButton } from '../pressButton';
import { renderScreen } from '../renderApp';

it('acceptance check 10: a cancelled POS bill stays listed, and the Sales register total excludes it', async () => {
  const company = await openDocumentCompany([
    { ...LOCAL_SALE, date: '2026-09-02' },
  ]);
  renderScreen(company, 'PosBills');
  for (const name of [
    'New bill',
    'Add item',
    'Bolt',
    'One more',
    'Save bill',
  ]) {
    await pressButton(name);
  }

  await pressButton('More actions');
  await pressButton('Cancel bill');
  await screen.findByText('Cancel this bill?');
  await pressButton('Cancel bill');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /POS-1/ }),
  ).toHaveTextContent(/₹236\.00.*Cancelled/);
  screen.unmount();
  renderScreen(company, 'Register', { kind: 'sales', period: THIS_MONTH });
  expect(
    await screen.findByRole('button', { name: /POS-1/ }),
  ).toHaveTextContent(/Cancelled/);
  expect(screen.root).toHaveTextContent(/Net total₹1,180\.00/);
});
