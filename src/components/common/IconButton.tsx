import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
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
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'primary',
  isLoading = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isLoading}
      onPress={onPress}
      style={styles.button}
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
});
