import {
  PAISE_PER_RUPEE,
  QUANTITY_SCALE,
  type Company,
  type Entry,
  type Group,
  type InventoryLine,
  type Ledger,
  type Paise,
  type Quantity,
  type StockItem,
  type Voucher,
  type VoucherType,
} from '@lekhapal/workbook';

export const INVOICE_TYPES: VoucherType[] = [
  'sales',
  'purchase',
  'creditNote',
  'debitNote',
];

/** `YYYY-MM-DD` */
type IsoDate = string;
type Rupees = number;

export type JournalGroup = Partial<
  Pick<Group, 'name' | 'nature' | 'affectsGrossProfit'>
> & { parent?: string };

export type JournalLedger = Partial<Omit<Ledger, 'id' | 'groupId'>> & {
  group?: string;
  mobile?: string;
};

type JournalItem = Partial<Omit<StockItem, 'id' | 'groupName'>> & {
  group?: string;
};

export type JournalEntry = [
  ledger: string,
  amount: Rupees,
  details?: Pick<Entry, 'billRef' | 'hsn' | 'gstRate'> & { dueDate?: IsoDate },
];

export type JournalItemLine = Partial<Omit<InventoryLine, 'itemId'>> & {
  item: string;
  quantity: number;
};

export interface JournalVoucher extends Partial<
  Omit<Voucher, 'date' | 'partyLedgerId' | 'entries' | 'inventoryLines'>
> {
  date: IsoDate;
  party?: string;
  entries?: Record<string, Rupees> | JournalEntry[];
  items?: JournalItemLine[];
}

/** Books as an accountant writes them: rupees with debit positive, plain quantities, and names as ids. */
export interface Journal {
  company?: Partial<Omit<Company, 'fyStart' | 'booksFrom'>> & {
    fyStart?: IsoDate;
    booksFrom?: IsoDate;
  };
  /** A string is the parent group. A parent comes before its children. */
  groups?: Record<string, string | JournalGroup>;
  /** A string is the ledger's group. */
  ledgers?: Record<string, string | JournalLedger>;
  /** The parent of each nested stock group. */
  stockGroups?: Record<string, string>;
  items?: Record<string, JournalItem>;
  openingBills?: {
    ledger: string;
    billRef: string;
    date: IsoDate;
    amount: Rupees;
    dueDate?: IsoDate;
  }[];
  vouchers?: JournalVoucher[];
  ledgerBalances?: { ledger: string; date: IsoDate; amount: Rupees }[];
  stockBalances?: {
    item: string;
    date: IsoDate;
    quantity: number;
    value: Rupees;
  }[];
}

export function toPaise(rupees: Rupees): Paise {
  // Adding zero converts negative zero to zero.
  return Math.round(rupees * PAISE_PER_RUPEE) + 0;
}

export function toQuantity(unitCount: number): Quantity {
  return Math.round(unitCount * QUANTITY_SCALE) + 0;
}
