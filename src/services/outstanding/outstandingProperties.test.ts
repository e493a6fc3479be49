import fc from 'fast-check';
import {
  booksArbitrary,
  dateArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/builders/booksArbitrary';
import { createFakeClock } from '../../../test/fakes/clock';
import { openTestCompany } from '../../../test/openTestCompany';
import { getPartyAgeing, OUTSTANDING_SIDES } from '../../accounting/ageing';
import { formatIsoDate, parseIsoDate } from '../../accounting/dates';
import { groupBy } from '../../accounting/groupBy';
import { sumBy } from '../../accounting/money';
import { generateBooks } from '../../demo/generateBooks';
import { getLedgerBalances } from '../financial/ledgerBalances';
import { getBillWiseReport } from './billWiseReport';
import {
  getOutstandingOverview,
  getOutstandingSummary,
} from './outstandingOverview';
import { getPartyWiseReport } from './partyWiseReport';

/** Runs `assertProperty` on arbitrary companies, each with an arbitrary date as today. */
function assertForAllCompanies(assertProperty) {
  return fc.assert(
    fc.asyncProperty(booksArbitrary, dateArbitrary, async (books, today) => {
      const clock = createFakeClock(formatIsoDate(today));
      await assertProperty(await openTestCompany(books, { clock }), today);
    }),
    PROPERTY_OPTIONS,
  );
}

async function assertOverviewEqualsReports(company, asOfDate) {
  const getReport = filter =>
    getPartyWiseReport(company, { asOfDate, ...filter });
  const receivables = await getReport({ side: 'receivable' });
  const payables = await getReport({ side: 'payable' });
  const overdue = await getReport({ side: 'receivable', overdueOnly: true });

  expect(await getOutstandingOverview(company)).toEqual({
    receivableAmount: receivables.totals.amount,
    payableAmount: payables.totals.amount,
    overdueParties: overdue.rows.slice(0, 5),
  });
}

it("sums each party's slabs to its ledger balance on any date", () =>
  assertForAllCompanies(async (company, asOfDate) => {
    const reports = await Promise.all(
      OUTSTANDING_SIDES.map(side =>
        getPartyWiseReport(company, { asOfDate, side }),
      ),
    );
    const slabSums = reports
      .flatMap(report => report.rows)
      .map(row => [row.ledgerId, sumBy(row.slabAmounts, amount => amount)]);

    const ledgers = await getLedgerBalances(
      company,
      { from: asOfDate, to: asOfDate },
      { roles: ['debtor', 'creditor'] },
    );
    const balances = ledgers
      .filter(ledger => ledger.closingBalance !== 0)
      .map(ledger => [ledger.ledgerId, ledger.closingBalance]);
    expect(new Map(slabSums)).toEqual(new Map(balances));
  }));

it.each([
  { side: 'receivable', overdueOnly: false },
  { side: 'payable', overdueOnly: true },
])('sums the bill-wise rows to the party-wise rows for %j', options =>
  assertForAllCompanies(async (company, asOfDate) => {
    const filter = { asOfDate, ...options };
    const partyWise = await getPartyWiseReport(company, filter);
    const billWise = await getBillWiseReport(company, filter);

    const billsByLedger = groupBy(billWise.rows, row => row.ledgerId);
    expect(partyWise.totals).toEqual(billWise.totals);
    expect(partyWise.rows).toMatchObject(
      partyWise.rows.map(row =>
        getPartyAgeing(billsByLedger.get(row.ledgerId), billWise.slabs),
      ),
    );
  }),
);

it('gives Home the figures of the reports that they open', () =>
  assertForAllCompanies(assertOverviewEqualsReports));

it('gives Home the five largest of more than five overdue parties', async () => {
  const today = parseIsoDate('2026-09-15');
  const company = await openTestCompany(generateBooks({ seed: 1, today }));
  const { rows } = await getPartyWiseReport(company, {
    asOfDate: today,
    side: 'receivable',
    overdueOnly: true,
  });

  const { overdueParties } = await getOutstandingOverview(company);

  expect(rows.length).toBeGreaterThan(5);
  expect(overdueParties).toEqual(rows.slice(0, 5));
});

it.each(OUTSTANDING_SIDES)(
  'summarises the %s report with its totals and first rows',
  side =>
    assertForAllCompanies(async (company, asOfDate) => {
      const { totals, rows } = await getPartyWiseReport(company, {
        side,
        asOfDate,
      });

      expect(
        await getOutstandingSummary(company, { side, asOfDate }, 2),
      ).toEqual({
        amount: totals.amount,
        overdueAmount: totals.overdueAmount,
        partyCount: rows.length,
        largestParties: rows.slice(0, 2),
      });
    }),
);
