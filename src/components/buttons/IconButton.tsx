import { Icon, type IconName } from '../text/Icon';
import type { Tone } from '../text/ThemedText';
import { useStyles } from './styles/Buttons.styles';
import type { ButtonProps } from './TextButton';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  tone,
  label,
  ...rest
}: ButtonProps & { icon: IconName; tone?: Tone }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.icon} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
