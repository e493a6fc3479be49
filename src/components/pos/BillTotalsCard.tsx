import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRupees } from '../../accounting/money';
import type { BillListTotals } from '../../services/pos/billList';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { CaptionFigures } from '../common/CaptionFigures';
import { Card } from '../common/Card';

export function BillTotalsCard({
  totals,
}: {
  totals: BillListTotals;
}): ReactElement | null {
  const { t } = useTranslation('pos');
  if (totals.billCount === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="secondaryText">
        {t('list.billCount', { count: totals.billCount })}
      </AppText>
      <AppText variant="largeFigure" color="primary">
        {formatRupees(totals.totalAmount)}
      </AppText>
      <CaptionFigures
        figures={totals.payments
          .filter(({ amount }) => amount !== 0)
          .map(({ paymentMode, amount }) => ({
            label: t(`paymentModes.${paymentMode}`),
            value: formatRupees(amount),
          }))}
      />
      {totals.pendingAmount > 0 && (
        <AppText variant="caption" color="warning">
          {t('list.pending', { amount: formatRupees(totals.pendingAmount) })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, marginBottom: spacing.tiny },
});
