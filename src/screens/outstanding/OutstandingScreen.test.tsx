import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildOutstandingBooks } from '../../../test/builders/partyBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { pressText } from '../../../test/pressText';
import { renderScreen } from '../../../test/renderApp';

let dependencies;

beforeEach(async () => {
  const company = await openTestCompany(buildOutstandingBooks());
  dependencies = company.account.runtime.dependencies;
  renderScreen(company, 'Outstanding', { side: 'receivable' });
  await screen.findByText('Sharma');
});

async function shareCsv() {
  fireEvent.press(screen.getByLabelText('Share'));
  await pressText('Share CSV');
  await waitFor(() => expect(dependencies.shareSheet.shares).toHaveLength(1));
  return dependencies.shareSheet.shares[0].file.content.trim().split('\r\n');
}

it('switches to the payables from the title', async () => {
  await pressText('Receivables');
  await pressText('Payables');

  expect(await screen.findByText('Gupta')).toBeOnTheScreen();
});

it("opens only that slab's bills from a slab total", async () => {
  await pressText('91–180 days');

  expect(await screen.findByText('S-1')).toBeOnTheScreen();
  expect(screen.queryByText('S-2')).not.toBeOnTheScreen();
});

it("drills down from a party to its bill's voucher", async () => {
  await pressText('Sharma');
  await pressText('S-2');

  expect(await screen.findByText('2 · 5-Sep-26')).toBeOnTheScreen();
});

it('narrows the report to a search', async () => {
  fireEvent.press(screen.getByLabelText('Search this report'));
  fireEvent.changeText(screen.getByRole('searchbox'), 'shar');

  expect(await screen.findByText('Total · 1 party')).toBeOnTheScreen();
});

it('shares the party-wise report with a column for each slab', async () => {
  expect(await shareCsv()).toEqual([
    'Party,Mobile,0–30 days,31–60 days,61–90 days,91–180 days,Over 180 days,Outstanding,Dr/Cr',
    'anand,,,2000,,,,2000,Dr',
    'Sharma,98765 43210,500,,,1000,,1500,Dr',
    'Total,,500,2000,,1000,,3500,Dr',
  ]);
});

it('shares the bill-wise report with its filter', async () => {
  await pressText('Overdue');
  await pressText('Bill-wise');
  await screen.findByText('S-1');

  expect(await shareCsv()).toEqual([
    'Party,Bill,Date,Due on,Age (days),Outstanding,Dr/Cr',
    'anand,S-3,2026-08-01,2026-08-01,45,2000,Dr',
    'Sharma,S-1,2026-06-01,2026-07-01,106,1000,Dr',
    '31–60 days,,,,,2000,Dr',
    '91–180 days,,,,,1000,Dr',
    'Total,,,,,3000,Dr',
    'Of which overdue,,,,,3000,Dr',
  ]);
});
