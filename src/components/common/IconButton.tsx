import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { showInfoToast } from '../../hooks/toasts';
import {
  type ColorName,
  iconSizes,
  MIN_TOUCH_SIZE,
  useColors,
} from '../../theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read out by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isLoading?: boolean;
  /** Disables the action. A press shows this text as a toast. */
  disabledReason?: string;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'primary',
  isLoading = false,
  disabledReason,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const isUnavailable = disabledReason !== undefined;
  return (
    <Touchable
      aria-label={label}
      aria-disabled={isUnavailable}
      accessibilityHint={disabledReason}
      // An explicit `false` would override `aria-disabled`.
      disabled={isLoading || undefined}
      onPress={isUnavailable ? () => showInfoToast(disabledReason) : onPress}
      style={[styles.button, isUnavailable && styles.unavailable]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon size={iconSizes.large} color={colors[color]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unavailable: { opacity: 0.45 },
});
