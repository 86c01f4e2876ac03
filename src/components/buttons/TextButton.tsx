import { ThemedText, type Tone } from '../text/ThemedText';
import { Spotlight } from './Spotlight';
import { useStyles } from './styles/Buttons.styles';
import { Touchable } from './Touchable';

const TONES = {
  filled: 'onAccent',
  outlined: 'accent',
  quiet: 'muted',
  bare: 'accent',
  danger: 'error',
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

interface TextButtonProps extends ButtonProps {
  look?: keyof typeof TONES;
  /** The accessible name, where the label alone would be ambiguous. */
  name?: string;
  highlighted?: boolean;
  /** For a button that stays on. */
  selected?: boolean;
}

export function TextButton({
  label,
  look = 'filled',
  name,
  highlighted,
  ...rest
}: TextButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={name ?? label}
      style={[styles.button, styles[look], rest.selected && styles.selected]}
      {...rest}
    >
      {highlighted && <Spotlight />}
      <ThemedText
        variant={look === 'quiet' ? 'overline' : 'action'}
        tone={TONES[look]}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}
