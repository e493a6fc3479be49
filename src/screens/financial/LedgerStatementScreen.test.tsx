import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBooks } from '../../../test/builders/buildBooks';
import { importTestCompany } from '../../../test/openTestCompany';
import { pressButton } from '../../../test/pressButton';
import { pressText } from '../../../test/pressText';
import { renderScreen } from '../../../test/renderApp';
import {
  createCashSale,
  MAY,
  openJournal,
  TRADER_JOURNAL,
} from '../../../test/reportFigures';
import { PAGE_ROW_COUNT } from '../../services/reports/runningRows';

const LONG_JOURNAL = {
  vouchers: [
    ...Array(PAGE_ROW_COUNT).fill(createCashSale('2026-05-01', 1)),
    { date: '2026-05-02', type: 'payment', entries: { Rent: 7, Cash: -7 } },
  ],
};

async function openStatement(ledgerId, journal = TRADER_JOURNAL) {
  const company = await openJournal(journal);
  renderScreen(company, 'LedgerStatement', { ledgerId, period: MAY });
  await screen.findByText('Closing Balance');
  return company.account;
}

describe('Ledger Statement', () => {
  it('opens a voucher', async () => {
    await openStatement('Cash');

    fireEvent.press(screen.getByText('20-May-26 · Payment 1'));

    expect(
      await screen.findByRole('button', { name: 'Print' }),
    ).toBeOnTheScreen();
  });

  it('opens the earlier vouchers from the opening balance', async () => {
    await openStatement('Cash');

    fireEvent.press(screen.getByText('Opening Balance'));

    expect(await screen.findByText('10-Apr-26 · Sales 2')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await openStatement('Cash', LONG_JOURNAL);

    fireEvent(screen.getByTestId('ReportList'), 'endReached');

    await waitFor(() =>
      expect(screen.getByTestId('ReportList').props.data).toHaveLength(
        PAGE_ROW_COUNT + 1,
      ),
    );
  });

  it('searches beyond the loaded page', async () => {
    await openStatement('Cash', LONG_JOURNAL);

    fireEvent.press(screen.getByLabelText('Search this report'));
    fireEvent.changeText(screen.getByPlaceholderText('Search'), 'rent');

    expect(await screen.findByText('2-May-26 · Payment 1')).toBeOnTheScreen();
  });

  it('shows a voucher that a sync adds', async () => {
    const account = await openStatement('Cash');
    const vouchers = [
      ...TRADER_JOURNAL.vouchers,
      createCashSale('2026-05-30', 33),
    ];

    await act(() =>
      importTestCompany(account, buildBooks({ ...TRADER_JOURNAL, vouchers })),
    );

    expect(await screen.findByText('₹33.00 Dr')).toBeOnTheScreen();
  });

  it('has no party actions for another ledger', async () => {
    await openStatement('Cash');

    expect(screen.queryByText(/Send to party|Open bills/)).toBeNull();
  });
});

describe("a party's Ledger Statement", () => {
  it("calls the party's mobile number", async () => {
    const { runtime } = await openStatement('Sharma');

    fireEvent.press(await screen.findByLabelText(/^Call/));

    await waitFor(() =>
      expect(runtime.dependencies.urlOpener.openedUrls).toEqual([
        'tel:+915550000001',
      ]),
    );
  });

  it('offers Send to party', async () => {
    await openStatement('Sharma');

    expect(
      await screen.findByRole('button', {
        name: 'Send to party',
        disabled: false,
      }),
    ).toBeOnTheScreen();
  });

  it('leads to the Confirmation of Accounts', async () => {
    await openStatement('Sharma');

    fireEvent.press(screen.getByText('Documents'));

    expect(await screen.findByText(/Confirmation/)).toBeOnTheScreen();
  });

  it('opens the bills as of the end of the period', async () => {
    await openStatement('Sharma');

    fireEvent.press(screen.getByText('Open bills'));

    expect(await screen.findByText('As of: 31-May-26')).toBeOnTheScreen();
  });

  it('names no other party when shared', async () => {
    const vouchers = [
      { date: '2026-05-05', entries: { Gupta: 100, Sharma: -100 } },
    ];
    const { runtime } = await openStatement('Sharma', {
      ...TRADER_JOURNAL,
      vouchers,
    });
    const { shares } = runtime.dependencies.shareSheet;

    await pressButton('Share');
    await pressText('Share PDF');

    await waitFor(() => expect(shares).toHaveLength(1));
    expect(shares[0].file.content).not.toContain('Gupta');
  });
});
