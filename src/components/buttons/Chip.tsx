import { View } from 'react-native';
import { Icon } from '../text/Icon';
import { ThemedText } from '../text/ThemedText';
import { useStyles } from './styles/Chip.styles';
import type { ButtonProps } from './TextButton';
import { Touchable } from './Touchable';

interface Props extends ButtonProps {
  /** The accessible name, where the label alone would be ambiguous. */
  name?: string;
  selected?: boolean;
  /** It opens a list of choices. */
  opens?: boolean;
}

/** A small choice. Its tick takes no room, so that its neighbours stay put. */
export function Chip({ label, name, opens, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={name ?? label}
      style={[styles.chip, rest.selected && styles.chosen]}
      {...rest}
    >
      <ThemedText
        variant="smallStrong"
        tone={rest.selected ? 'accent' : 'muted'}
        style={styles.label}
      >
        {label}
      </ThemedText>
      {opens && <Icon name="chevron-down" tone="muted" size="sm" />}
      {rest.selected && (
        <View style={styles.tick}>
          <Icon name="check-bold" tone="accent" size="xs" />
        </View>
      )}
    </Touchable>
  );
}
