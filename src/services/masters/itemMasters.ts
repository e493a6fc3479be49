import type { Paise, Quantity } from '@lekhapal/workbook';
import {
  type ItemMaster,
  selectItemMaster,
  selectItemMasters,
} from '../../database/books/masterQueries';
import type { CompanyContext } from '../companyContext';
import type { Page } from '../page';
import {
  ALL_ROWS,
  createOffsetPage,
  getPageRange,
} from '../reports/offsetPage';
import { getItemBalances } from '../stock/itemBalances';

/** The closing figures are as of today. */
export interface ItemDetails extends ItemMaster {
  closingQuantity: Quantity;
  closingValue: Paise;
}

/** Returns items by name. The search covers the name, the stock group and the HSN code. */
export async function getItemPage(
  company: CompanyContext,
  searchText: string,
  cursor: number | null,
): Promise<Page<ItemMaster, number>> {
  const range = getPageRange(cursor);
  const rows = await company.books.read(reader =>
    selectItemMasters(reader, searchText, range),
  );
  return createOffsetPage(rows, range);
}

export function getAllItems(
  company: CompanyContext,
  searchText: string,
): Promise<ItemMaster[]> {
  return company.books.read(reader =>
    selectItemMasters(reader, searchText, ALL_ROWS),
  );
}

/** Returns null if the company has no item with `itemId`. */
export async function getItemDetails(
  company: CompanyContext,
  itemId: string,
): Promise<ItemDetails | null> {
  const today = company.account.runtime.getToday();
  const item = await company.books.read(reader =>
    selectItemMaster(reader, itemId),
  );
  const [balance] = await getItemBalances(company, today, { itemId });
  if (!item || !balance) {
    return null;
  }
  const { closingQuantity, closingValue } = balance;
  return { ...item, closingQuantity, closingValue };
}
