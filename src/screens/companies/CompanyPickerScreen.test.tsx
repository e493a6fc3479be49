import { serializeBooks } from '@lekhapal/workbook';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { buildSalesBooks, THREE_SALES } from '../../../test/sync/salesBooks';
import { setUpSyncedCompany } from '../../../test/sync/setUpSyncedCompany';

const OTHER_BOOKS = buildSalesBooks(THREE_SALES, {
  company: { companyId: 'mehta', name: 'Mehta Steel' },
});

const fixture = setUpSyncedCompany();

function startApp() {
  return renderApp(fixture.account.runtime.dependencies);
}

function addOtherWorkbook(sheets = serializeBooks(OTHER_BOOKS)) {
  fixture.createFile({ name: 'Lekhapal - Mehta (1-Apr-26)', sheets });
}

/** Waits for Home and its automatic sync, and returns the switcher. */
async function findOpenCompany(name) {
  const switcher = await screen.findByLabelText(`${name}, switch company`);
  await screen.findByText('Synced');
  return switcher;
}

it('downloads a workbook with a progress bar and then opens it', async () => {
  addOtherWorkbook();
  startApp();

  fireEvent.press(await screen.findByText('Mehta (1-Apr-26)'));

  expect(
    screen.getByRole('progressbar', { name: /Downloading/ }),
  ).toBeOnTheScreen();
  expect(await findOpenCompany('Mehta Steel')).toBeOnTheScreen();
});

it('locates the error in a workbook that cannot be imported', async () => {
  const sheets = serializeBooks(OTHER_BOOKS);
  sheets['Entries 2026-04'][1][2] = '12,50';
  addOtherWorkbook(sheets);
  startApp();

  fireEvent.press(await screen.findByText('Mehta (1-Apr-26)'));

  expect(
    await screen.findByText(/Entries 2026-04.*row 2.*amount.*12,50/),
  ).toBeOnTheScreen();
});

it('finds a new workbook when Drive is searched again', async () => {
  startApp();
  await screen.findByText(/No other company workbooks/);
  addOtherWorkbook();

  fireEvent.press(screen.getByLabelText('Search Drive again'));

  expect(await screen.findByText('Mehta (1-Apr-26)')).toBeOnTheScreen();
});

it('lists downloaded companies while offline', async () => {
  fixture.google.setInterceptor(() => 'disconnect');

  startApp();

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Test Traders')).toBeOnTheScreen();
});

it('keeps a company that Drive no longer lists', async () => {
  fixture.google.files.deleteFile(fixture.company.workbookId);

  startApp();

  await screen.findByText(/No other company workbooks/);
  expect(screen.getByText('Test Traders')).toBeOnTheScreen();
});

it('offers a removed company for download again', async () => {
  startApp();

  fireEvent.press(
    await screen.findByLabelText('Remove Test Traders from this phone'),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(
    await screen.findByText('Not synced yet. Tap to download.'),
  ).toBeOnTheScreen();
});

it('switches to another downloaded company with one tap in the switcher', async () => {
  await fixture.downloadBooks(OTHER_BOOKS);
  startApp();
  fireEvent.press(await screen.findByText('Test Traders'));
  fireEvent.press(await findOpenCompany('Test Traders'));

  fireEvent.press(await screen.findByText('Mehta Steel'));

  expect(await findOpenCompany('Mehta Steel')).toBeOnTheScreen();
});

it('opens the last company at the next start', async () => {
  await fixture.downloadBooks(OTHER_BOOKS);
  startApp();
  fireEvent.press(await screen.findByText('Test Traders'));
  await findOpenCompany('Test Traders');
  screen.unmount();

  startApp();

  expect(await findOpenCompany('Test Traders')).toBeOnTheScreen();
});
