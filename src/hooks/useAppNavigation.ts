import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { RouteParameters } from '../navigation/routes';

export type AppNavigation = StackNavigationProp<RouteParameters>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
