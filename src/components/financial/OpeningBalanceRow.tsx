import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBalance } from '../../accounting/money';
import { getFinancialYear, type Period } from '../../accounting/periods';
import type { LedgerPeriodBalance } from '../../database/books/balanceQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { ReportRow } from '../common/ReportRow';

interface OpeningBalanceRowProps {
  balance: LedgerPeriodBalance;
  period: Period;
}

/** Opens the report that closes with this balance, if the books have an earlier day. */
export function OpeningBalanceRow({
  balance,
  period,
}: OpeningBalanceRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { booksFrom, fyStart } = useCompanyOverview();

  function openEarlierPeriod(): void {
    const to = period.from - 1;
    const earlierPeriod = { from: getFinancialYear(to, fyStart).from, to };
    if (balance.role === 'profitAndLoss') {
      // A year's profit reaches this ledger without a voucher, so only the Balance Sheet shows it.
      navigation.push('BalanceSheet', { period: earlierPeriod });
    } else {
      navigation.push('LedgerStatement', {
        ledgerId: balance.ledgerId,
        period: earlierPeriod,
      });
    }
  }

  return (
    <ReportRow
      isEmphasized
      title={t('columns.openingBalance')}
      amount={formatBalance(balance.openingBalance)}
      onPress={period.from > booksFrom ? openEarlierPeriod : undefined}
    />
  );
}
