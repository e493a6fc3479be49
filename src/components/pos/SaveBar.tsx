import type { Paise } from '@lekhapal/workbook';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../accounting/money';
import type { Action } from '../../hooks/useAction';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface SaveBarProps {
  lineCount: number;
  totalAmount: Paise;
  save: Action<[]>;
}

/** The live total and the Save button, in one row that stays above the keyboard. */
export function SaveBar({
  lineCount,
  totalAmount,
  save,
}: SaveBarProps): ReactElement {
  const { t } = useTranslation('pos');
  return (
    <View style={styles.bar}>
      <View aria-live="polite" style={styles.total}>
        <AppText variant="caption" color="secondaryText">
          {t('itemCount', { count: lineCount })}
        </AppText>
        <AppText variant="mediumFigure">{formatRupees(totalAmount)}</AppText>
      </View>
      <Button
        icon={Check}
        label={t('form.save')}
        isLoading={save.isRunning}
        onPress={save.run}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  total: { minWidth: '40%', paddingLeft: spacing.tiny },
  button: { flex: 1 },
});
