import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../accounting/dates';
import { formatRupees } from '../../accounting/money';
import { getCustomerName } from '../../accounting/pos/billDetails';
import type {
  BillStatus,
  PosBill,
} from '../../database/account/posBillQueries';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { formatCaption } from '../common/formatCaption';

const STATUS_TONES: Record<BillStatus, Tone> = {
  draft: 'warning',
  saved: 'primary',
  inTally: 'success',
  cancelled: 'danger',
};

export function BillSummary({ bill }: { bill: PosBill }): ReactElement {
  const { t } = useTranslation('pos');
  const { details, status } = bill;
  const isCancelled = status === 'cancelled';
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <AppText variant="strong" numberOfLines={2} style={styles.text}>
          {getCustomerName(details) || t('walkIn')}
        </AppText>
        <AppText
          variant="smallFigure"
          color={isCancelled ? 'secondaryText' : 'text'}
          style={isCancelled && styles.cancelled}
        >
          {formatRupees(bill.totals.totalAmount)}
        </AppText>
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {formatCaption([
            bill.number || t('itemCount', { count: details.lines.length }),
            formatDate(bill.date),
            t(`paymentModes.${details.paymentMode}`),
          ])}
        </AppText>
        <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.tiny,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
