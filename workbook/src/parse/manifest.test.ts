import { catchIssues } from '../../../test/parseWorkbook';
import { parseManifest } from './manifest';

const HEADER = ['sheet', 'rowCount', 'digest'];
const SHEETS = { Manifest: [HEADER, ['StockItems', 3, 'abc']] };

it.each([
  ['absent', {}],
  ['empty', { Manifest: [HEADER] }],
])('returns null if the Manifest is %s', (_, sheets) => {
  expect(parseManifest(sheets, ['StockItems'])).toBeNull();
});

it('spells each title as the workbook does', () => {
  expect(parseManifest(SHEETS, ['Stock Items'])).toEqual([
    { sheet: 'Stock Items', rowCount: 3, digest: 'abc' },
  ]);
});

it('reports a listed sheet that the workbook lacks', () => {
  expect(catchIssues(() => parseManifest(SHEETS, ['Ledgers']))).toEqual([
    { code: 'missingSheet', sheet: 'StockItems' },
  ]);
});
