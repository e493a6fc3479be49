import type { Company, EpochDay, Paise } from '@lekhapal/workbook';
import type { Period } from '../../accounting/periods';
import { getYearClose, type RevenueClose } from '../../accounting/revenueClose';
import {
  type LedgerFilter,
  type LedgerPeriodBalance,
  selectClosedRevenue,
  selectInitialStockValue,
  selectLedgerBalances,
  selectStockLedgerValues,
} from '../../database/books/balanceQueries';
import { selectCompany } from '../../database/books/companyQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';
import { readStockValue } from './stockValue';

/** Returns the result of everything before `close`, as a balance: a profit is a credit. */
export async function readEarlierResult(
  reader: SqlReader,
  companyDetails: Company,
  close: RevenueClose,
  stockValueAtClose: Paise,
): Promise<Paise> {
  return (
    (await selectClosedRevenue(reader, close)) +
    (await selectInitialStockValue(
      reader,
      companyDetails.inventoryIntegrated,
    )) -
    stockValueAtClose
  );
}

async function readStockLedgerValues(
  reader: SqlReader,
  date: EpochDay,
): Promise<Map<string, Paise>> {
  const stockLedgers = await selectStockLedgerValues(reader, date);
  return new Map(stockLedgers.map(({ ledgerId, value }) => [ledgerId, value]));
}

async function addStockValues(
  reader: SqlReader,
  period: Period,
  stockLedgers: LedgerPeriodBalance[],
): Promise<void> {
  const openingValues = await readStockLedgerValues(reader, period.from - 1);
  const closingValues = await readStockLedgerValues(reader, period.to);
  for (const ledger of stockLedgers) {
    ledger.openingBalance += openingValues.get(ledger.ledgerId) ?? 0;
    ledger.closingBalance += closingValues.get(ledger.ledgerId) ?? 0;
  }
}

export async function readLedgerBalances(
  reader: SqlReader,
  period: Period,
  filter: LedgerFilter,
): Promise<LedgerPeriodBalance[]> {
  const companyDetails = await selectCompany(reader);
  const close = getYearClose(period, companyDetails);
  const ledgers = await selectLedgerBalances(
    reader,
    { period, close, hasMovement: true },
    filter,
  );
  const profitAndLoss = ledgers.find(({ role }) => role === 'profitAndLoss');
  if (profitAndLoss) {
    const stockValue = await readStockValue(
      reader,
      companyDetails,
      close.startDate - 1,
    );
    const earlierResult = await readEarlierResult(
      reader,
      companyDetails,
      close,
      stockValue,
    );
    profitAndLoss.openingBalance += earlierResult;
    profitAndLoss.closingBalance += earlierResult;
  }
  const stockLedgers = ledgers.filter(({ role }) => role === 'stock');
  if (stockLedgers.length > 0) {
    await addStockValues(reader, period, stockLedgers);
  }
  return ledgers;
}

/**
 * Returns the balances of the ledgers that match `filter`, ordered by name. Income and expense
 * ledgers start from zero in the financial year of `period.from`, and Profit & Loss A/c includes
 * the result of the years before it.
 */
export function getLedgerBalances(
  company: CompanyContext,
  period: Period,
  filter: Omit<LedgerFilter, 'groupKeys'> = {},
): Promise<LedgerPeriodBalance[]> {
  return company.books.read(reader =>
    readLedgerBalances(reader, period, filter),
  );
}
