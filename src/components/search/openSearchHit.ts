import type { AppNavigation } from '../../hooks/useAppNavigation';
import type { ReportName, SearchHit } from '../../services/search/globalSearch';

const REPORT_OPENERS: Record<ReportName, (navigation: AppNavigation) => void> =
  {
    receivables: ({ push }) => push('Outstanding', { side: 'receivable' }),
    payables: ({ push }) => push('Outstanding', { side: 'payable' }),
    balanceSheet: ({ push }) => push('BalanceSheet', {}),
    profitAndLoss: ({ push }) => push('ProfitAndLoss', {}),
    trialBalance: ({ push }) => push('TrialBalance', {}),
    groupSummary: ({ push }) => push('GroupSummary', {}),
    dayBook: ({ push }) => push('DayBook', {}),
    cashBankBook: ({ push }) => push('CashBankBook', {}),
    salesRegister: ({ push }) => push('Register', { kind: 'sales' }),
    purchaseRegister: ({ push }) => push('Register', { kind: 'purchase' }),
    stockSummary: ({ push }) => push('StockSummary', {}),
    posBills: ({ push }) => push('PosBills'),
    ledgers: ({ push }) => push('Masters', { kind: 'ledgers' }),
    items: ({ push }) => push('Masters', { kind: 'items' }),
  };

export function openSearchHit(navigation: AppNavigation, hit: SearchHit): void {
  switch (hit.kind) {
    case 'report':
      return REPORT_OPENERS[hit.id](navigation);
    case 'ledger':
      return navigation.push('LedgerStatement', { ledgerId: hit.id });
    case 'item':
      return navigation.push('ItemMovement', { itemId: hit.id });
    case 'voucher':
      return navigation.push('Voucher', { voucherId: hit.id });
  }
}
