import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

export interface MenuRowContentProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** The layout of a row in a `MenuGroup`. `children` appear at the right. */
export function MenuRowContent({
  label,
  description,
  icon,
  tone,
  children,
}: PropsWithChildren<MenuRowContentProps>): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="strong">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  texts: { flex: 1 },
});
