import { buildBooks } from '../../../test/builders/buildBooks';
import {
  importTestCompany,
  openTestCompany,
} from '../../../test/openTestCompany';
import {
  findPartiesByMobileNumber,
  getLedgerContact,
  removeMobileOverride,
  setMobileOverride,
} from './ledgerContact';

const TALLY_NUMBER = '+919876543210';
const OVERRIDE_NUMBER = '+919111111111';

const LEDGERS = {
  Sharma: { group: 'Sundry Debtors', mobile: '9876543210' },
  Gupta: { group: 'Sundry Creditors', mobile: '9000000001, 9000000002' },
  Verma: { group: 'Sundry Debtors', mobile: '9000000001' },
  SBI: { group: 'Bank Accounts', mobile: '9000000003' },
};

let company;

beforeEach(async () => {
  company = await openTestCompany(buildBooks({ ledgers: LEDGERS }));
});

async function findLedgerIds(mobileNumber) {
  const parties = await findPartiesByMobileNumber(company, mobileNumber);
  return parties.map(party => party.ledgerId);
}

it.each([
  ["a party's only number", TALLY_NUMBER, ['Sharma']],
  ["a party's second number", '+919000000002', ['Gupta']],
  ['a number on two parties', '+919000000001', ['Gupta', 'Verma']],
  ['a number on a bank ledger', '+919000000003', []],
  ["a prefix of a party's number", '+91987654321', []],
])('looks up %s', async (_name, mobileNumber, expected) => {
  expect(await findLedgerIds(mobileNumber)).toEqual(expected);
});

describe('an override', () => {
  beforeEach(() => setMobileOverride(company, 'Sharma', OVERRIDE_NUMBER));

  async function getNumbers(context) {
    return (await getLedgerContact(context, 'Sharma')).mobileNumbers;
  }

  it('identifies its party', async () => {
    expect(await findLedgerIds(OVERRIDE_NUMBER)).toEqual(['Sharma']);
  });

  it('stops the replaced number from identifying the party', async () => {
    expect(await findLedgerIds(TALLY_NUMBER)).toEqual([]);
  });

  it("gives way to Tally's number once it is removed", async () => {
    await removeMobileOverride(company, 'Sharma');

    expect(await getNumbers(company)).toEqual([TALLY_NUMBER]);
  });

  it('survives a sync that renames the ledger', async () => {
    const ledgers = {
      ...LEDGERS,
      Sharma: { ...LEDGERS.Sharma, name: 'Sharma & Sons' },
    };

    await importTestCompany(company.account, buildBooks({ ledgers }));

    expect(await getLedgerContact(company, 'Sharma')).toMatchObject({
      name: 'Sharma & Sons',
      mobileNumbers: [OVERRIDE_NUMBER],
    });
  });

  it("applies to the same firm's other years", async () => {
    const nextYear = await importTestCompany(
      company.account,
      buildBooks({ ledgers: LEDGERS }),
      'next-year',
    );

    expect(await getNumbers(nextYear)).toEqual([OVERRIDE_NUMBER]);
  });

  it('does not apply to another firm with the same ledger id', async () => {
    const books = buildBooks({
      company: { companyId: 'other' },
      ledgers: LEDGERS,
    });
    const otherFirm = await importTestCompany(company.account, books, 'other');

    expect(await getNumbers(otherFirm)).toEqual([TALLY_NUMBER]);
  });
});
