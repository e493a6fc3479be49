import fc from 'fast-check';
import {
  booksArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/builders/booksArbitrary';
import { omitSheets } from '../../../test/builders/handMadeWorkbook';
import {
  catchIssues,
  getParseErrors,
  parseWorkbook,
} from '../../../test/parseWorkbook';
import { parseWorkbookJson, serializeBooks } from '..';

const FUZZ_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 600 };
const MAX_CELL_LENGTH = 50_000;

const VALID_WORKBOOKS = fc
  .sample(booksArbitrary, PROPERTY_OPTIONS)
  .map(books =>
    serializeBooks({ ...books, vouchers: books.vouchers.slice(0, 3) }),
  );

const cellArbitrary = fc.oneof(
  fc.constantFrom(
    null,
    true,
    '',
    '__proto__',
    'Cash',
    'v1',
    'Sundry Debtors',
    'amount',
    'stock',
    '{"__proto__": 1}',
  ),
  fc.double(),
  fc.integer({ min: -100_000, max: 100_000 }),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0129,.-/()% ₹', 'Cr', 'Apr') }),
  // A cell of the largest size exposes a regular expression that backtracks.
  fc
    .constantFrom('1', '1,', '11,', '1 ', '(', '[')
    .map(unit => `${''.padEnd(MAX_CELL_LENGTH - 1, unit)}x`),
);

const mutationArbitrary = fc.record({
  kind: fc.constantFrom(
    'setCell',
    'setCell',
    'setCell',
    'deleteRow',
    'duplicateRow',
    'deleteSheet',
  ),
  positions: fc.noBias(fc.tuple(fc.nat(), fc.nat(), fc.nat())),
  cell: cellArbitrary,
});

function applyMutation(
  sheets,
  { kind, positions: [sheetPosition, rowPosition, cellPosition], cell },
) {
  const titles = Object.keys(sheets).filter(title => sheets[title].length > 0);
  const title = titles[sheetPosition % titles.length];
  if (kind === 'deleteSheet') {
    return omitSheets(sheets, [title]);
  }
  const rows = sheets[title].map(row => [...row]);
  const rowIndex = rowPosition % rows.length;
  if (kind === 'setCell') {
    rows[rowIndex][cellPosition % rows[0].length] = cell;
  } else if (kind === 'deleteRow') {
    rows.splice(rowIndex, 1);
  } else {
    rows.push(rows[rowIndex]);
  }
  return { ...sheets, [title]: rows };
}

const mutatedSheetsArbitrary = fc
  .tuple(
    fc.constantFrom(...VALID_WORKBOOKS),
    fc.array(mutationArbitrary, { minLength: 1, maxLength: 2 }),
  )
  .map(([sheets, mutations]) => mutations.reduce(applyMutation, sheets));

it('gives a mutated workbook a result or errors that name their sheet', () => {
  fc.assert(
    fc.property(mutatedSheetsArbitrary, sheets => {
      expect(getParseErrors(sheets).filter(issue => !issue.sheet)).toEqual([]);
    }),
    FUZZ_OPTIONS,
  );
});

it('accepts only books that survive another round trip', () => {
  fc.assert(
    fc.property(mutatedSheetsArbitrary, sheets => {
      fc.pre(getParseErrors(sheets).length === 0);
      const cleanSheets = serializeBooks(parseWorkbook(sheets).books);

      expect(serializeBooks(parseWorkbook(cleanSheets).books)).toEqual(
        cleanSheets,
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});

it('gives a file with any JSON in place of a sheet a result or a WorkbookError', () => {
  const [sheets] = VALID_WORKBOOKS;
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(sheets)),
      fc.jsonValue(),
      (title, value) => {
        const text = JSON.stringify({ ...sheets, [title]: value });

        expect(() =>
          catchIssues(() => parseWorkbook(parseWorkbookJson(text))),
        ).not.toThrow();
      },
    ),
    FUZZ_OPTIONS,
  );
});
