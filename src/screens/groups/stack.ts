import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from '@/models/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();
