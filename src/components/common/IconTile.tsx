import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type Tone, useColors } from '../../theme';

const ICON_TO_TILE_RATIO = 0.55;

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  /** Fills the tile with the tone's colour instead of its tint. */
  isSolid?: boolean;
}

export function IconTile({
  icon: Icon,
  tone = 'primary',
  size = 32,
  isSolid = false,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isSolid ? colors[tone] : colors[`${tone}Tint`];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon
        size={Math.round(size * ICON_TO_TILE_RATIO)}
        color={isSolid ? colors.inverseText : colors[tone]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
