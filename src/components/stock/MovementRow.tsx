import type { Paise, Quantity } from '@lekhapal/workbook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../accounting/money';
import { formatQuantity } from '../../accounting/quantities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { describeVoucherRow } from '../../services/reports/voucherText';
import type { ItemMovementRow } from '../../services/stock/itemMovement';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ReportRow } from '../common/ReportRow';

interface FlowLineProps {
  direction: 'inward' | 'outward';
  quantity: Quantity;
  value: Paise;
  unit: string | null;
}

function FlowLine({
  direction,
  quantity,
  value,
  unit,
}: FlowLineProps): ReactElement | null {
  const { t } = useTranslation('stock');
  if (quantity === 0 && value === 0) {
    return null;
  }
  return (
    <View style={styles.flow}>
      <AppText
        variant="amount"
        color={direction === 'inward' ? 'success' : 'warning'}
      >
        {`${t(direction)} ${formatQuantity(quantity, unit)}`}
      </AppText>
      <AppText variant="amount" color="neutral">
        {formatRupees(value)}
      </AppText>
    </View>
  );
}

interface MovementRowProps {
  row: ItemMovementRow;
  unit: string | null;
}

/** A stock journal can move one item both ways, and then has two lines. */
export function MovementRow({ row, unit }: MovementRowProps): ReactElement {
  const { i18n } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ReportRow
      {...describeVoucherRow(i18n, row)}
      amount={formatQuantity(row.runningBalance, unit)}
      onPress={() => navigation.push('Voucher', { voucherId: row.voucherId })}
    >
      <FlowLine
        direction="inward"
        quantity={row.inwardQuantity}
        value={row.inwardValue}
        unit={unit}
      />
      <FlowLine
        direction="outward"
        quantity={row.outwardQuantity}
        value={row.outwardValue}
        unit={unit}
      />
    </ReportRow>
  );
}

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.medium },
});
