import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'react-redux';
import type { Key } from '../../core/keypad/keys';
import { feelKey } from '../../services/device/haptics';
import type { State } from '../../store/state';
import { Spotlight } from '../buttons/Spotlight';
import { Icon } from '../text/Icon';
import { ThemedText, type Tone } from '../text/ThemedText';
import type { Face } from './faces';
import { useStyles } from './styles/Keys.styles';

const PRESS = { shrink: 0.06, fade: 0.35, releaseMs: 140 };

/** A word, such as SEND, fills its key and cannot grow. */
const WORD = /[A-Z]{4}/;

const TONES: Record<Face['look'], Tone> = {
  digit: 'text',
  operator: 'accent',
  equals: 'onAccent',
  function: 'text',
  tool: 'muted',
  choice: 'accent',
};

interface Props extends Face {
  /** Chooses the haptic. */
  feel?: Key;
  /** For a key that stays on, such as a tip percentage. */
  selected?: boolean;
  highlighted?: boolean;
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
  selected,
  highlighted,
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
  const isLarge = look === 'digit' || look === 'operator' || look === 'equals';
  const symbolStyle = isLarge ? styles.largeLabel : styles.smallLabel;
  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-pressed={selected}
      accessibilityState={{ selected }}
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
      <Animated.View
        style={[styles.cap, styles[look], selected && styles.chosen, sunk]}
      >
        {highlighted && <Spotlight />}
        {icon ? (
          <Icon name={icon} tone={TONES[look]} />
        ) : (
          <ThemedText
            tone={TONES[look]}
            style={WORD.test(label) ? styles.wordLabel : symbolStyle}
          >
            {label}
          </ThemedText>
        )}
      </Animated.View>
    </Pressable>
  );
}
