import type { Company } from '@lekhapal/workbook';
import {
  type BillDetails,
  type BillParty,
  BLANK_BILL_DETAILS,
} from '../../accounting/pos/billDetails';
import {
  type PosBill,
  selectLatestSavedBill,
} from '../../database/account/posBillQueries';
import type { CompanyContext } from '../companyContext';
import type { LedgerMaster } from '../masters/ledgerMasters';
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

export function copyBillParty({
  ledgerId,
  name,
  address,
  state,
  gstin,
}: LedgerMaster): BillParty {
  return { ledgerId, name, address, state, gstin };
}
