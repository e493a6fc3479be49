import {
  deleteVoucher,
  insertVoucher,
  renameMaster,
  saveVoucher,
  splitCompany,
} from '../../dev/tally/fakeCompany';
import { parseIsoDate } from '../../src/accounting/dates';
import { generateBooks } from '../../src/demo/generateBooks';
import { compareWithTally } from '../../src/services/sync/tallyComparison';
import { getSharmaStatement, installApp } from './phone';
import { setUpExporter } from './setUpExporter';
import { buildSale } from './tradingBooks';

const fixture = setUpExporter();
let syncPhone;

beforeEach(async () => {
  syncPhone = await installApp(fixture);
});

/** Also asserts that every company on the phone matches Tally. */
async function exportAndSync(args = []) {
  await fixture.exportBooks(args);
  const companies = await syncPhone();
  for (const company of companies) {
    const { checkedCount, differences } = await compareWithTally(company);
    expect(differences).toEqual([]);
    expect(checkedCount).toBeGreaterThan(0);
  }
  return companies;
}

async function getExportedStatement(args = []) {
  const [company] = await exportAndSync(args);
  return getSharmaStatement(company);
}

it('matches Tally on every item and ledger of the sample company but Profit & Loss A/c', async () => {
  const books = generateBooks({
    seed: 3,
    today: parseIsoDate('2026-10-01'),
    voucherCount: 400,
  });
  fixture.openCompany(books);

  const [company] = await exportAndSync();

  const { uncheckedCount } = await compareWithTally(company);

  expect(uncheckedCount).toBe(1);
});

it('opens a later --books-from with the balances of that day', async () => {
  expect(
    await getExportedStatement(['--books-from', '2026-04-01']),
  ).toMatchObject({
    closingBalance: 1400,
    rows: [
      ['2', 200],
      ['1', -300],
    ],
  });
});

it.each(['=SUM(A1)', '007', '1/2', 'श्री गणेश ट्रेडर्स ₹', `A & B <"C's">`])(
  'shows the name %s unchanged',
  async name => {
    renameMaster(fixture.company, 'Sharma', name);

    expect((await getExportedStatement()).name).toBe(name);
  },
);

describe('after a first export', () => {
  beforeEach(() => exportAndSync());

  it('shows an edited voucher', async () => {
    saveVoucher(
      fixture.company,
      buildSale('june-sale', '2026-06-15', 700, { number: '2' }),
    );

    const { closingBalance } = await getExportedStatement();

    expect(closingBalance).toBe(1900);
  });

  it('shows a backdated voucher and the vouchers that it renumbers', async () => {
    insertVoucher(fixture.company, buildSale('backdated', '2025-12-01', 100));

    const { rows } = await getExportedStatement();

    expect(rows).toEqual([
      ['1', 100],
      ['2', 500],
      ['3', 200],
      ['1', -300],
    ]);
  });

  it('removes a deleted voucher', async () => {
    deleteVoucher(fixture.company, 'june-sale');

    const { closingBalance } = await getExportedStatement();

    expect(closingBalance).toBe(1200);
  });

  it('stops counting a cancelled voucher', async () => {
    saveVoucher(
      fixture.company,
      buildSale('march-sale', '2026-03-10', 500, { cancelled: true }),
    );

    const { closingBalance } = await getExportedStatement();

    expect(closingBalance).toBe(900);
  });

  it('keeps the vouchers of a renamed ledger', async () => {
    renameMaster(fixture.company, 'Sharma', 'Sharma & Sons');

    expect(await getExportedStatement()).toMatchObject({
      name: 'Sharma & Sons',
      closingBalance: 1400,
    });
  });

  it('keeps two ledgers apart when they swap names', async () => {
    renameMaster(fixture.company, 'Sharma', 'Gupta');
    renameMaster(fixture.company, 'Gupta', 'Sharma');

    expect(await getExportedStatement()).toMatchObject({
      name: 'Gupta',
      closingBalance: 1400,
    });
  });

  it('returns to a restored backup', async () => {
    const backup = structuredClone(fixture.company);
    saveVoucher(fixture.company, buildSale('lost', '2026-09-01', 900));
    await exportAndSync();
    fixture.tally.companies = [backup];

    const { closingBalance } = await getExportedStatement();

    expect(closingBalance).toBe(1400);
  });

  it('shows a voucher that reuses a GUID and ALTERID after a restore', async () => {
    const backup = structuredClone(fixture.company);
    saveVoucher(fixture.company, buildSale('reused', '2026-09-01', 900));
    await exportAndSync();
    fixture.tally.companies = [backup];
    saveVoucher(backup, buildSale('reused', '2026-09-01', 100));

    const { closingBalance } = await getExportedStatement();

    expect(closingBalance).toBe(1500);
  });

  it('keeps both years of a split company', async () => {
    fixture.tally.companies.push(
      splitCompany(fixture.company, parseIsoDate('2026-04-01')),
    );

    const companies = await exportAndSync();

    const statements = await Promise.all(companies.map(getSharmaStatement));
    expect(companies.map(company => company.companyId)).toEqual([
      'test-company',
      'test-company',
    ]);
    expect(
      statements
        .map(({ rows, closingBalance }) => [rows.length, closingBalance])
        .sort(),
    ).toEqual([
      [2, 1400],
      [3, 1400],
    ]);
  });
});
