import { fireEvent, screen } from '@testing-library/react-native';
import { buildOutstandingBooks } from '../../../test/builders/partyBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { pressText } from '../../../test/pressText';
import { renderScreen } from '../../../test/renderApp';

async function enterSearchText(searchText) {
  renderScreen(await openTestCompany(buildOutstandingBooks()), 'Search');
  fireEvent.changeText(await screen.findByRole('searchbox'), searchText);
}

it.each([
  ['shrma', 'Sharma', 'Ledger Statement'],
  ['bolt', 'Bolt', 'Bolt'],
  ['sales 3', 'Sales 3', 'Sales'],
  ['trail balance', 'Trial Balance', 'Trial Balance'],
])(
  'opens the result for %j',
  async (searchText, resultText, expectedHeading) => {
    await enterSearchText(searchText);

    await pressText(resultText);

    expect(
      await screen.findByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
  },
);

it('says so when nothing matches', async () => {
  await enterSearchText('zzzzzz');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});
