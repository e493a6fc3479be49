import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing, type TextVariant } from '../../theme';
import { AppText } from '../common/AppText';

interface DebitCreditColumnsProps {
  debit: string;
  credit: string;
  variant: TextVariant;
  color?: ColorName;
}

/** Two right-aligned columns. Amounts too long for one line move to two, so that neither is cut. */
export function DebitCreditColumns({
  debit,
  credit,
  ...textProps
}: DebitCreditColumnsProps): ReactElement {
  return (
    <View style={styles.columns}>
      <AppText {...textProps} align="right" style={styles.column}>
        {debit}
      </AppText>
      <AppText {...textProps} align="right" style={styles.column}>
        {credit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, minWidth: '50%', paddingLeft: spacing.tiny },
});
