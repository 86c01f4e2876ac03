import { useStore } from 'react-redux';
import type { Key } from '../../core/keypad/keys';
import { feelKey } from '../../services/device/haptics';
import type { State } from '../../store/state';
import { Spotlight } from '../buttons/Spotlight';
import { Icon } from '../text/Icon';
import { ThemedText, type Tone } from '../text/ThemedText';
import type { Face } from './faces';
import { KeyButton } from './KeyButton';
import type { KeyButtonProps } from './press';
import { useStyles } from './styles/Keys.styles';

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

interface Props
  extends Face,
    Pick<KeyButtonProps, 'selected' | 'onPress' | 'longPress'> {
  /** Chooses the haptic. */
  feel?: Key;
  highlighted?: boolean;
}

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
  const felt = (run: () => void) => () => {
    run();
    if (store.getState().settings.haptics) {
      feelKey(feel ?? 'other');
    }
  };
  const isLarge = look === 'digit' || look === 'operator' || look === 'equals';
  const symbolStyle = isLarge ? styles.largeLabel : styles.smallLabel;
  return (
    <KeyButton
      name={name}
      selected={selected}
      capStyle={[styles.cap, styles[look], selected && styles.chosen]}
      onPress={felt(onPress)}
      longPress={longPress && { ...longPress, run: felt(longPress.run) }}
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
    </KeyButton>
  );
}
