import { serializeBooks } from '@lekhapal/workbook';
import { screen, waitFor } from '@testing-library/react-native';
import { buildBooks } from '../../../test/builders/buildBooks';
import { createFakeDependencies } from '../../../test/fakes/dependencies';
import { TEST_USER } from '../../../test/fakes/signIn';
import { openTestAccount } from '../../../test/openTestCompany';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { DEMO_ACCOUNT_ID } from '../../services/accountContext';

function waitForAccount(store, accountId) {
  return waitFor(() =>
    expect(store.getState().session.accountId).toBe(accountId),
  );
}

it('shows a retry message when the server is unreachable', async () => {
  const dependencies = createFakeDependencies();
  dependencies.authApi.failure = 'offline';
  renderApp(dependencies);

  await pressButton('Sign in with account');

  expect(
    await screen.findByText(
      'Could not connect. Check your internet and try again.',
    ),
  ).toBeOnTheScreen();
});

it('signs in on a retry after consent was withheld', async () => {
  const dependencies = createFakeDependencies();
  const { grantedScopes } = dependencies.signIn;
  dependencies.signIn.grantedScopes = [];
  const { store } = renderApp(dependencies);
  await pressButton('Sign in with account');
  await screen.findByText(/allow both/);

  dependencies.signIn.grantedScopes = grantedScopes;
  await pressButton('Sign in with account');

  await waitForAccount(store, TEST_USER.id);
});

it('opens with a message when the server refuses the stored session', async () => {
  const { dependencies } = (await openTestAccount()).runtime;
  dependencies.authApi.sessionTokens.clear();

  renderApp(dependencies);

  expect(await screen.findByText(/^Please sign in again/)).toBeOnTheScreen();
});

it('opens the demo without a sign-in', async () => {
  const loadDemoWorkbook = async () => serializeBooks(buildBooks({}));
  const { store } = renderApp(createFakeDependencies({ loadDemoWorkbook }));

  await pressButton('Try demo');

  await waitForAccount(store, DEMO_ACCOUNT_ID);
});

it('names the cause when the demo workbook is invalid', async () => {
  const sheets = serializeBooks(buildBooks({}));
  delete sheets.Groups;
  renderApp(createFakeDependencies({ loadDemoWorkbook: async () => sheets }));

  await pressButton('Try demo');

  expect(await screen.findByText(/Groups/)).toBeOnTheScreen();
});
