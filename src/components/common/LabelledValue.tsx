import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing } from '../../theme';
import { AppText } from './AppText';

interface LabelledValueProps {
  label: string;
  value: string;
  color?: ColorName;
  isEmphasized?: boolean;
}

/** A line of a card: the label at the left, the value at the right or, if it is long, below. */
export function LabelledValue({
  label,
  value,
  color,
  isEmphasized = false,
}: LabelledValueProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        variant={isEmphasized ? 'strong' : 'body'}
        color={isEmphasized ? 'text' : 'secondaryText'}
      >
        {label}
      </AppText>
      <AppText
        variant={isEmphasized ? 'smallFigure' : 'amount'}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
