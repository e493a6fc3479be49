import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStyleHook,
  iconSizes,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  type Tone,
  useColors,
} from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon: Icon = Info,
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon size={iconSizes.medium} color={colors[tone]} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption">{message}</AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={tone} align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, paddingVertical: spacing.small },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '35%',
    justifyContent: 'center',
  },
}));
