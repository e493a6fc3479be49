import type { RowTarget } from '../../services/financial/balanceRows';
import { useAppNavigation } from '../useAppNavigation';

/** Returns the function that opens what a row of a financial report sums. */
export function useRowNavigation(): (target: RowTarget) => void {
  const navigation = useAppNavigation();
  return target => {
    const { period } = target;
    switch (target.kind) {
      case 'group':
        return navigation.push('GroupSummary', {
          groupId: target.groupId,
          period,
          basis: target.basis,
          hasMovement: target.hasMovement,
        });
      case 'ledger':
        return navigation.push('LedgerStatement', {
          ledgerId: target.ledgerId,
          period,
        });
      case 'stockSummary':
        return navigation.push('StockSummary', { period });
      case 'profitAndLoss':
        return navigation.push('ProfitAndLoss', { period });
      case 'openingBalances':
        return navigation.push('TrialBalance', { period, hasMovement: true });
    }
  };
}
