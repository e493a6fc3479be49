import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { useIsDark } from '../theme';
import type { RouteName } from './routes';
import { SCREENS } from './screens';

const Stack = createStackNavigator();

/** Each screen draws its own header. */
const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};

interface ScreenStackProps {
  initialRoute: { name: RouteName; params?: object };
}

/** `children` render beside the screens and can navigate. */
export function ScreenStack({
  initialRoute,
  children,
}: PropsWithChildren<ScreenStackProps>): ReactElement {
  return (
    <NavigationContainer
      theme={useIsDark() ? DarkTheme : DefaultTheme}
      initialState={{ routes: [initialRoute] }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS).map(([name, component]) => (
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
