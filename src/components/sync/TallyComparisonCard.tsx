import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TallyComparison } from '../../services/sync/tallyComparison';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import {
  MenuRowContent,
  type MenuRowContentProps,
} from '../common/MenuRowContent';
import { ExpandableRows } from './ExpandableRows';
import { TallyDifferenceRow } from './TallyDifferenceRow';

export function TallyComparisonCard({
  checkedCount,
  uncheckedCount,
  differences,
}: TallyComparison): ReactElement {
  const { t } = useTranslation('sync');

  function getSummary(): MenuRowContentProps {
    if (checkedCount === 0) {
      return {
        icon: Scale,
        tone: 'neutral',
        label: t('comparison.unavailable'),
        description: t('comparison.unavailableHint'),
      };
    }
    const description = t('comparison.counts', {
      checked: checkedCount,
      unchecked: uncheckedCount,
    });
    return differences.length === 0
      ? {
          icon: BadgeCheck,
          tone: 'success',
          label: t('comparison.matches'),
          description,
        }
      : {
          icon: TriangleAlert,
          tone: 'danger',
          label: t('comparison.differs', { count: differences.length }),
          description,
        };
  }

  return (
    <Card hasPadding={false} style={styles.card}>
      <MenuRowContent {...getSummary()} />
      {differences.length > 0 && (
        <View style={styles.differences}>
          <AppText color="secondaryText">{t('comparison.advice')}</AppText>
          <ExpandableRows
            rows={differences}
            renderRow={difference => (
              <TallyDifferenceRow difference={difference} />
            )}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.tiny },
  differences: {
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.medium,
  },
});
