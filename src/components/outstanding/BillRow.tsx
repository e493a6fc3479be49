import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgedBill } from '../../accounting/ageing';
import { formatDate } from '../../accounting/dates';
import { formatBalance } from '../../accounting/money';
import {
  formatBillAge,
  formatBillReference,
} from '../../services/outstanding/outstandingText';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ReportRow } from '../common/ReportRow';

interface BillStatusProps {
  bill: AgedBill;
  isAdvance: boolean;
}

function BillStatus({ bill, isAdvance }: BillStatusProps): ReactElement {
  const { t } = useTranslation('outstanding');
  if (isAdvance) {
    return <Badge tone="success" label={t('advance')} />;
  }
  return bill.overdueDays > 0 ? (
    <Badge
      tone="danger"
      label={t('bill.overdue', { count: bill.overdueDays })}
    />
  ) : (
    <Badge label={t('bill.due', { date: formatDate(bill.dueDate) })} />
  );
}

interface BillRowProps extends BillStatusProps {
  /** Set in a list of several parties' bills. */
  partyName?: string;
  onPress(): void;
}

export function BillRow({
  bill,
  isAdvance,
  partyName,
  onPress,
}: BillRowProps): ReactElement {
  const { i18n } = useTranslation();
  const reference = formatBillReference(i18n, bill);
  return (
    <ReportRow
      title={partyName ?? reference}
      subtitle={partyName && reference}
      amount={formatBalance(bill.amount)}
      onPress={onPress}
    >
      <View style={styles.details}>
        <AppText variant="caption" color="secondaryText">
          {formatDate(bill.date)} · {formatBillAge(i18n, bill)}
        </AppText>
        <BillStatus bill={bill} isAdvance={isAdvance} />
      </View>
    </ReportRow>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    marginTop: -spacing.tiny,
  },
});
