import { getLocalDate } from '../../src/accounting/dates';
import { generateBooks } from '../../src/demo/generateBooks';
import { FAKE_TALLY_PORT } from './address';
import { createFakeCompany } from './fakeCompany';
import { startFakeTally } from './startFakeTally';

async function serveSampleCompany(): Promise<void> {
  const books = generateBooks({ seed: 7, today: getLocalDate(Date.now()) });
  const company = {
    ...books.company,
    companyId: 'fake-tally-company',
    name: 'Fake Tally Traders',
  };
  const tally = await startFakeTally({ port: FAKE_TALLY_PORT });
  tally.companies.push(createFakeCompany({ ...books, company }));
  console.log(`The fake Tally serves ${company.name} at ${tally.url}`);
}

serveSampleCompany();
