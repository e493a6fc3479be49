import type { LedgerBalance, StockBalance } from '@lekhapal/workbook';
import type { BalanceRecords } from '../records/types';
import type { ConversionContext } from './context';
import { isUnderGroup } from './ledgers';
import { getMasterId } from './masterIndex';
import { convertQuantity } from './stockMasters';

/**
 * Omits a ledger with foreign amounts, which Tally revalues and the app does not. A Stock-in-Hand ledger
 * has only the closing values entered in Tally, because the app values stock by its rows.
 */
export function convertLedgerBalances(
  balances: BalanceRecords,
  context: ConversionContext,
): LedgerBalance[] {
  const closingBalances = balances.ledgers.flatMap(
    ({ name, date, amount, isForeign }) => {
      const ledger = context.ledgers.findMaster(name);
      const isComparable =
        ledger &&
        !ledger.isForeign &&
        !isForeign &&
        !isUnderGroup(ledger, 'Stock-in-Hand', context);
      return isComparable
        ? [{ ledgerId: getMasterId(ledger), date, amount }]
        : [];
    },
  );
  const closingValues = context.ledgers.masters.flatMap(ledger =>
    (ledger.closingValues ?? []).map(value => ({
      ledgerId: getMasterId(ledger),
      ...value,
    })),
  );
  const balancesByKey = new Map(
    closingBalances
      .concat(closingValues)
      .map(row => [`${row.date} ${row.ledgerId}`, row]),
  );
  return [...balancesByKey.values()];
}

export function convertStockBalances(
  balances: BalanceRecords,
  context: ConversionContext,
): StockBalance[] {
  return balances.stockItems.flatMap(({ name, date, quantityText, value }) => {
    const item = context.stockItems.findMaster(name);
    if (!item) {
      return [];
    }
    const quantity = convertQuantity(
      quantityText,
      item,
      () => "Tally's closing stock",
      context,
    );
    return [{ itemId: getMasterId(item), date, quantity, value }];
  });
}
