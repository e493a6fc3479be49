import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii } from '../../theme';
import { AppText } from './AppText';

interface InitialDiscProps {
  name: string;
  size?: number;
}

export function InitialDisc({
  name,
  size = 48,
}: InitialDiscProps): ReactElement {
  const styles = useStyles();
  const [initial] = Array.from(name.toUpperCase());
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <AppText variant="mediumFigure" color="inverseText">
        {initial}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
