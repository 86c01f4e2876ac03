import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left alone, NetInfo asks an outside host every minute whether it is online.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown connection counts as online. */
export const onConnection = (listener: (online: boolean) => void) =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false));

export const inForeground = (): boolean =>
  AppState.currentState !== 'background';

export function onForegroundChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
