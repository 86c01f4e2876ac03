import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { onHardwareKey } from '../services/device/hardwareKeys';
import { CoveredContext } from './useOverlay';

/** Listens only while the screen is in front, with nothing open over it. */
export function useHardwareKeys(listener: (name: string) => void): void {
  const focused = useIsFocused();
  const covered = useContext(CoveredContext);
  const onKey = useEffectEvent(listener);
  useEffect(
    () =>
      focused && !covered ? onHardwareKey(name => onKey(name)) : undefined,
    [focused, covered],
  );
}
