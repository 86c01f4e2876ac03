import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/text/Icon';
import { useStyles } from '../styles/Tape.styles';

interface Props {
  /** A checkbox stands for one entry, and a button for several. */
  role: 'checkbox' | 'button';
  label: string;
  selected: boolean;
  onPress(): void;
}

const ICONS = {
  checkbox: ['circle-outline', 'check-circle'],
  button: [
    'checkbox-multiple-blank-circle-outline',
    'checkbox-multiple-marked-circle',
  ],
} as const;

export function SelectBox({ role, label, selected, onPress }: Props) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(role === 'checkbox' ? { 'aria-checked': selected } : { selected })}
      style={useStyles().check}
      onPress={onPress}
    >
      <Icon
        name={ICONS[role][selected ? 1 : 0]}
        tone={selected ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}
