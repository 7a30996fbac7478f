import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/constants/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Each screen draws its own `ScreenHeader`, in the app's font and its role's colour. */
export const STACK_OPTIONS = { headerShown: false };
