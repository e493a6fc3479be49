import { buildSheets } from '../../../test/builders/handMadeWorkbook';
import { catchIssues } from '../../../test/parseWorkbook';
import { parseCompany, parseExportStatus } from './company';

function buildCompanySheet(...rows) {
  return { Company: [['Key', 'Value'], ...rows] };
}

function addCompanyRow(row) {
  return { Company: [...buildSheets().Company, row] };
}

it('defaults booksFrom to fyStart', () => {
  const company = parseCompany(buildSheets(), false);

  expect(company.booksFrom).toBe(company.fyStart);
});

it.each([true, false])(
  'defaults inventoryIntegrated to hasStockItems %p',
  hasStockItems => {
    expect(parseCompany(buildSheets(), hasStockItems).inventoryIntegrated).toBe(
      hasStockItems,
    );
  },
);

it('reads a key that is written as words', () => {
  expect(
    parseCompany(addCompanyRow(['Inventory Integrated', 'No']), true)
      .inventoryIntegrated,
  ).toBe(false);
});

it('names each required key that is missing or empty', () => {
  const sheets = buildCompanySheet(
    ['formatVersion', 1],
    ['companyId', 7],
    ['name', ' '],
  );

  expect(catchIssues(() => parseCompany(sheets, false))).toEqual([
    { code: 'missingKey', sheet: 'Company', value: 'name' },
    { code: 'missingKey', sheet: 'Company', value: 'fyStart' },
  ]);
});

it('refuses a repeated key', () => {
  const sheets = addCompanyRow(['FY Start', '2025-04-01']);

  expect(catchIssues(() => parseCompany(sheets, false))).toMatchObject([
    { code: 'duplicateId', row: 6, value: 'FY Start' },
  ]);
});

it('reports only the version of a newer workbook', () => {
  const sheets = buildCompanySheet(['formatVersion', 2]);

  expect(catchIssues(() => parseCompany(sheets, false))).toEqual([
    {
      code: 'newerFormat',
      sheet: 'Company',
      row: 2,
      column: 'Value',
      value: '2',
    },
  ]);
});

it('reads the export status of a Company sheet that is otherwise invalid', () => {
  const sheets = buildCompanySheet(
    ['formatVersion', 1],
    ['fyStart', 'x'],
    ['revision', 7],
    ['exportState', 'Writing'],
  );

  expect(parseExportStatus(sheets)).toEqual({
    revision: '7',
    exportState: 'writing',
  });
});
