import type { Books, EpochDay, Voucher } from '@lekhapal/workbook';
import { formatDate } from '../../../src/accounting/dates';
import type { CompanyRecords } from '../records/types';
import { convertLedgerBalances, convertStockBalances } from './balances';
import { convertCompany } from './company';
import { createConversionContext } from './context';
import type { Diagnostics } from './diagnostics';
import { convertGroups } from './groups';
import { convertLedgers, convertOpeningBills } from './ledgers';
import { applyPhysicalStock } from './physicalStock';
import {
  convertStockGroups,
  convertStockItems,
  createMissingStockGroups,
} from './stockMasters';
import { convertVouchers } from './vouchers';

export interface Conversion {
  books: Books;
  warnings: string[];
}

/** The opening balances on `booksFrom` already include every earlier voucher. */
function omitEarlierVouchers(
  sortedVouchers: Voucher[],
  booksFrom: EpochDay,
  diagnostics: Diagnostics,
): Voucher[] {
  const vouchers = sortedVouchers.filter(voucher => voucher.date >= booksFrom);
  if (vouchers.length < sortedVouchers.length) {
    diagnostics.addWarning(
      `Vouchers dated before --books-from were left out (${sortedVouchers.length - vouchers.length}, from ${formatDate(sortedVouchers[0].date)}). ` +
        `The figures are right only if the masters hold the balances of ${formatDate(booksFrom)}.`,
    );
  }
  return vouchers;
}

/** Converts one company. `today` selects the current HSN and GST rate of each item. */
export function convertBooks(
  records: CompanyRecords,
  today: EpochDay,
): Conversion {
  const { company, booksFrom } = records;
  const context = createConversionContext(records.masters);
  const { diagnostics } = context;
  const groups = convertGroups(context.groups, diagnostics);
  const ledgers = convertLedgers(context);
  createMissingStockGroups(context);
  // Vouchers come before items, because they add the items that have no master.
  const converted = convertVouchers(records.vouchers, context);
  const stockItems = convertStockItems(context, today);
  const vouchers = omitEarlierVouchers(
    converted.vouchers,
    booksFrom,
    diagnostics,
  );
  applyPhysicalStock(vouchers, converted.countVouchers, stockItems);
  // A ledger's own bills are those of the company's first day, and may be settled by a later `booksFrom`.
  const hasOpeningBills = booksFrom <= (company.booksFrom ?? booksFrom);
  const books: Books = {
    company: convertCompany(company, booksFrom, context),
    groups,
    ledgers,
    stockGroups: convertStockGroups(context),
    stockItems,
    openingBills: hasOpeningBills
      ? convertOpeningBills(context, booksFrom)
      : [],
    vouchers,
    ledgerBalances: convertLedgerBalances(records, context),
    stockBalances: convertStockBalances(records, context),
  };
  diagnostics.throwErrors();
  return { books, warnings: diagnostics.listWarnings() };
}
