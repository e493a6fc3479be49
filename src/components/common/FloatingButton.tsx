import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import {
  createStyleHook,
  radii,
  shadows,
  spacing,
  useColors,
} from '../../theme';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  onPress(): void;
}

/** Floats at the bottom right of its parent. */
export function FloatingButton({
  label,
  onPress,
}: FloatingButtonProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Plus size={28} color={colors.inverseText} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    position: 'absolute',
    right: spacing.extraLarge,
    bottom: spacing.extraLarge,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
