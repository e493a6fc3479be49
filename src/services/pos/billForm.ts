import type { Company } from '@lekhapal/workbook';
import {
  type BillDetails,
  type BillLine,
  type BillParty,
  BLANK_BILL_DETAILS,
} from '../../accounting/pos/billDetails';
import {
  getDefaultRate,
  getExclusiveRate,
} from '../../accounting/pos/lineValues';
import {
  type PosBill,
  selectLatestBillWithItem,
  selectLatestSavedBill,
} from '../../database/account/posBillQueries';
import type { ItemMaster } from '../../database/books/masterQueries';
import { selectLastSaleRate } from '../../database/books/posQueries';
import type { CompanyContext } from '../companyContext';
import { getItemPage } from '../masters/itemMasters';
import type { LedgerMaster } from '../masters/ledgerMasters';
import type { Page } from '../page';
import { getPosCompany, getSeller } from './posCompany';
import { getBill } from './storedBills';

export interface BillFormSource {
  /** The firm's newest books. */
  posCompany: CompanyContext;
  seller: Company;
  /** Null for a new bill. */
  bill: PosBill | null;
  initialDetails: BillDetails;
}

/** A stock item or, with a null `itemId`, a name that the user typed. */
export type BillableItem = Pick<BillLine, 'itemId' | 'name' | 'unit' | 'hsn'> &
  Pick<ItemMaster, 'gstRate'>;

/** A new bill enters rates in the same way as the latest one. */
export async function getBillFormSource(
  company: CompanyContext,
  billId?: number,
): Promise<BillFormSource> {
  const bill = billId === undefined ? null : await getBill(company, billId);
  const latestBill = await company.account.database.read(reader =>
    selectLatestSavedBill(reader, company.companyId),
  );
  return {
    posCompany: await getPosCompany(company),
    seller: await getSeller(company),
    bill,
    initialDetails: bill?.details ?? {
      ...BLANK_BILL_DETAILS,
      ratesIncludeTax: latestBill?.details.ratesIncludeTax ?? false,
    },
  };
}

export async function getBillableItemPage(
  company: CompanyContext,
  searchText: string,
  cursor: number | null,
): Promise<Page<BillableItem, number>> {
  return getItemPage(await getPosCompany(company), searchText, cursor);
}

export function copyBillParty({
  ledgerId,
  name,
  address,
  state,
  gstin,
}: LedgerMaster): BillParty {
  return { ledgerId, name, address, state, gstin };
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
