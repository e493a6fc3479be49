import {
  STOCK_DIRECTIONS,
  VOUCHER_TYPES,
  type EpochDay,
  type VoucherType,
} from '@lekhapal/workbook';
import fc from 'fast-check';
import { formatIsoDate, parseIsoDate } from '../../src/accounting/dates';
import {
  INVOICE_TYPES,
  type JournalEntry,
  type JournalItemLine,
} from './journal';

export const FIRST_DATE = parseIsoDate('2024-04-01');
const LAST_DATE = parseIsoDate('2027-03-31');

/** Drawn often, so that vouchers share dates and fall on the edges of financial years. */
const BOUNDARY_DATES = [
  '2025-03-31',
  '2025-04-01',
  '2026-03-31',
  '2026-04-01',
].map(parseIsoDate);

interface VoucherConstraints {
  booksFrom: EpochDay;
  ledgerIds: string[];
  itemIds: string[];
}

export function createOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

export function createDateArbitrary(firstDate: EpochDay) {
  return fc.oneof(
    {
      weight: 3,
      arbitrary: fc.noBias(fc.integer({ min: firstDate, max: LAST_DATE })),
    },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        firstDate,
        ...BOUNDARY_DATES.filter(date => date > firstDate),
      ),
    },
  );
}

/** Round amounts are drawn often, so that some bills are settled exactly. */
export const positiveRupeesArbitrary = fc.oneof(
  fc.constantFrom(100, 200, 500),
  fc.integer({ min: 1, max: 10_000_000 }).map(paise => paise / 100),
);

export const signedRupeesArbitrary = fc
  .tuple(positiveRupeesArbitrary, fc.constantFrom(1, -1))
  .map(([rupees, sign]) => rupees * sign);

export const quantityArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 50 }),
  fc.integer({ min: 1, max: 50_000 }).map(thousandths => thousandths / 1000),
);

/** Few references, so that parties share them and vouchers settle and reopen them. */
export const billRefArbitrary = fc.constantFrom('A', 'B', '1', '2');

function createEntriesArbitrary({
  booksFrom,
  ledgerIds,
}: VoucherConstraints): fc.Arbitrary<JournalEntry[]> {
  const ledgerArbitrary = fc.constantFrom(...ledgerIds);
  const billArbitrary = createOptional(
    fc.record({
      billRef: billRefArbitrary,
      dueDate: createOptional(
        createDateArbitrary(booksFrom).map(formatIsoDate),
      ),
    }),
  );
  const entryArbitrary = fc.tuple(
    ledgerArbitrary,
    signedRupeesArbitrary,
    billArbitrary,
  );
  return fc
    .tuple(
      fc.array(entryArbitrary, { minLength: 1, maxLength: 4 }),
      ledgerArbitrary,
    )
    .map(([entries, balancingLedgerId]) => [
      ...entries,
      [
        balancingLedgerId,
        entries.reduce((total, [, amount]) => total - amount, 0),
      ],
    ]);
}

function createItemLinesArbitrary(
  type: VoucherType,
  itemIds: string[],
): fc.Arbitrary<JournalItemLine[]> {
  if (
    itemIds.length === 0 ||
    (type !== 'stock' && !INVOICE_TYPES.includes(type))
  ) {
    return fc.constant([]);
  }
  const lineArbitrary = fc.record({
    item: fc.constantFrom(...itemIds),
    quantity: quantityArbitrary,
    amount: positiveRupeesArbitrary,
    gstRate: fc.constantFrom(undefined, 0.25, 5, 18),
    direction:
      type === 'stock'
        ? fc.constantFrom(...STOCK_DIRECTIONS)
        : fc.constant(undefined),
  });
  return fc.array(lineArbitrary, {
    minLength: type === 'stock' ? 1 : 0,
    maxLength: 3,
  });
}

/** Generates a balanced journal voucher with no id. Any ledger can be on either side of any type. */
export function createJournalVoucherArbitrary(constraints: VoucherConstraints) {
  return fc.oneof(
    ...VOUCHER_TYPES.map(type =>
      fc.record({
        type: fc.constant(type),
        number: fc.constantFrom('1', '2', '10', 'A/2', 'A/10', ''),
        date: createDateArbitrary(constraints.booksFrom).map(formatIsoDate),
        cancelled: fc.noBias(fc.nat(9)).map(value => value === 9),
        narration: fc.constantFrom(undefined, 'Being goods sold', 'नकद भुगतान'),
        entries:
          type === 'stock'
            ? fc.constant<JournalEntry[]>([])
            : createEntriesArbitrary(constraints),
        items: createItemLinesArbitrary(type, constraints.itemIds),
      }),
    ),
  );
}
