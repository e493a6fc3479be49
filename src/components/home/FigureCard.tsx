import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStyleHook,
  radii,
  spacing,
  type Tone,
  useColors,
} from '../../theme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

interface FigureCardProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  value: string;
  caption: string;
  onPress(): void;
}

export function FigureCard({
  icon,
  tone,
  label,
  value,
  caption,
  onPress,
}: FigureCardProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value}. ${caption}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <View style={styles.heading}>
        <IconTile isSolid icon={icon} tone={tone} />
        <AppText variant="label" color="neutral" style={styles.label}>
          {label}
        </AppText>
      </View>
      <AppText variant="largeFigure">{value}</AppText>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    padding: spacing.medium,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginBottom: spacing.small,
  },
  label: { flex: 1 },
}));
