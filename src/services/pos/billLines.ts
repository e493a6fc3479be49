import type { BillDetails, BillLine } from '../../accounting/pos/billDetails';
import {
  getDefaultRate,
  getExclusiveRate,
} from '../../accounting/pos/lineValues';
import { selectLatestBillWithItem } from '../../database/account/posBillQueries';
import type { ItemMaster } from '../../database/books/masterQueries';
import { selectLastSaleRate } from '../../database/books/posQueries';
import type { CompanyContext } from '../companyContext';
import { getItemPage } from '../masters/itemMasters';
import type { Page } from '../page';
import { getPosCompany, getSeller } from './posCompany';

/** A stock item or, with a null `itemId`, a name that the user typed. */
export type BillableItem = Pick<BillLine, 'itemId' | 'name' | 'unit' | 'hsn'> &
  Pick<ItemMaster, 'gstRate'>;

export async function getBillableItemPage(
  company: CompanyContext,
  searchText: string,
  cursor: number | null,
): Promise<Page<BillableItem, number>> {
  return getItemPage(await getPosCompany(company), searchText, cursor);
}

/** Returns the item's rate on the bill, unless it was free. */
function findBilledRate(
  { lines, ratesIncludeTax }: BillDetails,
  itemId: string,
): number | undefined {
  return lines
    .filter(line => line.itemId === itemId)
    .map(line => getExclusiveRate(line, ratesIncludeTax))
    .find(rate => rate > 0);
}

/** Takes the later of Tally's last sale and the last POS bill. On the same day, the POS bill wins. */
async function getLastSaleRate(
  company: CompanyContext,
  itemId: string,
): Promise<number | null> {
  const { account, books } = await getPosCompany(company);
  const tallySale = await books.read(reader =>
    selectLastSaleRate(reader, itemId, account.runtime.getToday()),
  );
  const bill = await account.database.read(reader =>
    selectLatestBillWithItem(
      reader,
      company.companyId,
      itemId,
      tallySale?.date ?? 0,
    ),
  );
  const billedRate = bill && findBilledRate(bill.details, itemId);
  return billedRate ?? tallySale?.rate ?? null;
}

/** Returns a line of one unit at the item's last sale rate. */
export async function createBillLine(
  company: CompanyContext,
  item: BillableItem,
  ratesIncludeTax: boolean,
): Promise<BillLine> {
  const { itemId, name, unit, hsn } = item;
  const seller = await getSeller(company);
  const gstRate = seller.gstin ? String(item.gstRate ?? '') : '';
  const lastSaleRate =
    itemId === null ? null : await getLastSaleRate(company, itemId);
  return {
    itemId,
    name,
    unit,
    hsn,
    lastSaleRate,
    gstRate,
    quantity: '1',
    rate: getDefaultRate({ lastSaleRate, gstRate }, ratesIncludeTax),
    discountPercent: '',
  };
}
