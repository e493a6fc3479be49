import { buildBooks } from '../../../test/builders/buildBooks';
import {
  importTestCompany,
  openTestAccount,
} from '../../../test/openTestCompany';
import { getNewestCompany, listFirms } from './firms';
import { removeCompany } from './removeCompany';

const COMPANIES_BY_WORKBOOK_ID = {
  'mehta-2026': {
    companyId: 'mehta',
    name: 'Mehta & Sons',
    fyStart: '2026-04-01',
  },
  'mehta-2025': { companyId: 'mehta', name: 'Mehta', fyStart: '2025-04-01' },
  'agarwal-2024': {
    companyId: 'agarwal',
    name: 'Agarwal Steel',
    fyStart: '2024-04-01',
  },
};

let account;

beforeEach(async () => {
  account = await openTestAccount();
  for (const [workbookId, company] of Object.entries(
    COMPANIES_BY_WORKBOOK_ID,
  )) {
    await importTestCompany(account, buildBooks({ company }), workbookId);
  }
});

it('groups split years under the name of the newest', async () => {
  expect(await listFirms(account)).toMatchObject([
    { name: 'Agarwal Steel', workbooks: [{ workbookId: 'agarwal-2024' }] },
    {
      name: 'Mehta & Sons',
      workbooks: [{ workbookId: 'mehta-2026' }, { workbookId: 'mehta-2025' }],
    },
  ]);
});

it('returns the newest year of a firm although an older one was downloaded later', async () => {
  expect(await getNewestCompany(account, 'mehta')).toHaveProperty(
    'workbookId',
    'mehta-2026',
  );
});

it('prefers a recreated spreadsheet to the one that it replaces', async () => {
  await importTestCompany(
    account,
    buildBooks({ company: COMPANIES_BY_WORKBOOK_ID['mehta-2026'] }),
    'recreated',
  );

  expect(await getNewestCompany(account, 'mehta')).toHaveProperty(
    'workbookId',
    'recreated',
  );
});

it('returns no company for a firm that was removed', async () => {
  await removeCompany(account, 'agarwal-2024');

  expect(await getNewestCompany(account, 'agarwal')).toBeNull();
});
