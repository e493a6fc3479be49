import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumTaxes } from '../../accounting/gst';
import { formatRupees } from '../../accounting/money';
import type { VoucherDetail } from '../../accounting/voucherDetail';
import { buildFields } from '../../documents/fieldView';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { LabelledValue } from '../common/LabelledValue';

export function VoucherSummaryCard({
  voucher,
}: {
  voucher: VoucherDetail;
}): ReactElement {
  const { t } = useTranslation('documents');
  const { totals, printDetails, mainLedger } = voucher;
  const taxAmount = sumTaxes(totals);
  const fields = buildFields({
    [t('voucher.taxableValue')]: taxAmount
      ? formatRupees(totals.taxableAmount)
      : null,
    [t('voucher.gst')]: taxAmount ? formatRupees(taxAmount) : null,
    [t('voucher.reference')]: voucher.reference,
    [t('voucher.ewayBill')]: printDetails.ewayNo,
    [t('voucher.irn')]: printDetails.irn,
    [t('voucher.narration')]: voucher.narration,
  });
  return (
    <Card>
      <View style={styles.heading}>
        {voucher.isCancelled && (
          <Badge tone="danger" label={t('voucher.cancelled')} />
        )}
        {mainLedger && <AppText variant="heading">{mainLedger.name}</AppText>}
        <AppText variant="largeFigure" color="primary">
          {formatRupees(totals.totalAmount)}
        </AppText>
      </View>
      {fields.map(field => (
        <LabelledValue key={field.label} {...field} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.tiny },
});
