import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useTheme } from '../theme/theme';

/** The stacks style the status bar, because `<StatusBar>` has no effect with the iOS 27 SDK. */
export const useStackOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  statusBarStyle: useTheme().colors.dark ? 'light' : 'dark',
});
