import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

interface HeroSectionProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
}

/** The centred introduction at the top of a card that has no padding. */
export function HeroSection({
  icon,
  tone,
  title,
  description,
  children,
}: PropsWithChildren<HeroSectionProps>): ReactElement {
  return (
    <View style={styles.section}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {description}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.extraLarge,
  },
});
