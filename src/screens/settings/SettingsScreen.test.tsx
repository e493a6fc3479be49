import { fireEvent, screen } from '@testing-library/react-native';
import { buildBooks } from '../../../test/builders/buildBooks';
import {
  importTestCompany,
  openTestAccount,
  openTestCompany,
} from '../../../test/openTestCompany';
import { renderScreen } from '../../../test/renderApp';
import { DEMO_ACCOUNT_ID } from '../../services/accountContext';

it('opens Account from the row with the trial days', async () => {
  renderScreen(await openTestCompany(buildBooks({})), 'Settings');

  fireEvent.press(await screen.findByText('Trial: 30 days left'));

  expect(await screen.findByText('Contact to upgrade')).toBeOnTheScreen();
});

it('switches to Hindi at once', async () => {
  renderScreen(await openTestCompany(buildBooks({})), 'Settings');

  fireEvent.press(await screen.findByText('हिन्दी'));

  expect(await screen.findByText('ट्रायल: 30 दिन बाकी')).toBeOnTheScreen();
});

it('has no link to Company Picker in the demo', async () => {
  const demoAccount = (await openTestAccount()).runtime.getAccount(
    DEMO_ACCOUNT_ID,
  );

  renderScreen(
    await importTestCompany(demoAccount, buildBooks({})),
    'Settings',
  );

  await screen.findByText('You are trying the demo');
  expect(screen.queryByText('Companies')).toBeNull();
});
