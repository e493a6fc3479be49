import type { Books, EpochDay, Voucher } from '@lekhapal/workbook';
import { formatDate } from '../../src/accounting/dates';
import { getLedgerBalances, getStockBalances } from './fakeBalances';

/** A company that is open in the fake Tally. A `structuredClone` of it is a backup. */
export interface FakeCompany {
  books: Books;
  voucherAlterId: number;
  masterAlterId: number;
  alterIdsByVoucherId: Map<string, number>;
  /** Items that are absent use average cost. */
  costingMethodsByItemId: Map<string, string>;
  /** All stock is in this godown. */
  godownName: string;
}

export function createFakeCompany(books: Books): FakeCompany {
  return {
    books,
    voucherAlterId: books.vouchers.length,
    masterAlterId: books.ledgers.length,
    alterIdsByVoucherId: new Map(
      books.vouchers.map((voucher, index) => [voucher.id, index + 1]),
    ),
    costingMethodsByItemId: new Map(),
    godownName: 'Main Location',
  };
}

/** Leaves no record of the voucher. */
export function deleteVoucher(company: FakeCompany, voucherId: string): void {
  company.books.vouchers = company.books.vouchers.filter(
    voucher => voucher.id !== voucherId,
  );
  company.voucherAlterId += 1;
}

/** Adds `voucher`, or replaces the voucher with its id. */
export function saveVoucher(company: FakeCompany, voucher: Voucher): void {
  deleteVoucher(company, voucher.id);
  company.books.vouchers.push(voucher);
  company.alterIdsByVoucherId.set(voucher.id, company.voucherAlterId);
}

/** Saves `voucher` and renumbers its type in date order, which changes no other voucher's ALTERID. */
export function insertVoucher(company: FakeCompany, voucher: Voucher): void {
  saveVoucher(company, voucher);
  company.books.vouchers
    .filter(({ type }) => type === voucher.type)
    .sort((left, right) => left.date - right.date)
    .forEach((sibling, index) => {
      sibling.number = String(index + 1);
    });
}

/** Changes the name that vouchers show, and no voucher's ALTERID. */
export function renameMaster(
  company: FakeCompany,
  masterId: string,
  name: string,
): void {
  const { ledgers, stockItems } = company.books;
  for (const master of [...ledgers, ...stockItems]) {
    if (master.id === masterId) {
      master.name = name;
    }
  }
  company.masterAlterId += 1;
}

/** Returns the new company that starts on `date`. It has the GUID of `company`. */
export function splitCompany(
  { books }: FakeCompany,
  date: EpochDay,
): FakeCompany {
  const openingPeriod = { from: date, to: date - 1 };
  const ledgerBalances = getLedgerBalances(books, openingPeriod);
  const stockBalances = getStockBalances(books, openingPeriod.to);
  return createFakeCompany({
    ...books,
    company: {
      ...books.company,
      name: `${books.company.name} - (from ${formatDate(date)})`,
      fyStart: date,
      booksFrom: date,
    },
    ledgers: books.ledgers.map(ledger => ({
      ...ledger,
      openingBalance: ledgerBalances[ledger.id],
    })),
    stockItems: books.stockItems.map(item => ({
      ...item,
      openingQuantity: stockBalances[item.id].quantity,
      openingValue: stockBalances[item.id].value,
    })),
    openingBills: [],
    vouchers: structuredClone(
      books.vouchers.filter(voucher => voucher.date >= date),
    ),
  });
}
