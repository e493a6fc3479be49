import { renderObject } from '../../../dev/tally/tallyXml';
import { formatIsoDate, parseIsoDate } from '../../../src/accounting/dates';
import {
  BASE_MASTERS_FILE,
  convertFiles,
  renderFile,
  renderLedger,
  renderSale,
} from '../../../test/exporter/tallyFiles';

async function convertCompany(objects, options = {}) {
  const { company } = await convertFiles(
    [BASE_MASTERS_FILE, renderFile(...objects)],
    { companyName: undefined, ...options },
  );
  return company;
}

describe('the company', () => {
  it('is read from the header and footer of a manual export', async () => {
    const footer = renderObject('COMPANY', {
      REMOTECMPINFO: [
        { NAME: 'guid-old', REMOTECMPNAME: 'Imported Co' },
        { NAME: 'guid-own', REMOTECMPNAME: 'Own Co', REMOTECMPSTATE: 'Goa' },
      ],
    });

    expect(
      await convertCompany([
        '<SVCURRENTCOMPANY>Own Co</SVCURRENTCOMPANY>',
        renderSale(1, { CMPGSTIN: '30AAAAA0000A1Z5' }),
        footer,
      ]),
    ).toMatchObject({
      companyId: 'guid-own',
      name: 'Own Co',
      state: 'Goa',
      gstin: '30AAAAA0000A1Z5',
    });
  });

  it('lists the names when the files name several', () =>
    expect(
      convertCompany([
        '<SVCURRENTCOMPANY>Own Co</SVCURRENTCOMPANY>',
        '<SVCURRENTCOMPANY>Other Co</SVCURRENTCOMPANY>',
      ]),
    ).rejects.toThrow('several companies (Own Co; Other Co)'));

  it('needs --company if no file names it', () =>
    expect(convertCompany([])).rejects.toThrow('--company'));

  it.each([
    [undefined, '2025-04-01'],
    ['20200101', '2026-01-01'],
  ])(
    'with STARTINGFROM %s has the financial year from %s',
    async (startingFrom, expected) => {
      const company = await convertCompany(
        [renderObject('COMPANY', { NAME: 'A', STARTINGFROM: startingFrom })],
        { booksFrom: parseIsoDate('2026-02-10') },
      );

      expect(formatIsoDate(company.fyStart)).toBe(expected);
    },
  );

  it.each([
    [{}, true],
    [{ ISINTEGRATED: false }, false],
    [{ ISINTEGRATED: true, ISINVENTORYON: false }, false],
  ])(
    'with items and %j has inventoryIntegrated %s',
    async (fields, expected) => {
      const company = await convertCompany([
        renderObject('COMPANY', { NAME: 'A', ...fields }),
      ]);

      expect(company.inventoryIntegrated).toBe(expected);
    },
  );

  it.each([
    [['HDFC'], '007'],
    [['HDFC', 'SBI'], undefined],
  ])(
    'with the banks %j has the account number %s',
    async (bankNames, expected) => {
      const banks = bankNames.map(name =>
        renderLedger(name, 'Bank Accounts', { BANKDETAILS: '007' }),
      );

      const company = await convertCompany(banks, { companyName: 'A' });

      expect(company.bankAccountNumber).toBe(expected);
    },
  );
});
