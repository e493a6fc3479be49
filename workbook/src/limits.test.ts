import { buildSheets } from '../../test/builders/handMadeWorkbook';
import { catchIssues, getParseErrors } from '../../test/parseWorkbook';
import {
  assertGridSizesWithinLimits,
  getKnownIds,
  LIMITS,
  parseMasters,
  parsePartition,
} from '.';

/** Returns a valid workbook whose sheet `title` has `rowCount` data rows. */
function fillSheet(title, rowCount, createRow) {
  const sheets = buildSheets();
  while (sheets[title].length <= rowCount) {
    sheets[title].push(createRow(sheets[title].length));
  }
  return sheets;
}

function buildNestedGroups(depth) {
  const sheets = buildSheets();
  for (let level = 1; level <= depth; level++) {
    sheets.Groups.push([level, 'Group', level === 1 ? '' : level - 1, 'asset']);
  }
  return sheets;
}

describe.each([
  [
    'tooManyLedgers',
    LIMITS.ledgerCount,
    count => fillSheet('Ledgers', count, index => [index, 'Party', 'debtors']),
  ],
  [
    'tooManyItems',
    LIMITS.itemCount,
    count => fillSheet('StockItems', count, index => [index, 'Item']),
  ],
  [
    'tooManyLines',
    LIMITS.voucherLineCount,
    count => fillSheet('Entries', count, () => ['v1', 'sales', 0]),
  ],
  ['groupTooDeep', LIMITS.groupDepth, buildNestedGroups],
])('%s', (code, limit, buildSizedSheets) => {
  it('is not reported at the limit', () => {
    expect(getParseErrors(buildSizedSheets(limit))).toEqual([]);
  });

  it('is reported with the limit just above it', () => {
    expect(getParseErrors(buildSizedSheets(limit + 1))).toMatchObject([
      { code, limit },
    ]);
  });
});

it('counts the vouchers of earlier partitions towards the limit', () => {
  const sheets = buildSheets();
  const knownIds = getKnownIds(parseMasters(sheets).masters);
  const seenVoucherIds = new Set(
    Array.from({ length: LIMITS.voucherCount }, (_, index) => String(index)),
  );

  expect(
    catchIssues(() => parsePartition(sheets, '', knownIds, seenVoucherIds)),
  ).toEqual([{ code: 'tooManyVouchers', limit: 300_000 }]);
});

it('refuses a voucher whose total is too large to add exactly', () => {
  const sheets = fillSheet('Entries', 202, index => [
    'v1',
    'sales',
    index < 103 ? 1e12 : -1e12,
  ]);

  expect(getParseErrors(sheets)).toMatchObject([
    { code: 'totalTooLarge', value: 'S-1' },
  ]);
});

describe('assertGridSizesWithinLimits', () => {
  function getGridErrors(rowCounts) {
    const grids = rowCounts.map((rowCount, index) => ({
      title: `Vouchers ${index}`,
      rowCount,
    }));
    return catchIssues(() => assertGridSizesWithinLimits(grids));
  }

  it('does not count header rows', () => {
    expect(getGridErrors([150_001, 150_001])).toEqual([]);
  });

  it('sums the rows of all partitions', () => {
    expect(getGridErrors([150_001, 150_002])).toEqual([
      { code: 'tooManyVouchers', limit: 300_000 },
    ]);
  });
});
