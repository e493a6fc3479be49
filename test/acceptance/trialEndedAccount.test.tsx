import { screen } from '@testing-library/react-native';
import { buildBooks } from '../builders/buildBooks';
import { openTestCompany } from '../openTestCompany';
import { renderScreen } from '../renderApp';
import { endTrial } from '../signInTestUser';

it('acceptance check 12: Account shows "Trial ended" when the trial started 31 days ago', async () => {
  const company = await openTestCompany(buildBooks({}));
  await endTrial(company.account.runtime);

  renderScreen(company, 'Account');

  expect(await screen.findByText('Trial ended')).toBeOnTheScreen();
});
