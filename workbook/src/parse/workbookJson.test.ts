import { buildSheets } from '../../../test/builders/handMadeWorkbook';
import { catchIssues } from '../../../test/parseWorkbook';
import { parseWorkbookJson } from './workbookJson';

it('reads a file with a byte order mark', () => {
  expect(parseWorkbookJson(`\ufeff${JSON.stringify(buildSheets())}`)).toEqual(
    buildSheets(),
  );
});

it.each(['', '{"Company": [', 'null', '[]', '{"Ledgers": 5}'])(
  'refuses %p',
  text => {
    expect(catchIssues(() => parseWorkbookJson(text))).toMatchObject([
      { code: 'invalidFile' },
    ]);
  },
);

it('locates a row that is not a list of cells', () => {
  const text = '{"Ledgers": [["id"], {"id": "sharma"}]}';

  expect(catchIssues(() => parseWorkbookJson(text))).toEqual([
    { code: 'invalidFile', sheet: 'Ledgers', row: 2 },
  ]);
});
