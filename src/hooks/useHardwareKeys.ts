import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { onHardwareKey } from '../services/device/hardwareKeys';
import { useAppSelector } from './useStore';

/** Listens only while the screen is in front, with nothing open over it. */
export function useHardwareKeys(listener: (name: string) => void): void {
  const focused = useIsFocused();
  const covered = useAppSelector(state => state.ui.overlays > 0);
  const onKey = useEffectEvent(listener);
  useEffect(
    () =>
      focused && !covered ? onHardwareKey(name => onKey(name)) : undefined,
    [focused, covered],
  );
}
