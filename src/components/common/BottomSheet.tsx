import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  /** False if `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Keeps the full height while a search changes the content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** Open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  isScrollable = true,
  isFullHeight = false,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay position="bottom" onClose={onClose}>
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { paddingBottom: insets.bottom + spacing.small },
        ]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon={X}
            color="secondaryText"
            label={t('close')}
            onPress={onClose}
          />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(colors => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.tiny,
    paddingLeft: spacing.large,
  },
  title: { flex: 1, marginVertical: spacing.small },
  content: {
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.small,
  },
}));
