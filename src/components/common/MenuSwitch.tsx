import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../../theme';
import { MenuRowContent, type MenuRowContentProps } from './MenuRowContent';
import { Touchable } from './Touchable';

interface MenuSwitchProps extends MenuRowContentProps {
  value: boolean;
  onChange(value: boolean): void;
  /** Say why in `description`. */
  isDisabled?: boolean;
}

/** The whole row is the touch target; the `Switch` only shows the value. */
export function MenuSwitch({
  value,
  onChange,
  isDisabled = false,
  ...content
}: MenuSwitchProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <MenuRowContent {...content}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={isDisabled}
            thumbColor={value ? colors.primary : colors.secondaryText}
            trackColor={{ false: colors.border, true: colors.primaryTrack }}
          />
        </View>
      </MenuRowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
