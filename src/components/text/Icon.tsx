import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { iconSize } from '../../theme/tokens';
import { useTones } from './styles/ThemedText.styles';
import type { Tone } from './ThemedText';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof iconSize;
}

export function Icon({ name, tone = 'text', size = 'md' }: Props) {
  const tones = useTones();
  return (
    <MaterialDesignIcons
      aria-hidden
      allowFontScaling={false}
      name={name}
      size={iconSize[size]}
      style={tones[tone]}
    />
  );
}
