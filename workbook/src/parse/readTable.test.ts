import {
  buildEditedSheets,
  buildSheets,
} from '../../../test/builders/handMadeWorkbook';
import { getParseErrors, parseWorkbook } from '../../../test/parseWorkbook';

function mapSheets(mapRows, mapTitle = title => title) {
  return Object.fromEntries(
    Object.entries(buildSheets()).map(([title, rows]) => [
      mapTitle(title),
      mapRows(rows),
    ]),
  );
}

function separateWords(name, separator) {
  return name.replace(/\B[A-Z]/g, letter => separator + letter).toUpperCase();
}

function reverseColumns(rows) {
  return rows.map(row =>
    rows[0].map((_, index) => row[index] ?? null).reverse(),
  );
}

it.each([
  [
    'titles in capitals with spaces',
    mapSheets(
      rows => rows,
      title => separateWords(title, ' '),
    ),
  ],
  [
    'headers in capitals with underscores',
    mapSheets(([header, ...rows]) => [
      header.map(name => separateWords(name, '_')),
      ...rows,
    ]),
  ],
  ['columns in reverse order', mapSheets(reverseColumns)],
  [
    'an unknown column',
    mapSheets(rows => rows.map(row => ['Remarks', ...row])),
  ],
  [
    'a note below the data in an unknown column',
    mapSheets(rows => [...rows.map(row => ['', ...row]), ['Checked']]),
  ],
  [
    'unknown sheets',
    buildSheets({
      Notes: [['id']],
      'Copy of Entries': [['x']],
      'Ledgers 2025': [['x']],
    }),
  ],
  [
    'title rows',
    mapSheets(rows => [['Test Traders'], ['Date', '5-Apr-26'], [], ...rows]),
  ],
  [
    'empty rows',
    mapSheets(rows => rows.flatMap(row => [[], row, ['', ' ', null]])),
  ],
  [
    'every cell as padded text',
    mapSheets(rows => rows.map(row => row.map(cell => ` ${cell}\u00a0`))),
  ],
])('reads a workbook with %s like a clean one', (_, sheets) => {
  expect(parseWorkbook(sheets)).toEqual(parseWorkbook(buildSheets()));
});

describe('errors', () => {
  it('names the sheet, row, column and value as the user sees them', () => {
    const sheets = buildSheets({
      'opening bills': [
        ['Bills as on 1 April'],
        [],
        ['Ledger ID', 'Bill Ref', 'Date', 'Amount (₹)'],
        ['sharma', 'A', '2026-03-01', '12,50'],
      ],
    });

    expect(getParseErrors(sheets)).toEqual([
      {
        code: 'invalidAmount',
        sheet: 'opening bills',
        row: 4,
        column: 'Amount (₹)',
        value: '12,50',
      },
    ]);
  });

  it('reports each missing column', () => {
    expect(getParseErrors(buildSheets({ Ledgers: [['name']] }))).toMatchObject([
      { code: 'missingColumn', sheet: 'Ledgers', column: 'id' },
      { code: 'missingColumn', sheet: 'Ledgers', column: 'groupId' },
    ]);
  });

  it('refuses two spellings of one header', () => {
    const sheets = buildEditedSheets({ Ledgers: { 'Opening Balance': 5 } });

    expect(getParseErrors(sheets)).toEqual([
      {
        code: 'duplicateColumn',
        sheet: 'Ledgers',
        row: 1,
        column: 'Opening Balance',
      },
    ]);
  });

  it('refuses a required sheet that was cleared', () => {
    expect(getParseErrors(buildSheets({ Entries: [] }))[0]).toMatchObject({
      code: 'missingColumn',
      sheet: 'Entries',
    });
  });

  it('lists the errors of several sheets at once', () => {
    const sheets = buildEditedSheets({
      Vouchers: { date: 'soon' },
      Entries: { ledgerId: 'verma' },
      Inventory: { qty: 'ten' },
    });

    expect(getParseErrors(sheets).map(issue => issue.code)).toEqual([
      'invalidDate',
      'unknownLedger',
      'invalidNumber',
    ]);
  });

  it('stops at 20 errors', () => {
    const sheets = buildSheets();
    sheets.Entries.push(...Array(50).fill(['v1', 'sales', 'x']));

    expect(getParseErrors(sheets)).toHaveLength(20);
  });

  it('shortens a long value', () => {
    const sheets = buildEditedSheets({
      Entries: { amount: 'x'.repeat(50_000) },
    });

    expect(getParseErrors(sheets)[0].value).toHaveLength(100);
  });

  it('keeps cell values out of the message, which can be logged', () => {
    const sheets = buildEditedSheets({ Entries: { ledgerId: 'Secret Party' } });

    expect(() => parseWorkbook(sheets)).toThrow(
      /^(?!.*Secret Party).*unknownLedger/,
    );
  });
});
