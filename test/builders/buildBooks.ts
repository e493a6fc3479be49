import type {
  Books,
  Company,
  Group,
  Ledger,
  Voucher,
} from '@lekhapal/workbook';
import { parseIsoDate } from '../../src/accounting/dates';
import { getFinancialYear } from '../../src/accounting/periods';
import {
  buildGroups,
  buildLedgers,
  buildStockGroups,
  buildStockItems,
} from './buildMasters';
import { buildVouchers, parseOptionalDate } from './buildVouchers';
import { INVOICE_TYPES, toPaise, toQuantity, type Journal } from './journal';

export {
  toPaise,
  toQuantity,
  type Journal,
  type JournalVoucher,
} from './journal';

const DEFAULT_FY_START = parseIsoDate('2026-04-01');
const PARTY_GROUP_IDS = ['Sundry Debtors', 'Sundry Creditors'];

function buildCompany(
  journal: Journal,
  vouchers: Voucher[],
  hasStockItems: boolean,
): Company {
  const booksFrom = parseOptionalDate(journal.company?.booksFrom);
  const firstDate = vouchers.reduce(
    (date, voucher) => Math.min(date, voucher.date),
    booksFrom ?? DEFAULT_FY_START,
  );
  const fyStart =
    parseOptionalDate(journal.company?.fyStart) ??
    getFinancialYear(firstDate, DEFAULT_FY_START).from;
  return {
    companyId: 'test-company',
    name: 'Test Traders',
    state: 'Maharashtra',
    inventoryIntegrated: hasStockItems,
    ...journal.company,
    fyStart,
    booksFrom: booksFrom ?? fyStart,
  };
}

/** Gives each invoice or note that names no party its first debtor or creditor. */
function assignDefaultParties(
  vouchers: Voucher[],
  groups: Group[],
  ledgers: Ledger[],
): void {
  const partyGroupIds = new Set<string | undefined>(PARTY_GROUP_IDS);
  for (const group of groups) {
    if (partyGroupIds.has(group.parentId)) {
      partyGroupIds.add(group.id);
    }
  }
  const partyIds = new Set(
    ledgers
      .filter(ledger => partyGroupIds.has(ledger.groupId))
      .map(ledger => ledger.id),
  );
  for (const voucher of vouchers.filter(({ type }) =>
    INVOICE_TYPES.includes(type),
  )) {
    voucher.partyLedgerId ??= voucher.entries.find(entry =>
      partyIds.has(entry.ledgerId),
    )?.ledgerId;
  }
}

function buildDatedFigures(
  journal: Journal,
): Pick<Books, 'openingBills' | 'ledgerBalances' | 'stockBalances'> {
  const {
    openingBills = [],
    ledgerBalances = [],
    stockBalances = [],
  } = journal;
  return {
    openingBills: openingBills.map(bill => ({
      ledgerId: bill.ledger,
      billRef: bill.billRef,
      date: parseIsoDate(bill.date),
      amount: toPaise(bill.amount),
      dueDate: parseOptionalDate(bill.dueDate),
    })),
    ledgerBalances: ledgerBalances.map(balance => ({
      ledgerId: balance.ledger,
      date: parseIsoDate(balance.date),
      amount: toPaise(balance.amount),
    })),
    stockBalances: stockBalances.map(balance => ({
      itemId: balance.item,
      date: parseIsoDate(balance.date),
      quantity: toQuantity(balance.quantity),
      value: toPaise(balance.value),
    })),
  };
}

/**
 * Builds valid books from a small journal. Items and standard ledgers such as Cash and Sales are
 * declared by their first use.
 *
 * @example
 * buildBooks({
 *   ledgers: { Sharma: { group: 'Sundry Debtors', openingBalance: 1000 } },
 *   vouchers: [{ date: '2026-04-05', type: 'sales', entries: { Sharma: 500, Sales: -500 } }],
 * });
 */
export function buildBooks(journal: Journal = {}): Books {
  const vouchers = buildVouchers(journal.vouchers ?? []);
  const figures = buildDatedFigures(journal);
  const ledgerRows = [
    ...vouchers.flatMap(voucher => voucher.entries),
    ...figures.openingBills,
    ...figures.ledgerBalances,
  ];
  const itemRows = [
    ...vouchers.flatMap(voucher => voucher.inventoryLines),
    ...figures.stockBalances,
  ];
  const groups = buildGroups(journal);
  const ledgers = buildLedgers(journal, [
    ...ledgerRows.map(row => row.ledgerId),
    ...vouchers.flatMap(voucher => voucher.partyLedgerId ?? []),
  ]);
  const stockItems = buildStockItems(
    journal,
    itemRows.map(row => row.itemId),
  );
  assignDefaultParties(vouchers, groups, ledgers);
  return {
    company: buildCompany(journal, vouchers, stockItems.length > 0),
    groups,
    ledgers,
    stockGroups: buildStockGroups(journal),
    stockItems,
    vouchers,
    ...figures,
  };
}
