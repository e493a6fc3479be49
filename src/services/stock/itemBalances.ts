import type { EpochDay, Paise, Quantity } from '@lekhapal/workbook';
import { sumBy } from '../../accounting/money';
import { getClosingValue } from '../../accounting/stockValuation';
import {
  type ItemBalance,
  type ItemFilter,
  selectInterimPositions,
  selectStoredGroupTotals,
  selectStoredItemBalances,
  selectStoredStockValue,
  type StockGroupTotal,
} from '../../database/books/stockQueries';
import type { SqlReader } from '../../platform/sqlite';
import type { CompanyContext } from '../companyContext';

/** The stock of an item on a date before its stored closing stock holds. */
interface InterimBalance {
  itemId: string;
  groupName: string | null;
  quantity: Quantity;
  /** The value on that date minus the stored value. */
  valueCorrection: Paise;
}

async function readInterimBalances(
  reader: SqlReader,
  date: EpochDay,
  filter: ItemFilter = {},
): Promise<InterimBalance[]> {
  const positions = await selectInterimPositions(reader, date, filter);
  return positions.map(position => ({
    itemId: position.itemId,
    groupName: position.groupName,
    quantity: position.quantity,
    valueCorrection: getClosingValue(position, position) - position.storedValue,
  }));
}

/** Returns the value of all items at the end of `date`. */
export async function readInventoryValue(
  reader: SqlReader,
  date: EpochDay,
): Promise<Paise> {
  const interimBalances = await readInterimBalances(reader, date);
  return (
    (await selectStoredStockValue(reader, date)) +
    sumBy(interimBalances, balance => balance.valueCorrection)
  );
}

/** Returns the totals of the items directly in each stock group at the end of `date`. */
export async function readStockGroupTotals(
  reader: SqlReader,
  date: EpochDay,
): Promise<StockGroupTotal[]> {
  const corrections = new Map<string | null, Paise>();
  for (const { groupName, valueCorrection } of await readInterimBalances(
    reader,
    date,
  )) {
    corrections.set(
      groupName,
      (corrections.get(groupName) ?? 0) + valueCorrection,
    );
  }
  const storedTotals = await selectStoredGroupTotals(reader, date);
  return storedTotals.map(total => ({
    ...total,
    closingValue: total.closingValue + (corrections.get(total.groupName) ?? 0),
  }));
}

export async function readItemBalances(
  reader: SqlReader,
  date: EpochDay,
  filter: ItemFilter,
): Promise<ItemBalance[]> {
  const interimBalances = await readInterimBalances(reader, date, filter);
  const interimBalancesById = new Map(
    interimBalances.map(balance => [balance.itemId, balance]),
  );
  const storedBalances = await selectStoredItemBalances(reader, date, filter);
  return storedBalances.map(stored => {
    const interim = interimBalancesById.get(stored.itemId);
    return interim
      ? {
          ...stored,
          closingQuantity: interim.quantity,
          closingValue: stored.closingValue + interim.valueCorrection,
        }
      : stored;
  });
}

/** Returns each item's stock at the end of `date`, ordered by name. */
export function getItemBalances(
  company: CompanyContext,
  date: EpochDay,
  filter: ItemFilter = {},
): Promise<ItemBalance[]> {
  return company.books.read(reader => readItemBalances(reader, date, filter));
}
