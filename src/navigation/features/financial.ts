import type { Period } from '../../accounting/periods';
import type { ScreenMap } from '../routes';

export type FinancialRoutes = {
  BalanceSheet: { period?: Period };
  ProfitAndLoss: { period?: Period };
  TrialBalance: { period?: Period };
  GroupSummary: { groupId?: string; period?: Period };
  LedgerStatement: { ledgerId: string; period?: Period };
  StockSummary: { groupName?: string; period?: Period };
  ItemMovement: { itemId: string; period?: Period };
};

export const financialScreens: ScreenMap = {};
