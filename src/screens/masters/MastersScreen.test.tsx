import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildOutstandingBooks } from '../../../test/builders/partyBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderApp';
import { setMobileOverride } from '../../services/contacts/ledgerContact';

let company;

beforeEach(async () => {
  company = await openTestCompany(buildOutstandingBooks());
});

it('drops a party from the no-mobile list once its number is saved', async () => {
  renderScreen(company, 'Masters');
  await pressButton('No mobile number');

  await pressButton('Add mobile number for Verma');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '9111111111');
  await pressButton('Save');

  await waitFor(() => expect(screen.queryAllByText('Verma')).toHaveLength(0));
  expect(screen.getByText('anand')).toBeOnTheScreen();
});

it('asks before discarding a typed number', async () => {
  renderScreen(company, 'Masters');
  await pressButton('Add mobile number for Verma');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '91111');
  await screen.findByText(/^Enter 10 digits/);

  await pressButton('Close');

  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});

it("resets an overridden number to Tally's", async () => {
  await setMobileOverride(company, 'Sharma', '+919111111111');
  renderScreen(company, 'Masters');
  await pressButton('Sharma');

  await pressButton('Reset to Tally’s number');
  await pressButton('Reset');

  await waitFor(() =>
    expect(screen.queryAllByText(/91111 11111|Reset to/)).toHaveLength(0),
  );
  expect(screen.getByText('98765 43210')).toBeOnTheScreen();
});

it("opens an item's details", async () => {
  renderScreen(company, 'Masters', { kind: 'items' });

  await pressButton('Bolt');

  expect(await screen.findByText('7318')).toBeOnTheScreen();
});

it.each([
  ['ledgers', 'Sharma,Delhi,98765 43210'],
  ['items', 'Bolt,,7318,18%'],
])('shares the %s as CSV', async (kind, expectedText) => {
  const { shareSheet } = renderScreen(company, 'Masters', { kind }).runtime
    .dependencies;

  await pressButton('Share');
  await pressButton('Share CSV');

  await waitFor(() =>
    expect(shareSheet.shares[0].file.content).toContain(expectedText),
  );
});
