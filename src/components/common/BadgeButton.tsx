import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

interface BadgeButtonProps extends ComponentProps<typeof Badge> {
  onPress(): void;
  accessibilityLabel?: string;
}

/** A `Badge` with a full-size touch target. */
export function BadgeButton({
  onPress,
  accessibilityLabel,
  ...badgeProps
}: BadgeButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Badge {...badgeProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
