import { screen } from '@testing-library/react-native';
import { buildBooks } from '../builders/buildBooks';
import { createPartyVoucher } from '../builders/partyVouchers';
import { createFakeClock } from '../fakes/clock';
import { openTestCompany } from '../openTestCompany';
import { renderScreen } from '../renderApp';

/** Shows bills of 100 (95 days old) and 200 (20 days old) after an unreferenced receipt. */
async function renderOutstanding(receiptRupees) {
  const books = buildBooks({
    ledgers: { Sharma: 'Sundry Debtors' },
    vouchers: [
      createPartyVoucher('sales', 'Sharma', '2026-06-12', 100),
      createPartyVoucher('sales', 'Sharma', '2026-08-26', 200),
      createPartyVoucher('receipt', 'Sharma', '2026-09-10', receiptRupees),
    ],
  });
  const company = await openTestCompany(books, {
    clock: createFakeClock('2026-09-15'),
  });
  renderScreen(company, 'Outstanding', { side: 'receivable' });
  await screen.findByText('Sharma');
}

function getSlabTotal(name) {
  return screen.getByRole('button', { name });
}

it('acceptance check 5: a receipt of 50 leaves 50 in 91–180 and 200 in 0–30', async () => {
  await renderOutstanding(50);

  expect(getSlabTotal('91–180 days')).toHaveTextContent(/₹50\.00$/);
  expect(getSlabTotal('0–30 days')).toHaveTextContent(/₹200\.00$/);
});

it('acceptance check 5: a receipt of 150 leaves only 150 in 0–30', async () => {
  await renderOutstanding(150);

  expect(screen.queryByText('91–180 days')).not.toBeOnTheScreen();
  expect(getSlabTotal('0–30 days')).toHaveTextContent(/₹150\.00$/);
});
