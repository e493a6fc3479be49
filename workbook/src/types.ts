/** An integer amount of money. Debit is positive. */
export type Paise = number;

/** A calendar date with no time zone, as the number of days since 1970-01-01. */
export type EpochDay = number;

/** An integer quantity in units of 1 / `QUANTITY_SCALE`, so that sums are exact. */
export type Quantity = number;

/** Tally keeps at most four decimal places of a quantity. */
export const QUANTITY_SCALE = 10_000;

export type Cell = string | number | boolean | null;
export type SheetRows = Cell[][];

/** A spreadsheet's rows by sheet title. This is also the JSON file format. */
export type WorkbookSheets = Record<string, SheetRows>;

export const GROUP_NATURES = [
  'asset',
  'liability',
  'income',
  'expense',
] as const;
export type GroupNature = (typeof GROUP_NATURES)[number];

export const VOUCHER_TYPES = [
  'sales',
  'purchase',
  'receipt',
  'payment',
  'journal',
  'contra',
  'creditNote',
  'debitNote',
  'stock',
] as const;
export type VoucherType = (typeof VOUCHER_TYPES)[number];

export const TAX_TYPES = ['cgst', 'sgst', 'igst', 'cess'] as const;
export type TaxType = (typeof TAX_TYPES)[number];

export const STOCK_DIRECTIONS = ['in', 'out'] as const;
export type StockDirection = (typeof STOCK_DIRECTIONS)[number];

export interface Company {
  companyId: string;
  name: string;
  /** The first day of the first financial year. */
  fyStart: EpochDay;
  /** The date of the opening balances. */
  booksFrom: EpochDay;
  inventoryIntegrated: boolean;
  address?: string;
  state?: string;
  gstin?: string;
  pan?: string;
  email?: string;
  phone?: string;
  bankName?: string;
  bankAccountNumber?: string;
  bankIfsc?: string;
  bankBranch?: string;
  upiId?: string;
}

/** The keys of the Company sheet that describe the export and not the company. */
export interface ExportStatus {
  revision?: string;
  /** An ISO 8601 timestamp. */
  exportedAt?: string;
  exportState?: 'writing' | 'complete';
}

export interface Group {
  id: string;
  name: string;
  parentId?: string;
  nature: GroupNature;
  /** Tally's predefined name, which survives a rename. Defaults to `name`. */
  reservedName: string;
  affectsGrossProfit: boolean;
}

export interface Ledger {
  id: string;
  name: string;
  /** Absent only for Profit & Loss A/c. */
  groupId?: string;
  openingBalance: Paise;
  /** E.164 numbers, such as `+919876543210`. */
  mobileNumbers: string[];
  gstin?: string;
  address?: string;
  state?: string;
  pan?: string;
  creditDays?: number;
  taxType?: TaxType;
}

export interface StockGroup {
  name: string;
  parentName?: string;
}

export interface StockItem {
  id: string;
  name: string;
  groupName?: string;
  unit?: string;
  hsn?: string;
  /** A percentage, such as 18. */
  gstRate?: number;
  openingQuantity: Quantity;
  openingValue: Paise;
}

export interface OpeningBill {
  ledgerId: string;
  billRef: string;
  date: EpochDay;
  amount: Paise;
  dueDate?: EpochDay;
}

export interface Entry {
  ledgerId: string;
  amount: Paise;
  billRef?: string;
  dueDate?: EpochDay;
  /** Set for services and taxed charges, as is `gstRate`. */
  hsn?: string;
  gstRate?: number;
}

export interface InventoryLine {
  itemId: string;
  /** The printed quantity. */
  quantity: Quantity;
  /** The printed rate in rupees. It can have more than two decimals, and no report sums it. */
  rate?: number;
  discountPercent?: number;
  gstRate?: number;
  /** The printed taxable value, normally positive. */
  amount: Paise;
  hsn?: string;
  description?: string;
  /** With `stockQuantity` and `stockValue`, the stock effect. A return is negative. */
  direction: StockDirection;
  stockQuantity: Quantity;
  stockValue: Paise;
}

export interface PartyAddress {
  name?: string;
  address?: string;
  gstin?: string;
  state?: string;
}

/** Dates in this object are `YYYY-MM-DD` text. */
export interface DispatchDetails {
  deliveryNote?: string;
  deliveryNoteDate?: string;
  paymentTerms?: string;
  otherReferences?: string;
  orderNumber?: string;
  orderDate?: string;
  documentNumber?: string;
  carrier?: string;
  destination?: string;
  billOfLading?: string;
  vehicleNumber?: string;
  deliveryTerms?: string;
}

/** Dates in this object are `YYYY-MM-DD` text. */
export interface EwayDetails {
  date?: string;
  validUntil?: string;
  supplyType?: string;
  mode?: string;
  distanceKm?: string;
  transporterId?: string;
  transporterName?: string;
  vehicleNumber?: string;
  dispatchFrom?: string;
  shipTo?: string;
}

/** The fields of a voucher that only printed documents use. */
export interface VoucherPrintDetails {
  placeOfSupply?: string;
  reverseCharge?: boolean;
  irn?: string;
  ackNo?: string;
  ackDate?: EpochDay;
  qrPayload?: string;
  ewayNo?: string;
  buyer?: PartyAddress;
  consignee?: PartyAddress;
  dispatch?: DispatchDetails;
  eway?: EwayDetails;
}

export interface Voucher {
  id: string;
  /** Empty for an unnumbered voucher. Numbers can repeat. */
  number: string;
  type: VoucherType;
  date: EpochDay;
  typeName?: string;
  partyLedgerId?: string;
  narration?: string;
  reference?: string;
  cancelled: boolean;
  printDetails?: VoucherPrintDetails;
  entries: Entry[];
  inventoryLines: InventoryLine[];
}

/** Tally's own closing balance of a ledger. */
export interface LedgerBalance {
  ledgerId: string;
  date: EpochDay;
  amount: Paise;
}

/** Tally's own closing stock of an item. */
export interface StockBalance {
  itemId: string;
  date: EpochDay;
  quantity: Quantity;
  value: Paise;
}

/** The parsed content of one workbook, with every default applied. */
export interface Books {
  company: Company;
  groups: Group[];
  ledgers: Ledger[];
  stockGroups: StockGroup[];
  stockItems: StockItem[];
  openingBills: OpeningBill[];
  vouchers: Voucher[];
  ledgerBalances: LedgerBalance[];
  stockBalances: StockBalance[];
}

export type Masters = Pick<
  Books,
  'groups' | 'ledgers' | 'stockGroups' | 'stockItems' | 'openingBills'
>;

export type Balances = Pick<Books, 'ledgerBalances' | 'stockBalances'>;

export interface ManifestRow {
  sheet: string;
  /** Excludes the header row. */
  rowCount: number;
  digest: string;
}

/** A Set of ids, or a Map keyed by id. */
export type IdLookup = Pick<ReadonlySet<string>, 'has'>;

/** The masters that vouchers and balances may refer to. */
export interface KnownIds {
  ledgerIds: IdLookup;
  itemIds: IdLookup;
}
