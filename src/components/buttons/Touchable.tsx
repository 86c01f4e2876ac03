import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { styles } from './styles/Touchable.styles';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a button that stays on, such as a segment. */
  selected?: boolean;
}

/** Anything tappable: big enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, selected, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected }}
      aria-pressed={selected}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}
