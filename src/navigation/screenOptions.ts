import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Screens draw their own header. */
export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
