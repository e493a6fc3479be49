import { fireEvent, screen } from '@testing-library/react-native';
import { buildOutstandingBooks } from '../builders/partyBooks';
import { openTestCompany } from '../openTestCompany';
import { renderScreen } from '../renderApp';

it('acceptance check 9: the mobile number "12ab" disables Save with an error message', async () => {
  const company = await openTestCompany(buildOutstandingBooks());
  renderScreen(company, 'LedgerMaster', { ledgerId: 'Sharma' });
  fireEvent.press(await screen.findByText('Edit mobile number'));
  await screen.findByRole('button', { name: 'Save', disabled: false });

  fireEvent.changeText(screen.getByLabelText('Mobile number'), '12ab');

  expect(await screen.findByText('Use digits only.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
