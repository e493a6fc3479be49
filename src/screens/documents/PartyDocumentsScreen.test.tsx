import { waitFor } from '@testing-library/react-native';
import {
  LOCAL_SALE,
  openDocumentCompany,
} from '../../../test/documents/documentBooks';
import { pressButton } from '../../../test/pressButton';
import { pressText } from '../../../test/pressText';
import { renderScreen } from '../../../test/renderApp';

it("shares a Confirmation of Accounts from a party's statement", async () => {
  const company = await openDocumentCompany([LOCAL_SALE]);
  const { runtime } = renderScreen(company, 'LedgerStatement', {
    ledgerId: 'Sharma',
  });

  await pressText('Documents');
  await pressText('Confirmation of Accounts');
  await pressButton('Share PDF');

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
