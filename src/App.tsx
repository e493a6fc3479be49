import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { type AppProps, AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { createStyleHook, useIsDark } from './theme';

export function App(props: AppProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.root}>
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <AppProviders {...props}>
        <RootNavigator />
      </AppProviders>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
