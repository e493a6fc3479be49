import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { useIsDark } from '../theme';
import type { RouteName, ScreenMap } from './routes';

const Stack = createStackNavigator();

/** Each screen draws its own header. */
const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};

interface ScreenStackProps {
  screens: ScreenMap;
  initialRoutes: (InitialState['routes'][number] & { name: RouteName })[];
}

/** `children` render beside the screens and can navigate. */
export function ScreenStack({
  screens,
  initialRoutes,
  children,
}: PropsWithChildren<ScreenStackProps>): ReactElement {
  return (
    <NavigationContainer
      theme={useIsDark() ? DarkTheme : DefaultTheme}
      initialState={{ routes: initialRoutes }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
