import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import {
  createStyleHook,
  iconSizes,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useColors,
} from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** Looks like a search field, and opens the Search screen with the keyboard. */
export function SearchLink(): ReactElement {
  const { t } = useTranslation('search');
  const colors = useColors();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('title')}
      onPress={() => navigation.push('Search')}
      style={styles.field}
    >
      <Search size={iconSizes.medium} color={colors.secondaryText} />
      <AppText
        color="secondaryText"
        numberOfLines={1}
        style={styles.placeholder}
      >
        {t('placeholder')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  placeholder: { flex: 1 },
}));
