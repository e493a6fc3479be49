import { screen, waitFor } from '@testing-library/react-native';
import { buildBooks } from '../../../test/builders/buildBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { listFirms } from '../../services/companies/firms';

let account;
let dependencies;

/** No company was opened before, so the app starts at Company Picker. */
beforeEach(async () => {
  const { runtime, accountId } = (await openTestCompany(buildBooks({})))
    .account;
  dependencies = runtime.dependencies;
  account = renderApp(dependencies).runtime.getAccount(accountId);
  await pressButton('Account');
  await screen.findByText('Free trial');
});

it('shows the days left and the end date of the trial', () => {
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
  expect(screen.getByText('15-Oct-26')).toBeOnTheScreen();
});

it("opens the developer's chat with the account's email address", async () => {
  await pressButton('Contact to upgrade');

  await waitFor(() =>
    expect(dependencies.urlOpener.openedUrls.map(decodeURIComponent)).toEqual([
      'https://support.example/chat?text=Hello, I would like a Lekhapal licence for owner@example.com.',
    ]),
  );
});

it('shows a payment after Check again', async () => {
  dependencies.authApi.paidUntil = Date.parse('2027-03-31T12:00');

  await pressButton(/Check again/);

  expect(await screen.findByText('Licence active')).toBeOnTheScreen();
  expect(screen.getByText('31-Mar-27')).toBeOnTheScreen();
});

it('reports that Check again could not reach the server', async () => {
  dependencies.authApi.failure = 'offline';

  await pressButton(/Check again/);

  expect(
    await screen.findByText(/Could not check your licence/),
  ).toBeOnTheScreen();
});

it('keeps the companies at a sign-out that keeps data', async () => {
  await pressButton('Sign out');
  await pressButton(/Sign out and keep data/);

  await screen.findByText('Try demo');
  expect(await listFirms(account)).toHaveLength(1);
});

it('deletes the companies at a confirmed sign-out that deletes data', async () => {
  await pressButton('Sign out');
  await pressButton(/Sign out and delete data/);
  await pressButton('Delete');

  await screen.findByText('Your data was deleted from this phone.');
  expect(await listFirms(account)).toEqual([]);
});

it('keeps the companies when the deletion is cancelled', async () => {
  await pressButton('Sign out');
  await pressButton(/Sign out and delete data/);
  await pressButton('Cancel');

  expect(await listFirms(account)).toHaveLength(1);
});
