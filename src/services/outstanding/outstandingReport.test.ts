import { buildOutstandingBooks } from '../../../test/builders/partyBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { parseIsoDate } from '../../accounting/dates';
import { setMobileOverride } from '../contacts/ledgerContact';
import { saveSlabBounds } from './ageingSlabs';
import { getBillWiseReport, searchBillWiseReport } from './billWiseReport';
import { getPartyGroups } from './outstandingReport';
import { getPartyWiseReport, searchPartyWiseReport } from './partyWiseReport';

const RECEIVABLES = {
  asOfDate: parseIsoDate('2026-09-15'),
  side: 'receivable',
};

let company;

beforeEach(async () => {
  company = await openTestCompany(buildOutstandingBooks());
});

/** Returns each party's name, then its slab amounts in rupees. */
async function getSlabRows(filter = {}) {
  const { rows } = await getPartyWiseReport(company, {
    ...RECEIVABLES,
    ...filter,
  });
  return rows.map(row => [
    row.name,
    ...row.slabAmounts.map(amount => amount / 100),
  ]);
}

describe('party-wise report', () => {
  it('includes a bill that is not yet due', async () => {
    expect(await getSlabRows()).toContainEqual(['Sharma', 500, 0, 0, 1000, 0]);
  });

  it('does not count a post-dated receipt', async () => {
    expect(await getSlabRows()).toContainEqual(['anand', 0, 2000, 0, 0, 0]);
  });

  it("lists a debtor's advance with no bill among the payables", async () => {
    const { rows } = await getPartyWiseReport(company, {
      ...RECEIVABLES,
      side: 'payable',
    });

    expect(rows).toMatchObject([
      { name: 'Gupta', isAdvance: false, slabAmounts: [0, 0, -70_000, 0, 0] },
      { name: 'Verma', isAdvance: true, slabAmounts: [-30_000, 0, 0, 0, 0] },
    ]);
  });

  it('sums only overdue bills under the overdue filter', async () => {
    expect(await getSlabRows({ overdueOnly: true })).toContainEqual([
      'Sharma',
      0,
      0,
      0,
      1000,
      0,
    ]);
  });

  it('includes subgroups in the group filter', async () => {
    expect(await getSlabRows({ groupId: 'North Zone' })).toEqual([
      ['Sharma', 500, 0, 0, 1000, 0],
    ]);
  });

  it('uses the saved slab bounds', async () => {
    await saveSlabBounds(company, [10, 45]);

    expect(await getSlabRows()).toEqual([
      ['anand', 0, 2000, 0],
      ['Sharma', 500, 0, 1000],
    ]);
  });

  it('shows an overridden mobile number', async () => {
    await setMobileOverride(company, 'Sharma', '+919111111111');

    const { rows } = await getPartyWiseReport(company, RECEIVABLES);

    expect(rows.map(row => row.mobileNumber)).toEqual([null, '+919111111111']);
  });

  it('totals only the parties that match a search', async () => {
    const report = await getPartyWiseReport(company, RECEIVABLES);

    expect(searchPartyWiseReport(report, ' SHAR ').totals.amount).toBe(150_000);
  });
});

describe('bill-wise report', () => {
  it.each(['s-3', 'Anand', '2000', '2,000.00', '1-Aug'])(
    'finds a bill by "%s"',
    async searchText => {
      const report = await getBillWiseReport(company, RECEIVABLES);

      expect(searchBillWiseReport(report, searchText).rows).toMatchObject([
        { reference: 'S-3' },
      ]);
    },
  );
});

it('offers the party groups with each parent before its children', async () => {
  const groups = await getPartyGroups(company);

  expect(groups.map(group => group.name)).toEqual([
    'Sundry Creditors',
    'Sundry Debtors',
    'North Zone',
    'Delhi',
  ]);
});
