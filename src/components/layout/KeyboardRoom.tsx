import { useEffect, useState } from 'react';
import {
  Keyboard,
  View,
  type KeyboardEvent,
  type KeyboardMetrics,
  type ViewProps,
} from 'react-native';

/** iOS reports 0 while it cross-fades the keyboard. */
const topOf = (keyboard?: KeyboardMetrics) => keyboard?.screenY || Infinity;

/**
 * Keeps its content above the keyboard, inside a parent that starts at the top
 * of the window. KeyboardAvoidingView misses a keyboard that is already up.
 */
export function KeyboardRoom({ style, ...rest }: ViewProps) {
  const [bottom, setBottom] = useState(0);
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? topOf(Keyboard.metrics()) : Infinity,
  );

  useEffect(() => {
    const show = (event: KeyboardEvent) =>
      setKeyboardTop(topOf(event.endCoordinates));
    const hide = () => setKeyboardTop(Infinity);
    const listeners = [
      Keyboard.addListener('keyboardWillShow', event => {
        Keyboard.scheduleLayoutAnimation(event);
        show(event);
      }),
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardWillHide', hide),
      Keyboard.addListener('keyboardDidHide', hide),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);

  return (
    <View
      testID="keyboard-room"
      style={[style, { paddingBottom: Math.max(0, bottom - keyboardTop) }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setBottom(layout.y + layout.height)
      }
      {...rest}
    />
  );
}
