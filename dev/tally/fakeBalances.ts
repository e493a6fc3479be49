/** Tally's figures, computed without the app's report code so that tests can compare the two. */
import type { Books, EpochDay, Paise, Quantity } from '@lekhapal/workbook';
import { sumBy } from '../../src/accounting/money';
import { getFinancialYear, type Period } from '../../src/accounting/periods';

type StockFigures = Record<string, { quantity: Quantity; value: Paise }>;

/** Returns each item's stock at the end of `date`, at the average cost of that financial year. */
export function getStockBalances(books: Books, date: EpochDay): StockFigures {
  if (date < books.company.booksFrom) {
    return Object.fromEntries(
      books.stockItems.map(item => [
        item.id,
        { quantity: item.openingQuantity, value: item.openingValue },
      ]),
    );
  }
  const yearStart = getFinancialYear(date, books.company.fyStart).from;
  const balances = getStockBalances(books, yearStart - 1);
  const inward = structuredClone(balances);
  const yearVouchers = books.vouchers.filter(
    voucher =>
      !voucher.cancelled && voucher.date >= yearStart && voucher.date <= date,
  );
  for (const {
    itemId,
    direction,
    stockQuantity,
    stockValue,
  } of yearVouchers.flatMap(voucher => voucher.inventoryLines)) {
    balances[itemId].quantity +=
      direction === 'in' ? stockQuantity : -stockQuantity;
    if (direction === 'in') {
      inward[itemId].quantity += stockQuantity;
      inward[itemId].value += stockValue;
    }
  }
  for (const [itemId, balance] of Object.entries(balances)) {
    const { quantity, value } = inward[itemId];
    balance.value =
      quantity === 0 ? 0 : Math.round((balance.quantity * value) / quantity);
  }
  return balances;
}

function getStockValue(books: Books, date: EpochDay): Paise {
  return sumBy(
    Object.values(getStockBalances(books, date)),
    balance => balance.value,
  );
}

/** Returns each ledger's balance at the end of `period`. Income and expense before it are in Profit & Loss A/c. */
export function getLedgerBalances(
  books: Books,
  period: Period,
): Record<string, Paise> {
  const { booksFrom } = books.company;
  const revenueGroupIds = new Set(
    books.groups
      .filter(({ nature }) => nature === 'income' || nature === 'expense')
      .map(group => group.id),
  );
  const revenueLedgerIds = new Set(
    books.ledgers
      .filter(ledger => revenueGroupIds.has(ledger.groupId ?? ''))
      .map(ledger => ledger.id),
  );
  const profitAndLossId =
    books.ledgers.find(ledger => !ledger.groupId)?.id ?? '';
  const balances = {
    ...Object.fromEntries(books.ledgers.map(ledger => [ledger.id, 0])),
    [profitAndLossId]:
      getStockValue(books, booksFrom - 1) -
      getStockValue(books, period.from - 1),
  };
  function postAmount(ledgerId: string, date: EpochDay, amount: Paise): void {
    const targetId =
      date < period.from && revenueLedgerIds.has(ledgerId)
        ? profitAndLossId
        : ledgerId;
    balances[targetId] += amount;
  }
  books.ledgers.forEach(ledger =>
    postAmount(ledger.id, booksFrom, ledger.openingBalance),
  );
  for (const { date, entries } of books.vouchers.filter(
    voucher => !voucher.cancelled && voucher.date <= period.to,
  )) {
    entries.forEach(entry => postAmount(entry.ledgerId, date, entry.amount));
  }
  return balances;
}
