import {
  serializeBooksWithoutManifest,
  VOUCHER_TYPES,
} from '@lekhapal/workbook';
import { parseWorkbook } from '../../test/parseWorkbook';
import { isValidPhoneNumber } from 'libphonenumber-js/max';
import { formatIsoDate, parseIsoDate } from '../accounting/dates';
import { generateBooks } from './generateBooks';

const today = parseIsoDate('2026-11-20');
const books = generateBooks({ seed: 1, today });

/** Returns the lowest running total of any id. `movements` are pairs of an id and a change. */
function getLowestTotal(movements) {
  const totals = new Map();
  return movements.reduce((lowestTotal, [id, change]) => {
    totals.set(id, (totals.get(id) ?? 0) + change);
    return Math.min(lowestTotal, totals.get(id));
  }, Infinity);
}

function getCashMovements({ ledgers, vouchers }) {
  const cashLedgers = ledgers.filter(({ groupId }) =>
    ['Cash-in-Hand', 'Bank Accounts'].includes(groupId),
  );
  const entries = vouchers
    .flatMap(voucher => voucher.entries)
    .filter(entry => cashLedgers.some(({ id }) => id === entry.ledgerId));
  return [
    ...cashLedgers.map(ledger => [ledger.id, ledger.openingBalance]),
    ...entries.map(entry => [entry.ledgerId, entry.amount]),
  ];
}

function getStockMovements({ stockItems, vouchers }) {
  const lines = vouchers.flatMap(voucher => voucher.inventoryLines);
  return [
    ...stockItems.map(item => [item.id, item.openingQuantity]),
    ...lines.map(line => [
      line.itemId,
      line.direction === 'in' ? line.stockQuantity : -line.stockQuantity,
    ]),
  ];
}

it('gives equal books for equal options', () => {
  expect(JSON.stringify(generateBooks({ seed: 1, today }))).toBe(
    JSON.stringify(books),
  );
});

it('gives other figures for another seed', () => {
  expect(generateBooks({ seed: 2, today }).ledgerBalances).not.toEqual(
    books.ledgerBalances,
  );
});

it('loses nothing when written as a workbook and parsed', () => {
  expect(parseWorkbook(serializeBooksWithoutManifest(books))).toEqual({
    books,
    exportStatus: {},
    warnings: [],
  });
});

it('starts on the first day of the last financial year', () => {
  expect(formatIsoDate(books.vouchers[0].date)).toBe('2025-04-01');
});

it('has every voucher type', () => {
  expect(new Set(books.vouchers.map(voucher => voucher.type))).toEqual(
    new Set(VOUCHER_TYPES),
  );
});

it.each([
  ['a cancelled voucher', voucher => voucher.cancelled],
  [
    'a post-dated receipt',
    voucher => voucher.type === 'receipt' && voucher.date > today,
  ],
  [
    'an e-invoice with a QR payload of real length',
    voucher => voucher.printDetails?.qrPayload?.length === 950,
  ],
  ['an e-way bill', voucher => voucher.printDetails?.eway],
  [
    'an interstate sale',
    voucher => voucher.printDetails?.placeOfSupply === 'Karnataka',
  ],
  [
    'a service invoice',
    voucher =>
      voucher.inventoryLines.length === 0 &&
      voucher.entries.some(entry => entry.hsn),
  ],
  [
    'a discounted line',
    voucher => voucher.inventoryLines.some(line => line.discountPercent),
  ],
  [
    'an invoice with several GST rates',
    voucher =>
      new Set(voucher.inventoryLines.map(line => line.gstRate)).size > 1,
  ],
])('has %s', (_, isMatch) => {
  expect(books.vouchers.some(isMatch)).toBe(true);
});

it('has no phone number that can be dialled', () => {
  const numbers = [
    books.company.phone,
    ...books.ledgers.flatMap(ledger => ledger.mobileNumbers),
  ];

  expect(numbers.filter(number => isValidPhoneNumber(number))).toEqual([]);
});

it('scales to the requested counts', () => {
  const { vouchers, ledgers, stockItems } = generateBooks({
    seed: 3,
    today,
    voucherCount: 5000,
    ledgerCount: 500,
    itemCount: 400,
    yearCount: 3,
  });

  expect([vouchers.length, ledgers.length, stockItems.length]).toEqual([
    5000, 500, 400,
  ]);
});

describe.each([
  { seed: 1 },
  { seed: 2, voucherCount: 5000 },
  { seed: 3, voucherCount: 5000, ledgerCount: 500, itemCount: 500 },
])('with options %j', options => {
  const generatedBooks = generateBooks({ ...options, today });

  it('keeps cash and bank balances positive', () => {
    expect(getLowestTotal(getCashMovements(generatedBooks))).toBeGreaterThan(0);
  });

  it('keeps stock positive', () => {
    expect(getLowestTotal(getStockMovements(generatedBooks))).toBeGreaterThan(
      0,
    );
  });
});
