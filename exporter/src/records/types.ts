/**
 * Tally's objects after parsing. They refer to masters by name and keep quantities as text, because
 * the masters that resolve both can come in a later file. Amounts are debit positive.
 */
import type {
  Company,
  EpochDay,
  Paise,
  TaxType,
  VoucherPrintDetails,
} from '@lekhapal/workbook';
import type { Loader } from '../compressValue';

/** A value that applies from a date. An absent `value` means that it is inherited from then on. */
export interface DatedValue<Value> {
  from: EpochDay;
  value?: Value;
}

export interface TaxHistory {
  hsnHistory?: DatedValue<string>[];
  gstRateHistory?: DatedValue<number>[];
}

export interface TaxDetails {
  hsn?: string;
  gstRate?: number;
}

export type BankDetails = Pick<
  Company,
  'bankName' | 'bankAccountNumber' | 'bankIfsc' | 'bankBranch'
>;

export interface CompanyRecord extends Pick<
  Company,
  'name' | 'address' | 'state' | 'gstin' | 'pan' | 'email' | 'phone'
> {
  guid?: string;
  financialYearStart?: EpochDay;
  booksFrom?: EpochDay;
  lastVoucherDate?: EpochDay;
  isInventoryIntegrated?: boolean;
  voucherAlterId?: number;
  masterAlterId?: number;
}

/** Every optional field of a master is undefined when empty, lists included, so that copies can merge. */
export interface MasterRecord {
  name: string;
  /** The file and line, for error messages. */
  location: string;
  guid?: string;
  parentName?: string;
  reservedName?: string;
}

export interface GroupRecord extends MasterRecord {
  isRevenue?: boolean;
  isDeemedPositive?: boolean;
  affectsGrossProfit?: boolean;
}

export interface LedgerRecord extends MasterRecord, TaxHistory {
  openingBalance?: Paise;
  isForeign?: boolean;
  mobile?: string;
  countryCode?: string;
  gstin?: string;
  address?: string;
  state?: string;
  pan?: string;
  creditDays?: number;
  dutyHead?: TaxType;
  bankDetails?: BankDetails;
  openingBills?: {
    billRef: string;
    date?: EpochDay;
    amount: Paise;
    dueDate?: EpochDay;
  }[];
  closingValues?: { date: EpochDay; amount: Paise }[];
}

export interface StockGroupRecord extends MasterRecord, TaxHistory {}

export interface StockItemRecord extends StockGroupRecord {
  unitText?: string;
  openingQuantityText?: string;
  openingValue?: Paise;
  openingBatches?: Pick<BatchRecord, 'batchKey' | 'quantityText'>[];
  costingMethod?: string;
}

export interface MasterRecords {
  groups: GroupRecord[];
  ledgers: LedgerRecord[];
  voucherTypes: MasterRecord[];
  stockGroups: StockGroupRecord[];
  stockItems: StockItemRecord[];
  godowns: MasterRecord[];
}

export interface EntryRecord extends TaxDetails {
  ledgerName: string;
  amount: Paise;
  billRef?: string;
  dueDate?: EpochDay;
  isForeign?: boolean;
  /** The entry posts item lines, which carry the tax details. */
  hasItems?: boolean;
}

/** The part of an item line that is in one godown and batch. */
export interface BatchRecord {
  godownName?: string;
  /** Identifies the godown and batch. Absent if the XML names no godown. */
  batchKey?: string;
  trackingNumber?: string;
  quantityText?: string;
  amount: Paise;
}

export interface ItemLineRecord extends TaxDetails {
  itemName: string;
  isInward: boolean;
  amount: Paise;
  actualQuantityText?: string;
  billedQuantityText?: string;
  rateText?: string;
  discountPercent?: number;
  description?: string;
  /** The sales or purchase ledger that the line posts to. */
  ledgerName?: string;
  /** At least one. */
  batches: BatchRecord[];
}

export interface VoucherRecord {
  /** Tally's GUID. It is empty if the XML has none, until the source derives an id. */
  id: string;
  /** The file and line, for error messages. */
  location?: string;
  typeName: string;
  number: string;
  date: EpochDay;
  /** An optional or deleted voucher is `excluded`. Only a `posted` voucher has lines. */
  status: 'posted' | 'cancelled' | 'excluded';
  partyLedgerName?: string;
  narration?: string;
  reference?: string;
  printDetails?: VoucherPrintDetails;
  entries: EntryRecord[];
  itemLines: ItemLineRecord[];
}

/** Tally's own closing balances, which only a running Tally gives with a date. */
export interface BalanceRecords {
  ledgers: {
    name: string;
    date: EpochDay;
    amount: Paise;
    isForeign: boolean;
  }[];
  stockItems: {
    name: string;
    date: EpochDay;
    quantityText?: string;
    value: Paise;
  }[];
}

/** Everything that a source reads for one company. */
export interface CompanyRecords {
  company: CompanyRecord;
  /** The date of the opening balances in `masters`. */
  booksFrom: EpochDay;
  masters: MasterRecords;
  /** The vouchers of each calendar month, oldest month first. */
  voucherMonths: Loader<VoucherRecord[]>[];
  balances: BalanceRecords;
}
