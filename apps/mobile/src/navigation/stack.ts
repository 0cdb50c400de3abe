import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from '../core/routing/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();
