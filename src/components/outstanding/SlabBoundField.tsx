import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SlabForm } from '../../services/outstanding/slabSchema';
import { spacing, textStyles } from '../../theme';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

interface SlabBoundFieldProps {
  control: Control<SlabForm>;
  index: number;
  onRemove?(): void;
}

export function SlabBoundField({
  control,
  index,
  onRemove,
}: SlabBoundFieldProps): ReactElement {
  const { t } = useTranslation('outstanding');
  const position = index + 1;
  return (
    <View style={styles.row}>
      <FormTextField
        control={control}
        name={`bounds.${index}.days`}
        label={t('slabEditor.bound', { position })}
        inputMode="numeric"
        style={styles.field}
      />
      {onRemove && (
        <View style={styles.removeButton}>
          <IconButton
            icon={CircleMinus}
            color="danger"
            label={t('slabEditor.remove', { position })}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  field: { flex: 1 },
  removeButton: { marginTop: textStyles.label.lineHeight + spacing.tiny },
});
