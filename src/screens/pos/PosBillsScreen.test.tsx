import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openDocumentCompany } from '../../../test/documents/documentBooks';
import { saveTestBill, saveTestDraft } from '../../../test/pos/posBills';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderApp';

async function openList() {
  const company = await openDocumentCompany([]);
  await saveTestBill(company, { walkInName: 'Ravi' });
  await saveTestDraft(company, { walkInName: 'Asha' });
  const { runtime } = renderScreen(company, 'PosBills');
  await screen.findByText('Ravi');
  return runtime.dependencies;
}

it('lists only the bills of the selected status', async () => {
  await openList();

  fireEvent.press(screen.getByLabelText('Draft'));

  await waitFor(() => expect(screen.queryByText('Ravi')).not.toBeOnTheScreen());
  expect(screen.getByText('Asha')).toBeOnTheScreen();
});

it('shares a CSV with the lines of the bills', async () => {
  const { shareSheet } = await openList();

  await pressButton('Share');
  await pressButton('Share CSV');

  await waitFor(() =>
    expect(shareSheet.shares).toMatchObject([
      { file: { content: expect.stringMatching(/POS-1,Ravi,.*,Bolt,/) } },
    ]),
  );
});

it('shows the next number after the prefix is changed', async () => {
  await openList();

  await pressButton('Bill numbers: POS-');
  fireEvent.changeText(await screen.findByLabelText('Prefix'), 'shop/');
  await pressButton('Save');

  expect(await screen.findByText('Next bill: SHOP/1')).toBeOnTheScreen();
});

it('deletes a bill from its menu and stays on the list', async () => {
  await openList();

  await pressButton('More actions');
  await pressButton('Delete bill');
  await pressButton('Delete bill');

  await waitFor(() => expect(screen.queryByText('Ravi')).not.toBeOnTheScreen());
  expect(screen.getByText('Asha')).toBeOnTheScreen();
});

it('opens the form of a bill from its menu', async () => {
  await openList();

  await pressButton('More actions');
  await pressButton('Edit bill');

  expect(await screen.findByDisplayValue('Ravi')).toBeOnTheScreen();
});
