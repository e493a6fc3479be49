import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BillDetails } from '../../accounting/pos/billDetails';
import { parseTypedNumber } from '../../accounting/pos/lineNumbers';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';

const COMMON_GST_RATES = [0, 5, 18, 40];

/** Shortcuts that fill in the GST field of the line at `index`. */
export function GstRateChips({ index }: { index: number }): ReactElement {
  const { t } = useTranslation('pos');
  const { control, setValue } = useFormContext<BillDetails>();
  const name = `lines.${index}.gstRate` as const;
  const selectedRate = parseTypedNumber(useWatch({ control, name }) ?? '');
  return (
    <View style={styles.row}>
      <AppText variant="label" color="secondaryText" style={styles.label}>
        GST
      </AppText>
      {COMMON_GST_RATES.map(percent => (
        <Chip
          key={percent}
          label={`${percent}%`}
          accessibilityLabel={t('form.gstNote', { percent })}
          isSelected={percent === selectedRate}
          onPress={() =>
            setValue(name, String(percent), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  label: { flex: 1 },
});
