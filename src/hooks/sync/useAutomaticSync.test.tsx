import { serializeBooks } from '@lekhapal/workbook';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderApp } from '../../../test/renderApp';
import {
  buildSalesBooks,
  EDITED_SALES,
  getPartyBalance,
  THREE_SALES,
} from '../../../test/sync/salesBooks';
import { setUpSyncedCompany } from '../../../test/sync/setUpSyncedCompany';
import { saveLastCompany } from '../../services/companies/lastCompany';
import { runBackgroundSync } from '../../services/sync/backgroundSync';

const fixture = setUpSyncedCompany();

async function startApp() {
  await saveLastCompany(fixture.account, fixture.company);
  fixture.advancePastDriveLag();
  AppState.addEventListener.mockClear();
  return renderApp(fixture.account.runtime.dependencies);
}

function returnToForeground() {
  fixture.advancePastDriveLag();
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );
}

it('syncs the company at start', async () => {
  fixture.exportSales(EDITED_SALES);

  await startApp();

  await screen.findByText('Synced');
  expect(await getPartyBalance(fixture.company)).toBe(750);
});

it('syncs on return to the foreground', async () => {
  await startApp();
  await screen.findByText('Synced');
  fixture.exportSales(EDITED_SALES);

  returnToForeground();

  await screen.findByText('Synced');
  expect(await getPartyBalance(fixture.company)).toBe(750);
});

it('recovers at start if the file of the books was lost', async () => {
  await fixture.company.books.deleteFile();

  await startApp();

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('shows the time of the last sync on Home while offline', async () => {
  fixture.google.setInterceptor(() => 'disconnect');

  await startApp();

  expect(
    await screen.findByText('Offline – last synced 15 Sep, 12:00 PM'),
  ).toBeOnTheScreen();
});

it('leads to Login if Google refuses the account', async () => {
  fixture.google.setInterceptor(() => 'unauthenticated');
  const { store } = await startApp();

  fireEvent.press(await screen.findByText('Sign in again'));

  await waitFor(() => expect(store.getState().session.accountId).toBeNull());
});

it('warns on Home of an export that is over two days old', async () => {
  const exportedAt = new Date('2026-09-08T09:00').toISOString();
  fixture.google.files.setSheets(
    fixture.company.workbookId,
    serializeBooks(buildSalesBooks(THREE_SALES), { exportedAt }),
  );

  await startApp();

  expect(
    await screen.findByText('Last export from Tally: 8 Sep, 9:00 AM'),
  ).toBeOnTheScreen();
});

it('opens the company of a pressed notification', async () => {
  const { runtime } = fixture.account;
  const otherCompany = await fixture.downloadBooks(
    buildSalesBooks([], {
      company: { companyId: 'mehta', name: 'Mehta Steel' },
    }),
  );
  fixture.google.files.deleteFile(otherCompany.workbookId);
  await runBackgroundSync(runtime);
  await startApp();
  await screen.findByText('Synced');

  runtime.dependencies.notifications.pressNotification('sync');

  expect(await screen.findByText('Mehta Steel')).toBeOnTheScreen();
});
