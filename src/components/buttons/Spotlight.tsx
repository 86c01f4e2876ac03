import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from './styles/Buttons.styles';

const PULSE = { faintest: 0.25, ms: 700, halves: 8 };

/** A ring around its parent. It pulses a few times, then stays. */
export function Spotlight() {
  const styles = useStyles();
  const still = useReducedMotion();
  const strength = useSharedValue(1);
  useEffect(() => {
    if (!still) {
      strength.set(
        withRepeat(
          withTiming(PULSE.faintest, { duration: PULSE.ms }),
          PULSE.halves,
          true,
        ),
      );
    }
  }, [still, strength]);
  const pulse = useAnimatedStyle(() => ({ opacity: strength.get() }));
  return <Animated.View testID="spotlight" style={[styles.spotlight, pulse]} />;
}
