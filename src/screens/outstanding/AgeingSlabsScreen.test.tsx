import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBooks } from '../../../test/builders/buildBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { renderScreen } from '../../../test/renderApp';
import { getSlabBounds } from '../../services/outstanding/ageingSlabs';

let company;

beforeEach(async () => {
  company = await openTestCompany(buildBooks({}));
  renderScreen(company, 'AgeingSlabs');
  await screen.findByText('Save');
});

function enterBound(position, text) {
  fireEvent.changeText(
    screen.getByLabelText(`Slab ${position} ends at (days)`),
    text,
  );
}

async function saveBounds() {
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Ageing slabs saved');
  return getSlabBounds(company);
}

it('saves an added slab', async () => {
  fireEvent.press(screen.getByText('Add a slab'));
  enterBound(5, ' 365 ');

  expect(await saveBounds()).toEqual([30, 60, 90, 180, 365]);
});

it('saves the removal of a slab', async () => {
  fireEvent.press(screen.getByLabelText('Remove slab 2'));

  expect(await saveBounds()).toEqual([30, 90, 180]);
});

it.each([
  ['30', /Enter more than 30/],
  ['45.5', /Enter a whole number/],
  ['', /Enter/],
])('refuses %j as the second bound', async (text, expectedMessage) => {
  enterBound(2, text);
  fireEvent.press(screen.getByText('Save'));

  await waitFor(() =>
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage),
  );
  expect(await getSlabBounds(company)).toEqual([30, 60, 90, 180]);
});
