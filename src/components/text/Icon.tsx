import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { iconSize } from '../../theme/tokens';
import { ICONS } from './icons';
import { styles } from './styles/Icon.styles';
import { useTones } from './styles/ThemedText.styles';
import type { Tone } from './ThemedText';

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof iconSize;
}

/** Each icon of the set is one path in a square of 24. */
const pathOf = (name: IconName) => / d="(.+?)"/.exec(ICONS[name].body)?.[1];

export const Icon = memo(({ name, tone = 'text', size = 'md' }: Props) => (
  <Svg
    aria-hidden
    viewBox="0 0 24 24"
    width={iconSize[size]}
    height={iconSize[size]}
    style={styles.icon}
  >
    <Path d={pathOf(name)} fill={useTones()[tone].color} />
  </Svg>
));
