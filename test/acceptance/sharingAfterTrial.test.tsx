import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LOCAL_SALE, openDocumentCompany } from '../documents/documentBooks';
import { renderScreen } from '../renderApp';
import { endTrial } from '../signInTestUser';

async function openScreenAfterTrial(routeName, parameters) {
  const company = await openDocumentCompany([LOCAL_SALE]);
  await endTrial(company.account.runtime);
  renderScreen(company, routeName, parameters);
  return company.account.runtime.dependencies;
}

it.each([
  ['Share PDF', 'Voucher', { voucherId: 'sale' }],
  ['Send to party', 'Voucher', { voucherId: 'sale' }],
  ['Send to party', 'LedgerStatement', { ledgerId: 'Sharma' }],
  ['Share', 'BalanceSheet', {}],
])(
  'acceptance check 12: 31 days after the trial started, %s is disabled on %s',
  async (name, routeName, parameters) => {
    await openScreenAfterTrial(routeName, parameters);

    expect(
      await screen.findByRole('button', { name, disabled: true }),
    ).toBeOnTheScreen();
  },
);

it('prints a voucher after the trial', async () => {
  const { printer } = await openScreenAfterTrial('Voucher', {
    voucherId: 'sale',
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Print' }));

  await waitFor(() => expect(printer.printJobs).toHaveLength(1));
});

it('keeps a voucher readable after the trial', async () => {
  await openScreenAfterTrial('Voucher', { voucherId: 'sale' });

  expect((await screen.findByTestId('HtmlView')).props.html).toContain(
    'Tax Invoice',
  );
});
