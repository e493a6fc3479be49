import { buildBooks } from '../../../test/builders/buildBooks';
import { openTestCompany } from '../../../test/openTestCompany';
import { setMobileOverride } from '../contacts/ledgerContact';
import { getLedgerPage } from './ledgerMasters';

const PARTY_NAMES = Array.from(
  { length: 120 },
  (_, index) => `Party ${100 + index}`,
);
const PARTIES = { searchText: '', partiesOnly: true };

let company;

beforeEach(async () => {
  const ledgers = Object.fromEntries(
    PARTY_NAMES.map(name => [name, 'Sundry Debtors']),
  );
  company = await openTestCompany(buildBooks({ ledgers }));
});

async function getFirstPageNames(filter) {
  const { rows } = await getLedgerPage(
    company,
    { ...PARTIES, ...filter },
    null,
  );
  return rows.map(row => row.name);
}

it('returns every ledger once across the pages', async () => {
  const names = [];
  let cursor = null;
  do {
    const page = await getLedgerPage(company, PARTIES, cursor);
    names.push(...page.rows.map(row => row.name));
    cursor = page.nextCursor;
  } while (cursor !== null);

  expect(names).toEqual(PARTY_NAMES);
});

it('searches beyond the first page', async () => {
  expect(await getFirstPageNames({ searchText: '219 party' })).toEqual([
    'Party 219',
  ]);
});

it('skips a whole page of overridden parties under the no-mobile filter', async () => {
  for (const name of PARTY_NAMES.slice(0, 119)) {
    await setMobileOverride(company, name, '+919876543210');
  }

  expect(await getFirstPageNames({ withoutMobileOnly: true })).toEqual([
    'Party 219',
  ]);
});
