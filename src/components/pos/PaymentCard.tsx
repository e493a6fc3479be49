import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TaxedAmounts } from '../../accounting/gst';
import { formatRupees } from '../../accounting/money';
import { getBillCharges } from '../../accounting/pos/billAmounts';
import {
  type BillDetails,
  PAYMENT_MODES,
} from '../../accounting/pos/billDetails';
import { spacing } from '../../theme';
import { LabelledValue } from '../common/LabelledValue';
import { MenuGroup } from '../common/MenuGroup';
import { SegmentedControl } from '../common/SegmentedControl';

interface PaymentCardProps {
  totals: TaxedAmounts;
  chargesGst: boolean;
}

export function PaymentCard({
  totals,
  chargesGst,
}: PaymentCardProps): ReactElement {
  const { t } = useTranslation(['pos', 'common']);
  const { field } = useController<BillDetails, 'paymentMode'>({
    name: 'paymentMode',
    rules: { deps: 'walkInName' },
  });
  return (
    <MenuGroup title={t('form.payment')}>
      <View style={styles.modes}>
        <SegmentedControl
          options={PAYMENT_MODES.map(value => ({
            value,
            label: t(`paymentModes.${value}`),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      </View>
      <View style={styles.totals}>
        <LabelledValue
          label={chargesGst ? t('form.taxableValue') : t('form.subtotal')}
          value={formatRupees(totals.taxableAmount)}
        />
        {getBillCharges(totals).map(({ name, amount }) => (
          <LabelledValue key={name} label={name} value={formatRupees(amount)} />
        ))}
        <LabelledValue
          isEmphasized
          label={t('common:columns.total')}
          value={formatRupees(totals.totalAmount)}
        />
      </View>
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  modes: { padding: spacing.medium },
  totals: {
    gap: spacing.tiny,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
});
