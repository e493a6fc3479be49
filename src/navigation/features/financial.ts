import type { Period } from '../../accounting/periods';
import { BalanceSheetScreen } from '../../screens/financial/BalanceSheetScreen';
import { GroupSummaryScreen } from '../../screens/financial/GroupSummaryScreen';
import { LedgerStatementScreen } from '../../screens/financial/LedgerStatementScreen';
import { ProfitAndLossScreen } from '../../screens/financial/ProfitAndLossScreen';
import { TrialBalanceScreen } from '../../screens/financial/TrialBalanceScreen';
import { ItemMovementScreen } from '../../screens/stock/ItemMovementScreen';
import { StockSummaryScreen } from '../../screens/stock/StockSummaryScreen';
import type { ReportBasis } from '../../services/financial/balanceRows';
import type { ScreenMap } from '../routes';

export type FinancialRoutes = {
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
};

export const financialScreens: ScreenMap = {
  BalanceSheet: BalanceSheetScreen,
  GroupSummary: GroupSummaryScreen,
  LedgerStatement: LedgerStatementScreen,
  ProfitAndLoss: ProfitAndLossScreen,
  TrialBalance: TrialBalanceScreen,
  ItemMovement: ItemMovementScreen,
  StockSummary: StockSummaryScreen,
};
