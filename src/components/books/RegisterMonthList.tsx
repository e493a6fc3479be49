import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '../../accounting/dates';
import { formatRupees } from '../../accounting/money';
import type { Period } from '../../accounting/periods';
import type { RegisterMonth } from '../../services/books/register';
import { ReportList } from '../common/ReportList';
import { ReportRow } from '../common/ReportRow';
import { GstFigures } from './GstFigures';
import { NoVouchers } from './NoVouchers';
import { PosSubtotal } from './PosSubtotal';

interface RegisterMonthListProps {
  months: RegisterMonth[];
  totals: ReactNode;
  onPressMonth(period: Period): void;
}

export function RegisterMonthList({
  months,
  totals,
  onPressMonth,
}: RegisterMonthListProps): ReactElement {
  const { t } = useTranslation(['books', 'common']);

  function renderRow(month: RegisterMonth): ReactElement {
    return (
      <ReportRow
        isEmphasized
        title={formatMonth(month.period.from)}
        subtitle={t('voucherCount', { count: month.voucherCount })}
        amount={formatRupees(month.totalAmount)}
        onPress={() => onPressMonth(month.period)}
      >
        <GstFigures amounts={month} />
        <PosSubtotal total={month} />
      </ReportRow>
    );
  }

  return (
    <ReportList
      rows={months}
      renderRow={renderRow}
      getRowKey={month => String(month.period.from)}
      headings={[t('register.month'), t('common:columns.amount')]}
      totals={totals}
      emptyState={<NoVouchers />}
    />
  );
}
