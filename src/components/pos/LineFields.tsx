import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BillDetails } from '../../accounting/pos/billDetails';
import {
  findInvalidNumberName,
  type LineNumberName,
} from '../../accounting/pos/lineNumbers';
import { spacing, textStyles } from '../../theme';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { GstRateChips } from './GstRateChips';

interface LineFieldsProps {
  index: number;
  chargesGst: boolean;
  ratesIncludeTax: boolean;
  onStepQuantity(step: 1 | -1): void;
}

export function LineFields({
  index,
  chargesGst,
  ratesIncludeTax,
  onStepQuantity,
}: LineFieldsProps): ReactElement {
  const { t } = useTranslation('pos');
  const { control, getValues } = useFormContext<BillDetails>();
  const [autoFocusName] = useState(() =>
    findInvalidNumberName(getValues(`lines.${index}`)),
  );

  function renderField(name: LineNumberName, label: string): ReactElement {
    return (
      <FormTextField
        autoFocus={name === autoFocusName}
        selectTextOnFocus={name !== autoFocusName}
        control={control}
        name={`lines.${index}.${name}`}
        inputMode="decimal"
        label={label}
        style={name === 'rate' ? styles.wideField : styles.field}
      />
    );
  }

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        {renderField('quantity', t('form.quantity'))}
        <View style={styles.steppers}>
          <IconButton
            icon={CircleMinus}
            label={t('form.decrease')}
            onPress={() => onStepQuantity(-1)}
          />
          <IconButton
            icon={CirclePlus}
            label={t('form.increase')}
            onPress={() => onStepQuantity(1)}
          />
        </View>
        {renderField(
          'rate',
          chargesGst && ratesIncludeTax
            ? t('form.inclusiveRate')
            : t('form.rate'),
        )}
      </View>
      <View style={[styles.row, styles.spaced]}>
        {renderField('discountPercent', t('form.discount'))}
        {chargesGst && renderField('gstRate', t('form.gstRate'))}
      </View>
      {chargesGst && <GstRateChips index={index} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.small,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  spaced: { gap: spacing.small },
  field: { flex: 2 },
  wideField: { flex: 3 },
  steppers: {
    flexDirection: 'row',
    marginRight: spacing.tiny,
    paddingTop: textStyles.label.lineHeight + spacing.tiny,
  },
});
