import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, radii, shadows, spacing } from '../../theme';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  title?: string;
  /** False for rows that reach the card's edges. */
  hasPadding?: boolean;
}

export function Card({
  title,
  hasPadding = true,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, hasPadding && styles.padded, style]}
    >
      {title ? (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.large,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.medium, padding: spacing.large },
}));
