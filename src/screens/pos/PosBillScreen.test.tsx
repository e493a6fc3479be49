import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openDocumentCompany } from '../../../test/documents/documentBooks';
import {
  ENTERED_BILL,
  saveTestBill,
  SHARMA,
  syncVouchers,
} from '../../../test/pos/posBills';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderApp';
import { getBill } from '../../services/pos/storedBills';

async function openBill(changes, listRoute = 'PosBills') {
  const company = await openDocumentCompany([]);
  const { billId } = await saveTestBill(company, changes);
  const { runtime } = renderScreen(company, listRoute);
  await pressButton(/POS-1/);
  await screen.findByTestId('HtmlView');
  return { company, billId, ...runtime.dependencies };
}

it('opens from the Day Book', async () => {
  await openBill({}, 'DayBook');

  expect(screen.getByRole('heading', { name: 'POS bill' })).toBeOnTheScreen();
});

it('prints the bill', async () => {
  const { printer } = await openBill();

  await pressButton('Print');

  await waitFor(() => expect(printer.printJobs).toHaveLength(1));
});

it.each([
  ['a party', { party: SHARMA }, '+919876543210'],
  ['a walk-in customer', { walkInMobileNumber: '9812345678' }, '+919812345678'],
])('sends the bill to the chat of %s', async (_name, changes, mobileNumber) => {
  const { messaging } = await openBill(changes);

  await pressButton('Send to customer');
  await pressButton('Send PDF');

  await waitFor(() =>
    expect(messaging.openedChats).toMatchObject([{ target: { mobileNumber } }]),
  );
});

it("stores a walk-in customer's number that is entered for sending", async () => {
  const { company, billId } = await openBill();

  await pressButton('Send to customer');
  fireEvent.changeText(
    await screen.findByLabelText('Mobile number'),
    '9812345678',
  );
  await pressButton('Save');

  await screen.findByText('Send PDF');
  expect((await getBill(company, billId)).details.walkInMobileNumber).toBe(
    '+919812345678',
  );
});

it('returns to the bill with its new total after an edit', async () => {
  await openBill();

  for (const name of ['Edit bill', /1 Nos/, 'One more', 'Save bill']) {
    await pressButton(name);
  }

  await waitFor(() =>
    expect(screen.getByTestId('HtmlView').props.html).toContain('₹236.00'),
  );
});

it('asks before discarding an edit', async () => {
  await openBill();

  for (const name of ['Edit bill', /1 Nos/, 'One more', 'Back']) {
    await pressButton(name);
  }

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the bill if its deletion is not confirmed', async () => {
  const { company, billId } = await openBill();

  for (const name of ['More actions', 'Delete bill', 'Keep it']) {
    await pressButton(name);
  }

  expect(await getBill(company, billId)).toMatchObject({ status: 'saved' });
});

it('deletes the bill after confirmation', async () => {
  await openBill();

  await pressButton('More actions');
  await pressButton('Delete bill');
  await screen.findByText('Delete this bill for good?');
  await pressButton('Delete bill');

  expect(await screen.findByText('No bills here')).toBeOnTheScreen();
});

it('offers no change to a bill that is in Tally', async () => {
  const company = await openDocumentCompany([]);
  const { billId } = await saveTestBill(company);
  await syncVouchers(company, [ENTERED_BILL]);
  renderScreen(company, 'PosBill', { billId });
  await screen.findByText('In Tally');

  await pressButton('More actions');

  expect(
    screen.queryAllByRole('button', { name: /(Edit|Cancel|Delete) bill/ }),
  ).toEqual([]);
});
