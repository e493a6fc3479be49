import { screen } from '@testing-library/react-native';
import { openTestAccount } from '../openTestCompany';
import { renderApp } from '../renderApp';
import { setUpFakeGoogle } from '../setUpFakeGoogle';

const fixture = setUpFakeGoogle();

it('acceptance check 2: an account with no company workbooks sees the empty state and Refresh', async () => {
  fixture.createFile({ name: 'Household budget' });
  const { runtime } = await openTestAccount(fixture.dependencies);

  renderApp(runtime.dependencies);

  expect(
    await screen.findByText(
      'No company workbooks found in your drive; run the desktop export first',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refresh' })).toBeOnTheScreen();
});
