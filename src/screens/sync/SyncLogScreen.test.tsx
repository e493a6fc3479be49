import { serializeBooks } from '@lekhapal/workbook';
import { screen } from '@testing-library/react-native';
import { openTestCompany } from '../../../test/openTestCompany';
import { renderScreen } from '../../../test/renderApp';
import { buildSalesBooks, THREE_SALES } from '../../../test/sync/salesBooks';
import { syncSheets } from '../../../test/sync/syncSheets';

const BOOKS = buildSalesBooks(THREE_SALES);

function openCompanyWithTallyBalance(amount) {
  return openTestCompany(
    buildSalesBooks(THREE_SALES, {
      ledgerBalances: [{ ledger: 'Sharma', date: '2026-09-15', amount }],
    }),
  );
}

it('shows "Matches Tally" with the counts checked and unchecked', async () => {
  renderScreen(await openCompanyWithTallyBalance(700), 'SyncLog');

  expect(await screen.findByText('Matches Tally')).toBeOnTheScreen();
  expect(screen.getByText(/1 checked, 2 not checked/)).toBeOnTheScreen();
});

it('shows both figures of a balance that differs from Tally', async () => {
  renderScreen(await openCompanyWithTallyBalance(650), 'SyncLog');

  expect(await screen.findByText('₹650.00 Dr')).toBeOnTheScreen();
  expect(screen.getByText('₹700.00 Dr')).toBeOnTheScreen();
});

it("does not claim a match for a workbook without Tally's balances", async () => {
  renderScreen(await openTestCompany(BOOKS), 'SyncLog');

  expect(await screen.findByText('Not compared with Tally')).toBeOnTheScreen();
});

it('lists an unreadable mobile number as a warning', async () => {
  const ledgers = BOOKS.ledgers.with(0, {
    ...BOOKS.ledgers[0],
    mobileNumbers: ['12ab'],
  });

  renderScreen(await openTestCompany({ ...BOOKS, ledgers }), 'SyncLog');

  expect(await screen.findByText(/Ledgers.*row 2.*12ab/)).toBeOnTheScreen();
});

it('shows the age of the desktop export', async () => {
  const company = await openTestCompany(BOOKS);
  await syncSheets(
    company,
    serializeBooks(BOOKS, {
      exportedAt: new Date('2026-09-08T09:00').toISOString(),
    }),
  );

  renderScreen(company, 'SyncLog');

  expect(await screen.findByText('7 days')).toBeOnTheScreen();
});
