import type { EpochDay } from '@lekhapal/workbook';
import type { VoucherType } from '@lekhapal/workbook';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Period } from '../accounting/periods';
import type { PartyReportRequest } from '../services/documents/documentRequest';
import type { ReportBasis } from '../services/financial/balanceRows';

type VoucherListParameters = {
  period?: Period;
  voucherType?: VoucherType;
  ledgerId?: string;
};

export type RouteParameters = {
  Login: undefined;
  CompanyPicker: undefined;
  SyncLog: undefined;

  Home: undefined;
  DayBook: VoucherListParameters;
  CashBankBook: { period?: Period };
  Register: VoucherListParameters & { kind: 'sales' | 'purchase' };

  BalanceSheet: { period?: Period };
  ProfitAndLoss: { period?: Period };
  TrialBalance: { period?: Period; hasMovement?: boolean };
  GroupSummary: {
    groupId?: string;
    period?: Period;
    basis?: ReportBasis;
    hasMovement?: boolean;
  };
  LedgerStatement: { ledgerId: string; period?: Period };
  StockSummary: { groupName?: string; period?: Period };
  ItemMovement: { itemId: string; period?: Period };

  Outstanding: { side: 'receivable' | 'payable'; overdueOnly?: boolean };
  PartyOutstanding: { ledgerId: string; asOfDate?: EpochDay };
  AgeingSlabs: undefined;
  Masters: { kind?: 'ledgers' | 'items' };
  LedgerMaster: { ledgerId: string };
  ItemMaster: { itemId: string };
  Search: undefined;

  Voucher: {
    voucherId: string;
    /** The ledger whose report opened the voucher. */
    ledgerId?: string;
  };
  PartyDocuments: { request: PartyReportRequest };
  PrintConfig: undefined;

  PosBills: undefined;
  PosBillForm: { billId?: number };
  PosBill: { billId: number };

  BotSettings: undefined;
  BotKeywords: undefined;
  BotPreview: undefined;
  BotLog: undefined;
  ShareQueue: undefined;
  AutoSendSettings: undefined;
  /** The bubble uses the service too, so consent does not always turn Auto-send on. */
  AccessibilityConsent: { enablesAutoSend: boolean };
  Diagnostics: undefined;

  Settings: undefined;
  Account: undefined;
};

export type RouteName = keyof RouteParameters;

export type ScreenProps<Name extends RouteName> = StackScreenProps<
  RouteParameters,
  Name
>;
