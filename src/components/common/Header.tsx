import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export const MIN_HEADER_HEIGHT = 56;

export interface HeaderProps {
  /** An element replaces the title text. */
  title: string | ReactElement;
  subtitle?: string;
  /** `IconButton`s at the right. */
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Read once: `canGoBack` is true for the first screen too while another one covers it.
  const [hasBackButton] = useState(navigation.canGoBack);
  return (
    <View
      style={[
        styles.header,
        !hasBackButton && styles.withoutBackButton,
        !actions && styles.withoutActions,
      ]}
    >
      {hasBackButton && (
        <IconButton
          icon={ArrowLeft}
          color="text"
          label={t('back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {subtitle ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.tiny,
  },
  withoutBackButton: { paddingLeft: spacing.large },
  withoutActions: { paddingRight: spacing.large },
  titles: { flex: 1 },
});
