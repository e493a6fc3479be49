import type { Paise } from '@lekhapal/workbook';
import type { TFunction } from 'i18next';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../accounting/money';
import type { BillLine } from '../../accounting/pos/billDetails';
import {
  type LineNumbers,
  parseLineNumbers,
} from '../../accounting/pos/lineNumbers';
import { formatRate } from '../../documents/printFormats';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { formatCaption } from '../common/formatCaption';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface LineSummaryProps {
  line: BillLine;
  amount: Paise;
  isExpanded: boolean;
  onPress(): void;
  onRemove(): void;
}

/** `2 Nos × 100.00 · 5% off · GST 18%` */
function describeLine(
  t: TFunction<'pos'>,
  { quantity, rate, discountPercent, gstRate }: LineNumbers,
  unit: string | null,
): string {
  const quantityText = unit ? `${quantity} ${unit}` : quantity;
  return formatCaption([
    `${quantityText} × ${formatRate(rate)}`,
    discountPercent > 0 && t('form.discountNote', { percent: discountPercent }),
    gstRate > 0 && t('form.gstNote', { percent: gstRate }),
  ]);
}

/** A press shows or hides the line's inputs. */
export function LineSummary({
  line,
  amount,
  isExpanded,
  onPress,
  onRemove,
}: LineSummaryProps): ReactElement {
  const { t } = useTranslation('pos');
  const numbers = parseLineNumbers(line);
  return (
    <View style={styles.row}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.summary}
      >
        <View style={styles.heading}>
          <AppText variant="strong" numberOfLines={2} style={styles.name}>
            {line.name}
          </AppText>
          <AppText variant="smallFigure">{formatRupees(amount)}</AppText>
        </View>
        <AppText
          variant="caption"
          color={numbers ? 'secondaryText' : 'warning'}
        >
          {numbers
            ? describeLine(t, numbers, line.unit)
            : t('form.incompleteLine')}
        </AppText>
      </Touchable>
      <IconButton
        icon={X}
        color="secondaryText"
        label={t('form.removeItem', { name: line.name })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.large,
    paddingVertical: spacing.small,
  },
  heading: { flexDirection: 'row', gap: spacing.small },
  name: { flex: 1 },
});
