import type { ComponentType } from 'react';
import { AccountScreen } from '../screens/auth/AccountScreen';
import { LoginScreen } from '../screens/auth/LoginScreen';
import { AccessibilityConsentScreen } from '../screens/autoSend/AccessibilityConsentScreen';
import { AutoSendSettingsScreen } from '../screens/autoSend/AutoSendSettingsScreen';
import { DiagnosticsScreen } from '../screens/autoSend/DiagnosticsScreen';
import { CashBankBookScreen } from '../screens/books/CashBankBookScreen';
import { DayBookScreen } from '../screens/books/DayBookScreen';
import { RegisterScreen } from '../screens/books/RegisterScreen';
import { BotKeywordsScreen } from '../screens/bot/BotKeywordsScreen';
import { BotLogScreen } from '../screens/bot/BotLogScreen';
import { BotPreviewScreen } from '../screens/bot/BotPreviewScreen';
import { BotSettingsScreen } from '../screens/bot/BotSettingsScreen';
import { CompanyPickerScreen } from '../screens/companies/CompanyPickerScreen';
import { PartyDocumentsScreen } from '../screens/documents/PartyDocumentsScreen';
import { PrintConfigScreen } from '../screens/documents/PrintConfigScreen';
import { BalanceSheetScreen } from '../screens/financial/BalanceSheetScreen';
import { GroupSummaryScreen } from '../screens/financial/GroupSummaryScreen';
import { LedgerStatementScreen } from '../screens/financial/LedgerStatementScreen';
import { ProfitAndLossScreen } from '../screens/financial/ProfitAndLossScreen';
import { TrialBalanceScreen } from '../screens/financial/TrialBalanceScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ItemMasterScreen } from '../screens/masters/ItemMasterScreen';
import { LedgerMasterScreen } from '../screens/masters/LedgerMasterScreen';
import { MastersScreen } from '../screens/masters/MastersScreen';
import { AgeingSlabsScreen } from '../screens/outstanding/AgeingSlabsScreen';
import { OutstandingScreen } from '../screens/outstanding/OutstandingScreen';
import { PartyOutstandingScreen } from '../screens/outstanding/PartyOutstandingScreen';
import { PosBillFormScreen } from '../screens/pos/PosBillFormScreen';
import { PosBillScreen } from '../screens/pos/PosBillScreen';
import { PosBillsScreen } from '../screens/pos/PosBillsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShareQueueScreen } from '../screens/shareQueue/ShareQueueScreen';
import { ItemMovementScreen } from '../screens/stock/ItemMovementScreen';
import { StockSummaryScreen } from '../screens/stock/StockSummaryScreen';
import { SyncLogScreen } from '../screens/sync/SyncLogScreen';
import { VoucherScreen } from '../screens/vouchers/VoucherScreen';
import type { RouteName, ScreenProps } from './routes';

export const SCREENS: {
  [Name in RouteName]: ComponentType<ScreenProps<Name>>;
} = {
  Login: LoginScreen,
  CompanyPicker: CompanyPickerScreen,
  SyncLog: SyncLogScreen,

  Home: HomeScreen,
  DayBook: DayBookScreen,
  CashBankBook: CashBankBookScreen,
  Register: RegisterScreen,

  BalanceSheet: BalanceSheetScreen,
  GroupSummary: GroupSummaryScreen,
  LedgerStatement: LedgerStatementScreen,
  ProfitAndLoss: ProfitAndLossScreen,
  TrialBalance: TrialBalanceScreen,
  ItemMovement: ItemMovementScreen,
  StockSummary: StockSummaryScreen,

  Outstanding: OutstandingScreen,
  PartyOutstanding: PartyOutstandingScreen,
  AgeingSlabs: AgeingSlabsScreen,
  Masters: MastersScreen,
  LedgerMaster: LedgerMasterScreen,
  ItemMaster: ItemMasterScreen,
  Search: SearchScreen,

  Voucher: VoucherScreen,
  PartyDocuments: PartyDocumentsScreen,
  PrintConfig: PrintConfigScreen,

  PosBills: PosBillsScreen,
  PosBillForm: PosBillFormScreen,
  PosBill: PosBillScreen,

  BotSettings: BotSettingsScreen,
  BotKeywords: BotKeywordsScreen,
  BotPreview: BotPreviewScreen,
  BotLog: BotLogScreen,
  ShareQueue: ShareQueueScreen,
  AutoSendSettings: AutoSendSettingsScreen,
  AccessibilityConsent: AccessibilityConsentScreen,
  Diagnostics: DiagnosticsScreen,

  Settings: SettingsScreen,
  Account: AccountScreen,
};
