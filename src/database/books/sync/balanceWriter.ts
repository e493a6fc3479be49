import type { Balances } from '@lekhapal/workbook';
import type { SqlWriter } from '../../../platform/sqlite';
import { replaceAllRows, type TableColumns } from '../../insertRows';
import { getMaster, type MasterIndex } from './masterIndex';
import { replaceChangedRows } from './replaceChangedRows';

const LEDGER_BALANCES: TableColumns = {
  name: 'tally_ledger_balances',
  columns: ['ledger_key', 'date', 'amount'],
};
const STOCK_BALANCES: TableColumns = {
  name: 'tally_stock_balances',
  columns: ['item_key', 'date', 'quantity', 'value'],
};

/** Returns the keys of the items whose balances changed. */
export async function writeTallyBalances(
  writer: SqlWriter,
  { ledgerBalances, stockBalances }: Balances,
  { ledgers, items }: MasterIndex,
): Promise<number[]> {
  await replaceAllRows(
    writer,
    LEDGER_BALANCES,
    ledgerBalances.map(({ ledgerId, date, amount }) => [
      getMaster(ledgers, ledgerId).key,
      date,
      amount,
    ]),
  );
  return replaceChangedRows(
    writer,
    STOCK_BALANCES,
    stockBalances.map(({ itemId, date, quantity, value }) => [
      getMaster(items, itemId).key,
      date,
      quantity,
      value,
    ]),
  );
}
