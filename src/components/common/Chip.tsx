import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  iconSizes,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  type Tone,
  useColors,
} from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  tone?: Tone;
  icon?: LucideIcon;
  /** Shows a chevron, for a chip that opens a picker. */
  opensPicker?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  tone = 'neutral',
  icon: Icon,
  opensPicker = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const colors = useColors();
  const foreground = isSelected ? 'inverseText' : tone;
  const backgroundColor = isSelected ? colors.primary : colors[`${tone}Tint`];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {Icon && <Icon size={iconSizes.small} color={colors[foreground]} />}
        <AppText
          variant="label"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {opensPicker && (
          <ChevronDown size={iconSizes.small} color={colors[foreground]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.pill,
  },
  label: { maxWidth: 240 },
});
