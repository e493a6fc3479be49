import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  LOCAL_SALE,
  openDocumentCompany,
} from '../../../test/documents/documentBooks';
import { renderScreen } from '../../../test/renderApp';

it("shares a Confirmation of Accounts from a party's statement", async () => {
  const company = await openDocumentCompany([LOCAL_SALE]);
  const { runtime } = renderScreen(company, 'LedgerStatement', {
    ledgerId: 'Sharma',
  });

  fireEvent.press(await screen.findByText('Documents'));
  fireEvent.press(await screen.findByText('Confirmation of Accounts'));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Share PDF', disabled: false }),
  );

  await waitFor(() =>
    expect(runtime.dependencies.shareSheet.shares).toMatchObject([
      {
        file: {
          fileName: 'Confirmation-of-Accounts-Sharma-1-Apr-26-15-Sep-26.pdf',
        },
      },
    ]),
  );
});
