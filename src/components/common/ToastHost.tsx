import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastProps,
} from 'react-native-toast-message';
import { shadows, spacing, type Tone } from '../../theme';
import { Card } from './Card';
import { MIN_HEADER_HEIGHT } from './Header';
import { MenuRowContent } from './MenuRowContent';

function renderToast(tone: Tone, icon: LucideIcon, message = ''): ReactElement {
  return (
    <Card aria-live="polite" hasPadding={false} style={styles.toast}>
      <MenuRowContent tone={tone} icon={icon} label={message} />
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast('success', CircleCheck, text1),
  info: ({ text1 }) => renderToast('primary', Info, text1),
  error: ({ text1 }) => renderToast('danger', CircleAlert, text1),
};

/** Shows toasts below the header, so that its buttons can still be pressed. */
export function ToastHost(
  props: Pick<ToastProps, 'onShow' | 'onHide'>,
): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      {...props}
      config={TOAST_CONFIG}
      topOffset={insets.top + MIN_HEADER_HEIGHT + spacing.small}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: '92%', boxShadow: shadows.floating },
});
