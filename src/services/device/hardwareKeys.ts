import { NativeEventEmitter, NativeModules } from 'react-native';

/**
 * Keys of a hardware keyboard, named as the DOM's `KeyboardEvent.key`. The
 * native module counts listeners and captures nothing while there are none.
 * It leaves text fields, modifier shortcuts, Tab and Space to the system.
 */
export function onHardwareKey(listener: (key: string) => void): () => void {
  const subscription = new NativeEventEmitter(
    NativeModules.HardwareKeys,
  ).addListener('hardwareKey', key => listener(String(key)));
  return () => subscription.remove();
}
