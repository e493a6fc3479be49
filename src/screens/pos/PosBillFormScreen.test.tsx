import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  LOCAL_SALE,
  openDocumentCompany,
} from '../../../test/documents/documentBooks';
import { saveTestDraft, THIS_MONTH } from '../../../test/pos/posBills';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderApp';
import { getBillPage } from '../../services/pos/billList';

/** Opens a new bill with one Bolt, last sold at ₹100 plus 18% GST. */
async function startBill(journal) {
  const company = await openDocumentCompany([LOCAL_SALE], journal);
  renderScreen(company, 'PosBills');
  await pressButton('New bill');
  await pressButton('Add item');
  await pressButton('Bolt');
  await screen.findByLabelText('Quantity');
  return company;
}

async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function listBills(company) {
  return (await getBillPage(company, { period: THIS_MONTH }, null)).rows;
}

function expectTotal(expectedText) {
  expect(screen.root).toHaveTextContent(`Total${expectedText}`, {
    exact: false,
  });
}

it('updates the total as a rate is typed', async () => {
  await startBill();

  await typeText('Rate ₹', '1,000');

  expectTotal('₹1,180.00');
});

it('applies a GST rate from its chip', async () => {
  await startBill();

  await pressButton('GST 40%');

  expectTotal('₹140.00');
});

it('shows the default rate with tax when rates include it', async () => {
  await startBill();

  await act(async () => fireEvent.press(screen.getByRole('switch')));

  expect(screen.getByLabelText('Rate with GST ₹')).toHaveDisplayValue('118');
});

it('raises the quantity of an item that is added again', async () => {
  await startBill();

  await pressButton('Add item');
  fireEvent.press(await screen.findByLabelText('Bolt'));

  expect(await screen.findByText(/^2 Nos × 100\.00/)).toBeOnTheScreen();
});

it('bills something that is not a stock item', async () => {
  await startBill();

  await pressButton('Add item');
  await typeText('Search items, or type a new one', 'Fitting');
  await waitFor(() =>
    expect(screen.queryByLabelText('Bolt')).not.toBeOnTheScreen(),
  );
  await pressButton('Add “Fitting”');
  await screen.findByText('2 items');
  await typeText('Rate ₹', '50');

  expectTotal('₹168.00');
});

it('changes to IGST for a party of another state', async () => {
  await startBill({
    ledgers: { Kaveri: { group: 'Sundry Debtors', state: 'Karnataka' } },
  });

  await pressButton('Choose party');
  await pressButton('Kaveri');

  expect(await screen.findByText('IGST')).toBeOnTheScreen();
});

it('offers no GST to a company with no GSTIN', async () => {
  await startBill({ company: { gstin: undefined } });

  expect(screen.queryAllByText(/GST/)).toEqual([]);
});

it('reopens a collapsed line to show its error on Save', async () => {
  await startBill();
  await typeText('Quantity', '0');
  await pressButton(/Check this item/);

  await pressButton('Save bill');

  expect(await screen.findByText('Must be more than 0.')).toBeOnTheScreen();
});

it('makes one bill of a double tap on Save', async () => {
  const company = await startBill();
  const saveButton = screen.getByRole('button', { name: 'Save bill' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await screen.findByTestId('HtmlView');
  expect(await listBills(company)).toMatchObject([{ number: 'POS-1' }]);
});

it('stores a draft while the form is open', async () => {
  const company = await startBill();

  await waitFor(async () =>
    expect(await listBills(company)).toMatchObject([{ status: 'draft' }]),
  );
});

it('restores the last typed text of a closed form from its draft', async () => {
  await startBill();
  await typeText('Name', 'Ravi');
  await pressButton('Back');

  await pressButton(/Ravi/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ravi');
});

it('deletes a draft together with its pending change', async () => {
  const company = await openDocumentCompany([]);
  await saveTestDraft(company, { walkInName: 'Ravi' });
  renderScreen(company, 'PosBills');
  await pressButton(/Ravi/);
  await typeText('Name', 'Ravi K');

  await pressButton('Delete draft');
  fireEvent.press(await screen.findByText('Delete draft'));

  await screen.findByText('No bills here');
  await act(async () => screen.unmount());
  expect(await listBills(company)).toEqual([]);
});
