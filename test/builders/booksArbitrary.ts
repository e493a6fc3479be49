import {
  PROFIT_AND_LOSS_LEDGER_NAME,
  type Books,
  type Voucher,
} from '@lekhapal/workbook';
import fc from 'fast-check';
import { formatIsoDate, parseIsoDate } from '../../src/accounting/dates';
import type { Period } from '../../src/accounting/periods';
import { buildBooks } from './buildBooks';
import { buildVoucher } from './buildVouchers';
import type { Journal, JournalLedger } from './journal';
import {
  billRefArbitrary,
  createDateArbitrary,
  createJournalVoucherArbitrary,
  createOptional,
  FIRST_DATE,
  positiveRupeesArbitrary,
  quantityArbitrary,
  signedRupeesArbitrary,
} from './voucherArbitrary';

/** The options of `fc.assert` that keep a property test repeatable and quick. */
export const PROPERTY_OPTIONS = { seed: 20260401, numRuns: 25 };

const GROUPS: Journal['groups'] = {
  'Sundry Debtors': { name: 'Customers' },
  'North Zone': 'Sundry Debtors',
  Delhi: 'North Zone',
  Importers: 'Sundry Creditors',
  'Export Sales': 'Sales Accounts',
  Office: 'Indirect Expenses',
  Grants: { nature: 'income' },
};

const PARTIES: Record<string, JournalLedger> = {
  Sharma: { group: 'Sundry Debtors', mobile: '5550000001', creditDays: 30 },
  Verma: { group: 'North Zone', mobile: '5550000002' },
  Kapoor: { group: 'Delhi' },
  Gupta: { group: 'Sundry Creditors', mobile: '5550000003', creditDays: 45 },
  Mehta: { group: 'Importers' },
};

/** Tally allows no entries on a ledger of this group. */
const STOCK_GROUP_ID = 'Stock-in-Hand';

const POSTABLE_LEDGERS: Record<string, JournalLedger> = {
  ...PARTIES,
  Cash: { group: 'Cash-in-Hand' },
  Bank: { group: 'Bank Accounts' },
  Overdraft: { group: 'Bank OD A/c' },
  Capital: { group: 'Capital Account' },
  IGST: { group: 'Duties & Taxes', taxType: 'igst' },
  Sales: { group: 'Sales Accounts' },
  'Export Sales': { group: 'Export Sales' },
  Purchases: { group: 'Purchase Accounts' },
  Rent: { group: 'Office' },
  Subsidy: { group: 'Grants' },
  [PROFIT_AND_LOSS_LEDGER_NAME]: {},
};

function createLedgerArbitrary(
  ledger: JournalLedger,
): fc.Arbitrary<JournalLedger> {
  return createOptional(signedRupeesArbitrary).map(openingBalance => ({
    ...ledger,
    openingBalance,
  }));
}

const ledgersArbitrary = fc.record(
  Object.fromEntries(
    Object.entries({
      ...POSTABLE_LEDGERS,
      Stock: { group: STOCK_GROUP_ID },
    }).map(([id, ledger]) => [id, createLedgerArbitrary(ledger)]),
  ),
);

function createItemArbitrary(group: string | undefined) {
  const openingArbitrary = fc.record({
    openingQuantity: quantityArbitrary,
    openingValue: positiveRupeesArbitrary,
  });
  return createOptional(openingArbitrary).map(opening => ({
    group,
    ...opening,
  }));
}

const ITEM_ARBITRARIES = {
  Cable: createItemArbitrary('Wires'),
  Fan: createItemArbitrary('Electricals'),
  Bolt: createItemArbitrary(undefined),
};

const openingBillArbitrary = fc.record({
  ledger: fc.constantFrom(...Object.keys(PARTIES)),
  billRef: billRefArbitrary,
  date: fc
    .integer({ min: FIRST_DATE - 200, max: FIRST_DATE - 1 })
    .map(formatIsoDate),
  amount: signedRupeesArbitrary,
});

function createJournalArbitrary(booksFrom: string): fc.Arbitrary<Journal> {
  const voucherArbitrary = createJournalVoucherArbitrary({
    booksFrom: parseIsoDate(booksFrom),
    ledgerIds: Object.keys(POSTABLE_LEDGERS),
    itemIds: Object.keys(ITEM_ARBITRARIES),
  });
  return fc.record({
    company: fc.record({
      fyStart: fc.constant(formatIsoDate(FIRST_DATE)),
      booksFrom: fc.constant(booksFrom),
      inventoryIntegrated: fc.constantFrom(true, true, false),
    }),
    groups: fc.constant(GROUPS),
    ledgers: ledgersArbitrary,
    stockGroups: fc.constant({ Wires: 'Electricals' }),
    items: fc.record(ITEM_ARBITRARIES),
    openingBills: fc.array(openingBillArbitrary, { maxLength: 4 }),
    vouchers: fc.array(voucherArbitrary, { maxLength: 25, size: 'max' }),
  });
}

/**
 * Valid books over three financial years, with nested and renamed groups, openings that do not sum
 * to zero, bills, negative stock, cancelled vouchers, repeated numbers and multi-party vouchers.
 */
export const booksArbitrary: fc.Arbitrary<Books> = fc
  .oneof(
    createJournalArbitrary('2024-04-01'),
    createJournalArbitrary('2024-09-15'),
  )
  .map(buildBooks);

/** A date in the three financial years of `booksArbitrary`. It can be before `booksFrom`. */
export const dateArbitrary = createDateArbitrary(FIRST_DATE);

export const periodArbitrary: fc.Arbitrary<Period> = fc
  .tuple(dateArbitrary, dateArbitrary)
  .map(dates => ({ from: Math.min(...dates), to: Math.max(...dates) }));

/** Generates one more valid voucher for the masters of `books`. */
export function createVoucherArbitrary(
  books: Books,
  id: string,
): fc.Arbitrary<Voucher> {
  return createJournalVoucherArbitrary({
    booksFrom: books.company.booksFrom,
    ledgerIds: books.ledgers
      .filter(ledger => ledger.groupId !== STOCK_GROUP_ID)
      .map(ledger => ledger.id),
    itemIds: books.stockItems.map(item => item.id),
  }).map(journalVoucher => buildVoucher({ ...journalVoucher, id }));
}
