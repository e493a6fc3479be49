import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, useColors } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint: string;
  tone?: Tone;
  action?: { label: string; onPress(): void; isLoading?: boolean };
}

export function EmptyState({
  icon: Icon,
  title,
  hint,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Icon size={36} color={colors[tone]} />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.extraLarge,
  },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.small,
    borderRadius: radii.pill,
  },
  button: { minWidth: 160, marginTop: spacing.small },
});
