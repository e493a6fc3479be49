import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  type ColorName,
  MAX_FONT_SCALE,
  textStyles,
  type TextVariant,
  useColors,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
