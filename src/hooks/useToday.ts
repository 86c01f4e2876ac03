import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { localDay } from '../core/calendar';
import { onForegroundChange } from '../services/device/connection';

/** The local day, read again whenever the screen or the app comes to the front. */
export function useToday(): string {
  useIsFocused();
  return useSyncExternalStore(onForegroundChange, () => localDay(new Date()));
}
