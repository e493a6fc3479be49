import fc from 'fast-check';
import {
  booksArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/builders/booksArbitrary';
import { buildBooks } from '../../../test/builders/buildBooks';
import { createManifestRows, serializeBooks } from '..';
import { parseWorkbook } from '../../../test/parseWorkbook';
import { groupVouchersByPartition } from './partitions';

function buildTwoMonthBooks(mayAmount) {
  return buildBooks({
    vouchers: [
      {
        date: '2026-04-30',
        type: 'sales',
        entries: { Cash: 100, Sales: -100 },
        items: [{ item: 'Bolt', quantity: 1, rate: 100 }],
      },
      { date: '2026-05-01', entries: { Rent: mayAmount, Cash: -mayAmount } },
    ],
  });
}

it('parses serialized books back to the same books', () => {
  fc.assert(
    fc.property(booksArbitrary, books => {
      const vouchers = [
        ...groupVouchersByPartition(books.vouchers).values(),
      ].flat();

      expect(parseWorkbook(serializeBooks(books)).books).toEqual({
        ...books,
        vouchers,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('writes a valid workbook for a company with no vouchers', () => {
  const books = buildBooks();

  expect(parseWorkbook(serializeBooks(books)).books).toEqual(books);
});

it('writes the export status', () => {
  const exportStatus = {
    revision: 'r1',
    exportedAt: '2026-04-05T10:00:00.000Z',
    exportState: 'complete',
  };

  expect(
    parseWorkbook(serializeBooks(buildBooks(), exportStatus)).exportStatus,
  ).toEqual(exportStatus);
});

it.each(['=SUM(A1)', '007', '1/2', 'TRUE', 'श्री गणेश'])(
  'keeps the name %p as text',
  name => {
    const books = buildBooks({ ledgers: { [name]: 'Sundry Debtors' } });

    expect(serializeBooks(books).Ledgers[1]).toEqual([
      name,
      name,
      'Sundry Debtors',
      0,
    ]);
  },
);

it('lists every sheet but Company and Manifest in the Manifest', () => {
  const sheets = serializeBooks(buildTwoMonthBooks(50));

  const listedTitles = sheets.Manifest.slice(1).map(([title]) => title);

  expect(['Company', ...listedTitles, 'Manifest']).toEqual(Object.keys(sheets));
});

it('changes only the digest of the edited sheet', () => {
  const originalRows = createManifestRows(
    serializeBooks(buildTwoMonthBooks(50)),
  );
  const editedRows = createManifestRows(serializeBooks(buildTwoMonthBooks(51)));

  const changedRows = editedRows.filter(
    (row, index) => row.digest !== originalRows[index].digest,
  );

  expect(changedRows).toMatchObject([
    { sheet: 'Entries 2026-05', rowCount: 2 },
  ]);
});

it('lets a hand edit of qty move the stock', () => {
  const sheets = serializeBooks(buildTwoMonthBooks(50));
  const [header, row] = sheets['Inventory 2026-04'];

  row[header.indexOf('qty')] = 3;

  expect(
    parseWorkbook(sheets).books.vouchers[0].inventoryLines[0].stockQuantity,
  ).toBe(30_000);
});
