import type {
  EpochDay,
  Paise,
  Quantity,
  StockDirection,
  TaxType,
  VoucherPrintDetails,
  VoucherType,
} from '@lekhapal/workbook';
import { isPartyRole, type LedgerRole } from './ledgerRoles';
import type { VoucherTotals } from './voucherTotals';

export interface VoucherLedger {
  ledgerId: string;
  name: string;
  role: LedgerRole;
}

export interface MainLedger extends VoucherLedger {
  address: string | null;
  state: string | null;
  gstin: string | null;
}

export interface VoucherEntry extends VoucherLedger {
  taxType: TaxType | null;
  amount: Paise;
  billRef: string | null;
  /** 0 for a ledger that a party must not see, such as a lender's. */
  isVisibleToParties: 0 | 1;
  hsn: string | null;
  gstRate: number | null;
}

/** `hsn` and `gstRate` come from the item's master if the line has none. */
export interface VoucherItem {
  itemId: string;
  name: string;
  description: string | null;
  hsn: string | null;
  gstRate: number | null;
  quantity: Quantity;
  unit: string | null;
  /** In rupees. */
  rate: number | null;
  discountPercent: number | null;
  amount: Paise;
  direction: StockDirection;
  stockQuantity: Quantity;
}

/** A stored voucher with the names of its ledgers and items. */
export interface VoucherDetail {
  voucherId: string;
  number: string;
  type: VoucherType;
  typeName: string | null;
  date: EpochDay;
  isCancelled: boolean;
  /** True if this is one party's share of a voucher, whose entries need not sum to zero. */
  isExtract: boolean;
  reference: string | null;
  narration: string | null;
  printDetails: VoucherPrintDetails;
  /** The voucher's `partyLedgerId` if that is a debtor or creditor. `printDetails` describe that party. */
  namedPartyId: string | null;
  mainLedger: MainLedger | null;
  totals: VoucherTotals;
  entries: VoucherEntry[];
  items: VoucherItem[];
}

/** A voucher's entries on one ledger. */
export interface LedgerPosting extends VoucherLedger {
  amount: Paise;
  bills: { reference: string; amount: Paise }[];
}

/** Returns one posting for each ledger, in the order of its first entry. */
export function getLedgerPostings(entries: VoucherEntry[]): LedgerPosting[] {
  const postings = new Map<string, LedgerPosting>();
  for (const { ledgerId, name, role, amount, billRef } of entries) {
    const posting = postings.get(ledgerId) ?? {
      ledgerId,
      name,
      role,
      amount: 0,
      bills: [],
    };
    posting.amount += amount;
    if (billRef) {
      posting.bills.push({ reference: billRef, amount });
    }
    postings.set(ledgerId, posting);
  }
  return [...postings.values()];
}

/** A delivery note and a cancelled voucher have a party but no entries. */
export function getVoucherParties({
  entries,
  mainLedger,
}: VoucherDetail): VoucherLedger[] {
  const ledgers: VoucherLedger[] =
    entries.length === 0 && mainLedger
      ? [mainLedger]
      : getLedgerPostings(entries);
  return ledgers.filter(ledger => isPartyRole(ledger.role));
}
