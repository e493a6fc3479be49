import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

/** Small labelled figures that wrap as whole units. */
export function CaptionFigures({
  figures,
}: {
  figures: { label: string; value: string }[];
}): ReactElement {
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <AppText key={label} variant="caption" color="secondaryText">
          {label} <AppText variant="caption">{value}</AppText>
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.medium,
  },
});
