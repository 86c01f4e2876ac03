import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { createDoubleTapGuard } from '../../core/doubleTap';
import { useStyles } from './styles/AppShell.styles';

const touchOf = ({ nativeEvent }: GestureResponderEvent) => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  time: nativeEvent.timestamp,
});

/** Takes a stray second tap for itself, so that no control below gets it. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [guard] = useState(
    createDoubleTapGuard<GestureResponderEvent['target']>,
  );
  return (
    <View
      testID="double-tap-guard"
      style={useStyles().fill}
      onStartShouldSetResponderCapture={event =>
        guard.start(touchOf(event), event.target)
      }
      onTouchEndCapture={event => guard.end(touchOf(event))}
    >
      {children}
    </View>
  );
}
