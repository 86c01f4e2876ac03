import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach(listener => listener.remove());
}

/** Whether the system's keyboard takes room from the screen. In a browser it never does. */
export const useKeyboardShown = (): boolean =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
