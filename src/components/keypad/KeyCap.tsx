import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'react-redux';
import type { Key } from '../../core/keypad/keys';
import { feelKey } from '../../services/haptics';
import type { State } from '../../store/state';
import { Icon } from '../Icon';
import { Txt, type Tone } from '../Txt';
import type { Face } from './faces';
import { useStyles } from './styles/Keys.styles';

const PRESS = { shrink: 0.06, fade: 0.35, releaseMs: 140 };

const TONES: Record<Face['look'], Tone> = {
  digit: 'text',
  operator: 'accent',
  equals: 'onAccent',
  function: 'text',
  tool: 'muted',
};

interface Props extends Face {
  /** Chooses the haptic. */
  feel?: Key;
  onPress(): void;
  longPress?: { label: string; run(): void };
}

/** One key. Its press animation runs without a render. */
export function KeyCap({
  look,
  label,
  name,
  icon,
  feel,
  onPress,
  longPress,
}: Props) {
  const styles = useStyles();
  const store = useStore<State>();
  const depth = useSharedValue(0);
  const sunk = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * PRESS.fade,
    transform: [{ scale: 1 - depth.get() * PRESS.shrink }],
  }));
  const felt = (run: () => void) => () => {
    run();
    if (store.getState().settings.haptics) {
      feelKey(feel ?? 'other');
    }
  };
  const large = label === '±' || (look !== 'function' && look !== 'tool');
  return (
    <Pressable
      role="button"
      aria-label={name}
      style={styles.key}
      onPressIn={() => depth.set(1)}
      onPressOut={() => depth.set(withTiming(0, { duration: PRESS.releaseMs }))}
      onPress={felt(onPress)}
      onLongPress={longPress && felt(longPress.run)}
      accessibilityActions={
        longPress && [{ name: 'longpress', label: longPress.label }]
      }
      onAccessibilityAction={longPress?.run}
    >
      <Animated.View style={[styles.cap, styles[look], sunk]}>
        {icon ? (
          <Icon name={icon} tone={TONES[look]} />
        ) : (
          <Txt
            tone={TONES[look]}
            style={large ? styles.largeLabel : styles.smallLabel}
          >
            {label}
          </Txt>
        )}
      </Animated.View>
    </Pressable>
  );
}
