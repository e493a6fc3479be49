import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../theme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(colors => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
