import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { createStyleHook, spacing } from '../../theme';
import { Header, type HeaderProps } from './Header';

interface ScreenFrameProps extends HeaderProps {
  /** Search and filters, which stay below the header while the content scrolls. */
  toolbar?: ReactNode;
  /** Buttons, which stay above the keyboard and the system's navigation bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  toolbar,
  footer,
  children,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const keyboardHeight = useKeyboardHeight();
  return (
    <View style={[styles.frame, { paddingBottom: keyboardHeight }]}>
      <SafeAreaView style={styles.frame}>
        <Header {...headerProps} />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        <View style={styles.content}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: { flex: 1, backgroundColor: colors.card },
  toolbar: {
    gap: spacing.tiny,
    paddingHorizontal: spacing.medium,
    paddingBottom: spacing.tiny,
  },
  content: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  footer: {
    gap: spacing.small,
    padding: spacing.medium,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
