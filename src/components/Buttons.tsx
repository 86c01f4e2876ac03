import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spotlight } from './Spotlight';
import { useStyles } from './styles/Buttons.styles';
import { Tap } from './Tap';
import { Txt, type Tone } from './Txt';

const TONES = {
  filled: 'onAccent',
  outlined: 'accent',
  quiet: 'muted',
  bare: 'accent',
  danger: 'error',
} satisfies Record<string, Tone>;

interface ButtonProps {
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
    <Tap
      aria-label={name ?? label}
      style={[styles.button, styles[look], rest.selected && styles.selected]}
      {...rest}
    >
      {highlighted && <Spotlight />}
      <Txt
        variant={look === 'quiet' ? 'overline' : 'action'}
        tone={TONES[look]}
        style={styles.label}
      >
        {label}
      </Txt>
    </Tap>
  );
}

export function IconButton({
  icon,
  tone,
  label,
  ...rest
}: ButtonProps & { icon: IconName; tone?: Tone }) {
  const styles = useStyles();
  return (
    <Tap aria-label={label} style={styles.icon} {...rest}>
      <Icon name={icon} tone={tone} />
    </Tap>
  );
}

/** Buttons side by side, which wrap when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}
