import type { Company, EpochDay, Paise } from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import { selectStockLedgerValues } from '../../database/books/balanceQueries';
import type { SqlReader } from '../../platform/sqlite';
import { readInventoryValue } from '../stock/itemBalances';

/** Returns the stock value that the financial reports use at the end of `date`. */
export async function readStockValue(
  reader: SqlReader,
  companyDetails: Company,
  date: EpochDay,
): Promise<Paise> {
  if (companyDetails.inventoryIntegrated) {
    return readInventoryValue(reader, date);
  }
  const stockLedgers = await selectStockLedgerValues(reader, date);
  return sumBy(stockLedgers, ledger => ledger.value);
}
