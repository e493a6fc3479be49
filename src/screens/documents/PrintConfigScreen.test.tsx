import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  E_INVOICE,
  openDocumentCompany,
} from '../../../test/documents/documentBooks';
import { renderScreen } from '../../../test/renderApp';
import { DEFAULT_PRINT_CONFIG } from '../../documents/printConfig';
import { getPrintConfig } from '../../services/documents/storedPrintConfig';

async function openPrintConfig(vouchers = [E_INVOICE]) {
  const company = await openDocumentCompany(vouchers);
  renderScreen(company, 'PrintConfig');
  await screen.findByText('Copies');
  return company;
}

it('previews a change before it is saved', async () => {
  await openPrintConfig();

  fireEvent.changeText(
    screen.getByLabelText('Invoice title'),
    'Bill of Supply',
  );

  await waitFor(() =>
    expect(screen.getByTestId('HtmlView').props.html).toContain(
      'Bill of Supply',
    ),
  );
});

it.each([
  [
    'a hidden block',
    'IRN and QR code',
    { blocks: { qr: false, consignee: true } },
  ],
  ['the copy count', '2', { copyCount: 2 }],
])('saves %s', async (_name, controlText, expected) => {
  const company = await openPrintConfig();

  fireEvent.press(screen.getByText(controlText));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Print Config saved');

  expect(await getPrintConfig(company)).toMatchObject(expected);
});

it('does not save an invalid UPI id', async () => {
  const company = await openPrintConfig();

  fireEvent.changeText(screen.getByLabelText('UPI ID'), 'shop');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('A UPI ID looks like name@bank.');

  expect(await getPrintConfig(company)).toEqual(DEFAULT_PRINT_CONFIG);
});

it('explains the missing preview of a company without sales', async () => {
  await openPrintConfig([]);

  expect(await screen.findByText('No invoice to preview')).toBeOnTheScreen();
});
