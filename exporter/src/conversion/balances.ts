import type { LedgerBalance, StockBalance } from '@lekhapal/workbook';
import type { CompanyRecords, LedgerRecord } from '../records/types';
import type { ConversionContext } from './context';
import { isUnderGroup } from './ledgers';
import { getMasterId } from './masterIndex';
import { convertQuantity } from './stockMasters';

/** Tally revalues a ledger with foreign amounts and the app does not, so their balances cannot be compared. */
function findForeignLedgers(
  { vouchers, balances }: CompanyRecords,
  { ledgers }: ConversionContext,
): Set<LedgerRecord | undefined> {
  const names = [
    ...ledgers.masters
      .filter(ledger => ledger.isForeign)
      .map(ledger => ledger.name),
    ...balances.ledgers
      .filter(balance => balance.isForeign)
      .map(balance => balance.name),
    ...vouchers
      .flatMap(voucher => voucher.entries.filter(entry => entry.isForeign))
      .map(entry => entry.ledgerName),
  ];
  return new Set(names.map(name => ledgers.findMaster(name)));
}

/** A Stock-in-Hand ledger has only the closing values entered in Tally, because the app values stock by its rows. */
export function convertLedgerBalances(
  records: CompanyRecords,
  context: ConversionContext,
): LedgerBalance[] {
  const foreignLedgers = findForeignLedgers(records, context);
  const closingBalances = records.balances.ledgers.flatMap(
    ({ name, date, amount }) => {
      const ledger = context.ledgers.findMaster(name);
      const isComparable =
        ledger &&
        !foreignLedgers.has(ledger) &&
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
  { balances }: CompanyRecords,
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
