import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from '../core/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();
