import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PRESS, type KeyButtonProps } from './press';
import { useStyles } from './styles/Keys.styles';

const RELEASE_MS = 140;

/** What a finger presses of a key. Its animation runs on the UI thread, without a render. */
export function KeyButton({
  name,
  selected,
  capStyle,
  onPress,
  longPress,
  children,
}: KeyButtonProps) {
  const depth = useSharedValue(0);
  const sunk = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * PRESS.fade,
    transform: [{ scale: 1 - depth.get() * PRESS.shrink }],
  }));
  return (
    <Pressable
      role="button"
      aria-label={name}
      accessibilityState={{ selected }}
      style={useStyles().key}
      onPressIn={() => depth.set(1)}
      onPressOut={() => depth.set(withTiming(0, { duration: RELEASE_MS }))}
      onPress={onPress}
      onLongPress={longPress?.run}
      accessibilityActions={
        longPress && [{ name: 'longpress', label: longPress.label }]
      }
      onAccessibilityAction={longPress?.run}
    >
      <Animated.View style={[capStyle, sunk]}>{children}</Animated.View>
    </Pressable>
  );
}
