import type {
  Balances,
  Company,
  EpochDay,
  Masters,
  Voucher,
} from '@lekhapal/workbook';
import type { CompanyRecords } from '../records/types';
import { convertLedgerBalances, convertStockBalances } from './balances';
import { convertCompany } from './company';
import { createConversionContext } from './context';
import { convertGroups } from './groups';
import { convertLedgers, convertOpeningBills } from './ledgers';
import {
  convertStockGroups,
  convertStockItems,
  createMissingStockGroups,
} from './stockMasters';
import { convertVoucherMonths } from './voucherMonths';

interface Conversion {
  company: Company;
  masters: Masters;
  balances: Balances;
  warnings: string[];
}

/**
 * Converts one company, and passes the vouchers of each month that has any to `handleMonth`. `today`
 * selects the current HSN and GST rate of each item.
 */
export function convertBooks(
  records: CompanyRecords,
  today: EpochDay,
  handleMonth: (vouchers: Voucher[]) => void,
): Conversion {
  const { company, booksFrom } = records;
  const context = createConversionContext(records.masters);
  const groups = convertGroups(context.groups, context.diagnostics);
  const ledgers = convertLedgers(context);
  createMissingStockGroups(context);
  // Vouchers come before items and balances: they add missing items and mark foreign ledgers.
  convertVoucherMonths(records, context, handleMonth);
  // A ledger's own bills are those of the company's first day, and may be settled by a later `booksFrom`.
  const hasOpeningBills =
    company.booksFrom === undefined || booksFrom <= company.booksFrom;
  const masters: Masters = {
    groups,
    ledgers,
    stockGroups: convertStockGroups(context),
    stockItems: convertStockItems(context, today),
    openingBills: hasOpeningBills
      ? convertOpeningBills(context, booksFrom)
      : [],
  };
  const balances: Balances = {
    ledgerBalances: convertLedgerBalances(records.balances, context),
    stockBalances: convertStockBalances(records.balances, context),
  };
  context.diagnostics.throwErrors();
  return {
    company: convertCompany(company, booksFrom, context),
    masters,
    balances,
    warnings: context.diagnostics.listWarnings(),
  };
}
