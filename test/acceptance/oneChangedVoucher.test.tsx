import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { pullToRefresh } from '../sync/pullToRefresh';
import { EDITED_SALES, editMaySaleByHand } from '../sync/salesBooks';
import { setUpSyncedCompany } from '../sync/setUpSyncedCompany';

const fixture = setUpSyncedCompany();

function editCellsByHand() {
  const { files } = fixture.google;
  const { workbookId } = fixture.company;
  files.setSheets(workbookId, editMaySaleByHand(files.getSheets(workbookId)));
}

// The fake server's clock stands still, so Drive's modified time still lags behind the change.
it.each([
  ['edited by hand', editCellsByHand],
  ['changed by the exporter', () => fixture.exportSales(EDITED_SALES)],
])(
  'acceptance check 3: pull to refresh updates only the voucher that was %s',
  async (_name, changeVoucher) => {
    renderApp(fixture.account.runtime.dependencies);
    fireEvent.press(await screen.findByText('Test Traders'));
    await screen.findByText('Synced');
    changeVoucher();

    pullToRefresh();
    await screen.findByText('Vouchers: 1 changed');

    fireEvent.press(await screen.findByText('Synced'));
    expect(await screen.findByTestId('SyncHistory')).toHaveTextContent(
      /Vouchers: 1 changed(?!,)/,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    fireEvent.press(await screen.findByText('Trial Balance'));
    expect(await screen.findByTestId('ReportList')).toHaveTextContent(
      /Sales Accounts.*750\.00/,
    );
  },
);
