import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildDocumentBooks,
  LOCAL_SALE,
  openDocumentCompany,
  SHARED_RECEIPT,
} from '../../../test/documents/documentBooks';
import { extractText } from '../../../test/documents/documentText';
import { createFakeDependencies } from '../../../test/fakes/dependencies';
import { importTestCompany } from '../../../test/openTestCompany';
import { pressButton } from '../../../test/pressButton';
import { pressText } from '../../../test/pressText';
import { renderScreen } from '../../../test/renderApp';
import { DEMO_ACCOUNT_ID } from '../../services/accountContext';
import { createRuntime } from '../../services/runtime';

async function openVoucher(voucherId, ledgerId) {
  const company = await openDocumentCompany([LOCAL_SALE, SHARED_RECEIPT]);
  return renderScreen(company, 'Voucher', { voucherId, ledgerId }).runtime
    .dependencies;
}

async function getPreviewText() {
  return extractText((await screen.findByTestId('HtmlView')).props.html);
}

it('previews the invoice', async () => {
  await openVoucher('sale');

  expect(await getPreviewText()).toContain(
    'Tax Invoice (Original for Recipient)',
  );
});

it('prints the invoice', async () => {
  const { printer } = await openVoucher('sale');

  await pressButton('Print');

  await waitFor(() => expect(printer.printJobs).toHaveLength(1));
});

it('copies the voucher number', async () => {
  const { clipboard } = await openVoucher('sale');

  await pressButton('Copy voucher number');

  expect(clipboard.copiedTexts).toEqual(['142']);
});

it("sends the invoice to the party's chat", async () => {
  const { messaging } = await openVoucher('sale');

  await pressButton('Send to party');
  await pressButton('Send PDF');

  await waitFor(() =>
    expect(messaging.openedChats).toMatchObject([
      {
        target: { mobileNumber: '+919876543210' },
        file: { fileName: 'Invoice-142-Sharma.pdf' },
      },
    ]),
  );
});

it('asks for a missing mobile number and sends to it', async () => {
  const { messaging } = await openVoucher('receipt', 'Verma');

  await pressButton('Send to party');
  fireEvent.changeText(
    await screen.findByLabelText('Mobile number'),
    '9123456780',
  );
  await pressButton('Save');
  await pressButton('Send message');

  await waitFor(() =>
    expect(messaging.openedChats).toMatchObject([
      { target: { mobileNumber: '+919123456780' } },
    ]),
  );
});

it('shows what would be sent in the demo', async () => {
  const account = createRuntime(createFakeDependencies()).getAccount(
    DEMO_ACCOUNT_ID,
  );
  renderScreen(
    await importTestCompany(account, buildDocumentBooks([LOCAL_SALE])),
    'Voucher',
    { voucherId: 'sale' },
  );

  await pressButton('Send to party');
  await pressButton('Send PDF');

  expect(
    await screen.findByText('Nobody is contacted in the demo'),
  ).toBeOnTheScreen();
});

it("shares one party's copy of a shared receipt that was opened from its statement", async () => {
  const { shareSheet } = await openVoucher('receipt', 'Verma');

  await pressButton('Share PDF');

  await waitFor(() => expect(shareSheet.shares).toHaveLength(1));
  expect(shareSheet.shares[0].file.content).not.toContain('Sharma');
});

it("switches a shared receipt to one party's copy", async () => {
  await openVoucher('receipt', 'Bank');

  await pressText('Whole voucher');
  await pressText('Only Sharma');

  await waitFor(async () =>
    expect(await getPreviewText()).toContain('Total ₹611.00'),
  );
});

it.each([
  ['Bolt', /Outward/],
  ['CGST', /Closing Balance/],
])('opens the report of %s from the details', async (name, expected) => {
  await openVoucher('sale');

  await pressText('Details');
  await pressText(name);

  expect((await screen.findAllByText(expected))[0]).toBeOnTheScreen();
});

it('says so if the voucher was deleted', async () => {
  await openVoucher('deleted');

  expect(await screen.findByText('Voucher not found')).toBeOnTheScreen();
});
