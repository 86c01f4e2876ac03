import { Text, type TextProps } from 'react-native';
import { useStyles, useTones } from './styles/Txt.styles';

export type Tone = keyof ReturnType<typeof useTones>;

interface Props extends TextProps {
  variant?: keyof ReturnType<typeof useStyles>;
  tone?: Tone;
}

export function Txt({
  variant = 'body',
  tone = 'text',
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const tones = useTones();
  return (
    <Text
      allowFontScaling={false}
      style={[styles[variant], tones[tone], style]}
      {...rest}
    />
  );
}
