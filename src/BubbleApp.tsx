import { BaseNavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type AppProps, AppProviders } from './AppProviders';
import type { BubbleScreenProps } from './platform/bubble';
import { BubbleScreen } from './screens/bubble/BubbleScreen';

/** The root of the bubble's translucent activity. It has no routes, but the query hooks need a navigation context. */
export function BubbleApp({
  runtime,
  store,
  chatTitle,
  app,
}: AppProps & BubbleScreenProps): ReactElement {
  return (
    <AppProviders runtime={runtime} store={store}>
      <BaseNavigationContainer>
        <BubbleScreen chatTitle={chatTitle} app={app} />
      </BaseNavigationContainer>
    </AppProviders>
  );
}
