import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { StackParamList } from './routes';

export const Stack = createNativeStackNavigator<StackParamList>();

export const stackScreenOptions: NativeStackNavigationOptions = { headerShown: false };

/** Slides up like a modal. A native iOS modal would cover the screens and toasts that it opens. */
export const cameraScreenOptions: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
