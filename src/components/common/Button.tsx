import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {
  type ColorName,
  iconSizes,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useColors,
} from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: 'inverseText', background: 'primary' },
  secondary: {
    foreground: 'primary',
    background: 'primaryTint',
    border: 'border',
  },
  danger: { foreground: 'danger', background: 'dangerTint', border: 'border' },
  text: { foreground: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isLoading?: boolean;
  /** Use only if the screen already shows the reason; otherwise use `disabledReason`. */
  isDisabled?: boolean;
  /** Disables the button and appears below it. */
  disabledReason?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  const isUnavailable = isDisabled || disabledReason !== undefined;
  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        disabled={isUnavailable || isLoading}
        onPress={onPress}
        style={[
          styles.button,
          background && { backgroundColor: colors[background] },
          border && [styles.outlined, { borderColor: colors[border] }],
          isUnavailable && styles.unavailable,
        ]}
      >
        {isLoading && <ActivityIndicator color={colors[foreground]} />}
        {!isLoading && Icon && (
          <Icon size={iconSizes.medium} color={colors[foreground]} />
        )}
        <AppText
          variant="button"
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {disabledReason !== undefined && (
        <AppText variant="caption" color="secondaryText" align="center">
          {disabledReason}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.medium,
  },
  outlined: { borderWidth: 1 },
  unavailable: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
