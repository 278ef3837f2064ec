import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { StackRoutes } from '@/models/routes';

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;
export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Whether the screen of `navigation` is pushed on the stack, as opposed to being a tab. */
export function isInStack(navigation: AppNavigation): boolean {
  return navigation.getState().type === 'stack';
}
