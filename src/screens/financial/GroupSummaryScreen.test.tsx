import { screen, waitFor } from '@testing-library/react-native';
import { buildBooks } from '../../../test/builders/buildBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderApp';
import { setMobileOverride } from '../../services/contacts/ledgerContact';

const books = buildBooks({
  ledgers: {
    Sharma: {
      group: 'Sundry Debtors',
      openingBalance: 100,
      mobile: '9876543210',
    },
  },
});

it('calls a party from its row', async () => {
  const { runtime } = renderScreen(
    await openTestCompany(books),
    'GroupSummary',
    { groupId: 'Sundry Debtors' },
  );

  await pressButton('Call Sharma');

  await waitFor(() =>
    expect(runtime.dependencies.urlOpener.openedUrls).toEqual([
      'tel:+919876543210',
    ]),
  );
});

it('shows the override of a mobile number', async () => {
  const company = await openTestCompany(books);
  await setMobileOverride(company, 'Sharma', '+919123456789');

  renderScreen(company, 'GroupSummary', { groupId: 'Sundry Debtors' });

  expect(await screen.findByText('91234 56789')).toBeOnTheScreen();
});
