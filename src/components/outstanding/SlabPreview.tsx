import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createSlabs } from '../../accounting/ageing';
import { formatSlab } from '../../services/outstanding/outstandingText';
import { spacing } from '../../theme';
import { Badge } from '../common/Badge';

export function SlabPreview({
  bounds,
}: {
  bounds: readonly number[];
}): ReactElement {
  const { i18n } = useTranslation();
  return (
    <View style={styles.badges}>
      {createSlabs(bounds).map(slab => (
        <Badge
          key={slab.minAge}
          tone="primary"
          label={formatSlab(i18n, slab)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny },
});
